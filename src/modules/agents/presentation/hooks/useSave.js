import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/shared/hooks/useAction';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { ROUTES } from '@/shared/lib/routes';
import { showToast } from '@/shared/lib/toast';
import { saveAgent } from '../../application/saveAgent';
import { fieldsOf, firstInvalid } from '../../domain/draft';
import { rebase, settle } from '../../domain/merge';
import { useDraft } from './useDraft';
import { agentChanged, useOwnAgents } from './useOwnAgent';

/** Ends a draft that was saved as `sent`, unless the person went on typing meanwhile. */
function closeDraft(draft, sent, agent) {
  if (draft.read().fields === sent.fields) draft.discard();
  else
    draft.update(({ fields }) => ({
      base: fieldsOf(agent),
      fields: rebase({ base: sent.fields, fields }, agent).fields,
    }));
}

/** Create and Save. `stoppedAt` is `{field}` after a try with an invalid field; `clash` holds conflicts to settle. */
export function useSave(isNew) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraft();
  const agents = useOwnAgents();
  const membersOnly = useMembersOnly();
  const [stoppedAt, setStoppedAt] = useState();
  const [clash, setClash] = useState();

  async function save() {
    const sent = draft.read();
    const outcome = await saveAgent(sent, agents);
    if (outcome.agent) closeDraft(draft, sent, agentChanged(sent.id, outcome.agent));
    return outcome;
  }

  const saving = useAction(save, ({ agent, ...conflict }) => {
    if (!agent) return setClash(conflict);
    showToast(t(isNew ? 'builder.created' : 'builder.saved'));
    if (isNew) navigation.replace(ROUTES.agent, { agentId: agent.id });
    else navigation.popTo(ROUTES.agent, { agentId: agent.id });
  });

  function submit() {
    const field = firstInvalid(draft.read().fields);
    setStoppedAt(field && { field });
    if (!field) membersOnly(saving.run)();
  }

  return {
    submit,
    stoppedAt,
    clash,
    busy: saving.busy,
    error: saving.error,
    closeClash: () => setClash(undefined),
    settleClash(choices) {
      draft.update((now) => settle(now, clash.theirs, choices));
      setClash(undefined);
      submit();
    },
  };
}
