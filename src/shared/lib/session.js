import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { STORAGE_PREFIX } from './deviceStore';
import { supabase } from './supabase';

// Offline, the SDK reports no session once its token has expired, though it will renew it when it can.
// Remembering the member keeps their drafts, lists and downloads within reach until then.
const LAST_MEMBER = `${STORAGE_PREFIX}member`;

/** Calls `onChange({id, email} | null)` at the start, and one at a time whenever the member changes. */
export function watchMember(onChange) {
  let current;
  let queue = Promise.resolve();

  function become(findMember) {
    queue = queue.then(async () => {
      const member = await findMember();
      if (member === undefined || (current !== undefined && member?.id === current?.id)) return;
      current = member;
      await AsyncStorage.setItem(LAST_MEMBER, JSON.stringify(member)).catch(() => {});
      await onChange(member);
    });
  }

  const memberOf = (session) => (session ? { id: session.user.id, email: session.user.email } : null);

  become(() =>
    AsyncStorage.getItem(LAST_MEMBER).then(
      (stored) => JSON.parse(stored) ?? undefined,
      () => undefined,
    ),
  );
  supabase.auth.getSession().then(({ data, error }) => {
    become(() => (isAuthRetryableFetchError(error) ? (current ?? null) : memberOf(data.session)));
  });
  const { data } = supabase.auth.onAuthStateChange((event, session) => {
    if (event !== 'INITIAL_SESSION') become(() => memberOf(session));
  });
  return () => data.subscription.unsubscribe();
}
