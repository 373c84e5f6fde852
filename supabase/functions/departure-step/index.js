import { backend, dataOf } from '../_shared/backend.js';
import { serveJob } from '../_shared/jobs.js';
import { removeUnusedObjects } from '../_shared/storage.js';

// The member's rows are already gone, so every object of theirs is unused.
serveJob('departure-step', async ({ member }) => {
  if ((await removeUnusedObjects(member)) > 0) return {};
  await dataOf(backend.rpc('end_departure', { member }));
  return { done: true };
});
