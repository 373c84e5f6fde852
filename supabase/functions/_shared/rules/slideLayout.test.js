import fc from 'fast-check';
import { DECK_LIMITS, OCCASIONS } from './deck.js';
import { layOutSlide, textsOf } from './slideLayout.js';
import { SLIDE, SLIDE_TEMPLATES } from './slideTemplates.js';

const PIECES = ['a', 'W', 'i', ' ', 'launch ', 'WORLDWIDE', '市场', '。', '“', '（', '”', '🚆', '<', '&', 'é', 'Ж'];

const textOf = ({ max }) =>
  fc
    .array(fc.constantFrom(...PIECES), { maxLength: max, size: 'max' })
    .map((pieces) => [...`x${pieces.join('')}`].slice(0, max).join(''));

const cases = fc
  .record({
    templateId: fc.constantFrom(...Object.keys(SLIDE_TEMPLATES)),
    title: textOf(DECK_LIMITS.title),
    bullets: fc.array(textOf(DECK_LIMITS.bullet), { maxLength: DECK_LIMITS.bullets.most }),
    picture: fc.constantFrom(
      undefined,
      null,
      { key: 'drawn' },
      { key: 'found', source: { url: 'https://a.example/' } },
    ),
    index: fc.nat(1),
  })
  .map(({ templateId, picture, index, ...words }) => {
    const slide = { id: 'a', ...words };
    return { ...words, layout: layOutSlide({ templateId, slides: [slide, slide], pictures: { a: picture } }, index) };
  });

const squeezed = (texts) => texts.join('').replaceAll(' ', '');
const overlap = ([ax, ay, aw, ah], [bx, by, bw, bh]) => ax < bx + bw && bx < ax + aw && ay < by + bh && by < ay + ah;

test('whatever is within the limits is shown whole, inside its box, and no smaller than 7 points', () => {
  fc.assert(
    fc.property(cases, ({ title, bullets, layout }) => {
      const shown = (block) => squeezed(block?.lines.map(({ text }) => text) ?? []);
      expect([shown(layout.texts.title), shown(layout.texts.body)]).toEqual([squeezed([title]), squeezed(bullets)]);
      for (const {
        box: [, top, width, height],
        lines,
        size,
      } of textsOf(layout)) {
        expect(size).toBeGreaterThanOrEqual(7);
        expect(lines[0].y - size * 0.9).toBeGreaterThan(top);
        expect(lines.at(-1).y).toBeLessThan(top + height);
        expect(Math.max(...lines.map(({ text }) => text.match(/[市场。（W]/g)?.length ?? 0)) * size).toBeLessThan(
          width,
        );
      }
    }),
  );
});

test('everything is on the slide, and no text lies over anything else', () => {
  fc.assert(
    fc.property(cases, ({ layout }) => {
      const parts = [...textsOf(layout), ...layout.shapes, layout.picture].filter(Boolean);
      const outside = ({ box: [x, y, w, h] }) => x < 0 || y < 0 || x + w > SLIDE.width || y + h > SLIDE.height;
      expect(parts.filter(outside)).toEqual([]);
      for (const text of textsOf(layout)) expect(parts.filter(({ box }) => overlap(box, text.box))).toHaveLength(1);
    }),
  );
});

test('lines break between words, and never before closing punctuation', () => {
  const slides = [{ id: 'a', title: 'momentum '.repeat(11), bullets: ['增长，（稳）。'.repeat(22)] }];
  const { title, body } = layOutSlide({ templateId: 'journal', slides, pictures: {} }, 0).texts;
  expect(Math.min(title.lines.length, body.lines.length)).toBeGreaterThan(2);
  title.lines.forEach(({ text }) => expect(text).toMatch(/^momentum( momentum)*$/));
  body.lines.forEach(({ text }) => expect(text).not.toMatch(/^[，）。]|（$/));
});

test('every occasion has a choice of templates', () => {
  const suited = (occasion) => Object.values(SLIDE_TEMPLATES).filter(({ suits }) => suits.includes(occasion));
  expect(OCCASIONS.filter((occasion) => suited(occasion).length < 2)).toEqual([]);
});
