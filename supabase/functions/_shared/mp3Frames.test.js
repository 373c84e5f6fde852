import fc from 'fast-check';
import { walkFrames } from './mp3Frames.js';

const START = { offset: 0, seconds: 0 };
const FRAME_SECONDS = 1152 / 44100;

const filled = (size, head) => Buffer.concat([Buffer.from(head)], size);
// At 32, 128, 128 with padding, and 320 kbit/s.
const FRAMES = [
  [0x10, 104],
  [0x90, 417],
  [0x92, 418],
  [0xe0, 1044],
].map(([rate, size]) => filled(size, [0xff, 0xfb, rate]));
const TAG_HOLDING_FRAMES = Buffer.concat([Buffer.from('ID3\x03\0\0\0\0\x01\x50'), FRAMES[0], FRAMES[0]]);

const frames = fc.array(fc.constantFrom(...FRAMES), { minLength: 4, maxLength: 40 });

test('however a file is cut into windows, each frame is walked once', () => {
  fc.assert(
    fc.property(frames, fc.integer({ min: 1100, max: 5000 }), (all, window) => {
      const bytes = Buffer.concat(all);
      const pieces = [];
      let end = START;
      while (end.offset < bytes.length) {
        pieces.push(walkFrames(bytes.subarray(end.offset, end.offset + window), end, Infinity));
        ({ end } = pieces.at(-1));
      }
      expect(Buffer.concat(pieces.map(({ sound }) => sound)).equals(bytes)).toBe(true);
      expect(end.seconds).toBeCloseTo(all.length * FRAME_SECONDS, 6);
    }),
  );
});

test('tags, stray bytes and the encoder’s length frame are not sound', () => {
  const lengthFrame = Buffer.from(FRAMES[1]).fill('Xing', 36, 40);
  const openings = [TAG_HOLDING_FRAMES, lengthFrame, Buffer.from([0, 0xff, 0xfb, 0x90, 0])];
  fc.assert(
    fc.property(frames, fc.constantFrom(...openings), (all, opening) => {
      const { sound } = walkFrames(Buffer.concat([opening, ...all, filled(128, 'TAG')]), START, Infinity);
      expect(sound.equals(Buffer.concat(all))).toBe(true);
    }),
  );
});

test('it stops at the first frame past a time', () => {
  const { end } = walkFrames(Buffer.concat(Array(100).fill(FRAMES[1])), { offset: 500, seconds: 60 }, 61);
  expect(end).toEqual({ offset: 500 + 39 * 417, seconds: expect.closeTo(60 + 39 * FRAME_SECONDS) });
});
