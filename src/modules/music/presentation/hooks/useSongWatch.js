import { useNavigation } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceStore, useStored } from '@/shared/hooks/useStored';
import { reviveJobs } from '@/shared/lib/jobs';
import { refresh } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { showToast } from '@/shared/lib/toast';
import { AWAITED, checkAwaitedSongs } from '../../application/awaitedSongs';
import { checkInBackground } from '../../infrastructure/backgroundCheck';
import { notify, onNotificationTap } from '../../infrastructure/notifications';
import { noticeOf } from '../../infrastructure/songNotice';
import { findSongs } from '../../infrastructure/songRepository';

const CHECK_EVERY_MS = 3000;

/** Tells the member when a song that they began has ended, and opens it when they tap that notification. */
export function useSongWatch() {
  const root = useNavigation();
  const store = useDeviceStore();
  const [awaited] = useStored(AWAITED);
  const waiting = awaited?.length > 0;

  async function announce(song) {
    refresh('songs', 'library');
    const inView = focusManager.isFocused() && root.getCurrentRoute()?.params?.songId === song.id;
    const notice = noticeOf(song);
    if (!inView && !(await notify(notice))) showToast(notice.title);
  }

  useQuery({
    queryKey: [AWAITED],
    queryFn() {
      reviveJobs();
      return checkAwaitedSongs({ store, findSongs, announce });
    },
    enabled: waiting,
    refetchInterval: CHECK_EVERY_MS,
    refetchIntervalInBackground: true,
  });

  useEffect(() => {
    // Where the system refuses, the song is announced when the app is next opened.
    checkInBackground(waiting).catch(() => {});
  }, [waiting]);

  useEffect(() => onNotificationTap(({ songId }) => root.navigate(ROUTES.song, { songId })), [root]);
}
