import { serve } from '../_shared/http.js';
import { removeUnusedObjects } from '../_shared/storage.js';

const MOST_BATCHES = 20;

serve({}, async ({ member }) => {
  for (let batch = 0; batch < MOST_BATCHES; batch += 1) {
    if ((await removeUnusedObjects(member)) === 0) return;
  }
});
