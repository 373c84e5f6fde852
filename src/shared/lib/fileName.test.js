import fc from 'fast-check';
import { fileName, unusedName } from './fileName';

const AWKWARD = [...' .\t\n\0/\\:*?"<>|%#[]{}^`', '\u0085', '\u202e', '\u3000', '\ud83d', '..', '😀', '周'];
const unit = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 3 }));
const anyTitle = fc.string({ unit, maxLength: 200, size: 'max' });

test('any title gives one visible name that file systems and Android URIs take, also as a numbered copy', () => {
  fc.assert(
    fc.property(anyTitle, (title) => {
      const name = fileName(title, 'pptx');
      expect(name).toMatch(/^[^.\s](.*[^.\s])?\.pptx$/u);
      expect(name).not.toMatch(/[\p{Cc}\p{Cs}/\\:*?"<>|%#[\]{}^`\u202e]/u);
      expect(Buffer.byteLength(unusedName(name, (wanted) => wanted === name))).toBeLessThanOrEqual(255);
    }),
    { examples: [['😀'.repeat(200)], [''], ['../..']] },
  );
});

test('a short title of plain words, in any script, is kept as it is', () => {
  const word = fc.string({ unit: fc.constantFrom(..."aZ9é周报ж😀&'(,-"), minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 6 }), (words) => {
      expect(fileName(words.join(' '), 'png')).toBe(`${words.join(' ')}.png`);
    }),
  );
});

test('each further copy in a folder gets the next number before its extension', () => {
  fc.assert(
    fc.property(anyTitle, (title) => {
      const name = fileName(title, 'mp3');
      const folder = [];
      while (folder.length < 3) folder.push(unusedName(name, (wanted) => folder.includes(wanted)));
      expect(folder).toEqual(['', ' (2)', ' (3)'].map((number) => `${name.slice(0, -4)}${number}.mp3`));
    }),
  );
});
