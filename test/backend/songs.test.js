import { basename } from 'node:path';
import { inDatabase, lapseLeases } from '../support/database.js';
import { call } from '../support/functions.js';
import { askForSong, decoded, encodedMp3, makeSong, nextTask, NIGHT_TRAIN, probe } from '../support/songs.js';
import { afterJob, dataOf, eventually, guest, newId, newMember, restartBackend, stack } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';

let ann;
beforeEach(async () => (ann = await newMember()));

const verse = (text) => ({ lyrics: [{ section: 'verse', text }] });
const songsOf = (member) => dataOf(member.client.from('songs').select());
const asked = async (path) => (await standIn.requests('music')).filter(({ url }) => url.includes(path));

async function filesOf({ audio_key, wave_key, video_key }) {
  const read = async (key) =>
    Buffer.from(await (await dataOf(ann.client.storage.from('songs').download(key))).arrayBuffer());
  return Promise.all([audio_key, wave_key, video_key].map(read));
}

test('a 300 s result becomes a real MP3, WAV and MP4 of 240 s', async () => {
  await standIn.script('music', nextTask({ seconds: 300 }));
  const song = await makeSong(ann, { title: '夜車 <b>', templateId: 'cantonese', ...verse('夜車  開出\n\n月光') });
  expect(song).toMatchObject({ status: 'ready', duration_sec: 240, lyric_chars: 6, share_token: null });
  expect((await asked('/release_task'))[0].json).toMatchObject({
    prompt: expect.stringContaining('folk'),
    lyrics: '[Verse]\n夜車 開出\n月光',
    vocal_language: 'yue',
    audio_format: 'mp3',
    batch_size: 1,
  });
  expect((await filesOf(song)).map(probe)).toMatchObject([
    { container: 'mp3', codecs: ['mp3'], seconds: 240, title: '夜車 <b>' },
    { container: 'wav', codecs: ['pcm_s16le'], seconds: 240 },
    { container: expect.stringContaining('mp4'), codecs: ['h264', 'mp3'], seconds: 240 },
  ]);
});

test('a ready song stores no intermediate file', async () => {
  const song = await makeSong(ann);
  const storedObjects = await dataOf(ann.client.storage.from('songs').list(`${ann.id}/${song.id}`));
  expect(storedObjects.map(({ name }) => basename(name)).sort()).toEqual(['song.mp3', 'song.mp4', 'song.wav']);
});

test.each([
  ['of 32 kbit/s, where the bit reservoir spans the most frames', '-ar 48000 -b:a 32k'],
  ['past full scale', '-ar 48000 -b:a 128k'],
  ['of variable bit rate, in mono', '-ar 44100 -ac 1 -q:a 4'],
])('all three files hold the sound of an MP3 %s', async (name, options) => {
  const mp3 = encodedMp3('aevalsrc=1.2*sin(2000*t*t)|0.3*sin(900*t):d=6.5', options);
  await standIn.script('music', nextTask({ mp3 }));
  const [fromMp3, ...others] = (await filesOf(await makeSong(ann))).map(decoded);
  expect(fromMp3.some((level) => level > 10_000)).toBe(true);
  for (const sound of others) {
    expect(sound).toHaveLength(fromMp3.length);
    expect(sound.findIndex((level, index) => Math.abs(level - fromMp3[index]) > 3)).toBe(-1);
  }
});

test('lyrics are 1 to 600 characters, counted without white space', async () => {
  for (const text of ['', ' \n\u3000\u00a0', 'a'.repeat(601), 'a\0']) {
    expect((await askForSong(ann, verse(text))).code).toBe('invalid');
  }
  expect(await modelRequests()).toEqual([]);
  const song = await makeSong(ann, verse('🎵 歌\u3000a\u00a0\u2003\ufeff\r\n'.repeat(200)));
  expect(song).toMatchObject({ status: 'ready', lyric_chars: 600 });
});

test('refused lyrics store nothing and never reach the song server', async () => {
  await standIn.script('ai', { object: { refused: true } });
  expect((await askForSong(ann)).code).toBe('refused');
  expect(await songsOf(ann)).toEqual([]);
  expect(await standIn.requests('music')).toEqual([]);
});

test('a request that arrives twice makes one song', async () => {
  const body = { songId: newId(), song: NIGHT_TRAIN };
  await Promise.all([call(ann.client, 'song', body), call(ann.client, 'song', body)]);
  await afterJob('songs', body.songId);
  expect(await songsOf(ann)).toHaveLength(1);
  expect(await asked('/release_task')).toHaveLength(1);
});

const finishedWith = (file) => ({
  when: '/query_result',
  raw: { json: { data: [{ status: 1, result: JSON.stringify([{ file }]) }] } },
});

