import { useQuery } from '@tanstack/react-query';
import { STEMS } from '#rules/song';
import { useAction } from '@/shared/hooks/useAction';
import { useBilling } from '@/shared/hooks/useBilling';
import { useKeptFiles } from '@/shared/hooks/useDownloads';
import { useMember } from '@/shared/hooks/useMember';
import { polledWhile } from '@/shared/lib/jobs';
import { KEPT_OFFLINE, refresh } from '@/shared/lib/queryClient';
import { buyStems } from '../../application/stemPurchases';
import { purchasesOfSong, stems } from '../../infrastructure/purchaseRepository';
import { dropRefundedStems, stemFile } from '../../infrastructure/songDownloads';

const thenRefresh = (work) => work.finally(() => refresh('purchases'));

/** A song's stems: the `purchase` that counts, each finished stem as `{stem, file}`, and those `onDevice`. */
export function useStems(songId) {
  const billing = useBilling();
  const account = useMember()?.id;
  const kept = useKeptFiles(songId);
  const query = useQuery({
    queryKey: ['purchases', songId],
    queryFn: async () => dropRefundedStems(account, await purchasesOfSong(songId)),
    meta: KEPT_OFFLINE,
    ...polledWhile((purchases) => purchases.some(({ job }) => job.status === 'separating')),
  });
  const purchase = query.data?.find(({ status }) => status === 'verified') ?? query.data?.[0];
  const finished =
    purchase?.job.status === 'ready' ? STEMS.map((stem) => ({ stem, file: stemFile(purchase, stem) })) : [];

  return {
    query,
    purchase,
    finished,
    onDevice: finished.filter(({ file }) => kept.some(({ slot }) => slot === file.slot)),
    forSale: Boolean(billing),
    buying: useAction(() => thenRefresh(buyStems({ billing, stems }, songId))),
    retrying: useAction(() => thenRefresh(stems.restore(purchase?.id))),
  };
}
