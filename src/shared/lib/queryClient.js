import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is shown at once, with Retry. Lists stay in memory so that the offline cache can keep them.
    queries: { retry: false, staleTime: 5000, gcTime: Infinity },
    mutations: { networkMode: 'always' },
  },
});

/** Give a query this `meta` to keep its data on the device, for use offline. */
export const KEPT_OFFLINE = { offline: true };

/** Options for a list that `fetchPage(skip)` reads `size` rows at a time. */
export const pagedBy = (size, fetchPage) => ({
  queryFn: ({ pageParam }) => fetchPage(pageParam),
  initialPageParam: 0,
  getNextPageParam: (page, pages, skip) => (page.length === size ? skip + size : undefined),
});

/** Marks every query under each of the given first keys as out of date. */
export const refresh = (...roots) =>
  Promise.all(roots.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));
