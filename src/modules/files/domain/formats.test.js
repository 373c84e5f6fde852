import fc from 'fast-check';
import { admitFile } from './formats';

const MB = 1024 * 1024;

test('a format goes by the last extension, in any case and after any name', () => {
  const extension = fc.mixedCase(
    fc.constantFrom('pdf', 'docx', 'doc', 'xlsx', 'csv', 'txt', 'mp3', 'wav', 'm4a', 'mp4', 'mov'),
  );
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), extension, (stem, typed) => {
      expect(admitFile({ name: `${stem}.${typed}`, size: 1 }).format).toBe(typed.toLowerCase());
    }),
  );
});

test.each([
  ['report.pdf', 25 * MB, 'document', 'document_too_large'],
  ['talk.mp3', 500 * MB, 'audio', 'recording_too_large'],
  ['talk.mov', 500 * MB, 'video', 'recording_too_large'],
])('%s may have %i bytes and no more', (name, size, kind, code) => {
  expect(admitFile({ name, size }).kind).toBe(kind);
  expect(() => admitFile({ name, size: size + 1 })).toThrow(code);
});

test.each([
  ['format_unsupported', { name: 'report.pdf.exe', size: 1 }, {}],
  ['format_unsupported', { name: 'pdf', size: 1 }, {}],
  ['file_empty', { name: 'report.pdf', size: 0 }, {}],
  ['not_a_document', { name: 'talk.mp3', size: 1 }, { documentsOnly: true }],
])('a file is refused as %s', (code, picked, options) => expect(() => admitFile(picked, options)).toThrow(code));
