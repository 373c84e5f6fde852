import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useFollowEnd } from '@/shared/hooks/useFollowEnd';
import { Bubble, ErrorNotice, Spinner } from '@/shared/ui';
import { useMenuFor } from '../hooks/useMenuFor';
import { MessageMenu } from './MessageMenu';
import { TurnRow } from './TurnRow';

const keyOf = ({ question, answer }) => (question ?? answer).id;

function Beginning({ query, opener }) {
  if (query.isFetchNextPageError) return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
  if (query.hasNextPage) return <Spinner />;
  return opener ? <Bubble text={opener} /> : null;
}

/** A thread's turns, opened at the start of the latest. Nothing more can be asked in a `closed` one. */
export function TurnList({ turns, opener, closed }) {
  const { rows, query, live, liveKey, askAgain } = turns;
  const { open: openMenu, ...menu } = useMenuFor();
  const [latest] = useState(rows.length - 1);
  const asking = live?.status === 'streaming' && live.question.id === keyOf(rows.at(-1));
  const following = useFollowEnd(asking ? live.question : undefined);
  return (
    <>
      <FlashList
        {...following}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <TurnRow turn={item} liveKey={liveKey} onAsk={askAgain} onMenu={openMenu} />}
        ListHeaderComponent={
          <View className="px-4 pb-3 pt-4">
            <Beginning query={query} opener={opener} />
          </View>
        }
        initialScrollIndex={latest || undefined}
        onStartReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {menu.subject && <MessageMenu menu={menu} turns={turns} closed={closed} />}
    </>
  );
}
