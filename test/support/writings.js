import { call } from './functions.js';
import { dataOf, newId, service } from './stack.js';
import { standIn } from './standIn.js';

export const REPORT_FIELDS = { title: 'Platform team, week 2', done: 'Shipped search, fixed 14 bugs' };

/** Asks for a weekly report, which the model answers with `reply`. Resolves to its `id` and the function's answer. */
export async function generateWriting(member, reply, more) {
  const body = { writingId: newId(), versionId: newId(), templateId: 'weekly_report', fields: REPORT_FIELDS, ...more };
  if (reply) await standIn.script('ai', reply);
  return { id: body.writingId, ...(await call(member.client, 'writing', { action: 'generate', ...body })) };
}

/** Asks for a further version, by default a rewrite of the first. */
export async function followUp(member, writingId, reply, more) {
  if (reply) await standIn.script('ai', reply);
  return call(member.client, 'writing', { writingId, versionId: newId(), action: 'rewrite', from: 1, ...more });
}

/** Saves a hand edit, by default to the first version as it was generated. */
export const editByHand = (member, writing, edit) =>
  dataOf(member.client.rpc('edit_writing', { writing, edit: { id: newId(), n: 1, revision: 0, ...edit } }));

export async function versionTexts(member, writingId) {
  const rows = await dataOf(
    member.client.from('writing_versions').select('text').eq('writing_id', writingId).order('n'),
  );
  return rows.map(({ text }) => text);
}

/** Puts more versions after a writing's first, without asking the model. */
export function addVersions(writingId, count, text) {
  const rows = Array.from({ length: count }, (empty, index) => ({
    writing_id: writingId,
    n: index + 2,
    text,
    action: 'rewrite',
  }));
  return dataOf(service.from('writing_versions').insert(rows));
}
