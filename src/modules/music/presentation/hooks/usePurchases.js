import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useBilling } from '@/shared/hooks/useBilling';
import { useMember } from '@/shared/hooks/useMember';
import { KEPT_OFFLINE, pagedBy } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { listPurchases, PURCHASES_PER_PAGE } from '../../infrastructure/purchaseRepository';
import { dropRefundedStems } from '../../infrastructure/songDownloads';

export function usePurchases() {
  const navigation = useNavigation();
  const account = useMember()?.id;
  return {
    query: useInfiniteQuery({
      queryKey: ['purchases', 'all'],
      meta: KEPT_OFFLINE,
      ...pagedBy(PURCHASES_PER_PAGE, async (skip) => dropRefundedStems(account, await listPurchases(skip))),
    }),
    forSale: Boolean(useBilling()),
    openSong: (songId) => navigation.navigate(ROUTES.song, { songId }),
    openStudio: () => navigation.navigate(ROUTES.musicStudio),
  };
}
