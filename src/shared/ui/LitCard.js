import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Turning } from './Turning';

const TURN_MS = 2400;
const LIGHT = [colors.sheet, colors.violet, colors.cyan, colors.white, colors.sheet];

/** A card with a light that travels round its edge: once on arrival, and on while `working`. */
export function LitCard({ working = false, className = 'p-4', children }) {
  const [reach, setReach] = useState(0);
  const disc = { position: 'absolute', top: '50%', left: '50%', width: reach * 2, height: reach * 2, margin: -reach };

  return (
    <View
      className="rounded-feature bg-sheet p-0.5"
      onLayout={({ nativeEvent: { layout } }) => setReach(Math.hypot(layout.width, layout.height) / 2)}
    >
      <View style={StyleSheet.absoluteFill} className="overflow-hidden rounded-feature">
        <Turning endless={working} turnMs={TURN_MS} style={disc}>
          <LinearGradient
            colors={LIGHT}
            locations={[0.2, 0.5, 0.75, 0.96, 1]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ height: reach }}
          />
        </Turning>
      </View>
      <View className={`rounded-[18px] bg-card ${className}`}>{children}</View>
    </View>
  );
}
