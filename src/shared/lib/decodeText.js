import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { chardet } from 'jschardet';
import { Failure } from '#rules/failure';

// The detector needs a complete TextDecoder, and a phone's knows only UTF-8. In a browser this changes nothing.
globalThis.TextDecoder = TextDecoder;

// Given all that it knows, the detector takes short texts for rare DOS and Mac code pages.
const ENCODINGS = [
  ...['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be'],
  ...['windows-1252', 'windows-1251', 'gb18030', 'big5', 'shift_jis', 'euc-kr'],
];

/** The one place where a file's bytes become text. Its libraries are large, so load it only by `import()`. */
export function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1 });
  if (!encoding) throw new Failure('not_text');
  // The detector spells UTF-16 as Python does.
  return legacyHookDecode(bytes, encoding.replace('16-', '16'));
}
