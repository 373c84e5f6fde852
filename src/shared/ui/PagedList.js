import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { useBottomRoom } from '../hooks/useBottomRoom';
import { colors } from '../theme';
import { ErrorNotice } from './Notice';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';

const Gap = () => <View className="h-3" />;

/** A row that moved between two requests can come back on both pages. */
const rowsOf = (data) => [...new Map(data?.pages.flat().map((row) => [row.id, row])).values()];

/** A tab stays mounted, so coming back to it has to ask for what changed meanwhile. */
function useRefetchOnReturn(query) {
  const latest = useRef(query);
  useEffect(() => {
    latest.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      if (latest.current.isStale) latest.current.refetch({ cancelRefetch: false });
    }, []),
  );
}

/** The rows of an infinite query, with its loading, empty, error and offline states, paging and pull to refresh. */
export function PagedList({ query, renderRow, header, empty, compact = false }) {
  const { data, error, isStale, isFetching, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } = query;
  const [pulled, setPulled] = useState(false);
  useRefetchOnReturn({ isStale, refetch });

  function pull() {
    setPulled(true);
    refetch().finally(() => setPulled(false));
  }

  // Not FlashList, which throws if a row is measured just as a search shortens the list.
  return (
    <FlatList
      data={rowsOf(data)}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View className={`gap-3 ${header || error ? 'pb-3' : ''}`}>
          {header}
          {data && !isFetchNextPageError && <ErrorNotice error={error} onRetry={refetch} />}
        </View>
      }
      ListEmptyComponent={data ? !error && empty : <QueryState query={query} compact={compact} />}
      ListFooterComponent={
        hasNextPage && (
          <View className="pt-3">
            {isFetchNextPageError ? <ErrorNotice error={error} onRetry={fetchNextPage} /> : <Spinner />}
          </View>
        )
      }
      onEndReached={() => hasNextPage && !error && fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })}
      onEndReachedThreshold={1}
      windowSize={7}
      removeClippedSubviews={false}
      refreshControl={<RefreshControl refreshing={pulled && isFetching} onRefresh={pull} tintColor={colors.cyan} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: 16, paddingBottom: useBottomRoom() }}
    />
  );
}
