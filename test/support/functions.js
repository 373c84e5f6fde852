import { createParser } from 'eventsource-parser';
import { dataOf, newId } from './stack.js';

/**
 * Calls a function as a client would. Resolves to `{code, result}`, and for a stream also to its `events` and the
 * `text` of its deltas. `code` is the error code, from an HTTP refusal or an `error` event.
 */
export async function call(client, name, body, onEvent) {
  const { data, error } = await client.functions.invoke(name, { body });
  if (error) return { status: error.context.status, code: (await error.context.json()).code, events: [] };
  if (!data.body?.getReader) return { result: JSON.parse(JSON.stringify(data)) };

  const events = [];
  const parser = createParser({
    onEvent(message) {
      events.push({ event: message.event, data: JSON.parse(message.data) });
      onEvent?.(events.at(-1));
    },
  });
  for await (const piece of data.body.pipeThrough(new TextDecoderStream())) parser.feed(piece);
  const named = (event) => events.filter((each) => each.event === event).map((each) => each.data);
  const text = named('delta')
    .map((delta) => delta.text)
    .join('');
  return { events, named, text, code: named('error')[0]?.code, result: named('done')[0] };
}

/** Sends a chat message, by default in a new thread. */
export async function say(member, text, more, onEvent) {
  const body = { threadId: newId(), messageId: newId(), text, ...more };
  return { ...body, ...(await call(member.client, 'chat', body, onEvent)) };
}

export const messagesOf = (member, thread) => dataOf(member.client.rpc('thread_messages', { thread }));
