import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Makes half a turn on arrival, and a whole one every `turnMs` while `endless`. Reduce-motion stills it. */
export function Turning({ endless, turnMs, style, children }) {
  const turns = useSharedValue(-0.5);

  useEffect(() => {
    turns.set(
      endless
        ? withRepeat(withTiming(turns.get() + 1, { duration: turnMs, easing: Easing.linear }), -1)
        : withTiming(Math.ceil(turns.get()), { duration: turnMs / 2 }),
    );
  }, [turns, endless, turnMs]);

  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360}deg` }] }));
  return <Animated.View style={[style, turned]}>{children}</Animated.View>;
}