test.each([
  ['is down', 'unavailable', { ...DOWN, always: true }],
  ['answers nonsense', 'unavailable', { when: '/query_result', always: true, raw: { json: { data: 'soon' } } }],
  ['fails the task', 'no_audio', nextTask({ status: 2 })],
  ['names no file', 'no_audio', finishedWith('')],
  ['names something other than a path', 'no_audio', finishedWith(standIn.page('song'))],
  ['sends something other than an MP3', 'no_audio', nextTask({ mp3: btoa('<html>'.repeat(500)) })],
])('when the song server %s, the song fails as %s and Retry makes it', async (name, error, script) => {
  await standIn.script('music', script);
  const song = await makeSong(ann);
  expect(song).toMatchObject({ status: 'failed', error, lyrics: NIGHT_TRAIN.lyrics });

  await standIn.reset();
  await standIn.script('music', nextTask({ seconds: 3 }));
  await call(ann.client, 'song', { songId: song.id });
  expect(await afterJob('songs', song.id)).toMatchObject({ status: 'ready', error: null });
});

test('a task that never ends is given up at the deadline', async () => {
  await standIn.script('music', nextTask({ status: 0 }));
  const { songId } = await askForSong(ann);
  expect(await songsOf(ann)).toMatchObject([{ status: 'generating' }]);
  await inDatabase(
    (sql) => sql`update private.jobs set deadline = deadline - interval '20 minutes' where id = ${songId}`,
  );
  expect(await afterJob('songs', songId)).toMatchObject({ status: 'failed', error: 'timed_out' });
});

test('a song is its member’s alone, and only the server writes it', async () => {
  const [song, bob] = await Promise.all([makeSong(ann), newMember()]);
  expect(await songsOf(bob)).toEqual([]);
  expect((await call(bob.client, 'song', { songId: song.id, song: NIGHT_TRAIN })).code).toBe('not_found');
  expect(await dataOf(bob.client.rpc('set_song_link', { song: song.id, shared: true }))).toEqual([]);
  expect((await call(guest, 'song', { songId: song.id })).code).toBe('unauthenticated');
  await bob.client.from('songs').delete().eq('id', song.id);
  for (const refused of [
    guest.from('songs').select(),
    guest.storage.from('songs').download(song.audio_key),
    bob.client.storage.from('songs').createSignedUrl(song.audio_key, 60),
    ann.client.from('songs').update({ stems_owned: true }).eq('id', song.id),
    ann.client.storage.from('songs').upload(`${song.audio_key}2`, 'x', { contentType: 'audio/mpeg' }),
  ]) {
    expect((await refused).error).toBeTruthy();
  }
  expect(await songsOf(ann)).toEqual([song]);
});

test('a link lets guests read and members listen, until it is turned off', async () => {
  const [song, bob] = await Promise.all([makeSong(ann), newMember()]);
  const setLink = async (shared) =>
    (await dataOf(ann.client.rpc('set_song_link', { song: song.id, shared })))[0].share_token;
  const token = await setLink(true);
  expect(await setLink(true)).toBe(token);

  const { title, style, lyrics, duration_sec } = song;
  const { result } = await call(guest, 'song-link', { token });
  expect(result).toEqual({ title, style, lyrics, duration_sec, audio_path: null });
  const { audio_path } = (await call(bob.client, 'song-link', { token })).result;
  expect((await fetch(stack.url + audio_path)).ok).toBe(true);

  await setLink(false);
  expect(await setLink(true)).not.toBe(token);
  for (const wrong of [token, song.id, 'null', '']) {
    expect((await call(bob.client, 'song-link', { token: wrong })).code).toBe('not_found');
  }
});

describe('across restarts', () => {
  afterAll(() => restartBackend());

  test('a song goes on with its task, and a slow song server ends in a reason', async () => {
    await standIn.script('music', { when: '/v1/audio', hold: 'never' });
    const { songId } = await askForSong(ann);
    await eventually(async () => (await asked('/v1/audio')).length);
    await restartBackend({ secrets: { SERVICE_TIMEOUT_SECONDS: '1' } });
    await lapseLeases();
    await call(ann.client, 'revive');
    expect(await afterJob('songs', songId)).toMatchObject({ status: 'ready' });
    expect(await asked('/release_task')).toHaveLength(1);

    await standIn.script('music', { hold: 'never', always: true });
    expect(await makeSong(ann)).toMatchObject({ status: 'failed', error: 'unavailable' });
  });

  test('without a song server, nothing is stored', async () => {
    await restartBackend({ secrets: { MUSIC_BASE_URL: '' } });
    expect((await askForSong(ann)).code).toBe('not_configured');
    expect(await songsOf(ann)).toEqual([]);
  });
});
