import { useMember } from '@/shared/hooks/useMember';
import { useDeviceStore } from '@/shared/hooks/useStored';
import { refresh } from '@/shared/lib/queryClient';
import { takeTurn } from '../../application/takeTurn';
import { streamAnswer } from '../../infrastructure/threadRepository';
import { liveTurns, syncTurn } from '../../infrastructure/turnCache';

/** Returns `ask(request, onAccepted?)`, which starts `takeTurn` unless its thread is busy, and the key of a thread's live turn. */
export function useAsk() {
  const account = useMember()?.id;
  const { keyOf } = useDeviceStore();

  async function ask(request, onAccepted) {
    const key = keyOf(request.threadId);
    if (liveTurns.read(key)?.answer.status === 'streaming') return;
    await takeTurn(
      { request, onAccepted },
      {
        stream: (...asked) => streamAnswer(account, ...asked),
        sync: syncTurn,
        show: (live) => liveTurns.write(key, live),
      },
    );
    if (liveTurns.read(key)?.answer.error === 'agent_removed') refresh('threads', 'agents');
  }

  return { ask, liveKeyOf: keyOf };
}
