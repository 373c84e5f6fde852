import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { decodeText } from './decodeText';

const decode = (...from) => decodeText(Uint8Array.from(Buffer.from(...from)));

const SAVED_AS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a BOM': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16 LE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16 BE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
};

test.each(Object.entries(SAVED_AS))('any text comes back from %s', (name, save) => {
  const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string());
  fc.assert(fc.property(texts, (text) => expect(decode(save(text))).toBe(text)));
});

test.each([
  'BMW sales rose',
  'MZ is a region',
  'ID3 tags, explained',
  '%PDF- begins a PDF',
  '<meta charset="gbk"> 你好',
  '# coding: latin-1\né中',
])('a text that begins like another format is still text: %j', (text) => expect(decode(text)).toBe(text));

test.each([
  ['生日快乐', '\xc9\xfa\xc8\xd5\xbf\xec\xc0\xd6'],
  ['姓名,城市\n张三,北京\n', '\xd0\xd5\xc3\xfb,\xb3\xc7\xca\xd0\n\xd5\xc5\xc8\xfd,\xb1\xb1\xbe\xa9\n'],
  ['café', 'caf\xe9'],
  ['€12 – “Größe”\n', '\x8012 \x96 \x93Gr\xf6\xdfe\x94\n'],
  ['No mark at the start\n', Buffer.from('No mark at the start\n', 'utf16le').toString('latin1')],
])('%j is read from GBK, Windows-1252 or unmarked UTF-16, short or long', (text, saved) => {
  expect(decode(saved, 'latin1')).toBe(text);
  expect(decode(saved.repeat(2000), 'latin1')).toBe(text.repeat(2000));
});

test.each(['utf8', 'latin1'])('the only accent in a long %s text is read, at its very end', (encoding) => {
  expect(decode(`${'Plain words. '.repeat(40_000)}A café.`, encoding).slice(-7)).toBe('A café.');
});

test('bytes that are no text are refused', () => {
  expect(() => decode(readFileSync('assets/icon.png'))).toThrow('not_text');
});
