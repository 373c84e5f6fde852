import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sampleTransaction } from '../../dev/billing/transactions.js';
import { STEMS_PRODUCT } from '../../supabase/functions/_shared/rules/song.js';
import { call } from './functions.js';
import { afterJob, dataOf, newId } from './stack.js';

export const NIGHT_TRAIN = {
  title: 'Night Train',
  templateId: 'travel',
  style: 'folk',
  lyrics: [
    { section: 'verse', text: 'The lamps go by, the fields go still\nThe moon climbs up the final hill' },
    { section: 'chorus', text: 'Carry me far, carry me slow\nCarry me home through the falling snow' },
  ],
};

/** A script for the song server's next task. */
export const nextTask = (script) => ({ when: '/release_task', ...script });

export async function askForSong(member, fields) {
  const songId = newId();
  return { songId, ...(await call(member.client, 'song', { songId, song: { ...NIGHT_TRAIN, ...fields } })) };
}

/** A song's row once it is ready or has failed. */
export const makeSong = async (member, fields) => afterJob('songs', (await askForSong(member, fields)).songId);

export const askStems = (member, action, body) => call(member.client, 'stems', { action, ...body });

/** Orders a song's stems and pays the sample store, without telling the backend. */
export async function payForStems(member, song, store = 'apple') {
  const { orderId } = (await askStems(member, 'order', { store, songId: song.id })).result;
  return { store, purchaseId: orderId, transactionId: sampleTransaction(STEMS_PRODUCT, orderId) };
}

/** Pays, has it verified, and waits for the stem job to end. */
export async function buyStems(member, song, store) {
  const paid = await payForStems(member, song, store);
  await askStems(member, 'verify', paid);
  await afterJob('stem_jobs', paid.purchaseId);
  return paid;
}

export const purchasesOf = (member) => dataOf(member.client.from('purchases').select().order('created_at'));

/** Runs `work(path)` with a file name that is gone afterwards. ffmpeg needs to seek, which it cannot in a pipe. */
function withScratchFile(work) {
  const folder = mkdtempSync(join(tmpdir(), 'castlark-'));
  try {
    return work(join(folder, 'media'));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const runOn = (bytes, program, options) =>
  withScratchFile((path) => {
    writeFileSync(path, bytes);
    return execFileSync(program, ['-v', 'error', '-i', path, ...options.split(' ')], { maxBuffer: Infinity });
  });

/** What ffprobe finds in a file. */
export function probe(bytes) {
  const { format, streams } = JSON.parse(runOn(bytes, 'ffprobe', '-show_format -show_streams -of json'));
  return {
    container: format.format_name,
    codecs: streams.map((stream) => stream.codec_name),
    seconds: Number(format.duration),
    title: format.tags?.title,
  };
}

/** A file's sound as ffmpeg decodes it, in 16-bit stereo. It fails on any damage to the sound or the picture. */
export function decoded(bytes) {
  const pcm = runOn(bytes, 'ffmpeg', '-xerror -f null - -af pan=stereo|FL=FL+FC|FR=FR+FC -f s16le -');
  return new Int16Array(new Uint8Array(pcm).buffer);
}

/** An MP3 in base64, from one of ffmpeg's `lavfi` sources and options for the encoder. */
export const encodedMp3 = (source, options) =>
  withScratchFile((path) => {
    execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, ...options.split(' '), '-f', 'mp3', path]);
    return readFileSync(path, 'base64');
  });
