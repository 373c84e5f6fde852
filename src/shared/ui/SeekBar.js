import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import { clockTime } from '#rules/time';
import { colors } from '../theme';
import { Text } from './Text';

/** Shows and moves a player's `position` in something that is `seconds` long. */
export function SeekBar({ label, position, seconds, disabled, onSeek }) {
  // While the thumb is held, the bar's value stands still, so that playing does not pull it away.
  const [held, setHeld] = useState();
  const now = Math.min(Math.round(held?.at ?? position), seconds);

  async function release(at) {
    await onSeek(at);
    setHeld(undefined);
  }

  return (
    <View>
      <Slider
        tapToSeek
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={seconds}
        aria-valuenow={now}
        disabled={disabled}
        value={held?.from ?? position}
        maximumValue={seconds}
        onSlidingStart={(at) => setHeld({ from: position, at })}
        onValueChange={(at) => setHeld((before) => before && { ...before, at })}
        onSlidingComplete={release}
        minimumTrackTintColor={colors.cyan}
        maximumTrackTintColor={colors.edge}
        thumbTintColor={colors.cyan}
        style={{ height: 44 }}
      />
      <View className="flex-row justify-between">
        {[now, seconds].map((time, index) => (
          <Text key={index} variant="caption" tone="soft">
            {clockTime(time * 1000)}
          </Text>
        ))}
      </View>
    </View>
  );
}
