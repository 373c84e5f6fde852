import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { pictures, recordingOf, silence, tone } from '../../../../test/support/sampleFiles.js';
import { openRecording } from './recording.js';

const START = { offset: 0, seconds: 0 };
const folder = mkdtempSync(`${tmpdir()}/castlark-`);
afterAll(() => rmSync(folder, { recursive: true }));

const open = (bytes) =>
  openRecording({ size: bytes.length, partsRead: 0, read: async (start, end) => bytes.subarray(start, end) });

/** The samples that ffmpeg, which most speech servers use, gets from a file: 16,000 bytes to the second. */
function decoded(bytes) {
  writeFileSync(`${folder}/piece`, new Uint8Array(bytes));
  return execFileSync('ffmpeg', `-v error -i ${folder}/piece -ac 1 -ar 8000 -f s16le -`.split(' '), {
    maxBuffer: 2 ** 26,
  });
}

test.each([
  ['mp3', `${tone(200, 22050)} -q:a 9`],
  ['m4a', silence(200)],
  ['mp4', `${silence(200)} ${pictures(2)} -movflags frag_keyframe+empty_moov`],
  ['mp4', `${tone(200, 16000)} -c:a libmp3lame`],
])('the pieces of a .%s can be decoded, and are as long as they say', async (format, words) => {
  const recording = await open(await recordingOf(format, words));
  const first = await recording.cut(START);
  const second = await recording.cut(first.end);
  expect([first.last, second.last, second.start]).toEqual([false, true, first.end.seconds]);
  expect(second.end.seconds).toBeCloseTo(200, 0);
  expect((await recording.measure(START)).end.seconds).toBeCloseTo(200, 0);
  for (const { bytes, start, end } of [first, second])
    expect(decoded(bytes).length / 16000).toBeCloseTo(end.seconds - start, 0);
});

test.each([
  ['wav', 'pcm_s16le'],
  ['mov', 'pcm_s24be'],
])('a piece of uncompressed sound in a .%s begins at the very sample asked for', async (format, codec) => {
  const bytes = await recordingOf(format, `-f lavfi -i anoisesrc=duration=20:sample_rate=8000:seed=1 -c:a ${codec}`);
  const piece = await (await open(bytes)).cut({ seconds: 12.5 });
  expect(piece.start).toBeCloseTo(12.5, 3);
  expect(decoded(piece.bytes).equals(decoded(bytes).subarray(2 * Math.round(piece.start * 8000)))).toBe(true);
});
