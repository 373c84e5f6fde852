import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './Notice';
import { Spinner } from './Spinner';

/** What stands in for a query's data until it has some: an error with Retry, a word on being offline, or a spinner. */
export function QueryState({ query }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return <EmptyState icon="cloud-offline-outline" title={t('common.notLoaded')} text={t('common.notLoadedText')} />;
  }
  if (query.error && !query.isFetching) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  return (
    <View className="items-center py-16">
      <Spinner size="large" />
    </View>
  );
}
