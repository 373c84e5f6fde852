import { backend, dataOf } from '../_shared/backend.js';
import { serveJob } from '../_shared/jobs.js';
import { generateImage } from '../_shared/providers/images.js';
import { DRAWINGS_BUCKET } from '../_shared/rules/drawing.js';
import { objectKey } from '../_shared/rules/storage.js';
import { putObject } from '../_shared/storage.js';

// One picture a step. The row itself says how many are missing, so a repeated step never redraws one.
serveJob('drawing-step', async ({ id, member, signal }) => {
  const drawing = await dataOf(backend.from('image_gens').select().eq('id', id).single());
  if (drawing.storage_keys.length >= drawing.image_count) return { done: true };

  const picture = await generateImage({ prompt: drawing.prompt, ratio: drawing.ratio, signal });
  const key = objectKey(member, id, `${crypto.randomUUID()}.${picture.type.replace('image/', '')}`);
  await putObject(DRAWINGS_BUCKET, key, picture);
  const progress = await dataOf(backend.rpc('add_drawing_picture', { drawing: id, key }));
  if (progress === null) await dataOf(backend.storage.from(DRAWINGS_BUCKET).remove([key]));
  return { progress, done: progress === 1 };
});
