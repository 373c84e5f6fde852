// Drives a local Supabase through its CLI: the Docker stack, or the light emulator that takes `--port`.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from '@supabase/supabase-js';
import { parse } from 'smol-toml';
import WebSocket from 'ws';
import { run } from './shell.js';

const STARTUP_TIMEOUT_MS = 300_000;

export const readConfig = () => parse(readFileSync('supabase/config.toml', 'utf8'));

export const connect = (url, key) =>
  createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    realtime: { transport: WebSocket },
  });

/** The emulator loads only `index.ts`, so each function gets a git-ignored one that imports the real file. */
export function writeEntryShims(workdir) {
  for (const name of Object.keys(readConfig().functions)) {
    const folder = `${workdir}/supabase/functions/${name}`;
    if (existsSync(`${folder}/index.js`)) writeFileSync(`${folder}/index.ts`, "import './index.js';\n");
  }
}

async function waitForBackend({ url, anonKey }) {
  const client = connect(url, anonKey);
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while ((await client.functions.invoke('services')).error) {
    if (Date.now() > deadline) {
      throw new Error(
        `Edge Functions at ${url} did not respond within ${STARTUP_TIMEOUT_MS} ms. "supabase status" prints the log path.`,
      );
    }
    await sleep(200);
  }
  // The emulator runs GRANT statements on its first database request, and concurrent first requests conflict.
  await client.rpc('search_agents').throwOnError();
}

export async function localSupabase({ workdir, port }) {
  const isEmulator = (await run('supabase', ['--help'], { capture: true })).includes('--port');
  const where = ['--workdir', workdir, ...(isEmulator ? ['--port', String(port)] : [])];
  const cli = (words, env) => run('supabase', [...words.split(' '), ...where], { env, capture: true });

  return {
    /** The name by which functions reach a server on this computer. */
    hostName: isEmulator ? '127.0.0.1' : 'host.docker.internal',
    stop: () => cli('stop'),

    /** Starts or restarts it with the given function secrets. Its data stays, unless `wipe` is set. */
    async start(secrets, { wipe = false } = {}) {
      const steps = isEmulator ? [] : ['stop', 'start'];
      for (const step of [...steps, wipe ? 'db reset' : 'migration up']) await cli(step, secrets);
      const status = JSON.parse(await cli('status -o json'));
      const backend = {
        url: status.API_URL,
        dbUrl: status.DB_URL,
        anonKey: status.ANON_KEY,
        serviceKey: status.SERVICE_ROLE_KEY,
        mailbox: isEmulator ? /codes: (.+)/.exec(await cli('status'))[1] : status.MAILPIT_URL,
      };
      await waitForBackend(backend);
      return backend;
    },
  };
}
