import { Buffer } from 'node:buffer';
import { guardedFetch } from '../_shared/fetchGuard.js';
import { readPageArticle } from '../_shared/pageText.js';
import { Failure } from '../_shared/rules/failure.js';
import { checkLength, cleanText, MOST_DOCUMENT_BYTES, nameFrom } from '../_shared/rules/files.js';
import { countChars } from '../_shared/rules/text.js';
import { storedBytes, storeParts } from './parts.js';
import { textPassages } from './passages.js';
import { changeFile, putPassages } from './rows.js';
import { toSummary } from './summary.js';

const pdf = async (bytes, page) => (await import('./readers/pdf.js')).readPdf(bytes, page);
const word = async (bytes) => ({ texts: [await (await import('./readers/word.js')).readWord(bytes)] });
// The app reads every other format itself, and uploads the text.
const uploadedText = (bytes) => ({ texts: [bytes.toString()] });

// Each gives `{texts}`, and `{nextPage, progress}` too if it has left some for the next step.
const READERS = { pdf, docx: word, doc: word };

/** Adds texts to those that are stored. Each is cut up by itself, so a repeated step stores the same passages. */
async function keepTexts(file, texts, { chars = 0, passages = 0 } = {}) {
  const kept = texts.map(cleanText).filter((text) => text.trim());
  const total = chars + countChars(kept.join(''));
  checkLength(total);
  const [stored] = await Promise.all([
    putPassages(file, kept.flatMap(textPassages), { first: passages }),
    changeFile(file, { char_count: total }),
  ]);
  return { chars: total, passages: stored };
}

export async function readDocument(file, cursor) {
  const read = READERS[file.format] ?? uploadedText;
  const { texts, nextPage, progress } = await read(await storedBytes(file).read(), cursor.nextPage);
  const kept = await keepTexts(file, texts, cursor);
  if (nextPage) return { cursor: { task: 'readDocument', nextPage, ...kept }, progress };
  if (kept.passages === 0) throw new Failure(file.format === 'pdf' ? 'file_scanned' : 'file_empty');
  return toSummary(kept);
}

export async function readLink(file) {
  const page = await guardedFetch(file.url, { maxBytes: MOST_DOCUMENT_BYTES }).catch((error) => {
    throw error.code === 'too_large' ? new Failure('document_too_large') : error;
  });
  // Servers give PDFs all sorts of types.
  if (Buffer.from(page.bytes.subarray(0, 32)).includes('%PDF-')) {
    await storeParts(file, page.bytes);
    await changeFile(file, { format: 'pdf', size: page.bytes.length });
    return { cursor: { task: 'readDocument' } };
  }
  const { title, text } = await readPageArticle(page);
  await changeFile(file, { name: nameFrom(title) || file.name });
  return toSummary(await keepTexts(file, [text]));
}
