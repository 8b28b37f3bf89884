import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import Scheduler from 'expo-notifications/build/NotificationScheduler';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import { groupOf, ringKey } from '@Planner/reminders/rings';
import { alarmDevice } from '@Services/Alarms/alarmDevice';
import { topUpInBackground } from '@Services/Alarms/backgroundTopUp';

import { wall } from '../../support/time';

// jest-expo runs as iOS. Only native modules are replaced, so expo-notifications' own code runs.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@Modules/planner-alarms', () => ({
  commonAlarms: { zoneId: () => 'UTC', zoneOffset: () => 0 },
  iosAlarms: { presses: async () => [] },
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
}));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  getPresentedNotificationsAsync: async () => [],
  dismissNotificationAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => ({ status: 'granted' }),
}));
jest.mock('expo-notifications/build/warnOfExpoGoPushUsage');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => {}),
}));

test('on iOS an alarm reaches the native scheduler as a calendar trigger', async () => {
  const dueAt = wall('2199-12-31T23:59');
  const ring = { taskId: 't1', occurrenceAt: dueAt, dueAt, snoozedUntil: null, title: 'Tea' };
  const id = ringKey(ring);
  const groups = [groupOf({ ...ring, kind: 'due', colour: '#FD4E43', fullScreen: false })];
  await alarmDevice.replacePlans([{ taskId: 't1', seriesId: 't1', groups, quietUntil: 0 }], []);
  expect(Scheduler.scheduleNotificationAsync.mock.calls).toEqual([
    [
      id,
      expect.objectContaining({ title: 'Tea', interruptionLevel: 'timeSensitive' }),
      {
        type: 'calendar',
        repeats: false,
        year: 2199,
        month: 12,
        day: 31,
        hour: 23,
        minute: 59,
        second: 0,
      },
    ],
  ]);
});

test("on iOS every system page is the app's settings", async () => {
  await alarmDevice.openSystemSetting('notifications');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the background task runs the top-up and reports how it went', async () => {
  topUpInBackground(jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce(false));
  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 360 });
  expect([await task(), await task()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});
