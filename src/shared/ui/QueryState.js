import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './Notice';
import { Spinner } from './Spinner';

/** The offline, error or loading state of a `query` without data. `compact` reduces its height. */
export function QueryState({ query, compact = false }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        compact={compact}
        icon="cloud-offline-outline"
        title={t('common.notLoaded')}
        text={t('common.notLoadedText')}
      />
    );
  }
  if (query.error && !query.isFetching) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  return (
    <View className={`items-center ${compact ? 'py-4' : 'py-16'}`}>
      <Spinner size="large" />
    </View>
  );
}
