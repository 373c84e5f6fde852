import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAgentCard } from '@/shared/hooks/useAgentCard';
import { useMember } from '@/shared/hooks/useMember';
import { newId } from '@/shared/lib/ids';
import { useKeyed } from '@/shared/lib/keyedState';
import { KEPT_OFFLINE } from '@/shared/lib/queryClient';
import { findThread } from '../../infrastructure/threadRepository';
import { liveTurns, turnsQuery } from '../../infrastructure/turnCache';
import { useAsk } from './useAsk';
import { useThreadComposer } from './useThreadComposer';

/** All of a live turn but its growing text, so that the screen does not re-render with each word. */
const outlineOf = (live) =>
  live && { request: live.request, number: live.number, status: live.answer.status, error: live.answer.error };

/** The stored turns, oldest first, and the live one after them until it is among them. */
function rowsOf(pages = [], live) {
  const stored = [...pages].reverse().flat();
  const neverSent = live?.status === 'failed' && !live.number;
  if (!live || neverSent || stored.some(({ question }) => question?.id === live.request.messageId)) return stored;
  return [...stored, { question: { id: live.request.messageId, text: live.request.text } }];
}

export const useLiveAnswer = (liveKey, question) =>
  useKeyed(liveTurns, liveKey, (live) => (live && live.request.messageId === question?.id ? live.answer : undefined));

/** A thread by its route: `threadId`, or for a new one an `agentId` with its link's `token`, or a `starter`. */
export function useThread(params) {
  const member = useMember();
  const [freshId] = useState(newId);
  const threadId = params.threadId ?? freshId;
  const enabled = Boolean(member && params.threadId);
  const { ask, liveKeyOf } = useAsk();
  const liveKey = liveKeyOf(threadId);
  const live = useKeyed(liveTurns, liveKey, useShallow(outlineOf));

  const { data: thread } = useQuery({
    queryKey: ['threads', threadId],
    queryFn: () => findThread(threadId),
    enabled,
    meta: KEPT_OFFLINE,
  });
  const { data: card } = useAgentCard(thread ? {} : params);
  const turns = useInfiniteQuery({ ...turnsQuery(threadId), enabled });
  const rows = rowsOf(turns.data?.pages, live);
  const agentRemoved = thread ? thread.agentRemoved : card === null;
  const busy = live?.status === 'streaming';

  return {
    thread,
    agent: thread ? thread.agent : card,
    agentRemoved,
    needsSignIn: !member && Boolean(params.threadId),
    loading: enabled && !turns.data && !live,
    turns,
    rows,
    liveKey,
    composer: useThreadComposer({ params, threadId, live, blocked: busy || agentRemoved }),
    askAgain: ({ number = live?.number, question }) =>
      ask({ number, request: { threadId, messageId: question.id, text: question.text } }),
  };
}
