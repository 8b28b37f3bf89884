import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { AndroidDevice } from '@Services/Alarms/android/AndroidDevice';
import { NotificationPermission } from '@Services/Alarms/shared/notificationPermission';
import { TEST_TASK_ID } from '@Services/Alarms/shared/testAlarm';

import { moment } from '../../support/time';
import { memoryStore } from '../../support/world';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const NOW = moment('2027-03-01T07:00');
const RING = { taskId: 't1', occurrenceAt: 100, dueAt: 100, title: 'Tea' };
const ALARM = { ...RING, colour: '#FD4E43', fullScreen: true };
const settle = () => new Promise((resolve) => setTimeout(resolve));

function setUp(actions = []) {
  const listeners = new Set();
  let journal = actions.map((action, index) => ({ id: index + 1, action }));
  const native = {
    addListener: (_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    journal: async () => journal,
    acknowledge: async (id) => void (journal = journal.filter((entry) => entry.id !== id)),
  };
  for (const name of ['replacePlans', 'catchUp', 'answer', 'health', 'screenAlerts']) {
    native[name] = jest.fn(async () => null);
  }
  const permission = new NotificationPermission(memoryStore());
  const device = new AndroidDevice(native, permission, { now: () => NOW });
  const announce = () => settle(listeners.forEach((listener) => listener()));
  return { device, native, listeners, announce };
}

const done = (occurrenceAt, taskId = 't1') => ({ action: 'done', taskId, occurrenceAt, at: 1 });

test("no null is sent inside an object, where Expo's bridge would throw", async () => {
  const { device, native } = setUp();
  const groups = [null, 7].map((snoozedUntil) => ({ shared: { ...RING, snoozedUntil } }));
  await device.replacePlans([{ taskId: 't1', groups }], ['t2']);
  await device.answer({ ...ALARM, snoozedUntil: null }, 'done');
  expect(native.replacePlans.mock.calls).toStrictEqual([
    [
      [{ taskId: 't1', groups: [{ shared: RING }, { shared: { ...RING, snoozedUntil: 7 } }] }],
      ['t2'],
    ],
  ]);
  expect(native.answer.mock.calls).toStrictEqual([[{ taskId: 't1', occurrenceAt: 100 }, 'done']]);
});

test('the journal is delivered in order and once, however often a change is announced', async () => {
  const { device, native, announce } = setUp([done(1), done(2)]);
  const handler = jest.fn(settle);
  device.onAction(handler);
  await Promise.all([announce(), announce(), device.catchUp()]);
  expect(handler.mock.calls).toEqual([[done(1)], [done(2)]]);
  expect(await native.journal()).toEqual([]);
});

test('an action that could not be saved stays, with those after it', async () => {
  const { device, native } = setUp([done(1), done(2), done(3)]);
  const handler = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Disk full'));
  device.onAction(handler);
  await expect(device.catchUp()).rejects.toThrow('Disk full');
  expect((await native.journal()).map(({ id }) => id)).toEqual([2, 3]);
  await device.catchUp();
  expect(await native.journal()).toEqual([]);
});

test('with no handler nothing is acknowledged, and a failed step still delivers', async () => {
  const { device, native } = setUp([done(1)]);
  await device.catchUp();
  expect(await native.journal()).toHaveLength(1);
  device.onAction(async () => {});
  native.catchUp.mockRejectedValueOnce(new Error('Cannot arm'));
  await expect(device.catchUp()).rejects.toThrow('Cannot arm');
  expect(await native.journal()).toEqual([]);
});

test('the test alarm is 10 s away, and its answer never reaches the app', async () => {
  const { device, native } = setUp([done(1, TEST_TASK_ID)]);
  const handler = jest.fn();
  device.onAction(handler);
  await device.sendTest();
  await device.catchUp();
  expect(native.replacePlans.mock.calls).toMatchObject([
    [[{ groups: [{ shared: { fullScreen: true, snoozedUntil: NOW.instant + 10_000 } }] }], []],
    [[], [TEST_TASK_ID]],
  ]);
  expect(handler).not.toHaveBeenCalled();
});

test('alerts are reported at once and on each change, until the listener stops', async () => {
  const { device, native, listeners, announce } = setUp();
  native.screenAlerts.mockResolvedValueOnce([ALARM]).mockResolvedValue([]);
  const listener = jest.fn();
  const stop = device.onAlerts(listener);
  await announce();
  const late = announce();
  stop();
  await late;
  expect([listener.mock.calls, listeners.size]).toEqual([[[[ALARM]], [[]]], 0]);
});

test('a permission is undetermined until it has been asked for', async () => {
  const { device, native } = setUp();
  native.health.mockResolvedValue({ canRing: false, exact: false });
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await device.permissionState()).toEqual({
    notifications: 'undetermined',
    canRing: false,
    exact: false,
  });
  await device.requestPermission();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect((await device.permissionState()).notifications).toBe('denied');
});
