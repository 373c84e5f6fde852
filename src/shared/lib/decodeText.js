import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { chardet } from 'jschardet';
import { Failure } from '#rules/failure';

// The detector needs a complete TextDecoder, and a phone's knows only UTF-8. In a browser this changes nothing.
globalThis.TextDecoder = TextDecoder;

// Given all that it knows, the detector takes short texts for rare DOS and Mac code pages.
const ENCODINGS = [
  ...['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be'],
  ...['windows-1252', 'windows-1251', 'gb18030', 'big5', 'shift_jis', 'euc-kr'],
];

function detect(bytes) {
  // Without blank lines in front, a text that begins with "BMI" or "MZ" is taken for a picture or a program.
  const padded = new Uint8Array(bytes.length + 2).fill(0x0a, 0, 2);
  padded.set(bytes, 2);
  const { encoding } = chardet.detect(padded, { includeEncodings: ENCODINGS, maxBytes: padded.length });
  if (!encoding) throw new Failure('not_text');
  // The detector spells UTF-16 as Python does.
  return encoding.replace('16-', '16');
}

/** The one place where a file's bytes become text. Its libraries are large, so load it only by `import()`. */
export const decodeText = (bytes) => new TextDecoder(getBOMEncoding(bytes) ?? detect(bytes)).decode(bytes);
