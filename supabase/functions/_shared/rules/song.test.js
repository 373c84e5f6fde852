import fc from 'fast-check';
import { songSchema, sungChars } from './song.js';

test('a sung character is a code point that is not white space', () => {
  const unit = fc.oneof(fc.string({ unit: 'binary', maxLength: 2 }), fc.constantFrom(...' \n\t\u00a0\u3000'));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(sungChars(text)).toBe([...text].filter((char) => char.trim()).length);
    }),
  );
});

test('a song needs 1 to 600 of them, however they are spread over its sections', () => {
  const counts = fc.array(fc.constantFrom(0, 1, 299, 300), { maxLength: 5 });
  fc.assert(
    fc.property(counts, fc.constantFrom('a', '歌', '🎵'), (each, char) => {
      const lyrics = each.map((count) => ({ section: 'verse', text: `${char} `.repeat(count) }));
      const total = each.reduce((sum, count) => sum + count, 0);
      expect(songSchema.safeParse({ title: 'A', style: 'pop', lyrics }).success).toBe(total >= 1 && total <= 600);
    }),
  );
});
