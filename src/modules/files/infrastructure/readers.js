import { Failure } from '#rules/failure';
import { checkLength, cleanText } from '#rules/files';
import { countChars } from '#rules/text';

// How an .xlsx and an .xls begin, whatever they are called.
const WORKBOOK_STARTS = ['PK\x03\x04', '\xd0\xcf\x11\xe0'];

const readText = async (bytes) => cleanText((await import('@/shared/lib/decodeText')).decodeText(bytes));

async function readSheets(bytes) {
  const { tableText, workbookText } = await import('./sheets');
  const isWorkbook = WORKBOOK_STARTS.includes(String.fromCharCode(...bytes.subarray(0, 4)));
  return isWorkbook ? cleanText(workbookText(bytes)) : tableText(await readText(bytes));
}

const READERS = { text: readText, sheets: readSheets };

/** What is uploaded for a picked file, as `{size, read(start, end)}`: the file, or the text that `reader` finds in it. */
export async function contentOf(picked, reader) {
  if (!reader) return picked;
  const text = await READERS[reader](await picked.read());
  checkLength(countChars(text));
  if (!text.trim()) throw new Failure('file_empty');
  const bytes = new TextEncoder().encode(text);
  return { size: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}
