import { createClient } from '@supabase/supabase-js';
import { Failure } from './rules/failure.js';
import { perMinute, setting } from './settings.js';

/** The service-role client. It passes every policy, so whoever uses it checks whose row or object it touches. */
export const backend = createClient(setting('SUPABASE_URL'), setting('SUPABASE_SERVICE_ROLE_KEY'), {
  auth: { persistSession: false, autoRefreshToken: false },
});

/** The data of a Supabase call, or a thrown Failure. */
export async function dataOf(call) {
  const { data, error } = await call;
  if (error) throw new Failure('unavailable', error);
  return data;
}

/** Counts one generation against a member's allowance, or refuses it. */
export async function spendAllowance(member) {
  const refusal = await dataOf(backend.rpc('spend_allowance', { member, per_minute: perMinute() }));
  if (refusal) throw new Failure(refusal);
}
