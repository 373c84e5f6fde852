export default () => ({
  sections: [
    { section: 'intro', lines: ['A sample song to try the sound', 'A sample till a model’s found'] },
    { section: 'verse', lines: ['The stand-in writes a simple line', 'The stand-in makes it scan just fine'] },
    { section: 'chorus', lines: ['Sample, sample, sing along', 'Sample, sample, not your song'] },
    { section: 'interlude', lines: ['La la, the morning light', 'La la, the falling night'] },
    { section: 'outro', lines: ['Connect a model when you’re through', 'And it will write the words for you'] },
  ],
});
