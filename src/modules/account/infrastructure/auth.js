import { Failure } from '#rules/failure';
import { supabase } from '@/shared/lib/supabase';

const CODES = {
  invalid_credentials: 'wrong_password',
  otp_expired: 'wrong_code',
  email_not_confirmed: 'unconfirmed',
  user_already_exists: 'email_taken',
  email_exists: 'email_taken',
  email_address_invalid: 'bad_email',
  weak_password: 'weak_password',
  same_password: 'same_password',
  signup_disabled: 'signup_closed',
  429: 'too_many_attempts',
};

async function authData(call) {
  const { data, error } = await call;
  if (!error) return data;
  throw new Failure(CODES[error.code] ?? CODES[error.status] ?? (error.status ? 'unavailable' : 'unreachable'), error);
}

// Each way in resolves to `{needsCode}`: whether a code was mailed that the person must now enter.

export async function sendCode({ email }) {
  await authData(supabase.auth.signInWithOtp({ email }));
  return { needsCode: true };
}

export async function signInWithPassword({ email, password }) {
  try {
    await authData(supabase.auth.signInWithPassword({ email, password }));
    return { needsCode: false };
  } catch (error) {
    if (error.code === 'unconfirmed') return sendCode({ email });
    throw error;
  }
}

export async function createAccount({ email, password }) {
  const { user, session } = await authData(supabase.auth.signUp({ email, password }));
  // With confirmation on, Supabase answers a known address with a made-up user that has no identity, and mails nothing.
  if (!session && user?.identities?.length === 0) return sendCode({ email });
  return { needsCode: !session };
}

export const verifyCode = ({ email, code }) => authData(supabase.auth.verifyOtp({ email, token: code, type: 'email' }));

export const setPassword = (password) => authData(supabase.auth.updateUser({ password }));

export const signOut = () => authData(supabase.auth.signOut({ scope: 'local' }));
