export default () => ({ lines: ['A sample line to take its place', 'A sample rhyme to fill the space'] });
