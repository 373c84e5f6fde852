import { keyedState } from '@/shared/lib/keyedState';
import { KEPT_OFFLINE, queryClient, refresh } from '@/shared/lib/queryClient';
import { TURNS_PER_PAGE, withTurn } from '../domain/turns';
import { listTurns } from './threadRepository';

const POLL_MS = 1500;

/** Each thread's turn in progress, or the last one if it failed. See `takeTurn`. */
export const liveTurns = keyedState();

const isStreaming = ({ answer }) => answer?.status === 'streaming';

export const turnsQuery = (threadId) => ({
  queryKey: ['turns', threadId],
  queryFn: ({ pageParam }) => listTurns(threadId, pageParam),
  initialPageParam: null,
  getNextPageParam: (page) => (page.length >= TURNS_PER_PAGE && page[0].number > 1 ? page[0].number : undefined),
  // An answer that this device is not listening to goes on being written on the server.
  refetchInterval: ({ state }) => (state.data?.pages.some((page) => page.some(isStreaming)) ? POLL_MS : false),
  meta: KEPT_OFFLINE,
});

/** Reads one turn as the server has it into the thread's cached pages, and returns it. */
export async function syncTurn(threadId, number) {
  const { queryKey } = turnsQuery(threadId);
  const page = await listTurns(threadId, number + 1);
  const turn = page.find((each) => each.number === number);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) =>
    data && turn ? { ...data, pages: withTurn(data.pages, turn) } : { pages: [page], pageParams: [null] },
  );
  refresh('threads');
  return turn;
}
