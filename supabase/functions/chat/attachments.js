import { Buffer } from 'node:buffer';
import { fileContext } from '../_shared/fileText.js';
import { quoted } from '../_shared/prompting.js';
import { objectKey } from '../_shared/rules/storage.js';
import { readObject } from '../_shared/storage.js';

export const PHOTO_BRIEFING =
  'If the photo shows a study question, restate it, give a worked solution step by step, and end with the key ' +
  'knowledge behind it. Say so if a part cannot be read.';

const FILE_RULE =
  'Answer the question below from this file. You are given its summary and the passages that match best, which may ' +
  'not be all of it. If they do not hold the answer, say so.';

const FILE_GONE = 'The file that this chat was about has been deleted. Say so if the question below needs it.';

/**
 * The messages, with the latest photo among them loaded as `photo`. An earlier photo counts only if it was answered:
 * otherwise, one that the model cannot see would fail every question after it.
 */
export async function withPhoto(member, messages) {
  const latest = messages.findLast(
    ({ photoId, turn }, index) => photoId && (index === messages.length - 1 || messages[index + 1].turn === turn),
  );
  if (!latest) return messages;
  const bytes = await readObject('pictures', objectKey(member, latest.photoId));
  const photo = `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
  return messages.with(messages.indexOf(latest), { ...latest, photo });
}

/** What the model needs of a thread's file. A follow-up such as "why?" has no words to match, but the question before has. */
export async function fileBriefing(member, fileId, messages) {
  if (!fileId) return FILE_GONE;
  const questions = messages.filter(({ role }) => role === 'user').slice(-2);
  const contexts = await Promise.all(questions.map(({ text }) => fileContext(member, fileId, text)));
  const { name, intro, keyPoints } = contexts[0];
  const passages = new Set(contexts.flatMap((context) => context.passages));
  const summary = [`File: ${name}`, intro, ...keyPoints.map((point) => `- ${point}`)].join('\n');
  return `${quoted([summary, ...passages].join('\n\n[…]\n\n'))}\n${FILE_RULE}`;
}
