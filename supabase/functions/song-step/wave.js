import { Buffer } from 'node:buffer';
import { MPEGDecoder } from 'mpg123-decoder';
import { mp3Track } from '../_shared/mp3.js';
import { FILE_START, walkFrames } from '../_shared/mp3Frames.js';

const CHUNK_BYTES = 16 * 1024;
// An MP3 frame references earlier frames through the bit reservoir, so this much is decoded first and discarded.
const PRIMING_SECONDS = 0.5;
// The decoder always gives two channels.
const CHANNELS = 2;
const BLOCK_BYTES = CHANNELS * Int16Array.BYTES_PER_ELEMENT;
const FULL_SCALE = 32767;

function createWavHeader(sampleRate, samples) {
  const bytes = Buffer.from('RIFF....WAVEfmt ....................data....');
  bytes.writeUInt32LE(bytes.length - 8 + samples * BLOCK_BYTES, 4);
  bytes.writeUInt32LE(16, 16); // the size of the format chunk
  bytes.writeUInt16LE(1, 20); // PCM
  bytes.writeUInt16LE(CHANNELS, 22);
  bytes.writeUInt32LE(sampleRate, 24);
  bytes.writeUInt32LE(sampleRate * BLOCK_BYTES, 28);
  bytes.writeUInt16LE(BLOCK_BYTES, 32);
  bytes.writeUInt16LE(16, 34); // bits in a sample
  bytes.writeUInt32LE(samples * BLOCK_BYTES, 40);
  return bytes;
}

// A loud MP3 decodes to levels past full scale, which would wrap round as clicks.
const toPcm = (level) => (level > 1 ? 1 : level < -1 ? -1 : level) * FULL_SCALE;

function interleave([left, right]) {
  const pcm = new Int16Array(left.length * CHANNELS);
  for (let index = 0; index < left.length; index += 1) {
    pcm[index * CHANNELS] = toPcm(left[index]);
    pcm[index * CHANNELS + 1] = toPcm(right[index]);
  }
  return new Uint8Array(pcm.buffer);
}

/** Returns the `{offset, seconds}` of the first frame boundary at or after `seconds`, or of the end of `mp3`. */
function findFrameBoundary(mp3, seconds) {
  return walkFrames(Buffer.from(mp3.buffer, mp3.byteOffset, mp3.length), FILE_START, seconds).end;
}

async function readMp3Layout(mp3) {
  const track = await mp3Track(mp3);
  const end = findFrameBoundary(mp3, Infinity);
  return { sampleRate: await track.getSampleRate(), midpoint: findFrameBoundary(mp3, end.seconds / 2), end };
}

/** Yields the 16-bit PCM of `mp3` between the frame boundaries `start` and `end`. */
async function* decodeRange(mp3, start, end, sampleRate) {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  const primingStart = findFrameBoundary(mp3, start.seconds - PRIMING_SECONDS);
  let remainingBytes = Math.round((end.seconds - start.seconds) * sampleRate) * BLOCK_BYTES;
  try {
    decoder.decode(mp3.subarray(primingStart.offset, start.offset));
    for (let offset = start.offset; offset < end.offset; offset += CHUNK_BYTES) {
      const { channelData } = decoder.decode(mp3.subarray(offset, Math.min(offset + CHUNK_BYTES, end.offset)));
      const pcm = interleave(channelData).subarray(0, remainingBytes);
      remainingBytes -= pcm.length;
      yield pcm;
    }
  } finally {
    decoder.free();
  }
  // Zero padding replaces frames that failed to decode, so the data length matches the header.
  if (remainingBytes > 0) yield new Uint8Array(remainingBytes);
}

/**
 * Yields the WAV header for all of `mp3`, then the PCM of its first half.
 * Decoding a 240 s song in one step exceeds the step's CPU limit.
 */
export async function* streamFirstWavHalf(mp3) {
  const { sampleRate, midpoint, end } = await readMp3Layout(mp3);
  yield createWavHeader(sampleRate, Math.round(end.seconds * sampleRate));
  yield* decodeRange(mp3, FILE_START, midpoint, sampleRate);
}

/** Yields the PCM that follows the output of `streamFirstWavHalf(mp3)`. */
export async function* streamSecondWavHalf(mp3) {
  const { sampleRate, midpoint, end } = await readMp3Layout(mp3);
  yield* decodeRange(mp3, midpoint, end, sampleRate);
}
