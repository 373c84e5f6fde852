import { run } from './shell.js';

/** Has Expo bundle the entry that brings the fake Billing. */
export const DEV_ENTRY = { APP_ENTRY: 'dev/index.js' };

const EXPO_ENV = {
  // No command needs Expo's hosted services.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo otherwise detects the functions' index.ts shims and generates a tsconfig.json that overrides jsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs the Expo CLI with `args`, adding `env` to its environment. */
export const runExpo = (args, env) => run('expo', args, { env: { ...EXPO_ENV, ...env } });
