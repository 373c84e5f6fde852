// Plays every outside server on loopback. Tests script its replies; unscripted, it gives output labelled as a sample.
//
// Each file in services/ exports, as its default:
//   path                   the request paths that it answers
//   secrets(origin)        the function secrets that point at it
//   reply(request, script) a reply for `send` in send.js; `script` is what a test asked for, if anything
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createScripts } from './scripts.js';
import { send } from './send.js';

const loadServices = () =>
  Promise.all(
    readdirSync(new URL('services', import.meta.url)).map(async (file) => ({
      name: file.replace('.js', ''),
      ...(await import(`./services/${file}`)).default,
    })),
  );

async function readRequest(incoming, origin) {
  const bytes = await buffer(incoming);
  const text = incoming.headers['content-type']?.includes('json') ? bytes.toString() : '';
  const { method, headers } = incoming;
  return {
    url: new URL(incoming.url, origin),
    method,
    headers,
    bytes,
    text,
    json: text ? JSON.parse(text) : undefined,
  };
}

/** `pace` is the pause, in milliseconds, between the pieces of a streamed reply. */
export async function startStandIn({ port, hostName, pace = 0 }) {
  const origin = `http://${hostName}:${port}`;
  const services = await loadServices();
  const scripts = createScripts();

  async function replyTo(request) {
    const control = /^\/__(\w+)$/.exec(request.url.pathname)?.[1];
    if (control) return { json: scripts.controls[control](request.json) ?? {} };
    const service = services.find(({ path }) => path.test(request.url.pathname));
    if (!service) return { status: 404, body: 'Not found' };
    const script = scripts.take(service.name, request);
    return { pace, hold: script?.hold, ...(script?.raw ?? (await service.reply(request, script))) };
  }

  const server = createServer(async (incoming, outgoing) => {
    try {
      await send(outgoing, await replyTo(await readRequest(incoming, origin)), scripts.gate);
    } catch (error) {
      console.error('The stand-in failed:', error);
      outgoing.destroy();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${port}`,
    secrets: Object.assign({}, ...services.map(({ secrets }) => secrets(origin))),
  };
}
