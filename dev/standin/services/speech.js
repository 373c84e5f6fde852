// OpenAI-style transcription. A script gives the `segments`; otherwise there is one for every few seconds of sound.
import { ALL_FORMATS, BlobSource, Input } from 'mediabunny';

const SEGMENT_SECONDS = 6;

async function sampleSegments({ bytes, headers }) {
  const form = await new Response(bytes, { headers }).formData();
  const seconds = await new Input({ source: new BlobSource(form.get('file')), formats: ALL_FORMATS }).computeDuration();
  return Array.from({ length: Math.max(Math.round(seconds / SEGMENT_SECONDS), 1) }, (unused, id) => ({
    id,
    start: id * SEGMENT_SECONDS,
    end: Math.min((id + 1) * SEGMENT_SECONDS, seconds),
    text: ' Sample subtitle from the development stand-in.',
  }));
}

export default {
  path: /^\/v1\/audio\/transcriptions$/,
  secrets: (origin) => ({ SPEECH_BASE_URL: origin, SPEECH_MODEL: 'stand-in' }),
  async reply(request, script) {
    const segments = script?.segments ?? (await sampleSegments(request));
    return { json: { text: segments.map(({ text }) => text).join(''), segments } };
  },
};
