import { useInfiniteQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { useAction } from '@/shared/hooks/useAction';
import { useKeyed } from '@/shared/lib/keyedState';
import { answerShown, rowsOf, unfinishedIn } from '../../domain/turns';
import { deleteMessage, stopAnswer } from '../../infrastructure/threadRepository';
import { forgetMessage, liveTurns, turnsQuery, whileUnfinished } from '../../infrastructure/turnCache';
import { useAsk } from './useAsk';

/** All of a live turn but its growing text, so that the screen does not re-render with each word. */
const outlineOf = (live) =>
  live && { question: live.question, answerId: live.answer.id, status: live.answer.status, error: live.answer.error };

/** One turn's answer, followed word by word while it is the live one. */
export function useAnswer(liveKey, { question, answer }) {
  const isThis = (live) => live && live.question.id === question?.id;
  const liveAnswer = useKeyed(liveTurns, liveKey, (live) => (isThis(live) ? live.answer : undefined));
  return answerShown(answer, liveAnswer);
}

/** A thread's turns, and what can be done to them. `answerId` is that of the answer being written, once it has one. */
export function useTurns(threadId, enabled) {
  const { ask, liveKeyOf } = useAsk();
  const liveKey = liveKeyOf(threadId);
  const live = useKeyed(liveTurns, liveKey, useShallow(outlineOf));
  const listening = live?.status === 'streaming';
  const query = useInfiniteQuery({ ...turnsQuery(threadId), enabled, refetchInterval: !listening && whileUnfinished });
  const pages = query.data?.pages;
  const answerId = listening ? live.answerId : unfinishedIn(pages)?.id;
  const reachedServer = listening || live?.question.turn;

  const stopping = useAction(async (id) => {
    await stopAnswer(id);
    if (listening) liveTurns.read(liveKey)?.hangUp();
    else await query.refetch();
  });

  return {
    query,
    rows: rowsOf(pages, reachedServer && live.question),
    live,
    liveKey,
    loading: enabled && !pages && !live,
    busy: listening || Boolean(answerId),
    stop: answerId && (() => stopping.run(answerId)),
    stopError: answerId && stopping.error,
    askAgain: (question) => ask({ threadId, question }),
    async remove(id) {
      await deleteMessage(id);
      await forgetMessage(threadId, id);
      liveTurns.write(liveKey, undefined);
    },
  };
}
