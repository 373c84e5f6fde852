import { DRAWINGS_BUCKET } from '#rules/drawing';
import { firstChars } from '#rules/text';
import { callFunction } from '@/shared/lib/functions';
import { signedUrl } from '@/shared/lib/storage';
import { dataOf, supabase } from '@/shared/lib/supabase';

const TITLE_CHARS = 40;

/** A picture has its storage `key`, its `number` in the drawing, and what describes it as a download. */
function toPicture({ id, prompt }, key, number) {
  const [slot, extension] = key.split('/').at(-1).split('.');
  const title = `${firstChars(prompt.trim(), TITLE_CHARS)} ${number}`;
  return { key, number, workId: id, slot, title, extension, type: `image/${extension}` };
}

const toDrawing = (row) => ({
  prompt: row.prompt,
  ratio: row.ratio,
  count: row.image_count,
  pictures: row.storage_keys.map((key, index) => toPicture(row, key, index + 1)),
  status: row.status,
  error: row.error,
  progress: row.progress,
});

/** Null if the member has no such drawing. */
export async function fetchDrawing(id) {
  const row = await dataOf(supabase.from('image_gens').select().eq('id', id).maybeSingle());
  return row && toDrawing(row);
}

export const orderDrawing = (drawingId, order) => callFunction('drawing', { drawingId, order });

export const drawMissingPictures = (drawingId) => callFunction('drawing', { drawingId });

export const pictureUrl = (key) => signedUrl(DRAWINGS_BUCKET, key);
