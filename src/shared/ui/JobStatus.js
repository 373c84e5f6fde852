import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LitCard } from './LitCard';
import { ErrorNotice } from './Notice';
import { Working } from './Spinner';
import { Text } from './Text';

/** A row whose long job is running, under `label`, or has failed, with its reason and Retry. */
export function JobStatus({ job: { status, error, progress }, label, note, onRetry }) {
  const { t } = useTranslation();
  if (status === 'failed') return <ErrorNotice error={error ?? 'unknown'} onRetry={onRetry} />;
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <LitCard working className="gap-3 p-4">
      <Working label={label} />
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 overflow-hidden rounded-full bg-segment"
      >
        <View className="h-full rounded-full bg-cyan" style={{ width: `${Math.max(percent, 3)}%` }} />
      </View>
      <Text variant="caption" tone="faint">
        {note ?? t('common.mayLeave')}
      </Text>
    </LitCard>
  );
}
