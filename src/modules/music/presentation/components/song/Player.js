import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice, Icon, IconButton, Spinner, Touch } from '@/shared/ui';
import { SeekBar } from '@/shared/ui/SeekBar';
import { usePlayback } from '../../hooks/usePlayback';

const SKIP_SECONDS = 10;

/** Plays one download that is `seconds` long. */
export function Player({ file, seconds }) {
  const { t } = useTranslation();
  const { ready, loading, error, retry, playing, position, toggle, seek } = usePlayback(file);
  const skip = (by) => ({ disabled: !ready, onPress: () => seek(position + by) });
  return (
    <View className="gap-2 self-stretch">
      <SeekBar label={t('song.position')} position={position} seconds={seconds} disabled={!ready} onSeek={seek} />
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
