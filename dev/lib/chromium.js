import { installFromDebian, onPath } from './programs.js';
import { run } from './shell.js';

const installed = () => onPath('chromium', 'chromium-browser', 'google-chrome');

/** The path of a Chromium, installing one if needed. Empty means Playwright's own. */
export async function findChromium() {
  if (installed() || (await installFromDebian('chromium', 'fonts-noto-cjk'))) return installed();
  await run('playwright', ['install', 'chromium']);
  return '';
}
