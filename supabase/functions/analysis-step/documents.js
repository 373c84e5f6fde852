import { Failure } from '../_shared/rules/failure.js';
import { checkLength, cleanText } from '../_shared/rules/files.js';
import { countChars } from '../_shared/rules/text.js';
import { storedBytes } from './parts.js';
import { textPassages } from './passages.js';
import { changeFile, putPassages } from './rows.js';
import { toSummary } from './summary.js';

export async function readDocument(file) {
  const text = cleanText((await storedBytes(file).read()).toString());
  const chars = countChars(text);
  checkLength(chars);
  if (!text.trim()) throw new Failure('file_empty');
  await changeFile(file, { char_count: chars });
  return toSummary({ passages: await putPassages(file, textPassages(text), { first: 0 }) });
}
