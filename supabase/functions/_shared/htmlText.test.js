import fc from 'fast-check';
import { extractHtmlText } from './htmlText.js';

const getLineTexts = (html) => extractHtmlText(html).lines.map((line) => line.text);
const escapeHtml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

test('each block element yields its text unchanged as one line', () => {
  const blockArbitrary = fc.record({
    tag: fc.constantFrom('p', 'div', 'li', 'h2', 'pre'),
    text: fc.string({ unit: 'grapheme' }).filter((text) => text.trim() !== ''),
  });
  fc.assert(
    fc.property(fc.array(blockArbitrary), (blocks) => {
      const html = blocks.map(({ tag, text }) => `<${tag}>${escapeHtml(text)}</${tag}>`).join('');
      expect(getLineTexts(html)).toEqual(blocks.map(({ text }) => text));
    }),
  );
});

test('text outside <main> is omitted', () => {
  expect(getLineTexts('Banner<main>Story</main>Advert')).toEqual(['Story']);
});

test('an empty <main> does not hide the other text', () => {
  expect(getLineTexts('<main> </main><p>Story</p>')).toEqual(['Story']);
});

test('the title excludes <title> elements inside SVG', () => {
  expect(extractHtmlText('<title>News</title><svg><title>Icon</title></svg>').title).toBe('News');
});

test('isLinkOnly is false for a line with text outside its links', () => {
  const { lines } = extractHtmlText('<p> <a href="/">Home</a> </p><p>See <a href="/report">the report</a></p>');
  expect(lines.map((line) => line.isLinkOnly)).toEqual([true, false]);
});

test('text after an unclosed anchor without href is not link text', () => {
  const { lines } = extractHtmlText('<a name="top"/><p>Story</p>');
  expect(lines.map((line) => line.isLinkOnly)).toEqual([false]);
});

test('nesting deeper than 10,000 elements throws page_too_nested', () => {
  expect(() => extractHtmlText('<div>'.repeat(10_001))).toThrow('page_too_nested');
});
