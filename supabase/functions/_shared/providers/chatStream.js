import { createParser } from 'eventsource-parser';
import { Failure } from '../rules/failure.js';
import { openingFilter } from './opening.js';

const KNOWN_ERRORS = [
  [/exceed_context_size|context size|maximum context length/i, 'context_full'],
  [/image input|not a multimodal model|does not support (images|vision)/i, 'no_vision'],
  [/content_filter|content_policy/i, 'refused'],
];

const BAD_ENDINGS = { length: 'cut_off', repetition: 'cut_off', content_filter: 'refused' };

export const explainModelError = (text) => KNOWN_ERRORS.find(([pattern]) => pattern.test(text))?.[1];

function joinToolCalls(calls, fragments) {
  for (const [place, { index = place, id, function: part }] of fragments.entries()) {
    const call = calls.get(index) ?? { id: id || `call_${index}`, name: '', arguments: '' };
    calls.set(index, { ...call, name: call.name || part?.name, arguments: call.arguments + (part?.arguments ?? '') });
  }
}

/** Yields the SSE data frames of each chunk of `body`. A non-streaming JSON response is yielded as one frame. */
async function* readFrameBatches(body) {
  const frames = [];
  const parser = createParser({ onEvent: ({ data }) => data !== '[DONE]' && frames.push(data) });
  const decoder = new TextDecoder();
  let isJsonResponse;
  let jsonText = '';
  for await (const chunk of body) {
    const text = decoder.decode(chunk, { stream: true });
    if (!text) continue;
    isJsonResponse ??= text.startsWith('{');
    if (isJsonResponse) jsonText += text;
    else parser.feed(text);
    yield frames.splice(0);
  }
  if (isJsonResponse) yield [jsonText];
}

function readFrame(data) {
  const { error, choices } = JSON.parse(data);
  if (error) throw new Failure(explainModelError(data) ?? 'unavailable', data);
  const { message, delta = message, finish_reason } = choices?.[0] ?? {};
  if (delta?.refusal) throw new Failure('refused');
  return { content: delta?.content ?? '', fragments: delta?.tool_calls ?? [], ending: finish_reason };
}

/**
 * Reads a streamed chat completion into `{text, toolCalls}`, passing text to `onText` as it arrives.
 * Only a stream that ends with a good finish reason, no error frame and some content counts as an answer.
 */
export async function readChatStream(body, onText) {
  const filter = openingFilter();
  const calls = new Map();
  let text = '';
  let fresh = '';
  let finish;

  // Frames that arrive together leave together, which keeps a fast model from costing one write a token.
  function flush() {
    if (fresh) onText?.(fresh);
    text += fresh;
    fresh = '';
  }

  try {
    for await (const frames of readFrameBatches(body)) {
      for (const frame of frames) {
        const { content, fragments, ending } = readFrame(frame);
        fresh += filter.push(content);
        joinToolCalls(calls, fragments);
        finish = ending || finish;
      }
      flush();
    }
    if (finish === 'stop') fresh += filter.end();
  } finally {
    flush();
  }

  if (finish !== 'stop' && finish !== 'tool_calls') {
    throw new Failure(BAD_ENDINGS[finish] ?? 'unavailable', `the model's stream ended with ${finish}`);
  }
  if (!text && calls.size === 0) throw new Failure('empty_reply');
  return { text, toolCalls: [...calls.values()] };
}
