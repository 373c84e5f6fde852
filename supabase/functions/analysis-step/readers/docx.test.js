import fc from 'fast-check';
import { docxOf, paragraph } from '../../../../test/support/sampleFiles.js';
import { readDocx } from './docx.js';

const run = (text) => `<w:r><w:t>${text}</w:t></w:r>`;
const row = (...cells) => `<w:tr>${cells.map((cell) => `<w:tc>${paragraph(cell)}</w:tc>`).join('')}</w:tr>`;

test('any paragraphs come back as they were written', () => {
  const escaped = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&#60;');
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (texts) => {
      expect(readDocx(docxOf(texts.map(escaped).map(paragraph).join('\n  ')))).toEqual([
        texts.map((text) => `${text}\n`).join(''),
      ]);
    }),
  );
});

test('no character of a long Chinese text is cut in two', () => {
  const text = '渡轮的乘客增加了😀'.repeat(40_000);
  expect(readDocx(docxOf(paragraph(text)))[0] === `${text}\n`).toBe(true);
});

test.each([
  ['a table', `<w:tbl>${row('Year', '', 'Fare')}${row('2026', 'up', '€3')}</w:tbl>`, 'Year\t\tFare\n2026\tup\t€3\n'],
  [
    'tabs and breaks',
    '<w:p><w:pPr><w:tabs><w:tab/></w:tabs></w:pPr><w:r><w:t>a</w:t><w:tab/><w:br/></w:r></w:p>',
    'a\t\n\n',
  ],
  [
    'tracked changes',
    `<w:p><w:del><w:r><w:delText>old</w:delText></w:r></w:del><w:moveFrom>${run('moved')}</w:moveFrom><w:ins>${run('new')}</w:ins></w:p>`,
    'new\n',
  ],
  ['a field', `<w:p><w:r><w:instrText>PAGE</w:instrText></w:r>${run('7')}</w:p>`, '7\n'],
  [
    'a text box',
    `<mc:Choice>${paragraph('Boxed')}</mc:Choice><mc:Fallback>${paragraph('Boxed')}</mc:Fallback>`,
    'Boxed\n',
  ],
])('%s reads as Word shows it', (name, body, text) => expect(readDocx(docxOf(body))).toEqual([text]));

test('footnotes follow the body, and page headers are left out', () => {
  const docx = docxOf(paragraph('Body'), { header1: paragraph('Header'), footnotes: paragraph('Note') });
  expect(readDocx(docx)).toEqual(['Body\n', 'Note\n']);
});

test('a small file that unpacks to too much is refused', () => {
  expect(() => readDocx(docxOf(' '.repeat(30 * 1024 * 1024)))).toThrow('word_too_complex');
});
