import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import { Failure } from '#rules/failure';
import { missingSettings, settings } from './settings';

const QUERY_TIMEOUT_MS = 20_000;

/** Null while settings are missing, when the app shows only the screen that names them. */
export const supabase =
  missingSettings.length > 0
    ? null
    : createClient(settings.supabaseUrl, settings.supabaseKey, {
        auth: { storage: AsyncStorage, detectSessionInUrl: false },
        db: { timeout: QUERY_TIMEOUT_MS },
      });

// Postgres and PostgREST codes, then the statuses that Storage reports.
const CODES = {
  22023: 'invalid',
  '22P02': 'not_found',
  23505: 'duplicate',
  23514: 'invalid',
  PGRST116: 'not_found',
  401: 'unauthenticated',
  404: 'not_found',
  409: 'duplicate',
  413: 'too_large',
};

/** The data of a database or storage call, or a thrown Failure. */
export async function dataOf(call) {
  // The SDK's own retries would keep an error, and its Retry button, back for seven seconds.
  const { data, error, status = error?.status } = await (call.retry?.(false) ?? call);
  if (!error) return data;
  const code = CODES[error.code] ?? CODES[error.statusCode ?? status];
  throw new Failure(code ?? (status ? 'unavailable' : 'unreachable'), error);
}

/** For `.catch`: with ids made on the device, a duplicate is an earlier attempt that did arrive. */
export function ignoreDuplicate(error) {
  if (error.code !== 'duplicate') throw error;
}
