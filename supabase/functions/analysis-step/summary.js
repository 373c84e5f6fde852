// A text that is too long for one request gets notes on each part, then notes on those, until all fit in one.
import * as z from 'zod';
import { quoted, QUOTED_RULE } from '../_shared/prompting.js';
import { completeObject } from '../_shared/providers/model.js';
import { mindMapTree } from '../_shared/rules/blocks.js';
import { isRecording } from '../_shared/rules/files.js';
import { numberSetting } from '../_shared/settings.js';
import { pack, PASSAGE_CHARS } from './passages.js';
import { listPassages, putPassages, saveAnalysis } from './rows.js';

const PART_CHARS = Math.max(numberSetting('AI_PART_CHARS', 12000), 2 * PASSAGE_CHARS);
const PARTS_AT_ONCE = 3;
// Enough to fill those parts, as a passage is seldom under half its size.
const PASSAGES_AT_ONCE = Math.ceil((2 * PARTS_AT_ONCE * PART_CHARS) / PASSAGE_CHARS);

const prose = (most) => z.string().trim().min(1).max(most);

const NOTES = {
  name: 'file_notes',
  // Several notes must fit in one part, or the levels would never end.
  schema: z.object({ notes: prose(Math.floor(PART_CHARS / 3)) }),
  task:
    `This is only one part of it. Write notes on this part, in at most ${Math.floor(PART_CHARS / 10)} characters. ` +
    'Cover it from start to end, and keep the names, figures, dates and conclusions that matter most.',
};

const ANALYSIS = {
  name: 'file_analysis',
  schema: z.object({ intro: prose(4000), keyPoints: z.array(prose(1000)).min(1).max(20), mindmap: mindMapTree }),
  task:
    'Cover all of it, the end as much as the start. "intro" says in a paragraph or two what it is and what it finds. ' +
    '"keyPoints" has up to ten sentences, each with one fact, figure or decision. "mindmap" has its subject at the ' +
    'root and its themes as short branches.',
};

function ask({ name, schema, task }, part, { file, level, signal }) {
  const source = isRecording(file) ? 'the transcript of a recording' : 'a document';
  return completeObject({
    name,
    schema,
    system: [
      `You are given a file's name, then ${level > 0 ? `notes, in order, on ${source}` : source}. ${task}`,
      'Write plain text without Markdown, in the language of the material, and add nothing that it does not say.',
      QUOTED_RULE,
    ].join('\n\n'),
    messages: [{ role: 'user', content: quoted(`${file.name}\n\n${part.map(({ text }) => text).join('')}`) }],
    signal,
  });
}

/** The outcome of a step after which the summary goes on: `level` has `passages`, of which `first` is the next. */
export const toSummary = ({ passages, level = 0, first = 0, noted = 0 }) => ({
  cursor: { task: 'summarise', passages, level, first, noted },
  stage: 'summarising',
  // Each level is about a tenth of the one below.
  progress: 1 - 0.1 ** level * (1 - (0.9 * first) / passages),
});

export async function summarise(file, cursor, signal) {
  const { passages, level, first } = cursor;
  const unread = await listPassages(file, { level, first, end: Math.min(first + PASSAGES_AT_ONCE, passages) });
  const parts = pack(unread, PART_CHARS).slice(0, PARTS_AT_ONCE);
  const about = { file, level, signal };

  if (parts[0].length === passages) {
    await saveAnalysis(file, await ask(ANALYSIS, parts[0], about));
    return { done: true };
  }

  const replies = await Promise.all(parts.map((part) => ask(NOTES, part, about)));
  const notes = replies.map((reply) => ({ text: `${reply.notes}\n\n` }));
  const noted = await putPassages(file, notes, { level: level + 1, first: cursor.noted });
  const next = first + parts.flat().length;
  return toSummary(next < passages ? { ...cursor, first: next, noted } : { passages: noted, level: level + 1 });
}
