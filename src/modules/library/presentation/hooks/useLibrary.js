import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '@/shared/hooks/useMember';
import { downloadsOf } from '@/shared/lib/downloads';
import { polledWhile } from '@/shared/lib/jobs';
import { KEPT_OFFLINE, pagedBy, queryClient, refresh } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { tidyStorage } from '@/shared/lib/storage';
import { isRunning, KINDS } from '../../domain/kinds';
import { ITEMS_PER_PAGE, listItems, removeItem } from '../../infrastructure/libraryRepository';

/** What the unfiltered list already has of a kind, so that a filter shows at once, and offline too. */
function alreadyListed(kind) {
  const all = queryClient.getQueryData(['library', null])?.pages.flat() ?? [];
  const items = all.filter((item) => item.kind === kind);
  return items.length > 0 ? { pages: [items], pageParams: [0] } : undefined;
}

export function useLibrary() {
  const navigation = useNavigation();
  const account = useMember()?.id;
  const inView = useIsFocused();
  const [kind, setKind] = useState(null);
  const [doomed, setDoomed] = useState();

  const items = useInfiniteQuery({
    queryKey: ['library', kind],
    ...pagedBy(ITEMS_PER_PAGE, (skip) => listItems(kind, skip)),
    ...polledWhile(({ pages }) => inView && pages.flat().some(isRunning)),
    initialData: () => alreadyListed(kind),
    enabled: Boolean(account),
    staleTime: 0,
    meta: KEPT_OFFLINE,
  });

  return {
    isGuest: !account,
    items,
    kind,
    setKind,
    doomed,
    setDoomed,
    create: () => navigation.navigate(ROUTES.create),
    open: (item) => navigation.navigate(KINDS[item.kind].route, { [KINDS[item.kind].parameter]: item.id }),
    async remove({ id }) {
      await removeItem(id);
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
      await Promise.all([tidyStorage(), downloadsOf(account).forget(id), refresh('library', 'threads')]);
    },
  };
}
