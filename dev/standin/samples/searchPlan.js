export default () => ({ queries: ['Sample query 1', 'Sample query 2', 'Sample query 3'] });
