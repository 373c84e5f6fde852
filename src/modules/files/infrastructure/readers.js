import { Failure } from '#rules/failure';
import { checkLength, cleanText } from '#rules/files';
import { countChars } from '#rules/text';

const READERS = {
  text: async (bytes) => (await import('@/shared/lib/decodeText')).decodeText(bytes),
};

/** What is uploaded for a picked file, as `{size, read(start, end)}`: the file, or the text that `reader` finds in it. */
export async function contentOf(picked, reader) {
  if (!reader) return picked;
  const text = cleanText(await READERS[reader](await picked.read()));
  checkLength(countChars(text));
  if (!text.trim()) throw new Failure('file_empty');
  const bytes = new TextEncoder().encode(text);
  return { size: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}
