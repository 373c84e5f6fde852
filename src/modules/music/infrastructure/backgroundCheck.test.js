import '@/core/i18n';
import { unregisterTaskAsync } from 'expo-background-task';
import { getLastNotificationResponse, scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { deviceStore } from '@/shared/lib/deviceStore';
import { supabase } from '@/shared/lib/supabase';
import { AWAITED } from '../application/awaitedSongs';
import './backgroundCheck';
import { onNotificationTap } from './notifications';
import { findSongs } from './songRepository';

jest.mock('./songRepository');
jest.mock('@/shared/lib/jobs');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener() {},
}));
jest.useFakeTimers();

test('the background task announces each ended song once, and its notification opens that song', async () => {
  const [[, task]] = defineTask.mock.calls;
  const announced = () => scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
  jest.spyOn(supabase.auth, 'getSession').mockResolvedValue({ data: { session: { user: { id: 'ann' } } } });
  await deviceStore('ann').write(AWAITED, ['quick', 'slow', 'deleted']);

  findSongs.mockRejectedValue(new Error('offline'));
  expect(await task()).toBe('failed');

  findSongs.mockResolvedValue([
    { id: 'quick', status: 'ready' },
    { id: 'slow', status: 'generating' },
  ]);
  await Promise.all([task(), task()]);
  expect(announced()).toEqual(['Your song is ready']);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();

  findSongs.mockResolvedValue([{ id: 'slow', status: 'failed' }]);
  expect(await task()).toBe('success');
  expect(announced()).toEqual(['Your song is ready', 'Your song could not be made']);
  expect(unregisterTaskAsync).toHaveBeenCalled();

  const open = jest.fn();
  getLastNotificationResponse.mockReturnValue({
    notification: { request: scheduleNotificationAsync.mock.calls[0][0] },
  });
  onNotificationTap(open);
  expect(open).toHaveBeenCalledWith({ songId: 'quick' });
});
