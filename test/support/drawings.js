import { call } from './functions.js';
import { eventually, newId } from './stack.js';
import { standIn } from './standIn.js';

export const drawingBody = (order) => ({
  drawingId: newId(),
  order: { prompt: 'A lighthouse at dawn', ratio: '1:1', count: 1, ...order },
});

/** Starts a new drawing. Resolves to its `id` and to what the function answered. */
export async function draw(member, order) {
  const body = drawingBody(order);
  return { id: body.drawingId, ...(await call(member.client, 'drawing', body)) };
}

export const retryDrawing = (member, drawingId) => call(member.client, 'drawing', { drawingId });

/** Waits until the picture server has had this many requests. */
export const untilAskedFor = (pictures) => eventually(async () => (await standIn.requests('image')).length >= pictures);
