import { run } from './shell.js';

/** Has Expo bundle the entry that brings the fake Billing. */
export const DEV_ENTRY = { APP_ENTRY: 'dev/index.js' };

/** Runs Expo's CLI without its hosted services, which no command here needs. */
export const expo = (args, env) => run('expo', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
