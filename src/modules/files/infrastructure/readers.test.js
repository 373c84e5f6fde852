import fc from 'fast-check';
import { utils, write } from 'xlsx';
import { lockedOfficeFile, savedFile } from '../../../../test/support/sampleFiles';
import { contentOf } from './readers';

async function textOf(saved, reader = 'sheets') {
  const content = await contentOf({ read: async () => Uint8Array.from(Buffer.from(saved)) }, reader);
  return Buffer.from(await content.read(0, content.size)).toString();
}

function workbook(bookType) {
  const book = utils.book_new();
  const shown = (v, z) => ({ t: 'n', v, z });
  const fares = [
    ['Day', 'Share', null, 'Fare'],
    [],
    [shown(46023, 'yyyy-mm-dd'), shown(0.125, '0.0%'), null, shown(1234.5, '#,##0.00')],
  ];
  utils.book_append_sheet(book, utils.aoa_to_sheet(fares), 'Fares');
  utils.book_append_sheet(book, utils.aoa_to_sheet([]), 'Empty');
  utils.book_append_sheet(book, utils.aoa_to_sheet([['渡轮']]), '备注');
  return write(book, { bookType, type: 'buffer' });
}

test.each(['xlsx', 'xls'])('every sheet of an .%s is read, with its values as they are displayed', async (format) => {
  expect(await textOf(workbook(format))).toBe(
    '# Fares\nDay\tShare\t\tFare\n2026-01-01\t12.5%\t\t1,234.50\n\n# 备注\n渡轮',
  );
});

test('a web table under Excel’s name is read as a table', async () => {
  expect(await textOf('<table><tr><td>007</td><td>渡轮</td></tr></table>')).toBe('# Sheet1\n007\t渡轮');
});

test('a table is the same whatever separates it, ends its lines or stands above it', () => {
  const cell = fc.constantFrom('1,5', '007', '1/2/24', '=1+1', 'a, b, c', 'say "hi"', '渡轮', 'x;y', 'TRUE');
  const saving = fc.record({
    rows: fc.array(fc.tuple(cell, cell, cell), { minLength: 1 }),
    separator: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    title: fc.constantFrom('', 'Ferry fares\n'),
    hint: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(saving, async ({ rows, separator, newline, title, hint }) => {
      const table = [['ID', 'Name', 'Fare'], ...rows];
      const quoted = (text) =>
        text.includes(separator) || text.includes('"') ? `"${text.replace(/"/g, '""')}"` : text;
      const saved = `${hint ? `sep=${separator}\n` : ''}${title}${table.map((row) => row.map(quoted).join(separator)).join('\n')}\n`;
      expect(await textOf(saved.replace(/\n/g, newline))).toBe(title + table.map((row) => row.join('\t')).join('\n'));
    }),
  );
});

test('exactly a million characters pass, with a line ending or an emoji counted as one', async () => {
  const million = 'abc😀\r\n'.repeat(200_000);
  expect((await textOf(million, 'text')).length).toBe(1_200_000);
  await expect(textOf(`${million}a`, 'text')).rejects.toThrow('document_too_long');
});

test.each([
  ['file_locked', lockedOfficeFile],
  ['file_locked', () => savedFile('locked.xls')],
  ['file_corrupt', () => workbook('xlsx').subarray(0, 900)],
  ['file_empty', () => ',,\r\n,,\r\n'],
])('a spreadsheet is refused as %s', (code, make) => expect(textOf(make())).rejects.toThrow(code));
