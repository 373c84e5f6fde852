import { useDeviceStore } from '@/shared/hooks/useStored';
import { refresh } from '@/shared/lib/queryClient';
import { takeTurn } from '../../application/takeTurn';
import { streamAnswer } from '../../infrastructure/threadRepository';
import { liveTurns, syncTurn } from '../../infrastructure/turnCache';

/** Returns `ask(turn)`, which starts `takeTurn` unless its thread is busy, and the key of a thread's live turn. */
export function useAsk() {
  const { keyOf } = useDeviceStore();

  async function ask(turn) {
    const key = keyOf(turn.request.threadId);
    if (liveTurns.read(key)?.answer.status === 'streaming') return;
    await takeTurn(turn, { stream: streamAnswer, sync: syncTurn, show: (live) => liveTurns.write(key, live) });
    if (liveTurns.read(key)?.answer.error === 'agent_removed') refresh('threads', 'agents');
  }

  return { ask, liveKeyOf: keyOf };
}
