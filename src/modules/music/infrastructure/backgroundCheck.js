import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { deviceStore, openDeviceStore } from '@/shared/lib/deviceStore';
import { reviveJobs } from '@/shared/lib/jobs';
import { supabase } from '@/shared/lib/supabase';
import { checkAwaitedSongs } from '../application/awaitedSongs';
import { notify } from './notifications';
import { noticeOf } from './songNotice';
import { findSongs } from './songRepository';

const TASK = 'check-songs';
// The least that either system allows. It decides when the task really runs.
const EVERY_MINUTES = 15;

export const checkInBackground = (wanted) =>
  wanted ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }) : unregisterTaskAsync(TASK);

async function checkSongs() {
  const account = (await supabase.auth.getSession()).data.session?.user.id;
  if (!account) return;
  reviveJobs();
  await openDeviceStore(account);
  const announce = (song) => notify(noticeOf(song));
  const left = await checkAwaitedSongs({ store: deviceStore(account), findSongs, announce });
  await checkInBackground(left > 0);
}

// The system can start the app for this alone, with no screen mounted, so it is defined as the bundle loads.
defineTask(TASK, () =>
  checkSongs().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);
