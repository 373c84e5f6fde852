import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { backend } from './backend.js';
import { Failure } from './rules/failure.js';

const REMEMBER_MS = 60_000;
const REMEMBER_MOST = 1000;

// A project that signs tokens with a shared secret needs a round trip to verify one, so verdicts are kept briefly.
const verified = new Map();

/** The id of the member whose token came with a request, or null for a guest. */
export async function memberOf(request) {
  const token = request.headers.get('authorization')?.replace(/^Bearer /i, '');
  if (!token) return null;
  const known = verified.get(token);
  if (known?.until > Date.now()) return known.member;

  const { data, error } = await backend.auth.getClaims(token).catch(() => ({}));
  if (isAuthRetryableFetchError(error)) throw new Failure('unavailable', error);
  if (data?.claims.role !== 'authenticated') return null;

  if (verified.size >= REMEMBER_MOST) verified.clear();
  verified.set(token, { member: data.claims.sub, until: Math.min(Date.now() + REMEMBER_MS, data.claims.exp * 1000) });
  return data.claims.sub;
}
