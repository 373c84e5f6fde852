import { keyedState } from '@/shared/lib/keyedState';
import { KEPT_OFFLINE, queryClient, refresh } from '@/shared/lib/queryClient';
import { unfinishedIn, withoutMessage, withSeen, withTurns } from '../domain/turns';
import { listTurns } from './threadRepository';

const POLL_MS = 1500;

/** Each thread's turn in progress, or the last one if it failed. See `takeTurn`. */
export const liveTurns = keyedState();

export const turnsQuery = (threadId) => ({
  queryKey: ['turns', threadId],
  queryFn: ({ pageParam }) => listTurns(threadId, pageParam),
  initialPageParam: null,
  getNextPageParam: ([oldest]) => (oldest?.number > 1 ? oldest.number : undefined),
  meta: KEPT_OFFLINE,
});

/** An answer that this device is not listening to goes on being written on the server. */
export const whileUnfinished = ({ state }) => (unfinishedIn(state.data?.pages) ? POLL_MS : false);

async function changePages(threadId, change) {
  const { queryKey } = turnsQuery(threadId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) => ({ pageParams: [null], ...data, pages: change(data?.pages ?? [[]]) }));
  refresh('threads');
}

/** Reads a live turn, and those just before it, as the server has them into the thread's pages. Returns that turn. */
export async function syncTurn(threadId, { question, answer }) {
  const fresh = (await listTurns(threadId, question.turn + 1)).map((turn) => withSeen(turn, answer));
  await changePages(threadId, (pages) => withTurns(pages, fresh));
  return fresh.find(({ number }) => number === question.turn);
}

export const forgetMessage = (threadId, id) => changePages(threadId, (pages) => withoutMessage(pages, id));

/** Drops a deleted thread's words, from the copy that is kept for use offline too. */
export function forgetThread(threadId) {
  for (const root of ['turns', 'threads']) queryClient.removeQueries({ queryKey: [root, threadId] });
  refresh('threads');
}
