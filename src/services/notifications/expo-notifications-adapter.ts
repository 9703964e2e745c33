import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from './notifications';

const CHANNEL_ID = 'recording-alerts';

async function requestPermission(): Promise<void> {
  // Android 13 shows the prompt only after a channel exists. The call does nothing on iOS.
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts on the water',
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (!granted && canAskAgain) await ExpoNotifications.requestPermissionsAsync();
}

export const expoNotifications: Notifications = {
  requestPermission() {
    requestPermission().catch(() => undefined);
  },
  showNotification(title, body) {
    ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    }).catch(() => undefined);
  },
};
