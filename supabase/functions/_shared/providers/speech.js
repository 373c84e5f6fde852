import * as z from 'zod';
import { Failure } from '../rules/failure.js';
import { oneLine, storable } from '../rules/text.js';
import { serviceSettings } from '../settings.js';
import { callService } from './call.js';

const UNDECODED = /failed to (read|decode) audio|ffmpeg conversion failed/i;

const transcript = z.object({
  text: z.string(),
  segments: z.array(z.object({ start: z.number(), end: z.number(), text: z.string() })).nullish(),
});

const explain = (text) => (UNDECODED.test(text) ? 'sound_undecoded' : undefined);

/** What is said in a piece of sound that lasts `seconds`, as `{start, end, text}` in seconds from its start. */
export async function transcribe({ bytes, extension, seconds }, signal) {
  const { model } = serviceSettings('speech');
  const body = new FormData();
  body.set('file', new Blob([bytes]), `piece${extension}`);
  body.set('response_format', 'verbose_json');
  if (model) body.set('model', model);

  const reply = await callService('speech', '/v1/audio/transcriptions', { body, signal, explain });
  const { data, error } = transcript.safeParse(reply);
  // whisper.cpp reports a failure with status 200.
  if (error) throw new Failure(explain(JSON.stringify(reply)) ?? 'bad_reply', error);

  const within = (time) => Math.min(Math.max(time, 0), seconds);
  return (data.segments?.length ? data.segments : [{ start: 0, end: seconds, text: data.text }])
    .map(({ start, end, text }) => ({
      start: within(start),
      end: within(Math.max(start, end)),
      text: oneLine(storable(text)),
    }))
    .filter(({ text }) => text);
}
