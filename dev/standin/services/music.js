// ACE-Step's tasks. A script for /release_task may give the result's `seconds` or its `mp3` in base64, or a `status`
// that the task stays in (0 pending, 2 failed). One for /v1/models gives the `models`.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

// A chime and the spoken words "sample song", in frames that stand alone, so that it can be repeated and cut.
const SAMPLE = readFileSync(new URL('../sampleSong.mp3', import.meta.url));
const FRAME = { bytes: 384, seconds: 0.024 };
const MODELS = ['acestep-v15-turbo', 'acestep-v15-base'];

const tasks = new Map();

const sampleSong = (seconds) => Buffer.alloc(Math.round(seconds / FRAME.seconds) * FRAME.bytes, SAMPLE);

const enveloped = (data) => ({ json: { data, code: 200, error: null, timestamp: Date.now(), extra: null } });

const ROUTES = {
  '/release_task'({ json, bytes }, script) {
    const id = randomUUID();
    // A stem is as long as the song that was sent.
    const seconds = json?.audio_duration ?? (bytes.length / FRAME.bytes) * FRAME.seconds;
    tasks.set(id, { seconds, status: 1, ...script });
    return enveloped({ task_id: id, status: 'queued', queue_position: 1 });
  },

  '/query_result': ({ json }) =>
    enveloped(
      json.task_id_list.map((id) => {
        const status = tasks.get(id)?.status ?? 0;
        return { task_id: id, status, result: JSON.stringify(status === 1 ? [{ file: `/v1/audio?path=${id}` }] : []) };
      }),
    ),

  '/v1/audio'({ url }) {
    const { mp3, seconds } = tasks.get(url.searchParams.get('path'));
    return { headers: { 'content-type': 'audio/mpeg' }, ...(mp3 ? { base64: mp3 } : { body: sampleSong(seconds) }) };
  },

  '/v1/models': (request, { models = MODELS } = {}) => enveloped({ models: models.map((name) => ({ name })) }),
};

export default {
  path: new RegExp(`^(${Object.keys(ROUTES).join('|')})$`),
  secrets: (origin) => ({ MUSIC_BASE_URL: origin }),
  reply: (request, script) => ROUTES[request.url.pathname](request, script),
};
