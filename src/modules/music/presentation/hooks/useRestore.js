import { useTranslation } from 'react-i18next';
import { useAction } from '@/shared/hooks/useAction';
import { useBilling } from '@/shared/hooks/useBilling';
import { refresh } from '@/shared/lib/queryClient';
import { showToast } from '@/shared/lib/toast';
import { restorePurchases } from '../../application/stemPurchases';
import { stems } from '../../infrastructure/purchaseRepository';

export function useRestore() {
  const { t } = useTranslation();
  const billing = useBilling();
  return useAction(
    () => restorePurchases({ billing, stems }).finally(() => refresh('purchases')),
    (count) => showToast(t('purchases.restored', { count })),
  );
}
