import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/shared/theme';
import { ErrorNotice, Icon, IconButton, Spinner, Text, Touch } from '@/shared/ui';
import { usePlayback } from '../../hooks/usePlayback';

const SKIP_SECONDS = 10;

const clock = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function SeekBar({ position, seconds, disabled, onSeek }) {
  const { t } = useTranslation();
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
        aria-label={t('song.position')}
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
            {clock(time)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Plays one download that is `seconds` long. */
export function Player({ file, seconds }) {
  const { t } = useTranslation();
  const { ready, loading, error, retry, playing, position, toggle, seek } = usePlayback(file);
  const skip = (by) => ({ disabled: !ready, onPress: () => seek(position + by) });
  return (
    <View className="gap-2 self-stretch">
      <SeekBar position={position} seconds={seconds} disabled={!ready} onSeek={seek} />
      <View className="flex-row items-center justify-center gap-6">
        <IconButton icon="play-back" label={t('song.back', { seconds: SKIP_SECONDS })} {...skip(-SKIP_SECONDS)} />
        <Touch
          aria-label={t(playing ? 'song.pause' : 'song.play')}
          disabled={!ready}
          onPress={toggle}
          className="h-16 w-16 items-center justify-center rounded-full bg-cyan"
        >
          {loading ? <Spinner tone="deep" /> : <Icon name={playing ? 'pause' : 'play'} size={28} tone="deep" />}
        </Touch>
        <IconButton icon="play-forward" label={t('song.forward', { seconds: SKIP_SECONDS })} {...skip(SKIP_SECONDS)} />
      </View>
      <ErrorNotice error={error} onRetry={retry} />
    </View>
  );
}
