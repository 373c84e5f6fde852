import { useTranslation } from 'react-i18next';
import { QUERY_LIMITS } from '#rules/files';
import { Button, EmptyState, ErrorNotice, Input, Problem, Screen, ScrollBody, Working } from '@/shared/ui';
import { FoundDocument } from '../components/FoundDocument';
import { useDocumentSearch } from '../hooks/useDocumentSearch';

function Results({ searching, documents }) {
  const { t } = useTranslation();
  if (searching.busy) return <Working label={t('documentSearch.searching')} />;
  if (searching.error) return <ErrorNotice error={searching.error} onRetry={searching.retry} />;
  if (documents?.length > 0) return documents.map((found) => <FoundDocument key={found.id} found={found} />);
  const state = documents ? 'none' : 'start';
  return (
    <EmptyState
      icon="library-outline"
      title={t(`documentSearch.${state}Title`)}
      text={t(`documentSearch.${state}Text`)}
    />
  );
}

export function DocumentSearchScreen() {
  const { t } = useTranslation();
  const { query, setQuery, problem, canSearch, search, searching, documents } = useDocumentSearch();
  return (
    <Screen title={t('documentSearch.title')}>
      <ScrollBody>
        <Input
          icon="search"
          label={t('documentSearch.query')}
          placeholder={t('documentSearch.query')}
          value={query}
          invalid={Boolean(problem)}
          onChangeText={setQuery}
          onSubmitEditing={search}
          enterKeyHint="search"
          end={<Button small kind="link" label={t('documentSearch.search')} disabled={!canSearch} onPress={search} />}
        />
        <Problem problem={problem} limits={QUERY_LIMITS} />
        <Results searching={searching} documents={documents} />
      </ScrollBody>
    </Screen>
  );
}
