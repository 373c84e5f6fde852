import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

/** Makes a loopback server reachable by a phone on the same network, and returns its address there. */
export async function openToLan(url, lanPort) {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lan) throw new Error('--lan needs this computer to be on a network.');
  const { hostname, port } = new URL(url);
  const relay = createServer((phone) => pipeline(phone, connect(Number(port), hostname), phone, () => {}));
  await once(relay.listen(lanPort, lan.address), 'listening');
  return `http://${lan.address}:${lanPort}`;
}
