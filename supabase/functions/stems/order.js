import { backend, dataOf } from '../_shared/backend.js';
import { stemModel } from '../_shared/providers/music.js';
import { Failure } from '../_shared/rules/failure.js';
import { STEMS_PRODUCT } from '../_shared/rules/song.js';
import { openStore } from './stores.js';

const purchases = () => backend.from('stem_purchases');

/** The id that a payment for a song's stems must carry, or null if they are paid for. Nothing is sold undeliverable. */
export async function order(member, { songId, store }) {
  const ready = { id: songId, user_id: member, status: 'ready' };
  const [song] = await dataOf(backend.from('songs').select('stems_owned').match(ready));
  if (!song) throw new Failure('not_found');
  if (song.stems_owned) return { orderId: null };

  const [open] = await Promise.all([
    dataOf(purchases().select('id, song_id').match({ user_id: member, status: 'pending' })),
    openStore(store),
    stemModel(),
  ]);
  // An order whose song was deleted may have been paid for, so it passes to this one.
  const earlier = open.find((row) => row.song_id === songId) ?? open.find((row) => !row.song_id);
  const id = earlier?.id ?? crypto.randomUUID();
  const fields = { id, song_id: songId, user_id: member, product_id: STEMS_PRODUCT };
  await dataOf(earlier ? purchases().update(fields).eq('id', id).is('song_id', null) : purchases().insert(fields));
  return { orderId: id };
}
