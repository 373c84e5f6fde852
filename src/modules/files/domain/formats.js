import { Failure } from '#rules/failure';
import { MOST_DOCUMENT_BYTES, MOST_MEDIA_BYTES } from '#rules/files';

const DOCUMENT = { kind: 'document', mostBytes: MOST_DOCUMENT_BYTES, tooLarge: 'document_too_large' };
const RECORDING = { mostBytes: MOST_MEDIA_BYTES, tooLarge: 'recording_too_large' };

// A format with a `reader` is read on the device, and only its text is uploaded.
const FAMILIES = [
  { ...DOCUMENT, formats: ['pdf', 'docx', 'doc'] },
  { ...DOCUMENT, formats: ['xlsx', 'xls', 'csv', 'tsv'], reader: 'sheets' },
  { ...DOCUMENT, formats: ['txt', 'md'], reader: 'text' },
  { ...RECORDING, kind: 'audio', formats: ['mp3', 'wav', 'm4a'] },
  { ...RECORDING, kind: 'video', formats: ['mp4', 'mov'] },
];

/** A picked file's `{kind, format, reader}`, unless it is refused. Pickers' MIME types are too often wrong to use. */
export function admitFile({ name, size }, { documentsOnly = false } = {}) {
  const format = /\.(\w+)\s*$/.exec(name)?.[1].toLowerCase();
  const { kind, reader, mostBytes, tooLarge } = FAMILIES.find(({ formats }) => formats.includes(format)) ?? {};
  if (documentsOnly && kind !== 'document') throw new Failure('not_a_document');
  if (!kind) throw new Failure('format_unsupported');
  if (size > mostBytes) throw new Failure(tooLarge);
  if (!size) throw new Failure('file_empty');
  return { kind, format, reader };
}
