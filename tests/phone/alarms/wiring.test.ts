import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import Categories from 'expo-notifications/build/NotificationCategoriesModule';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import { iosAlarms } from '@Modules/planner-alarms';
import { alarmDevice } from '@Services/Alarms/alarmDevice';
import { topUpInBackground } from '@Services/Alarms/backgroundTopUp';

// jest-expo runs as iOS. Only native modules are replaced, so expo-notifications' own code runs.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@Modules/planner-alarms', () => ({
  commonAlarms: { zoneId: () => 'UTC', zoneOffset: () => 0 },
  iosAlarms: { run: jest.fn(async () => 'null') },
}));
jest.mock('expo-notifications/build/NotificationCategoriesModule', () => ({
  setNotificationCategoryAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/warnOfExpoGoPushUsage');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => {}),
}));

test('on iOS the buttons work in the background, and clearing wakes the Swift', async () => {
  const preferences = { snoozeMinutes: 5, sound: true, vibrate: false };
  await alarmDevice.configure(preferences);
  const button = (identifier, buttonTitle) => ({
    identifier,
    buttonTitle,
    options: { opensAppToForeground: false },
  });
  const options = { customDismissAction: true };
  expect(Categories.setNotificationCategoryAsync.mock.calls).toEqual([
    [
      'reminder',
      [button('done', 'Done'), button('snooze', 'Snooze'), button('hour', '1 hour')],
      options,
    ],
    ['early', [button('done', 'Done')], options],
    ['notice', [button('refill', 'Set next alarms')], options],
  ]);
  expect(iosAlarms.run.mock.calls).toEqual([[JSON.stringify({ configure: { preferences } })]]);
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
