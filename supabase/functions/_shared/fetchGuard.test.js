import fc from 'fast-check';
import { guardedFetch } from './fetchGuard.js';

const PUBLIC = '93.184.216.34';

const redirect = (location) => new Response(null, { status: 302, headers: { location } });

/** A network that exists only here: `hosts` gives each name's addresses, and requests get the `replies` in turn. */
const networkOf = ({ hosts = {}, replies = [], allowed = [] } = {}) => ({
  resolve: async (host) => hosts[host] ?? [PUBLIC],
  fetch: jest.fn(async () => replies.shift() ?? new Response('Hello', { headers: { 'content-type': 'text/plain' } })),
  allowedHosts: () => allowed,
});

async function expectRefused(address, options) {
  const network = networkOf(options);
  await expect(guardedFetch(address, { network })).rejects.toThrow('link_refused');
  expect(network.fetch).not.toHaveBeenCalled();
}

test('a public page is fetched through its redirects, which the guard follows itself', async () => {
  const network = networkOf({ replies: [redirect('https://b.example/moved/'), redirect('here')] });
  const { bytes, ...page } = await guardedFetch('http://a.example', { network });
  expect(page).toEqual({ url: 'https://b.example/moved/here', contentType: 'text/plain' });
  expect(Buffer.from(bytes).toString()).toBe('Hello');
  expect(network.fetch.mock.calls.map(([, options]) => options.redirect)).toEqual(['manual', 'manual', 'manual']);
});

test.each([
  ['http://a.example:8080/page?q', PUBLIC, `http://${PUBLIC}:8080/page?q`, 'a.example:8080'],
  ['http://a.example/', '2606:2800::1', 'http://[2606:2800::1]/', 'a.example'],
  ['https://a.example/', PUBLIC, 'https://a.example/', undefined],
])('%s, found at %s, is asked for at %s', async (address, ip, target, host) => {
  const network = networkOf({ hosts: { 'a.example': [ip] } });
  expect(await guardedFetch(address, { network })).toMatchObject({ url: address });
  const [[asked, { headers }]] = network.fetch.mock.calls;
  expect([asked, headers.host]).toEqual([target, host]);
});

test.each([
  'not a link',
  'ftp://a.example/',
  'https://ann:secret@a.example/',
  'http://127.1/',
  'http://0.0.0.0/',
  'http://[::1]/',
  'http://[fd00::1]/',
  'http://[fe80::1]/',
])('%s is refused', (address) => expectRefused(address));

test('a private address is refused however it is written, and behind any name', () => {
  const start = fc.constantFrom([10, 7], [127, 0], [172, 20], [192, 168], [169, 254], [100, 64]);
  return fc.assert(
    fc.asyncProperty(start, fc.nat(255), fc.nat(255), async (first, ...rest) => {
      const octets = [...first, ...rest];
      const address = octets.join('.');
      for (const host of [address, Buffer.from(octets).readUInt32BE(), `[::ffff:${address}]`, 'a.example']) {
        await expectRefused(`http://${host}/`, { hosts: { 'a.example': [PUBLIC, address] } });
      }
    }),
  );
});

test('a redirect to a private address is not followed', async () => {
  const network = networkOf({ hosts: { 'inside.example': ['10.0.0.5'] }, replies: [redirect('//inside.example/')] });
  await expect(guardedFetch('https://a.example', { network })).rejects.toThrow('link_refused');
  expect(network.fetch).toHaveBeenCalledTimes(1);
});

test('the settings can allow one private host, at one port', async () => {
  const allowed = ['10.0.0.5:8080'];
  await expect(guardedFetch('http://10.0.0.5:8080/', { network: networkOf({ allowed }) })).resolves.toHaveProperty(
    'bytes',
  );
  await expectRefused('http://10.0.0.5:8081/', { allowed });
});

test.each([
  ['an unknown name', networkOf({ hosts: { 'a.example': [] } })],
  ['a missing page', networkOf({ replies: [new Response('Gone', { status: 404 })] })],
  ['endless redirects', { ...networkOf(), fetch: async () => redirect('/again') }],
  ['a failed connection', { ...networkOf(), fetch: () => Promise.reject(new TypeError('Refused')) }],
])('%s is a dead link', (name, network) =>
  expect(guardedFetch('https://a.example', { network })).rejects.toThrow('link_dead'),
);

test('an endless reply is given up on at the limit', async () => {
  const cancel = jest.fn();
  const endless = new ReadableStream({ pull: (controller) => controller.enqueue(new Uint8Array(100)), cancel });
  const network = networkOf({ replies: [new Response(endless)] });
  await expect(guardedFetch('https://a.example', { network, maxBytes: 1000 })).rejects.toThrow('too_large');
  expect(cancel).toHaveBeenCalled();
});
