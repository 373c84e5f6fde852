import fc from 'fast-check';
import { pack, PASSAGE_CHARS, subtitlePassages, textPassages } from './passages.js';

const stretch = fc.tuple(fc.constantFrom('a', '😀', '字', 'word ', 'End. ', '完。', '\n'), fc.nat(900));
const longText = fc.array(stretch).map((all) => all.map(([unit, times]) => unit.repeat(times)).join(''));

test('passages are short, have only whole characters, and together are the text', () => {
  fc.assert(
    fc.property(longText, (whole) => {
      const texts = textPassages(whole).map(({ text }) => text);
      expect(texts.join('')).toBe(whole);
      expect(texts.filter((text) => !text || text.length > PASSAGE_CHARS || !text.isWellFormed())).toEqual([]);
    }),
  );
});

test.each([
  ['A line. With more in it\n', '\n'],
  ['A sentence of a few words. ', '. '],
  ['今天，渡轮的乘客增加了。', '。'],
  ['wording ', ' '],
])('a text made of %j is cut after %j', (unit, ending) => {
  expect(textPassages(unit.repeat(300)).filter(({ text }) => !text.endsWith(ending))).toEqual([]);
});

test('packing keeps the order, and fills each run as far as it may', () => {
  const sizeOf = (run) => run.map(({ text }) => text).join('').length;
  fc.assert(
    fc.property(fc.array(fc.record({ text: fc.string({ minLength: 1 }) })), fc.nat(30), (items, most) => {
      const runs = pack(items, most);
      expect(runs.flat()).toEqual(items);
      runs.forEach((run, index) => {
        expect(run.length === 1 || sizeOf(run) <= most).toBe(true);
        if (index > 0) expect(sizeOf([...runs[index - 1], run[0]])).toBeGreaterThan(most);
      });
    }),
  );
});

test('the text of subtitles says when each was spoken', () => {
  const subtitles = [0, 65_400, 600_000, 3_725_000].map((startMs) => ({ startMs, endMs: startMs + 1, text: 'Hi' }));
  expect(subtitlePassages(subtitles)).toEqual([
    { subtitles, text: '[0:00] Hi\n[1:05] Hi\n[10:00] Hi\n[1:02:05] Hi\n' },
  ]);
});
