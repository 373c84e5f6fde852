import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readConfig } from './supabase.js';

/** The developer's settings: `.env`, under whatever the shell sets. */
export const developerSettings = () => ({
  ...(existsSync('.env') && parseEnv(readFileSync('.env', 'utf8'))),
  ...process.env,
});

/**
 * Every secret that the functions read: the `own` ones, and the stand-in's for each server that has no address.
 * The rest are blank, so that nothing else in the shell reaches the functions.
 */
export function functionSecrets(standInSecrets, own = {}) {
  const names = Object.keys(readConfig().edge_runtime.secrets);
  const standsIn = (name) => !own[`${name.split('_')[0]}_BASE_URL`];
  return Object.fromEntries(names.map((name) => [name, own[name] || (standsIn(name) && standInSecrets[name]) || '']));
}

export const appSettings = ({ url, anonKey }) => ({
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey,
});
