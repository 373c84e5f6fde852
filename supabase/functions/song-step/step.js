import { backend, dataOf } from '../_shared/backend.js';
import { trimMp3 } from '../_shared/mp3.js';
import { composeSong, followTask } from '../_shared/providers/music.js';
import { SONG_FORMATS } from '../_shared/rules/song.js';
import { objectKey } from '../_shared/rules/storage.js';
import { putObject, readObject, streamObject } from '../_shared/storage.js';
import { songRequest } from './request.js';
import { videoOf } from './video.js';
import { streamFirstWavHalf, streamSecondWavHalf } from './wave.js';

const PROGRESS = { mp3: 0.85, partialWav: 0.9, wav: 0.95 };

async function storeSongFile(song, extension, bytes, extraFields) {
  const { type, column } = SONG_FORMATS[extension];
  const key = objectKey(song.user_id, song.id, `song.${extension}`);
  await putObject('songs', key, { bytes, type });
  const fields = { [column]: key, ...extraFields };
  await dataOf(backend.from('songs').update(fields).eq('id', song.id));
}

async function makeMp3(song, job) {
  const { audio, progress, ...waiting } = await followTask(job, () => composeSong(songRequest(song), job.signal));
  if (!audio) return { ...waiting, progress: progress * PROGRESS.mp3, stage: 'composing' };
  const { bytes, seconds } = await trimMp3(audio, song.title);
  await storeSongFile(song, 'mp3', bytes, { duration_sec: Math.round(seconds) });
  return { progress: PROGRESS.mp3, stage: 'converting' };
}

const getPartialWavKey = (song) => objectKey(song.user_id, song.id, 'partial.wav');

async function storePartialWav(song) {
  const bytes = ReadableStream.from(streamFirstWavHalf(await readObject('songs', song.audio_key)));
  await putObject('songs', getPartialWavKey(song), { bytes, type: SONG_FORMATS.wav.type });
  return { cursor: { hasPartialWav: true }, progress: PROGRESS.partialWav };
}

async function* streamCompleteWav(song) {
  yield* await streamObject('songs', getPartialWavKey(song));
  yield* streamSecondWavHalf(await readObject('songs', song.audio_key));
}

async function storeCompleteWav(song) {
  await storeSongFile(song, 'wav', ReadableStream.from(streamCompleteWav(song)));
  return { progress: PROGRESS.wav };
}

async function makeMp4(song) {
  await storeSongFile(song, 'mp4', await videoOf(await readObject('songs', song.audio_key)));
  await dataOf(backend.storage.from('songs').remove([getPartialWavKey(song)]));
  return { done: true };
}

/** Works on the first file that a song lacks, so that a Retry keeps those that it has. */
export async function songStep(job) {
  const song = await dataOf(backend.from('songs').select().eq('id', job.id).single());
  if (!song.audio_key) return makeMp3(song, job);
  if (song.wave_key) return makeMp4(song);
  return job.cursor.hasPartialWav ? storeCompleteWav(song) : storePartialWav(song);
}
