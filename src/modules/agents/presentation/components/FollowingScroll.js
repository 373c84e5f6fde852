import { useLayoutEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

const NEAR_THE_END = 40;

/** A conversation that stays at its end as it grows, unless the person scrolled up. A new `count` returns it there. */
export function FollowingScroll({ count, children }) {
  const list = useRef(null);
  const place = useRef({ following: true, top: 0 });
  const follow = () => place.current.following && list.current?.scrollToEnd({ animated: false });

  useLayoutEffect(() => {
    place.current.following = true;
  }, [count]);

  function notePlace({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { following, top } = place.current;
    const atEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_THE_END;
    place.current = { following: atEnd || (following && contentOffset.y >= top), top: contentOffset.y };
  }

  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      onLayout={follow}
      onContentSizeChange={follow}
      onScroll={notePlace}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingVertical: 12 }}
    >
      {children}
    </ScrollView>
  );
}
