import { Buffer } from 'node:buffer';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { readFrames } from '../_shared/mp3.js';
import { COVER_CLIP } from './cover.js';

async function readCover() {
  const clip = new Input({ source: new BufferSource(Buffer.from(COVER_CLIP, 'base64')), formats: [MP4] });
  const track = await clip.getPrimaryVideoTrack();
  const frames = [];
  for await (const frame of new EncodedPacketSink(track).packets()) frames.push(frame);
  return { frames, meta: { decoderConfig: await track.getDecoderConfig() } };
}

/** Apple's players are silent on MP3 under the standard sample entry `mp4a`, but know QuickTime's `.mp3`. */
function nameSoundForApple(file) {
  file.write('.mp3', file.indexOf('mp4a', file.indexOf('stsd', file.indexOf('smhd'))));
  return file;
}

/** An MP4 that shows the cover picture, one frame a second, for as long as an MP3 plays. */
export async function videoOf(mp3) {
  const [song, cover] = await Promise.all([readFrames(mp3), readCover()]);
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const picture = new EncodedVideoPacketSource('avc');
  const sound = new EncodedAudioPacketSource('mp3');
  output.addVideoTrack(picture);
  output.addAudioTrack(sound);
  await output.start();
  for (let second = 0; second < song.seconds; second += 1) {
    const timing = { timestamp: second, duration: Math.min(1, song.seconds - second) };
    await picture.add(cover.frames[second % cover.frames.length].clone(timing), cover.meta);
  }
  for (const frame of song.frames) await sound.add(frame, song.meta);
  await output.finalize();
  return nameSoundForApple(Buffer.from(output.target.buffer));
}
