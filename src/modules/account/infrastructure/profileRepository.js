import { callFunction } from '@/shared/lib/functions';
import { dataOf, supabase } from '@/shared/lib/supabase';

const toProfile = (row) => ({ displayName: row.display_name, createdAt: row.created_at });

/** Null once the account has been deleted, as it may have been on another device. */
export async function findProfile() {
  const [row] = await dataOf(supabase.from('users').select());
  return row ? toProfile(row) : null;
}

export const saveDisplayName = async (member, displayName) =>
  toProfile(
    await dataOf(supabase.from('users').update({ display_name: displayName }).eq('id', member).select().single()),
  );

export const deleteAccount = () => callFunction('departure', { deleteAccount: true });
