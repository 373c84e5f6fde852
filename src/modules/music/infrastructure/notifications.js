// Local notifications only: no push token is ever asked for.
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

const CHANNEL = 'songs';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent one.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function askToNotify() {
  // Android asks the person only once the app has a channel.
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: t('song.channel'), importance });
  }
  await Notifications.requestPermissionsAsync();
}

/** Shows `{title, body, data}` now. Resolves to false if notifications are not allowed. */
export async function notify(content) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (granted) await Notifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL } });
  return granted;
}

/** Calls `open(data)` for each tapped notification, the one that started the app included. Returns how to stop. */
export function onNotificationTap(open) {
  function handle(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
