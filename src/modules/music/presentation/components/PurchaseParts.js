// What Song Detail and Purchases both show.
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/shared/hooks/useOnline';
import { Button, ErrorNotice, Notice, Tag } from '@/shared/ui';
import { useRestore } from '../hooks/useRestore';

const ACCENTS = { none: 'plain', pending: 'amber', verified: 'mint', failed: 'red', refunded: 'red' };

export function PurchaseStatus({ status = 'none' }) {
  const { t } = useTranslation();
  return <Tag accent={ACCENTS[status]} label={t(`purchases.status.${status}`)} />;
}

export function NotForSale() {
  const { t } = useTranslation();
  return <Notice text={t('errors.purchases_unavailable')} />;
}

export function RestoreButton(look) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, retry, busy, error } = useRestore();
  return (
    <>
      <ErrorNotice error={error} onRetry={retry} />
      <Button {...look} icon="refresh" label={t('purchases.restore')} busy={busy} disabled={!online} onPress={run} />
    </>
  );
}
