export default () => ({
  intro: 'Sample introduction. No model is connected, so the development stand-in replies in its place.',
  keyPoints: [
    'Sample key point: the whole file was read, and sent to the stand-in part by part.',
    'For a real analysis, set AI_BASE_URL and AI_MODEL in .env and start again.',
  ],
  mindmap: {
    label: 'Sample mind map',
    children: [
      { label: 'First theme', children: [{ label: 'A detail' }, { label: 'Another detail' }] },
      { label: 'Second theme', children: [{ label: 'A conclusion' }] },
    ],
  },
});
