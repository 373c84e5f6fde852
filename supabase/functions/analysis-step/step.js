import { readDocument, readLink } from './documents.js';
import { measureRecording, transcribePiece } from './recordings.js';
import { findFile } from './rows.js';
import { summarise } from './summary.js';

// Each does one step, and names the next in its cursor.
const TASKS = { readDocument, measureRecording, transcribePiece, summarise };
const FIRST_TASKS = { link: readLink, document: readDocument, audio: measureRecording, video: measureRecording };

export async function analysisStep({ id, cursor, signal }) {
  const file = await findFile(id);
  return (TASKS[cursor.task] ?? FIRST_TASKS[file.kind])(file, cursor, signal);
}
