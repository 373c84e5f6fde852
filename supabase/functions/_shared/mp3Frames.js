// An MP3 has no index: it is a run of frames, each with a header that gives its size, and can be cut between any two.

const MPEG_1 = { samples: 1152, kbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320] };
const MPEG_2 = { samples: 576, kbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160] };

// By a header's second byte, without its checksum bit.
const VERSIONS = {
  0xfa: { ...MPEG_1, rates: [44100, 48000, 32000] },
  0xf2: { ...MPEG_2, rates: [22050, 24000, 16000] },
  0xe2: { ...MPEG_2, rates: [11025, 12000, 8000] },
};

export const FILE_START = { offset: 0, seconds: 0 };

const TAG_HEADER_BYTES = 10;

function frameAt(bytes, at) {
  const version = bytes[at] === 0xff ? VERSIONS[bytes[at + 1] & 0xfe] : undefined;
  const kbps = version?.kbps[bytes[at + 2] >> 4];
  const rate = version?.rates[(bytes[at + 2] >> 2) & 3];
  if (!kbps || !rate) return undefined;
  const padding = (bytes[at + 2] >> 1) & 1;
  return { size: Math.floor((version.samples * kbps * 125) / rate) + padding, seconds: version.samples / rate };
}

/** The size of an ID3 tag, whose cover picture could be taken for frames, or 0. */
function tagSizeAt(bytes, at) {
  if (bytes[at] !== 0x49 || !/^ID3[\x02-\x04]\0/.test(bytes.toString('latin1', at, at + 5))) return 0;
  return TAG_HEADER_BYTES + bytes.subarray(at + 6, at + TAG_HEADER_BYTES).reduce((size, byte) => size * 128 + byte, 0);
}

// An encoder's first frame has no sound, and gives a length that would be wrong for a piece.
const isLengthFrame = (bytes, at) => /Xing|Info|VBRI/.test(bytes.toString('latin1', at, at + 42));

/**
 * Walks the whole frames in `bytes`, which begin at the place `from`, up to the time `until`.
 * Gives the place where it stopped as `end`, and those frames as `sound`. A place is `{offset, seconds}`.
 */
export function walkFrames(bytes, from, until) {
  let { seconds } = from;
  let at = 0;
  let soundStart;
  let soundEnd = 0;
  while (seconds < until && at + TAG_HEADER_BYTES <= bytes.length) {
    const frame = frameAt(bytes, at);
    if (at + frame?.size > bytes.length) break;
    // After stray bytes, a header counts only if another follows it.
    if (!frame || (at !== soundEnd && !frameAt(bytes, at + frame.size))) {
      at += tagSizeAt(bytes, at) || 1;
      continue;
    }
    if (seconds > 0 || !isLengthFrame(bytes, at)) {
      soundStart ??= at;
      seconds += frame.seconds;
    }
    at += frame.size;
    soundEnd = at;
  }
  return { sound: bytes.subarray(soundStart ?? soundEnd, soundEnd), end: { offset: from.offset + at, seconds } };
}
