import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useKeptFiles } from '@/shared/hooks/useDownloads';
import { useMember } from '@/shared/hooks/useMember';
import { openRecording } from '../../infrastructure/contents';
import { uploads } from '../../infrastructure/uploads';

// A larger recording is downloaded only once the person asks to play it.
const UNASKED_PARTS = 3;
const TICK_SECONDS = 0.5;

/** The query for a recording's URI on this device: the file that was picked here, or else a download. */
function useLocalCopy(file, asked) {
  const member = useMember()?.id;
  const [progress, setProgress] = useState(0);
  const picked = uploads.read(file.id)?.content?.uri;
  const kept = useKeptFiles(file.id).length > 0;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['recording', file.id],
    queryFn: () => picked ?? openRecording(member, file, setProgress),
    enabled: asked || kept || Boolean(picked) || file.parts <= UNASKED_PARTS,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return { uri: data, error, busy: isFetching, progress, retry: refetch };
}

// In a browser nothing else would ever stop the player's timer.
function tickWhilePlaying(player) {
  player.addListener('playingChange', ({ isPlaying }) => {
    player.timeUpdateEventInterval = isPlaying ? TICK_SECONDS : 0;
  });
}

function startAt(player, seconds) {
  player.currentTime = seconds;
  player.play();
}

/** One `player` for sound and video alike. `playFrom(seconds)` waits for the recording if it is not here yet. */
export function usePlayback(file) {
  const [waitingAt, setWaitingAt] = useState(null);
  const copy = useLocalCopy(file, waitingAt !== null);
  const player = useVideoPlayer(copy.uri ?? null, tickWhilePlaying);
  const unplayable = useEvent(player, 'statusChange')?.status === 'error';

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'readyToPlay' || waitingAt === null) return;
    setWaitingAt(null);
    startAt(player, waitingAt);
  });

  const focused = useIsFocused();
  const playing = useEvent(player, 'playingChange')?.isPlaying ?? false;
  useEffect(() => {
    if (playing && !focused) player.pause();
  }, [playing, focused, player]);

  const playFrom = (seconds) => (player.duration > 0 ? startAt(player, seconds) : setWaitingAt(seconds));
  return { player, playing, playFrom, copy, unplayable };
}

/** Where the player is, in seconds. Only the components that ask are rendered again as it moves. */
export const usePosition = (player) => useEvent(player, 'timeUpdate')?.currentTime ?? player.currentTime;
