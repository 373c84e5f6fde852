import * as z from 'zod';
import { backend, dataOf } from '../_shared/backend.js';
import { serve } from '../_shared/http.js';
import { AVATARS_PER_REQUEST } from '../_shared/rules/agent.js';
import { signedPath } from '../_shared/storage.js';

const schema = z.object({
  agents: z.array(z.object({ id: z.guid(), token: z.string().max(64).nullish() })).max(AVATARS_PER_REQUEST),
});

serve({ schema, guests: true }, async ({ member, body }) => {
  const visible = await dataOf(backend.rpc('visible_avatars', { request: { member, agents: body.agents } }));
  // One missing object must not take the rest of the page's avatars with it.
  const signed = await Promise.allSettled(
    visible.map(async (row) => [row.id, await signedPath('avatars', row.avatar_key)]),
  );
  return { paths: Object.fromEntries(signed.map(({ value }) => value).filter(Boolean)) };
});
