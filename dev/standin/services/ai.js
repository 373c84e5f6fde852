// OpenAI-style chat completions. A script gives `text`, an `object`, or `deltas` (strings, delta objects and
// `{hold}` gates), and may set `finish` (null for none), `drop` and `pace`.
import { existsSync } from 'node:fs';

const frame = (delta, finish = null) =>
  `data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason: finish }] })}\n\n`;

function stream({ text, object, deltas, finish = 'stop', drop, pace }) {
  const parts = deltas ?? (text ?? JSON.stringify(object)).match(/\s*\S+|\s+/g) ?? [];
  const pieces = parts.map((part) => (part.hold ? part : frame(typeof part === 'string' ? { content: part } : part)));
  const ending = finish && !drop ? [frame({}, finish), 'data: [DONE]\n\n'] : [];
  return {
    headers: { 'content-type': 'text/event-stream' },
    pieces: [...pieces, ...ending],
    drop,
    ...(pace && { pace }),
  };
}

function sampleText({ messages }) {
  const agent = /^You are (.+), an AI agent/.exec(messages[0].content)?.[1];
  return (
    `**Sample answer.** No model is connected, so the development stand-in replies${agent ? ` for ${agent}` : ''}.\n\n` +
    'For real answers, set `AI_BASE_URL` and `AI_MODEL` in `.env` and start again.'
  );
}

/** An unscripted request for an object is answered by the file in samples/ that has its schema's name, or declined. */
async function sample(body) {
  const name = body.response_format?.json_schema.name;
  if (!name) return stream({ text: sampleText(body) });
  const file = new URL(`../samples/${name.replace(/\W/g, '')}.js`, import.meta.url);
  if (!existsSync(file)) return { status: 501, json: { error: { message: `The stand-in has no sample for ${name}` } } };
  return stream({ object: { refused: false, ...(await import(file)).default(body) } });
}

export default {
  path: /^\/v1\/chat\/completions$/,
  secrets: (origin) => ({ AI_BASE_URL: `${origin}/v1`, AI_MODEL: 'stand-in' }),
  reply: ({ json }, script) => (script ? stream(script) : sample(json)),
};
