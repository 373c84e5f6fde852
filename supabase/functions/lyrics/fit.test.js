import fc from 'fast-check';
import { SECTIONS, songSchema, sungChars } from '../_shared/rules/song.js';
import { fitSection, fitSong } from './fit.js';

const lines = fc.array(fc.stringMatching(/^[a-z]{1,20} [a-z]{1,20}$/), { minLength: 1, maxLength: 10 });

test('whatever a model writes becomes lyrics that can be generated, in whole sections', () => {
  const sections = fc.array(fc.record({ section: fc.constantFrom(...SECTIONS), lines }), { minLength: 1, size: '+1' });
  fc.assert(
    fc.property(sections, (written) => {
      const lyrics = songSchema.shape.lyrics.parse(fitSong(written));
      lyrics.forEach(({ text }, index) => expect(text).toBe(written[index].lines.join('\n')));
    }),
  );
});

test('a section fits its room, and is cut only after a couplet', () => {
  fc.assert(
    fc.property(lines, fc.integer({ min: 80, max: 150 }), (written, room) => {
      const kept = fitSection(written, room).split('\n');
      expect(sungChars(kept.join(''))).toBeLessThanOrEqual(room);
      expect(kept).toEqual(written.slice(0, kept.length + (kept.length % 2)));
    }),
  );
});
