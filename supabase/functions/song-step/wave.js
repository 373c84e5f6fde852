import { Buffer } from 'node:buffer';
import { MPEGDecoder } from 'mpg123-decoder';
import { mp3Track } from '../_shared/mp3.js';

const PIECE_BYTES = 16 * 1024;
// The decoder always gives two channels.
const CHANNELS = 2;
const BLOCK_BYTES = CHANNELS * Int16Array.BYTES_PER_ELEMENT;
const FULL_SCALE = 32767;

function header(sampleRate, samples) {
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

/** The pieces of a 16-bit WAV of an MP3 from `trimMp3`. Whole, it would not fit in a function's memory. */
export async function* waveOf(mp3) {
  const track = await mp3Track(mp3);
  const sampleRate = await track.getSampleRate();
  const samples = Math.round((await track.getDurationFromMetadata()) * sampleRate);
  yield header(sampleRate, samples);

  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  let owed = samples * BLOCK_BYTES;
  try {
    for (let start = 0; start < mp3.length; start += PIECE_BYTES) {
      const piece = interleave(decoder.decode(mp3.subarray(start, start + PIECE_BYTES)).channelData).subarray(0, owed);
      owed -= piece.length;
      yield piece;
    }
  } finally {
    decoder.free();
  }
  // Silence makes up for any frame that did not decode, so that the header stays true.
  if (owed > 0) yield new Uint8Array(owed);
}
