import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '#rules/failure';
import { useAction } from '@/shared/hooks/useAction';
import { showToast } from '@/shared/lib/toast';
import { agentChanged, useOwnAgents } from './useOwnAgent';

export function useHistory(agentId) {
  const { t } = useTranslation();
  const agents = useOwnAgents();
  const [chosen, choose] = useState();
  const revisions = useQuery({
    queryKey: ['agents', 'history', agentId],
    queryFn: () => agents.revisions(agentId),
    staleTime: 0,
  });

  const restoring = useAction(async ({ revision, fields }) => {
    if (!agentChanged(agentId, await agents.update(agentId, fields))) throw new Failure('not_found');
    showToast(t('history.restored', { revision }));
    choose(undefined);
  });

  return { revisions, chosen, choose, restoring };
}
