import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobStatus, Text } from '@/shared/ui';

export function DrawingProgress({ drawing: { count, pictures }, job, onRetry }) {
  const { t } = useTranslation();
  if (job.status === 'ready') return null;
  const made = pictures.length;
  const label = t('drawing.working', { count, number: Math.min(made + 1, count) });
  return (
    <View className="gap-2">
      <JobStatus job={job} label={label} onRetry={onRetry} />
      {job.status === 'failed' && made > 0 && (
        <Text variant="small" tone="soft">
          {t('drawing.partly', { made, asked: count })}
        </Text>
      )}
    </View>
  );
}
