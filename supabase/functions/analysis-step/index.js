import { serveJob } from '../_shared/jobs.js';
import { readDocument } from './documents.js';
import { findFile } from './rows.js';
import { summarise } from './summary.js';

const TASKS = { readDocument, summarise };

serveJob('analysis-step', async ({ id, cursor, signal }) =>
  TASKS[cursor.task ?? 'readDocument'](await findFile(id), cursor, signal),
);
