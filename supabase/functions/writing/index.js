import * as z from 'zod';
import { backend, dataOf, spendAllowance } from '../_shared/backend.js';
import { eventStream, serve } from '../_shared/http.js';
import { complete } from '../_shared/providers/model.js';
import { Failure } from '../_shared/rules/failure.js';
import { countChars, storable } from '../_shared/rules/text.js';
import { fieldsOf, WRITING_ACTIONS, WRITING_LIMITS } from '../_shared/rules/writing.js';
import { WRITING_TEMPLATES } from '../_shared/rules/writingTemplates.js';
import { historyChars } from '../_shared/settings.js';
import { firstDraft, followUp } from './tasks.js';

const ids = z.object({ writingId: z.guid(), versionId: z.guid() });
const schema = z.union([
  ids.extend({ action: z.enum(WRITING_ACTIONS), from: z.int32() }),
  ...WRITING_TEMPLATES.map((template) =>
    ids.extend({ action: z.literal('generate'), templateId: z.literal(template.id), fields: fieldsOf(template) }),
  ),
]);

/** Streams a task's text, and gives up as soon as it is too long to store. */
async function write({ messages, lead }, emit) {
  let length = 0;
  function onText(text) {
    length += countChars(text);
    if (length > WRITING_LIMITS.max) throw new Failure('writing_too_long');
    emit('delta', { text });
  }

  if (lead) onText(lead);
  const reply = storable((await complete({ messages, onText })).text).trimEnd();
  if (!reply) throw new Failure('empty_reply');
  return lead + reply;
}

// Adds one version, streamed as `delta {text}`. `done` carries the writing as it then stands.
serve({ schema }, async ({ member, body }) => {
  const { writingId, versionId, action, from } = body;
  const version = { member, writingId, versionId, action, from };
  const [source] = await Promise.all([
    dataOf(backend.rpc('writing_source', { request: version })),
    spendAllowance(member),
  ]);
  if (source.error) throw new Failure(source.error);

  return eventStream(async (emit) => {
    if (source.written) return source.written;
    const task = action === 'generate' ? firstDraft(body) : followUp(action, source.text, historyChars());
    const request = { ...version, ...task.facts, text: await write(task, emit) };
    const writing = await dataOf(backend.rpc('add_writing_version', { request }));
    if (!writing) throw new Failure('not_found');
    return writing;
  });
});
