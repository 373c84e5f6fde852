import { useLayoutEffect, useRef } from 'react';

const NEAR_THE_END = 40;

/**
 * Props for a list that stays at its end as it grows, unless the person has scrolled up.
 * Each new `cue`, other than undefined, returns it there.
 */
export function useFollowEnd(cue) {
  const ref = useRef(null);
  const place = useRef({ following: false, top: 0 });
  const follow = () => place.current.following && ref.current?.scrollToEnd({ animated: false });

  useLayoutEffect(() => {
    if (cue !== undefined) place.current.following = true;
  }, [cue]);

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { following, top } = place.current;
    const atEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_THE_END;
    place.current = { following: atEnd || (following && contentOffset.y >= top), top: contentOffset.y };
  }

  return { ref, onLayout: follow, onContentSizeChange: follow, onScroll, scrollEventThrottle: 16 };
}
