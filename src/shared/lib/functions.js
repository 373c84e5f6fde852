import { createParser } from 'eventsource-parser';
import { Failure } from '#rules/failure';
import { supabase } from './supabase';

// A hosted function is stopped after 150 s, and a streaming one sends a sign of life every 10 s.
const REPLY_TIMEOUT_MS = 150_000;
const IDLE_TIMEOUT_MS = 30_000;

const GATEWAY_CODES = { 401: 'unauthenticated', 413: 'too_large', 429: 'rate_limited' };

async function invoke(name, options) {
  const { data, error, response } = await supabase.functions.invoke(name, options);
  if (!error) return data;
  if (!response) throw new Failure('unreachable', error);
  const { code } = await response.json().catch(() => ({}));
  // The gateway has codes of its own, which are numbers or in capitals.
  throw new Failure(/^[a-z_]+$/.test(code ?? '') ? code : (GATEWAY_CODES[response.status] ?? 'unavailable'), error);
}

/** The JSON that an Edge Function answers with, or a thrown Failure. */
export const callFunction = (name, body) => invoke(name, { body, timeout: REPLY_TIMEOUT_MS });

async function readEvents(body, onEvent, onActivity) {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const events = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    onActivity();
    parser.feed(decoder.decode(piece.value, { stream: true }));
    for (const { event, data } of events.splice(0)) {
      if (event === 'done') return JSON.parse(data);
      if (event === 'error') throw new Failure(JSON.parse(data).code);
      onEvent(event, JSON.parse(data));
    }
  }
  throw new Failure('interrupted');
}

/**
 * Calls a streaming function, passing each event to `onEvent(name, data)`. Resolves to the data of its `done` event;
 * a stream that ends any other way, falls silent or is aborted by `signal` throws.
 */
export async function streamFunction(name, body, onEvent, signal) {
  const connection = new AbortController();
  const hangUp = () => connection.abort();
  let idle;
  function keepWaiting() {
    clearTimeout(idle);
    idle = setTimeout(hangUp, IDLE_TIMEOUT_MS);
  }

  signal?.addEventListener('abort', hangUp);
  keepWaiting();
  try {
    const response = await invoke(name, { body, signal: connection.signal });
    return await readEvents(response.body, onEvent, keepWaiting);
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('interrupted', error);
  } finally {
    clearTimeout(idle);
  }
}
