import { useEffect } from 'react';
import { useBilling } from '@/shared/hooks/useBilling';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { refresh } from '@/shared/lib/queryClient';
import { redeemUnfinished } from '../../application/stemPurchases';
import { stems } from '../../infrastructure/purchaseRepository';

/** Hands in any payment that a crash or a lost connection left unverified. If this fails, Buy and Restore do it. */
export function useRedeemOnArrival() {
  const billing = useBilling();
  const account = useMember()?.id;
  const online = useOnline();
  useEffect(() => {
    if (!billing || !account || !online) return;
    redeemUnfinished({ billing, stems })
      .then(() => refresh('purchases'))
      .catch(() => {});
  }, [billing, account, online]);
}
