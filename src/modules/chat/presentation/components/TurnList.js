import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Bubble, ErrorNotice, Spinner } from '@/shared/ui';
import { TurnRow } from './TurnRow';

const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function Beginning({ turns, opener }) {
  if (turns.isFetchNextPageError) return <ErrorNotice error={turns.error} onRetry={turns.fetchNextPage} />;
  if (turns.hasNextPage) return <Spinner />;
  return opener ? <Bubble text={opener} /> : null;
}

export function TurnList({ rows, turns, opener, liveKey, onRetry }) {
  return (
    <FlashList
      data={rows}
      keyExtractor={({ question, answer }) => (question ?? answer).id}
      renderItem={({ item }) => <TurnRow turn={item} liveKey={liveKey} onRetry={onRetry} />}
      ListHeaderComponent={
        <View className="px-4 pb-3 pt-4">
          <Beginning turns={turns} opener={opener} />
        </View>
      }
      maintainVisibleContentPosition={FOLLOW_THE_END}
      onStartReached={() => turns.hasNextPage && !turns.isFetchingNextPage && turns.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
