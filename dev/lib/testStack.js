import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { startStandIn } from '../standin/server.js';
import { findChromium } from './chromium.js';
import { DEV_ENTRY, runExpo } from './expo.js';
import { appSettings, functionSecrets } from './settings.js';
import { stageTestProject, TEST_PORT, testSupabase } from './testBackend.js';

const WEB_DIR = '.local/web';

/** Runs `work` against an empty test backend and the stand-in. Tests find both in TEST_STACK. */
export async function withTestStack(work) {
  stageTestProject();
  const supabase = await testSupabase();
  const standIn = await startStandIn({ port: TEST_PORT + 10, hostName: supabase.hostName });
  try {
    const secrets = functionSecrets(standIn.secrets);
    const backend = await supabase.start(secrets, { wipe: true });
    process.env.TEST_STACK = JSON.stringify({ ...backend, secrets, standInUrl: standIn.url });
    await work(backend);
  } finally {
    await supabase.stop();
  }
}

/** Exports the web app for a backend and serves it until this process ends. Tests find it in TEST_WEB_URL. */
export async function serveWebApp(backend) {
  const port = TEST_PORT + 11;
  process.env.CHROMIUM_PATH = await findChromium();
  process.env.TEST_WEB_URL = `http://127.0.0.1:${port}`;
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIR], {
    ...appSettings(backend),
    ...DEV_ENTRY,
    EXPO_PUBLIC_WEB_URL: process.env.TEST_WEB_URL,
    EXPO_NO_DOTENV: '1',
  });
  await once(createServer(sirv(WEB_DIR, { single: true })).listen(port, '127.0.0.1'), 'listening');
}
