import { Failure } from '#rules/failure';
import { storable } from '#rules/text';
import { pickFile } from '@/shared/lib/deviceFiles';

const MOST_BYTES = 64 * 1024;

/** The text of a TXT file that the person picks, or null if they pick none. */
export async function pickLyricsFile() {
  const file = await pickFile();
  if (!file) return null;
  if (!/\.txt$/i.test(file.name)) throw new Failure('lyrics_not_txt');
  if (file.size > MOST_BYTES) throw new Failure('lyrics_file_too_large');
  const { decodeText } = await import('@/shared/lib/decodeText');
  const text = decodeText(await file.read());
  if (storable(text) !== text) throw new Failure('lyrics_not_txt');
  if (!text.trim()) throw new Failure('lyrics_file_empty');
  return text;
}
