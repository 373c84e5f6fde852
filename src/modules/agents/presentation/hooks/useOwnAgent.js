import { useQuery } from '@tanstack/react-query';
import { useMember } from '@/shared/hooks/useMember';
import { KEPT_OFFLINE, queryClient, refresh } from '@/shared/lib/queryClient';
import { tidyStorage } from '@/shared/lib/storage';
import { ownAgents } from '../../infrastructure/agentRepository';

export const ownAgentKey = (id) => ['agents', 'own', id];

export const useOwnAgents = () => ownAgents(useMember()?.id);

/** The query for an agent with its role. Its data is null unless the agent is this member's. */
export function useOwnAgent(id) {
  const member = useMember();
  const { find } = useOwnAgents();
  return useQuery({
    queryKey: ownAgentKey(id),
    queryFn: () => find(id),
    enabled: Boolean(member && id),
    staleTime: 0,
    meta: KEPT_OFFLINE,
  });
}

/** Shows an agent's new state, or with null its deletion, on every screen. */
export function agentChanged(id, agent) {
  queryClient.setQueryData(ownAgentKey(id), agent);
  refresh('agents', 'threads');
  tidyStorage();
  return agent;
}
