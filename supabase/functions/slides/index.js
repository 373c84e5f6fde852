import * as z from 'zod';
import { backend, dataOf, spendAllowance } from '../_shared/backend.js';
import { eventStream, serve } from '../_shared/http.js';
import { startJob } from '../_shared/jobs.js';
import { deckBrief } from '../_shared/rules/deck.js';
import { Failure } from '../_shared/rules/failure.js';
import { SLIDE_TEMPLATES } from '../_shared/rules/slideTemplates.js';
import { writeOutline } from './outline.js';

const JOB = {
  table: 'public.decks',
  runner: 'slides-step',
  from: ['outline', 'failed', 'ready'],
  status: 'rendering',
  minutes: 30,
  cursor: { tried: [] },
};

const schema = z.discriminatedUnion('action', [
  deckBrief.safeExtend({ action: z.literal('outline') }),
  z.object({ action: z.literal('render'), deckId: z.guid(), templateId: z.enum(Object.keys(SLIDE_TEMPLATES)) }),
]);

const decks = () => backend.from('decks');

/** A deck is stored only with its outline, so a refusal leaves nothing. Asking again for a stored one changes nothing. */
async function outline(member, brief) {
  const { deckId: id, fileId, audience, occasion } = brief;
  const [known] = await dataOf(decks().select('user_id').eq('id', id));
  if (known && known.user_id !== member) throw new Failure('not_found');
  return eventStream(async (emit) => {
    if (known) return;
    const slides = await writeOutline(member, brief, (progress) => emit('progress', { progress }));
    const row = { id, user_id: member, source_file_id: fileId, audience, occasion, slides };
    await dataOf(decks().upsert(row, { ignoreDuplicates: true }));
  });
}

async function render(member, { deckId: id, templateId }) {
  await dataOf(decks().update({ template_id: templateId }).match({ id, user_id: member }));
  await startJob({ ...JOB, id, member });
}

serve({ schema }, async ({ member, body }) => {
  await spendAllowance(member);
  return { outline, render }[body.action](member, body);
});
