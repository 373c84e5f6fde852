// Cuts the sound of a recording into pieces for the speech server, without decoding it.
import {
  BufferTarget,
  CustomSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MovOutputFormat,
  MP3,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WAVE,
  WavOutputFormat,
} from 'mediabunny';
import { walkFrames } from '../../_shared/mp3Frames.js';
import { Failure } from '../../_shared/rules/failure.js';
import { orCorrupt, PART_BYTES } from '../../_shared/rules/files.js';

const PIECE_SECONDS = 180;
// Well under the 15 MB that LocalAI takes.
const PIECE_BYTES = PART_BYTES;
// In a video the sound lies between the pictures, so a short piece can take many parts to gather.
const PARTS_PER_PIECE = 12;
const MEASURED_BYTES = 3 * PART_BYTES;

// Mediabunny would read an MP3 from its start to find each piece.
function mp3Recording(stored) {
  async function walk(from, mostBytes, until) {
    const bytes = await stored.read(from.offset, from.offset + mostBytes);
    const { sound, end } = walkFrames(bytes, from, until);
    return {
      bytes: sound,
      extension: '.mp3',
      start: from.seconds,
      end,
      last: end.seconds < until && from.offset + mostBytes >= stored.size,
      placeAt: (seconds) => walkFrames(bytes, from, seconds).end,
    };
  }

  return {
    measure: (from) => walk(from, MEASURED_BYTES, Infinity),
    cut: (from) => walk(from, PIECE_BYTES, from.seconds + PIECE_SECONDS),
  };
}

/** What a packet of uncompressed sound holds from a time on. In a MOV, one such packet can last a minute. */
function pcmFrom(seconds, packet, { sampleRate }) {
  const { data, timestamp, duration } = packet;
  const passed = Math.max(Math.floor((seconds - timestamp) * sampleRate), 0);
  return packet.clone({
    data: data.subarray(passed * Math.round(data.length / (duration * sampleRate))),
    timestamp: timestamp + passed / sampleRate,
    duration: duration - passed / sampleRate,
  });
}

// One at a time, since reading ahead would fetch parts that this step does not need.
async function* packetsFrom(track, seconds, config) {
  const packets = new EncodedPacketSink(track);
  // In a trimmed video the sound begins before zero, and in some others after it.
  let packet = await packets.getPacket(Math.max(seconds, await track.getFirstTimestamp()));
  yield config.codec.startsWith('pcm') ? pcmFrom(seconds, packet, config) : packet;
  while ((packet = await packets.getNextPacket(packet))) yield packet;
}

async function cutTrack(track, codec, stored, from) {
  const format = [new WavOutputFormat(), new Mp4OutputFormat(), new MovOutputFormat()].find((each) =>
    each.getSupportedAudioCodecs().includes(codec),
  );
  const output = new Output({ format, target: new BufferTarget() });
  const sound = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(sound);
  await output.start();

  const meta = { decoderConfig: await track.getDecoderConfig() };
  const lastPart = stored.partsRead + PARTS_PER_PIECE;
  const piece = { extension: format.fileExtension, last: true, placeAt: (seconds) => ({ seconds }) };
  let size = 0;
  for await (const packet of packetsFrom(track, from.seconds, meta.decoderConfig)) {
    piece.start ??= packet.timestamp;
    if (
      packet.timestamp - piece.start >= PIECE_SECONDS ||
      size >= PIECE_BYTES ||
      (size && stored.partsRead > lastPart)
    ) {
      Object.assign(piece, { end: { seconds: packet.timestamp }, last: false });
      break;
    }
    await sound.add(packet.clone({ timestamp: packet.timestamp - piece.start }), meta);
    size += packet.byteLength;
    piece.end = { seconds: packet.timestamp + packet.duration };
  }
  await output.finalize();
  return { ...piece, bytes: output.target.buffer };
}

async function trackRecording(input, stored) {
  const [track, tracks] = await Promise.all([input.getPrimaryAudioTrack(), input.getTracks()]);
  if (!track) throw new Failure(tracks.length > 0 ? 'no_sound' : 'file_corrupt');
  const codec = await track.getCodec();
  if (!codec) throw new Failure('sound_unsupported');
  return {
    measure: () => orCorrupt(async () => ({ end: { seconds: await track.computeDuration() }, last: true })),
    cut: (from) => orCorrupt(() => cutTrack(track, codec, stored, from)),
  };
}

/**
 * A recording in `storedBytes`, of whichever format its content shows. A place in it is `{seconds, offset?}`.
 *   measure(from)  `{end, last}`: the place that one step can reach, and whether that is the end of the sound
 *   cut(from)      the same for the next piece, with its `bytes`, `extension`, `start` time and `placeAt(time)`
 */
export function openRecording(stored) {
  const source = new CustomSource({ getSize: () => stored.size, read: stored.read, maxCacheSize: 0 });
  const input = new Input({ source, formats: [MP4, QTFF, WAVE, MP3] });
  return orCorrupt(async () =>
    (await input.getFormat()) === MP3 ? mp3Recording(stored) : trackRecording(input, stored),
  );
}
