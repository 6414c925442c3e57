import * as BackgroundTask from 'expo-background-task';
import * as System from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { backgroundSync } from '@/services/device/background-sync';
import { notifications } from '@/services/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

const BRIEF = {
  key: 'brief:2027-01-08',
  at: '2027-01-08T07:30:00.000Z',
  title: 'Today: 1 event',
  body: 'Museum trip',
  link: 'pencilled://today/brief:morning',
};
const TAP = { notification: { request: { content: { data: BRIEF } } } };

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'unasked'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])("the system's answer %j means %s", async (answer, permission) => {
  System.getPermissionsAsync.mockResolvedValue(answer);

  expect(await notifications.permission()).toBe(permission);
});

test('only Android gets a channel for its question', async () => {
  System.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await notifications.askPermission();

  expect(System.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('a notice is scheduled for its instant under its key', async () => {
  await notifications.schedule(BRIEF);

  expect(System.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'brief:2027-01-08',
    content: { title: 'Today: 1 event', body: 'Museum trip' },
    trigger: { type: 'date', date: new Date('2027-01-08T07:30:00Z'), channelId: 'notices' },
  });
});

test('a notice that is due has no time in its trigger', async () => {
  await notifications.show(BRIEF);

  expect(System.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: 'notices',
  });
});

test('a scheduled notice reads back as it was handed over', async () => {
  await notifications.schedule(BRIEF);
  const [request] = System.scheduleNotificationAsync.mock.lastCall;
  System.getAllScheduledNotificationsAsync.mockResolvedValue([request, { content: {} }]);

  expect(await notifications.scheduled()).toEqual([BRIEF]);
});

test('the tap that started the app is heard once', () => {
  System.getLastNotificationResponse.mockReturnValue(TAP);
  System.clearLastNotificationResponse.mockImplementation(() =>
    System.getLastNotificationResponse.mockReturnValue(null),
  );
  const handler = jest.fn();

  notifications.onNotification(handler);
  notifications.onNotification(handler);

  expect(handler.mock.calls).toEqual([[BRIEF]]);
});

test('a tap while the app runs is heard', () => {
  const handler = jest.fn();
  notifications.onNotification(handler);

  System.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);

  expect(handler.mock.calls).toEqual([[BRIEF]]);
});

test('a notice shows while the app is open too', async () => {
  notifications.onNotification(jest.fn());

  const behaviour = await System.setNotificationHandler.mock.lastCall[0].handleNotification();

  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('clearing removes what is shown as well as what is scheduled', async () => {
  await notifications.clear();

  expect(System.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(System.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the background task is registered under the name that it was defined by', async () => {
  backgroundSync.define(async () => {});

  await backgroundSync.enable();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Storage is locked'))],
])('the background task reports %s to the system', async (result, work) => {
  backgroundSync.define(work);

  expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTask.BackgroundTaskResult[result]);
});
