import { VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Card, ErrorNotice, IconButton } from '@/shared/ui';
import { SeekBar } from '@/shared/ui/SeekBar';
import { usePosition } from '../../hooks/usePlayback';

const VIDEO_SHARE_OF_WINDOW = 0.25;

function SoundControls({ seconds, playback: { player, playing, playFrom } }) {
  const { t } = useTranslation();
  const position = usePosition(player);
  return (
    <Card className="flex-row items-center gap-3 px-3 pb-2">
      <IconButton
        icon={playing ? 'pause' : 'play'}
        tone="deep"
        className="mt-2 bg-cyan"
        label={t(playing ? 'files.player.pause' : 'files.player.play')}
        onPress={() => (playing ? player.pause() : playFrom(position < seconds - 1 ? position : 0))}
      />
      <View className="flex-1">
        <SeekBar label={t('files.player.position')} position={position} seconds={seconds} onSeek={playFrom} />
      </View>
    </Card>
  );
}

export function Player({ file, playback }) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * VIDEO_SHARE_OF_WINDOW;
  const { player, copy, playFrom, unplayable } = playback;

  if (unplayable) return <ErrorNotice error="recording_unplayable" />;
  if (copy.error && !copy.busy) return <ErrorNotice error={copy.error} onRetry={copy.retry} />;
  if (!copy.uri) {
    const label = t(copy.busy ? 'files.player.downloading' : 'files.player.download', {
      percent: Math.round(copy.progress * 100),
      megabytes: Math.ceil(file.size / 2 ** 20),
    });
    return <Button kind="quiet" icon="play" label={label} busy={copy.busy} onPress={() => playFrom(0)} />;
  }
  const isVideo = file.kind === 'video';
  return (
    <>
      {/* A browser plays even sound through this view. */}
      <View className={isVideo ? 'overflow-hidden rounded-xl bg-black' : 'hidden'}>
        <VideoView player={player} playsInline fullscreenOptions={{ enable: true }} style={{ width: '100%', height }} />
      </View>
      {!isVideo && <SoundControls seconds={file.durationSec} playback={playback} />}
    </>
  );
}
