import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { cardKey } from '@/shared/hooks/useAgentCard';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { KEPT_OFFLINE, pagedBy, queryClient } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { OWN_PER_PAGE } from '../../infrastructure/agentRepository';
import { CARDS_PER_PAGE, searchCatalogue } from '../../infrastructure/catalogueRepository';
import { ownAgentKey, useOwnAgents } from './useOwnAgent';

const TYPING_PAUSE_MS = 150;
const SEARCH_KEPT_MS = 60_000;

function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function useCatalogue(search, enabled) {
  return useInfiniteQuery({
    queryKey: ['agents', 'catalogue', search],
    queryFn: ({ pageParam }) => searchCatalogue(search, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === CARDS_PER_PAGE ? page.at(-1) : undefined),
    // Offline, the last search's results would stand in for this one's for good.
    placeholderData: useOnline() ? keepPreviousData : undefined,
    enabled,
    ...(search.query ? { gcTime: SEARCH_KEPT_MS, staleTime: 0 } : { meta: KEPT_OFFLINE }),
  });
}

export function useAgentLists() {
  const navigation = useNavigation();
  const member = useMember();
  const { list } = useOwnAgents();
  const [view, setView] = useState('discover');
  const [text, setText] = useState('');
  const [category, setCategory] = useState(null);

  const discover = useCatalogue({ query: useAfterPause(text.trim()), category }, view === 'discover');
  const mine = useInfiniteQuery({
    queryKey: ['agents', 'mine', member?.id],
    ...pagedBy(OWN_PER_PAGE, member ? list : () => []),
    enabled: view === 'mine',
    meta: KEPT_OFFLINE,
  });

  return {
    view,
    setView,
    filter: { text, setText, category, setCategory },
    query: view === 'mine' ? mine : discover,
    clearFilter() {
      setText('');
      setCategory(null);
    },
    create: () => navigation.navigate(ROUTES.newAgent),
    open(agent) {
      // The row already holds what the next screen shows, so it opens at once, offline too.
      queryClient.setQueryData((view === 'mine' ? ownAgentKey : cardKey)(agent.id), agent, { updatedAt: 1 });
      navigation.navigate(ROUTES.agent, { agentId: agent.id });
    },
  };
}
