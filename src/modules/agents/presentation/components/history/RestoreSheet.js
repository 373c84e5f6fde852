import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Section, Sheet, Text } from '@/shared/ui';
import { changesBetween } from '../../../domain/draft';
import { Difference } from '../Difference';

export function RestoreSheet({ revision, current, restoring, onClose }) {
  const { t } = useTranslation();
  const changes = changesBetween(current.fields, revision.fields);
  const restore = () => restoring.run(revision);
  return (
    <Sheet title={t('history.version', { revision: revision.revision })} onClose={onClose}>
      <Text tone="soft">{t(changes.length > 0 ? 'history.wouldChange' : 'history.same')}</Text>
      {changes.map((change) => (
        <Section key={change.field} label={t(`fields.${change.field}`)}>
          <Difference change={change} />
        </Section>
      ))}
      <ErrorNotice error={restoring.error} onRetry={restore} />
      {changes.length > 0 && <Button label={t('history.restore')} busy={restoring.busy} onPress={restore} />}
    </Sheet>
  );
}
