import fc from 'fast-check';
import { boundedText, countChars, firstChars, problemWith, storable } from './text.js';

const anyText = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '字', '😀', '\u0301', '\0', '\ud83d', '\ude00') });
const wellFormed = fc.string({ unit: 'binary' }).map(storable);

test('characters are counted as code points', () => {
  fc.assert(fc.property(anyText, (text) => expect(countChars(text)).toBe([...text].length)));
});

test('the first characters of a text never end in half of one', () => {
  fc.assert(
    fc.property(wellFormed, fc.nat(15), (text, most) => {
      const start = firstChars(text, most);
      expect([text.startsWith(start), start.isWellFormed(), countChars(start)]).toEqual([
        true,
        true,
        Math.min(most, countChars(text)),
      ]);
    }),
  );
});

test('storable text is what Postgres can hold, and loses nothing else', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(storable(text)).toBe([...text].filter((each) => each !== '\0' && each.isWellFormed()).join(''));
    }),
  );
});

test('a text that passes its limits comes out exactly as it went in', () => {
  const schema = boundedText({ min: 2, max: 6 });
  fc.assert(
    fc.property(anyText, (text) => {
      const fits = [...text.trim()].length >= 2 && [...text].length <= 6 && storable(text) === text;
      expect(schema.safeParse(text).data).toBe(fits ? text : undefined);
    }),
  );
});

test.each([
  ['  ', 'required'],
  [' a ', 'too_short'],
  ['😀😀😀😀', 'too_long'],
  ['a\0b', 'unstorable'],
  ['😀😀😀', undefined],
])('%j has the problem %s', (text, problem) => {
  expect(problemWith(boundedText({ min: 2, max: 3 }), text)).toBe(problem);
});
