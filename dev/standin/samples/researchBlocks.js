const PARTS = [1, 2, 3];
const POINTS = ['Sample point from the development stand-in', 'Another sample point'];

export default () => ({
  outline: PARTS.map((n) => ({ heading: `Sample section ${n}`, points: POINTS })),
  mindMap: {
    label: 'Sample mind map',
    children: PARTS.map((n) => ({ label: `Sample branch ${n}`, children: [{ label: 'Sample idea' }] })),
  },
  // The figures of the sample page in services/pages.js: a chart of any others would be left out.
  chart: {
    kind: 'bar',
    title: 'Sample chart',
    labels: ['A', 'B', 'C'],
    series: [{ name: 'Sample figures', values: [12, 30, 18] }],
  },
});
