import ipaddr from 'ipaddr.js';
import { readCapped } from './body.js';
import { Failure } from './rules/failure.js';
import { webAddress } from './rules/links.js';
import { setting } from './settings.js';

const MOST_REDIRECTS = 5;
const TIMEOUT_MS = 15_000;
const DEFAULT_MAX_BYTES = 2 * 1024 * 1024;

// Deno's default client drops a `host` header.
let client;

const realNetwork = {
  fetch: (url, options) => fetch(url, { ...options, client: (client ??= Deno.createHttpClient({ allowHost: true })) }),
  async resolve(host, signal) {
    const found = await Promise.allSettled(['A', 'AAAA'].map((type) => Deno.resolveDns(host, type, { signal })));
    return found.flatMap(({ value }) => value ?? []);
  },
  allowedHosts: () => setting('FETCH_ALLOW_HOSTS')?.split(/[\s,]+/) ?? [],
};

const isPublic = (address) => ipaddr.process(address).range() === 'unicast';

/** The `{url, ip}` of an address that may be fetched. A host that the settings allow has no `ip`. */
async function admit(address, network, signal) {
  const url = webAddress(address);
  if (!url || url.username || url.password) throw new Failure('link_refused');
  if (network.allowedHosts().includes(url.host)) return { url };

  const host = url.hostname.replace(/^\[|\]$/g, '');
  const addresses = ipaddr.isValid(host) ? [host] : await network.resolve(host, signal);
  if (addresses.length === 0) throw new Failure('link_dead');
  if (!addresses.every(isPublic)) throw new Failure('link_refused');
  return { url, ip: addresses[0] };
}

/**
 * A name can lead elsewhere when it is looked up again, so plain HTTP goes to the very address that was checked.
 * HTTPS needs the name, and no private server has a certificate for it.
 */
function request({ url, ip }, network, signal) {
  const target = new URL(url);
  const headers = { 'user-agent': 'Castlark' };
  if (ip && url.protocol === 'http:') {
    target.hostname = ip.includes(':') ? `[${ip}]` : ip;
    headers.host = url.host;
  }
  return network.fetch(target.href, { redirect: 'manual', signal, headers });
}

/**
 * Fetches an address that did not come from the settings: `{url, contentType, bytes}`.
 * Size and time are capped, and every hop must be a public address or a host that the settings allow.
 */
export async function guardedFetch(address, { maxBytes = DEFAULT_MAX_BYTES, network = realNetwork } = {}) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let next = address;
  try {
    for (let hop = 0; hop <= MOST_REDIRECTS; hop += 1) {
      const { url, ip } = await admit(next, network, signal);
      const response = await request({ url, ip }, network, signal);
      if (response.ok) {
        const contentType = response.headers.get('content-type') ?? '';
        return { url: url.href, contentType, bytes: await readCapped(response, maxBytes) };
      }
      await response.body?.cancel();
      const location = response.status < 400 && response.headers.get('location');
      if (!location) break;
      next = new URL(location, url).href;
    }
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('link_dead', error);
  }
  throw new Failure('link_dead');
}
