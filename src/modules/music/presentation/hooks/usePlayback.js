import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useAction } from '@/shared/hooks/useAction';
import { useMember } from '@/shared/hooks/useMember';
import { downloadsOf } from '@/shared/lib/downloads';

const AS_MUSIC = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' };
const END_MARGIN_SECONDS = 0.25;

/** Plays a download from a copy on the device, which seeks at once, outlasts its signed URL and works offline. */
export function usePlayback(file) {
  const account = useMember()?.id;
  const copy = useQuery({
    queryKey: ['playable', file.workId, file.slot],
    queryFn: () => downloadsOf(account).open(file),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
  const player = useAudioPlayer(copy.data);
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);

  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) player.pause();
  }, [focused, player]);

  const starting = useAction(async () => {
    await setAudioModeAsync(AS_MUSIC);
    if (currentTime >= duration - END_MARGIN_SECONDS) await player.seekTo(0);
    player.play();
    player.setActiveForLockScreen(true, { title: file.title });
  });

  return {
    ready: Boolean(copy.data),
    loading: copy.isFetching,
    error: copy.error ?? ((error || starting.error) && 'unplayable'),
    retry: () => (copy.data ? player.replace(copy.data) : copy.refetch()),
    playing,
    position: currentTime,
    toggle: playing ? () => player.pause() : starting.run,
    seek: (seconds) => player.seekTo(Math.max(0, seconds), 0, 0),
  };
}
