import { useTranslation } from 'react-i18next';
import { useOnline } from '@/shared/hooks/useOnline';
import { ActionCard, Button, Card, ErrorNotice, QueryState, Section, Text } from '@/shared/ui';
import { NotForSale, PurchaseStatus, RestoreButton } from '../PurchaseParts';
import { FileRow } from './FileRow';
import { RetriedJob } from './RetriedJob';

function Offer({ purchase, forSale, buying }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Card>
      <Text variant="small" tone="soft">
        {t(`stems.offer.${purchase?.status ?? 'none'}`)}
      </Text>
      <ErrorNotice error={buying.error} onRetry={buying.retry} />
      {forSale ? (
        <Button icon="layers" label={t('stems.buy')} busy={buying.busy} disabled={!online} onPress={buying.run} />
      ) : (
        <NotForSale />
      )}
    </Card>
  );
}

function Owned({ purchase, finished, retrying }) {
  const { t } = useTranslation();
  if (finished.length === 0) {
    return <RetriedJob job={purchase.job} retrying={retrying} label={t('stems.separating')} />;
  }
  return (
    <ActionCard>
      {finished.map(({ stem, file }) => (
        <FileRow key={stem} bought name={t(`stems.names.${stem}`)} file={file} />
      ))}
    </ActionCard>
  );
}

/** `stems` is what `useStems` returns. */
export function Stems({ stems }) {
  const { t } = useTranslation();
  const { query, purchase } = stems;
  const Body = purchase?.status === 'verified' ? Owned : Offer;
  return (
    <Section label={t('stems.title')} aside={query.data && <PurchaseStatus status={purchase?.status} />}>
      {query.data ? <Body {...stems} /> : <QueryState query={query} />}
      <RestoreButton small kind="link" />
    </Section>
  );
}
