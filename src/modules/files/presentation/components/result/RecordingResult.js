import { View } from 'react-native';
import { clockTime } from '#rules/time';
import { accents } from '@/shared/theme';
import { PagedList, Text, Touch } from '@/shared/ui';
import { useSubtitles } from '../../hooks/usePassages';
import { usePlayback, usePosition } from '../../hooks/usePlayback';
import { Player } from './Player';
import { ResultTabs } from './ResultTabs';

function Subtitle({ subtitle: { startMs, endMs, text }, playback: { player, playFrom } }) {
  const ms = Math.round(usePosition(player) * 1000);
  const current = ms > 0 && ms >= startMs && ms < endMs;
  return (
    <Touch
      aria-current={current}
      onPress={() => playFrom(startMs / 1000)}
      className={`min-h-11 flex-row items-baseline gap-3 rounded-xl border px-3 py-2.5 ${current ? accents.cyan.rest : 'border-white/10 bg-card'}`}
    >
      <Text variant="code" tone="cyan">
        {clockTime(startMs)}
      </Text>
      <Text className="flex-1">{text}</Text>
    </Touch>
  );
}

function Subtitles({ file, playback }) {
  return <PagedList query={useSubtitles(file)} renderRow={(row) => <Subtitle subtitle={row} playback={playback} />} />;
}

export function RecordingResult({ file, firstTab }) {
  const playback = usePlayback(file);
  return (
    <>
      <View className="px-4 pt-3">
        <Player file={file} playback={playback} />
      </View>
      <ResultTabs file={file} firstTab={firstTab} subtitles={<Subtitles file={file} playback={playback} />} />
    </>
  );
}
