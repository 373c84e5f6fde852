import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDeviceStore } from '@/shared/hooks/useStored';
import { storedValues, unsavedValues } from '@/shared/lib/deviceStore';
import { newId } from '@/shared/lib/ids';
import { useKeyed } from '@/shared/lib/keyedState';
import { newDraft } from '../../domain/draft';
import { rebase } from '../../domain/merge';
import { openDraft } from '../../infrastructure/draftStore';
import { useOwnAgent } from './useOwnAgent';

/** Opens the draft of a saved agent (`agentId`), of an unsaved one (`draftId`), or a fresh one. */
export function useBuilder({ agentId, draftId } = {}) {
  const navigation = useNavigation();
  const store = useDeviceStore();
  const [freshId] = useState(newId);
  const id = agentId ?? draftId ?? freshId;
  const saved = useOwnAgent(agentId);
  const draft = useMemo(() => openDraft(store, newDraft(id, saved.data)), [store, id, saved.data]);
  const isStored = useKeyed(storedValues, draft.key, Boolean);
  const isUnsaved = useKeyed(unsavedValues, draft.key, Boolean);
  const [mode, setMode] = useState(() => {
    const { talk, typing } = draft.read();
    return agentId || (isStored && talk.length === 0 && !typing) ? 'form' : 'chat';
  });

  // With its id in the address, a reload comes back to the same draft.
  useEffect(() => {
    if (!agentId && !draftId) navigation.setParams({ draftId: id });
  }, [agentId, draftId, id, navigation]);

  // A cached agent may be older than the draft's base, so only a fresh one is merged in.
  const latest = saved.isFetchedAfterMount && saved.isSuccess && saved.data;
  useEffect(() => {
    if (!latest) return;
    const { base, fields } = rebase(draft.read(), latest);
    draft.update(() => ({ base, fields }));
  }, [draft, latest]);

  return {
    draft,
    saved,
    isNew: !agentId,
    isReady: !agentId || isStored || Boolean(saved.data),
    keeping: (isUnsaved && 'unsaved') || (isStored && 'saved'),
    mode,
    setMode,
  };
}
