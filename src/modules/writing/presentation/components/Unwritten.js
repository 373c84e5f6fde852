import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorNotice, ScrollBody } from '@/shared/ui';
import { Absent } from '@/shared/ui/Absent';

/** Stands in for a writing that is not there: `error` says why its first version failed, if it did. */
export function Unwritten({ query, error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!error) return <Absent query={query} text={t('writing.absent')} />;
  return (
    <ScrollBody>
      <ErrorNotice error={error} onRetry={onRetry} />
      <EmptyState
        icon="create-outline"
        title={t('writing.unwrittenTitle')}
        text={t('writing.unwrittenText')}
        action={{ label: t('writing.backToForm'), kind: 'quiet', onPress: navigation.goBack }}
      />
    </ScrollBody>
  );
}
