import { readCapped } from './body.js';
import { memberOf } from './identity.js';
import { codeOf, Failure } from './rules/failure.js';

const KEEP_ALIVE_MS = 10_000;
const DEFAULT_MAX_BYTES = 256 * 1024;

const CORS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'authorization, *',
  'access-control-max-age': '86400',
};

const STATUS = {
  invalid: 400,
  unauthenticated: 401,
  not_found: 404,
  agent_removed: 410,
  too_large: 413,
  rate_limited: 429,
  unknown: 500,
  not_configured: 501,
  unavailable: 503,
};

/** The code that the app is told. Causes stay in the log, since they can name hosts and quote prompts. */
export function report(error) {
  const code = codeOf(error);
  if (code === 'unknown' || code === 'unavailable') console.error(code, error.cause ?? error);
  return code;
}

async function parseBody(request, schema, maxBytes) {
  const bytes = await readCapped(request, maxBytes);
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new Failure('invalid', error);
  }
}

/**
 * Serves one function. `handle({member, body})` returns a value to send as JSON, or a Response.
 * A thrown Failure becomes `{code}` with its HTTP status. Only members get in, unless it is open to `guests` too,
 * or to `anyone` without asking who they are.
 */
export function serve({ schema, guests = false, anyone = false, maxBytes = DEFAULT_MAX_BYTES }, handle) {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: CORS });
    try {
      const member = anyone ? null : await memberOf(request);
      if (!member && !guests && !anyone) throw new Failure('unauthenticated');
      const body = schema && (await parseBody(request, schema, maxBytes));
      const result = await handle({ member, body });
      return result instanceof Response ? result : Response.json(result ?? {}, { headers: CORS });
    } catch (error) {
      const code = report(error);
      return Response.json({ code }, { status: STATUS[code] ?? 422, headers: CORS });
    }
  });
}

/** Lets work that has already started go on after the reply is sent. */
export const inBackground = (promise) => globalThis.EdgeRuntime?.waitUntil(promise);

/**
 * Replies with server-sent events from `produce(emit)`, always ending in `done` (with its result) or `error`.
 * The work goes on if the listener leaves, so that an answer is whole when they come back.
 */
export function eventStream(produce) {
  const encoder = new TextEncoder();
  let listening = true;

  async function run(controller) {
    const write = (frame) => listening && controller.enqueue(encoder.encode(frame));
    const emit = (event, data = {}) => write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    const keepAlive = setInterval(() => write(':\n\n'), KEEP_ALIVE_MS);
    try {
      emit('done', await produce(emit));
    } catch (error) {
      emit('error', { code: report(error) });
    } finally {
      clearInterval(keepAlive);
      if (listening) controller.close();
    }
  }

  const stream = new ReadableStream({
    start(controller) {
      inBackground(run(controller));
    },
    cancel() {
      listening = false;
    },
  });
  return new Response(stream, {
    headers: { ...CORS, 'content-type': 'text/event-stream', 'cache-control': 'no-store' },
  });
}
