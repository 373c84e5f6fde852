import { useTranslation } from 'react-i18next';
import { Card, Chip, ErrorNotice } from '@/shared/ui';
import { useGuide } from '../../hooks/useGuide';
import { fieldNames } from '../../labels';
import { ChangeList } from '../guide/ChangeList';

/** Asks the guide to `improve` or `shorten` one field, and shows the outcome under it. */
export function Rework({ field, kind }) {
  const { t } = useTranslation();
  const { last, busy, error, ask, retry } = useGuide();
  const isOurs = last?.rework?.field === field;
  return (
    <>
      {kind && (
        <Chip
          accent="violet"
          icon="sparkles"
          label={t(`guide.rework.${kind}.label`)}
          busy={busy && isOurs}
          disabled={busy && !isOurs}
          onPress={() =>
            ask(
              { text: t(`guide.rework.${kind}.request`, { field: fieldNames([field]) }), rework: { kind, field } },
              { interview: undefined },
            )
          }
        />
      )}
      {isOurs && <ErrorNotice error={error} onRetry={retry} />}
      {isOurs && last.changes && (
        <Card className="px-3">
          <ChangeList entry={last} />
        </Card>
      )}
    </>
  );
}
