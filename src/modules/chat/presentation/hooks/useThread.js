import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAgentCard } from '@/shared/hooks/useAgentCard';
import { useMember } from '@/shared/hooks/useMember';
import { newId } from '@/shared/lib/ids';
import { KEPT_OFFLINE } from '@/shared/lib/queryClient';
import { findThread } from '../../infrastructure/threadRepository';
import { useThreadComposer } from './useThreadComposer';
import { useTurns } from './useTurns';

/** A thread by its route: `threadId`, or for a new one an `agentId` with its link's `token`, a `fileId` or a `starter`. */
export function useThread(params) {
  const member = useMember();
  const [freshId] = useState(newId);
  const threadId = params.threadId ?? freshId;
  const enabled = Boolean(member && params.threadId);

  const { data: thread } = useQuery({
    queryKey: ['threads', threadId],
    queryFn: () => findThread(threadId),
    enabled,
    meta: KEPT_OFFLINE,
  });
  const { data: card } = useAgentCard(thread ? {} : params);
  const turns = useTurns(threadId, enabled);
  const agentRemoved = thread ? thread.agentRemoved : card === null;

  return {
    thread,
    agent: thread ? thread.agent : card,
    agentRemoved,
    needsSignIn: !member && Boolean(params.threadId),
    turns,
    composer: useThreadComposer({ params, threadId, live: turns.live, blocked: turns.busy || agentRemoved }),
  };
}
