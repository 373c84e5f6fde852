import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MemberContext } from '@/shared/hooks/useMember';
import { watchConnectivity } from '@/shared/lib/connectivity';
import { openDeviceStore } from '@/shared/lib/deviceStore';
import { reviveJobs } from '@/shared/lib/jobs';
import { queryClient } from '@/shared/lib/queryClient';
import { watchMember } from '@/shared/lib/session';
import { openOfflineCache } from './offlineCache';

/** Tells the app who is signed in, once that account's drafts and cached lists are loaded. */
export function AccountScope({ children }) {
  const [member, setMember] = useState();

  useEffect(() => watchConnectivity(), []);
  // Anyone's visit finishes a job whose owner may never come back, such as the deletion of an account.
  useEffect(() => reviveJobs(), []);
  useEffect(
    () =>
      watchMember(async (next) => {
        await Promise.allSettled([openDeviceStore(next?.id), openOfflineCache(next?.id)]);
        setMember(next);
      }),
    [],
  );

  useEffect(() => {
    queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  }, [member]);

  if (member === undefined) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <MemberContext value={member}>{children}</MemberContext>
    </QueryClientProvider>
  );
}
