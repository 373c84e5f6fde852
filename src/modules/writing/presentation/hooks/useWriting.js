import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOnline } from '@/shared/hooks/useOnline';
import { useDeviceStore } from '@/shared/hooks/useStored';
import { newId } from '@/shared/lib/ids';
import { useKeyed } from '@/shared/lib/keyedState';
import { KEPT_OFFLINE } from '@/shared/lib/queryClient';
import { keepEdit } from '../../application/handEdits';
import { addVersion, failureOf, isUnderWay } from '../../application/versions';
import { attempts, writingDesk } from '../../infrastructure/writingDesk';
import { useAutosave } from './useAutosave';
import { useVersionChoice } from './useVersionChoice';

export function useWriting(writingId) {
  const store = useDeviceStore();
  const desk = useMemo(() => writingDesk(store, writingId), [store, writingId]);
  const query = useQuery({ queryKey: desk.saved.key, queryFn: desk.server.fetch, meta: KEPT_OFFLINE });
  const attempt = useKeyed(attempts, desk.attempt.key);
  const autosave = useAutosave(desk);
  const choice = useVersionChoice(desk);
  const online = useOnline();

  const writing = query.data;
  const working = isUnderWay(attempt) ? attempt.request.action : undefined;
  const failure = failureOf(attempt, writing);

  return {
    query,
    writing,
    working,
    choice,
    text: attempt?.text || (autosave.edit ?? writing)?.text || '',
    problem: autosave.problem,
    saveState: autosave.state,
    canAct: online && !working && !autosave.problem,
    error: failure ?? autosave.error,
    retry: failure ? () => addVersion(desk, attempt) : autosave.retry,
    type: (text) => keepEdit(desk, writing, text, newId),
    act: (action) => addVersion(desk, { request: { action, versionId: newId() } }),
  };
}
