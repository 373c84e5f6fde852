// ACE-Step's task API.
import * as z from 'zod';
import { readCapped } from '../body.js';
import { Failure } from '../rules/failure.js';
import { serviceSettings } from '../settings.js';
import { callService } from './call.js';

// Its longest song, ten minutes, at the highest bit rate of MP3.
const MOST_AUDIO_BYTES = 25 * 1024 * 1024;
const POLL_MS = { step: 100, longest: 3000 };
const STATES = ['pending', 'done', 'failed'];
const ONE_MP3 = { audio_format: 'mp3', batch_size: 1 };

const released = z.object({ task_id: z.string().regex(/^[\w-]{1,200}$/) });
const models = z.object({ models: z.array(z.object({ name: z.string(), is_loaded: z.boolean().nullish() })) });
const outputs = z.array(z.object({ file: z.string().nullish(), progress: z.number().min(0).max(1).catch(0) }));
const results = z.tuple([
  z.object({
    status: z.literal([0, 1, 2]).transform((status) => STATES[status]),
    result: z.preprocess((text) => JSON.parse(text), outputs),
  }),
]);

const ask = (path, schema, request) =>
  callService('music', path, { ...request, read: async (reply) => schema.parse((await reply.json()).data) });

/** Starts a song, and returns its task's id. */
export async function composeSong(request, signal) {
  const json = { ...request, ...ONE_MP3, model: serviceSettings('music').model, thinking: true };
  return (await ask('/release_task', released, { json, signal })).task_id;
}

/** The model that separates stems. Only base models can, and for one that is not loaded the server uses another. */
export async function stemModel(signal) {
  const listed = await ask('/v1/models', models, { signal });
  const model = listed.models.find(({ name, is_loaded }) => name.endsWith('-base') && is_loaded !== false);
  if (!model) throw new Failure('stems_unavailable');
  return model.name;
}

/** Starts separating one stem from a song, and returns its task's id. */
export async function separateStem(mp3, stem, signal) {
  const model = await stemModel(signal);
  const fields = { ...ONE_MP3, model, task_type: 'extract', track_name: stem, inference_steps: 32 };
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  body.set('src_audio', new File([mp3], 'song.mp3', { type: 'audio/mpeg' }));
  return (await ask('/release_task', released, { body, signal })).task_id;
}

/**
 * One step of a job that waits for a task, which `begin()` starts if the cursor has none. Resolves to the finished
 * `{audio}`, or to the `{cursor, progress, waitMs}` with which to look again.
 */
export async function followTask({ cursor: { task, polls = 0 }, signal }, begin) {
  if (!task) return { cursor: { task: await begin() }, progress: 0 };
  const [{ status, result }] = await ask('/query_result', results, { json: { task_id_list: [task] }, signal });
  const { file, progress = 0 } = result[0] ?? {};
  if (status === 'pending') {
    const waitMs = Math.min((polls + 1) * POLL_MS.step, POLL_MS.longest);
    return { cursor: { task, polls: polls + 1 }, progress, waitMs };
  }
  // The key goes with the request, so anything but a path on the same server is turned down.
  if (status === 'failed' || !file?.startsWith('/')) throw new Failure('no_audio');
  return { audio: await callService('music', file, { signal, read: (reply) => readCapped(reply, MOST_AUDIO_BYTES) }) };
}
