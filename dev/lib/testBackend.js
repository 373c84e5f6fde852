// Tests get a Supabase of their own, on other ports and from a copy of supabase/, so a developer's data is safe.
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { stringify } from 'smol-toml';
import { localSupabase, readConfig, writeEntryShims } from './supabase.js';

const WORKDIR = '.local/backend';

/** Set TEST_PORT to run the tests of two checkouts at once. Each takes the 20 ports around it. */
export const TEST_PORT = Number(process.env.TEST_PORT) || 54521;

export const testSupabase = () => localSupabase({ workdir: WORKDIR, port: TEST_PORT });

export function stageTestProject({ confirmEmail = false } = {}) {
  const config = readConfig();
  const portOffset = TEST_PORT - config.api.port;
  for (const section of ['api', 'db', 'studio', 'local_smtp']) config[section].port += portOffset;
  config.db.shadow_port += portOffset;
  config.project_id += `-test-${TEST_PORT}`;
  config.auth.email.enable_confirmations = confirmEmail;

  rmSync(WORKDIR, { recursive: true, force: true });
  cpSync('supabase', `${WORKDIR}/supabase`, {
    recursive: true,
    filter: (path) => !/\.(env|temp|branches)$/.test(path),
  });
  writeFileSync(`${WORKDIR}/supabase/config.toml`, stringify(config));
  writeEntryShims(WORKDIR);
}
