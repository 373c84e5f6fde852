import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMember } from '@/shared/hooks/useMember';
import { KEPT_OFFLINE, pagedBy } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { listThreads, THREADS_PER_PAGE } from '../../infrastructure/threadRepository';

export function useThreadList() {
  const navigation = useNavigation();
  const isGuest = !useMember();
  const threads = useInfiniteQuery({
    queryKey: ['threads', 'list'],
    ...pagedBy(THREADS_PER_PAGE, listThreads),
    enabled: !isGuest,
    meta: KEPT_OFFLINE,
  });
  return { isGuest, threads, open: (params) => navigation.navigate(ROUTES.thread, params) };
}
