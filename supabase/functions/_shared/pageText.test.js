import { readPageArticle, readPageBody } from './pageText.js';

// Node can load the ES modules that linkedom requires, and Jest cannot.
jest.mock('linkedom', () => process.getBuiltinModule('module').createRequire(__filename)('linkedom'));

const STORY = 'The harbour ferry carried more people this year than in any year before, the council said. '
  .repeat(8)
  .trim();

const read = (body, contentType = 'text/html', encoding = 'utf8') =>
  readPageArticle({ url: 'https://www.news.example/ferry', contentType, bytes: Buffer.from(body, encoding) });

const page = (content) =>
  `<html><head><title>Ferry news</title><style>p {}</style></head><body><nav><a href="/">Home</a></nav>
   ${content}<script>track()</script><footer>Imprint</footer></body></html>`;

test('a page gives its title and its article, a line to a block, without menus or scripts', async () => {
  const article = `<article><p>${STORY}</p><ul><li>Fish &amp;\r\nchips</li><li>Tea</li></ul><pre>a\nb</pre></article>`;
  expect(await read(page(article))).toEqual({ title: 'Ferry news', text: `${STORY}\nFish & chips\nTea\na\nb` });
});

test('a page too deeply nested to search for an article is read whole', async () => {
  const nested = `${'<div>'.repeat(3000)}<p>${STORY}</p><table><tr><td>A</td><td>B</td></tr></table>${'</div>'.repeat(3000)}`;
  expect(await read(page(nested))).toEqual({ title: 'Ferry news', text: `${STORY}\nA B` });
});

test('readPageBody omits a menu that has no <nav> element', async () => {
  const bytes = Buffer.from(page(`<ul><li><a href="/sport">Sport</a></li></ul><p>${STORY}</p>`));
  const { text } = await readPageBody({ url: 'https://news.example/ferry', contentType: 'text/html', bytes });
  expect(text).toBe(STORY);
});

test.each([
  ['a fragment without a body', '<p>Café</p>', 'text/html', 'utf8', 'Café'],
  ['a page without a type', '<body><p>Café</p></body>', '', 'utf8', 'Café'],
  ['plain text, with its brackets', 'a <b>\0  c\r\n\r\nd', 'text/plain', 'utf8', 'a <b> c\nd'],
  ['the encoding in the header', '<p>Caf\xe9 \x80</p>', 'text/html; charset=ISO-8859-1', 'latin1', 'Café €'],
  ['the encoding in the page', '<meta charset="gbk"><p>\xc4\xe3\xba\xc3</p>', 'text/html', 'latin1', '你好'],
])('it reads %s', async (name, body, type, encoding, text) => {
  expect(await read(body, type, encoding)).toEqual({ title: 'news.example', text });
});

test.each([
  ['no_text', '<html><body><div id="app"></div><script>draw()</script></body></html>', 'text/html'],
  ['no_text', '', 'text/html'],
  ['no_text', 'PNG', 'image/png'],
  ['page_too_large', 'a'.repeat(2 * 1024 * 1024 + 1), 'text/html'],
])('it fails as %s', (code, body, type) => expect(read(body, type)).rejects.toThrow(code));
