import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { run } from './shell.js';

export const onPath = (...names) =>
  names.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name))).find(existsSync);

/** Installs Debian packages where that needs no password. Resolves to whether it did. */
export async function installFromDebian(...packages) {
  if (!onPath('apt-get') || process.getuid?.() !== 0) return false;
  const env = { DEBIAN_FRONTEND: 'noninteractive' };
  await run('apt-get', ['update', '-qq'], { env });
  await run('apt-get', ['install', '-y', '-qq', '--no-install-recommends', ...packages], { env });
  return true;
}

/** Installs ffmpeg if it is missing. The unit, backend and browser tests all generate media files with it. */
export async function ensureFfmpeg() {
  if (onPath('ffmpeg') && onPath('ffprobe')) return;
  const isInstalled = await installFromDebian('ffmpeg');
  if (!isInstalled) throw new Error('ffmpeg and ffprobe are not on PATH. Install ffmpeg to run the tests.');
}
