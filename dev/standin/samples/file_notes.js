export default () => ({ notes: 'Sample notes from the development stand-in.' });
