import { createParser } from 'eventsource-parser';
import { Failure } from '../rules/failure.js';
import { openingFilter } from './opening.js';

const KNOWN_ERRORS = [
  [/exceed_context_size|context size|maximum context length/i, 'context_full'],
  [/image input is not supported|not a multimodal model|does not support (images|vision)/i, 'no_vision'],
  [/content_filter|content_policy/i, 'refused'],
];

const BAD_ENDINGS = { length: 'cut_off', repetition: 'cut_off', content_filter: 'refused' };

export const explainModelError = (text) => KNOWN_ERRORS.find(([pattern]) => pattern.test(text))?.[1];

function joinToolCalls(calls, fragments) {
  for (const { index = 0, id, function: part } of fragments) {
    const call = calls.get(index) ?? { id: id || `call_${index}`, name: '', arguments: '' };
    calls.set(index, { ...call, name: call.name || part?.name, arguments: call.arguments + (part?.arguments ?? '') });
  }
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

  const parser = createParser({
    onEvent({ data }) {
      if (data === '[DONE]') return;
      const frame = JSON.parse(data);
      if (frame.error) throw new Failure(explainModelError(data) ?? 'unavailable', data);
      const choice = frame.choices?.[0];
      if (choice?.delta?.refusal) throw new Failure('refused');
      if (choice?.delta?.content) fresh += filter.push(choice.delta.content);
      joinToolCalls(calls, choice?.delta?.tool_calls ?? []);
      finish = choice?.finish_reason || finish;
    },
  });

  // Frames that arrive together leave together, which keeps a fast model from costing one write a token.
  function flush() {
    if (fresh) onText?.(fresh);
    text += fresh;
    fresh = '';
  }

  try {
    for await (const piece of body.pipeThrough(new TextDecoderStream())) {
      parser.feed(piece);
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
