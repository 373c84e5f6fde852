import { backend, dataOf } from '../_shared/backend.js';
import { trimMp3 } from '../_shared/mp3.js';
import { followTask, separateStem } from '../_shared/providers/music.js';
import { SONG_FORMATS, STEMS } from '../_shared/rules/song.js';
import { stemKey } from '../_shared/stemKey.js';
import { putObject, readObject } from '../_shared/storage.js';

const purchases = () => backend.from('stem_purchases');

/** Works on the first stem that a purchase lacks, so that a Retry keeps those that it has. */
export async function stemsStep(job) {
  const verified = { id: job.id, status: 'verified' };
  const purchase = await dataOf(purchases().select().match(verified).single());
  const made = purchase.stem_keys.length;
  const stem = STEMS[made];
  if (!stem) return { done: true };

  const song = await dataOf(backend.from('songs').select('title, audio_key').eq('id', purchase.song_id).single());
  const begin = async () => separateStem(await readObject('songs', song.audio_key), stem, job.signal);
  const { audio, progress, ...waiting } = await followTask(job, begin);
  if (!audio) return { ...waiting, progress: (made + progress) / STEMS.length };

  const key = stemKey(purchase, stem);
  const { bytes } = await trimMp3(audio, `${song.title} (${stem})`);
  await putObject('stems', key, { bytes, type: SONG_FORMATS.mp3.type });
  const fields = { stem_keys: [...purchase.stem_keys, key] };
  await dataOf(purchases().update(fields).match(verified));
  return { cursor: {}, progress: (made + 1) / STEMS.length };
}
