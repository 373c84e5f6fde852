import { useQuery } from '@tanstack/react-query';
import { fetchCard } from '../lib/agentCards';

export const cardKey = (idOrToken) => ['agents', 'card', idOrToken];

/** The query for an agent's card, by `agentId` or by a link's `token`. Its data is null if the agent is gone. */
export const useAgentCard = ({ agentId, token }) =>
  useQuery({
    queryKey: cardKey(token ?? agentId),
    queryFn: () => fetchCard({ agentId, token }),
    enabled: Boolean(token ?? agentId),
  });
