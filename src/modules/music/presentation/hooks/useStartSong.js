import { useDeviceStore } from '@/shared/hooks/useStored';
import { refresh } from '@/shared/lib/queryClient';
import { awaitSong } from '../../application/awaitedSongs';
import { askToNotify } from '../../infrastructure/notifications';
import { startSong } from '../../infrastructure/songRepository';

/** Returns `start(songId, song?)`, which also has this device announce the song's end. */
export function useStartSong() {
  const store = useDeviceStore();
  return async (songId, song) => {
    await startSong(songId, song);
    await awaitSong(store, songId);
    // The song goes on whatever the answer is.
    askToNotify().catch(() => {});
    refresh('songs', 'library');
  };
}
