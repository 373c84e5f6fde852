import * as z from 'zod';
import { backend, dataOf, spendAllowance } from '../_shared/backend.js';
import { serve } from '../_shared/http.js';
import { startJob } from '../_shared/jobs.js';
import { screenRequest } from '../_shared/providers/model.js';
import { Failure } from '../_shared/rules/failure.js';
import { songSchema } from '../_shared/rules/song.js';
import { isConfigured } from '../_shared/settings.js';

// A retry resets `cursor`, so that it does not poll the song server's failed task again.
const JOB = {
  table: 'public.songs',
  runner: 'song-step',
  from: ['draft', 'failed'],
  status: 'generating',
  minutes: 20,
  cursor: {},
};

async function addDraft(id, member, { title, templateId, style, lyrics }) {
  await screenRequest('a song', [title, ...lyrics.map(({ text }) => text)].join('\n\n'));
  const row = { id, user_id: member, title, template_id: templateId, style, lyrics };
  await dataOf(backend.from('songs').upsert(row, { ignoreDuplicates: true }));
}

// Without `song`, this is a Retry of one that exists.
serve({ schema: z.object({ songId: z.guid(), song: songSchema.optional() }) }, async ({ member, body }) => {
  if (!isConfigured('music')) throw new Failure('not_configured');
  await spendAllowance(member);
  if (body.song) await addDraft(body.songId, member, body.song);
  await startJob({ ...JOB, id: body.songId, member });
});
