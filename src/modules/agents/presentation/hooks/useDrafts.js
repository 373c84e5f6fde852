import { useNavigation } from '@react-navigation/native';
import { useDeviceStore, useStoredList } from '@/shared/hooks/useStored';
import { ROUTES } from '@/shared/lib/routes';
import { discardDraft, DRAFT_PREFIX } from '../../infrastructure/draftStore';

/** This account's drafts, newest first. */
export function useDrafts() {
  const navigation = useNavigation();
  const store = useDeviceStore();
  return {
    drafts: [...useStoredList(DRAFT_PREFIX)].sort((a, b) => b.updatedAt - a.updatedAt),
    resume: ({ id, base }) =>
      base
        ? navigation.navigate(ROUTES.editAgent, { agentId: id })
        : navigation.navigate(ROUTES.newAgent, { draftId: id }),
    discard: ({ id }) => discardDraft(store, id),
  };
}
