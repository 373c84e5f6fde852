import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors } from '../theme';

const TURN_MS = 2400;
const LIGHT = [colors.sheet, colors.violet, colors.cyan, colors.white, colors.sheet];

/** A card with a light that travels round its edge: once on arrival, and on while `working`. Reduce-motion stills it. */
export function LitCard({ working = false, className = 'p-4', children }) {
  const [reach, setReach] = useState(0);
  const turns = useSharedValue(-0.5);

  useEffect(() => {
    turns.set(
      working
        ? withRepeat(withTiming(turns.get() + 1, { duration: TURN_MS, easing: Easing.linear }), -1)
        : withTiming(Math.ceil(turns.get()), { duration: TURN_MS / 2 }),
    );
  }, [turns, working]);

  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360}deg` }] }));
  const disc = { position: 'absolute', top: '50%', left: '50%', width: reach * 2, height: reach * 2, margin: -reach };

  return (
    <View
      className="rounded-feature bg-sheet p-0.5"
      onLayout={({ nativeEvent: { layout } }) => setReach(Math.hypot(layout.width, layout.height) / 2)}
    >
      <View style={StyleSheet.absoluteFill} className="overflow-hidden rounded-feature">
        <Animated.View style={[disc, turning]}>
          <LinearGradient
            colors={LIGHT}
            locations={[0.2, 0.5, 0.75, 0.96, 1]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ height: reach }}
          />
        </Animated.View>
      </View>
      <View className={`rounded-[18px] bg-card ${className}`}>{children}</View>
    </View>
  );
}
