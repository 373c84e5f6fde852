import { Buffer } from 'node:buffer';
import { Failure } from '../../_shared/rules/failure.js';
import { orCorrupt } from '../../_shared/rules/files.js';
import { readDocx } from './docx.js';

const LOCKED_DOCX = Buffer.from('EncryptedPackage\0', 'utf16le');
const SECTOR_BYTES = 64;

/** A .doc's header begins some sector: a mark, a version from 0xC0 on, and flags, of which 0x100 means encrypted. */
function isLockedDoc(bytes) {
  for (let at = 0; at + SECTOR_BYTES <= bytes.length; at += SECTOR_BYTES) {
    const version = bytes.readUInt16LE(at + 2);
    if (bytes.readUInt16LE(at) === 0xa5ec && version >= 0xc0 && version <= 0x112) {
      return Boolean(bytes.readUInt16LE(at + 10) & 0x100);
    }
  }
  return false;
}

async function readDoc(bytes) {
  if (bytes.includes(LOCKED_DOCX) || isLockedDoc(bytes)) throw new Failure('file_locked');
  const { default: WordExtractor } = await import('word-extractor');
  const document = await new WordExtractor().extract(bytes);
  const options = { filterUnicode: false, includeHeadersAndFooters: false };
  return [
    document.getBody(options),
    document.getTextboxes(options),
    document.getEndnotes(options),
    document.getFootnotes(options),
  ];
}

/** The text of a .docx or a .doc, whichever its name says. A locked .docx comes in the wrapping of a .doc. */
export async function readWord(bytes) {
  const texts = await orCorrupt(() => (bytes.toString('latin1', 0, 2) === 'PK' ? readDocx(bytes) : readDoc(bytes)));
  return texts
    .map((text) => text.trim())
    .filter(Boolean)
    .join('\n\n');
}
