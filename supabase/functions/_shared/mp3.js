// MP3 frames are copied as they are, since encoding would take many times a function's CPU allowance.
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP3,
  Mp3OutputFormat,
  Output,
} from 'mediabunny';
import { Failure } from './rules/failure.js';
import { SONG_LIMITS } from './rules/song.js';

export const mp3Track = (bytes) =>
  new Input({ source: new BufferSource(bytes), formats: [MP3] }).getPrimaryAudioTrack().catch((error) => {
    throw new Failure('no_audio', error);
  });

/** The whole `frames` within a song's length limit, with their `seconds` and the `meta` that a muxer needs. */
export async function readFrames(bytes) {
  const track = await mp3Track(bytes);
  const meta = { decoderConfig: await track.getDecoderConfig() };
  const frames = [];
  for await (const frame of new EncodedPacketSink(track).packets()) {
    if ((frames.length + 1) * frame.duration > SONG_LIMITS.seconds) break;
    // An encoder's lead-in starts before zero. Players disagree on whether it counts, so here it does.
    frames.push(frame.clone({ timestamp: frames.length * frame.duration }));
  }
  const seconds = frames.length * frames[0]?.duration;
  if (!(seconds >= 1)) throw new Failure('no_audio');
  return { frames, seconds, meta };
}

/** An MP3 cut to a song's length limit and tagged with a title: `{bytes, seconds}`. */
export async function trimMp3(bytes, title) {
  const { frames, seconds, meta } = await readFrames(bytes);
  const output = new Output({ format: new Mp3OutputFormat(), target: new BufferTarget() });
  const sound = new EncodedAudioPacketSource('mp3');
  output.addAudioTrack(sound);
  output.setMetadataTags({ title });
  await output.start();
  for (const frame of frames) await sound.add(frame, meta);
  await output.finalize();
  return { bytes: new Uint8Array(output.target.buffer), seconds };
}
