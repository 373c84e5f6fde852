import { run } from './shell.js';

/** Runs Expo's CLI without its hosted services, which no command here needs. */
export const expo = (args, env) => run('expo', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
