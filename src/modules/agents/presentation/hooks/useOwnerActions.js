import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/shared/hooks/useAction';
import { useDeviceStore } from '@/shared/hooks/useStored';
import { storedValues } from '@/shared/lib/deviceStore';
import { newId } from '@/shared/lib/ids';
import { useKeyed } from '@/shared/lib/keyedState';
import { ROUTES } from '@/shared/lib/routes';
import { showToast } from '@/shared/lib/toast';
import { fieldsOf, problemOf } from '../../domain/draft';
import { discardDraft, DRAFT_PREFIX } from '../../infrastructure/draftStore';
import { agentChanged, useOwnAgents } from './useOwnAgent';

export function useOwnerActions(agent) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useDeviceStore();
  const agents = useOwnAgents();
  const { id } = agent;

  async function copyTo(copyId) {
    const marked = t('agent.copyName', { name: agent.name });
    const name = problemOf('name', marked) ? agent.name : marked;
    const copy = await agents.insert(copyId, { ...fieldsOf(agent), name, visibility: 'private' });
    agentChanged(copyId, copy ?? (await agents.find(copyId)));
  }

  const duplicating = useAction(copyTo, (result, agentId) => {
    showToast(t('agent.duplicated'));
    navigation.push(ROUTES.agent, { agentId });
  });

  return {
    hasDraft: useKeyed(storedValues, store.keyOf(DRAFT_PREFIX + id), Boolean),
    edit: () => navigation.navigate(ROUTES.editAgent, { agentId: id }),
    openHistory: () => navigation.navigate(ROUTES.agentHistory, { agentId: id }),
    duplicating,
    duplicate: () => duplicating.run(newId()),
    showing: useAction(async (visibility) => agentChanged(id, await agents.update(id, { visibility }))),
    async resetLink() {
      await agents.resetLink(id);
      agentChanged(id, await agents.find(id));
      showToast(t('agent.linkReset'));
    },
    async remove() {
      await agents.remove(id);
      discardDraft(store, id);
      if (navigation.isFocused()) navigation.goBack();
      agentChanged(id, null);
      showToast(t('agent.deleted'));
    },
  };
}
