// Imported by file: the package's index also starts its push-token registration.
import { cancelScheduledNotificationAsync } from 'expo-notifications/build/cancelScheduledNotificationAsync';
import { getAllScheduledNotificationsAsync } from 'expo-notifications/build/getAllScheduledNotificationsAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';

import type { Notifier } from './reminder';

const channelId = 'tournaments';

// Without a handler, a reminder is dropped while the app is open.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  hasPermission: async () => (await getPermissionsAsync()).granted,
  async requestPermission(name) {
    // Android 13 shows its question only once a channel exists.
    await setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.HIGH });
    return (await requestPermissionsAsync()).granted;
  },
  registerToken: async () => null,
  async scheduleReminder({ id, title, body, at }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  },
  cancelReminder: cancelScheduledNotificationAsync,
  scheduledIds: async () =>
    (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  onOpen(listener) {
    const open = (response: ReturnType<typeof getLastNotificationResponse>): void => {
      if (!response) return;
      clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    // The tap may be what started the app.
    open(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
