import Scheduler from 'expo-notifications/build/NotificationScheduler';
import Emitter from 'expo-notifications/build/NotificationsEmitterModule';
import { Platform } from 'react-native';

import { notifier } from '../notifier';

jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener: jest.fn(() => ({ remove() {} })),
  removeListeners() {},
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

test("a reminder is scheduled for its moment, under its tournament's id", async () => {
  await notifier.scheduleReminder({ id: 'cup', title: 'Cup', body: 'Soon', at: 2e12 });
  const channel = Platform.OS === 'android' && { channelId: 'tournaments' };
  expect(Scheduler.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    'cup',
    { title: 'Cup', body: 'Soon' },
    { type: 'date', timestamp: 2e12, ...channel },
  ]);
});

test('the tap that started the app opens its tournament, and is then forgotten', () => {
  const request = { identifier: 'cup', content: {} };
  Emitter.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const open = jest.fn();
  notifier.onOpen(open)();
  expect(open.mock.calls).toEqual([['cup']]);
  expect(Emitter.clearLastNotificationResponse).toHaveBeenCalled();
});
