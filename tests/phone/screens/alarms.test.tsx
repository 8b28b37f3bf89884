import { screen } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';

import {
  button,
  describeAndroid,
  goBack,
  heading,
  HEALTHY,
  isAndroid,
  newPhone,
  press,
  pressBack,
  returnToApp,
  ringAt,
  settle,
  start,
  typeTitle,
} from './support/phone';

const DUE = '2027-01-07T08:00';

describe("a notification's body", () => {
  async function phoneWithDailyTask() {
    const world = await newPhone();
    await world.add('Eye drops', '2027-01-06T08:00', { repeat: 'daily' });
    return world;
  }

  function expectEditorOnDueOccurrence() {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Eye drops');
    expect(button('Date, Thu 7 Jan')).toBeOnTheScreen();
    expect(button('Mark as done')).toBeOnTheScreen();
  }

  test('starts the app cold on that occurrence, and Back leads to Today', async () => {
    const world = await phoneWithDailyTask();
    world.kill();
    await ringAt(world, DUE);
    await world.device.answer(world.refAt(DUE), 'open');
    await start(world);
    expectEditorOnDueOccurrence();
    expect(BootSplash.hide).toHaveBeenCalled();

    await goBack();
    expect(heading('Edit task')).toBeNull();
    expect(heading('Thursday, 7 Jan')).toBeOnTheScreen();
    expect(button('Today')).toBeSelected();
  });

  test('opens it in a running app, and Back leads to Today from any tab', async () => {
    const world = await phoneWithDailyTask();
    await start(world);
    await press('Settings');
    await settle(() => ringAt(world, DUE));
    await settle(() => world.device.answer(world.refAt(DUE), 'open'));
    await returnToApp();
    expectEditorOnDueOccurrence();

    await goBack();
    expect(button('Today')).toBeSelected();
    expect(heading('Overdue')).toBeOnTheScreen();
  });

  test('opens over a half-typed task, which is still there after Done', async () => {
    const world = await phoneWithDailyTask();
    await start(world);
    await press('Add task');
    await typeTitle('Buy stamps');
    await settle(() => ringAt(world, DUE));
    await settle(() => world.device.answer(world.refAt(DUE), 'open'));
    await press('Mark as done');
    expect(world.linesOn('2027-01-07')).toEqual([`${DUE} Eye drops done`]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy stamps');
  });
});

describe('a full-screen alert', () => {
  async function ringingPhone() {
    const world = await newPhone();
    await world.add('Tablet', DUE, { fullScreen: true });
    await world.add('Leave', DUE, { fullScreen: true });
    await world.add('Private errand', '2027-01-07T12:00');
    await ringAt(world, DUE);
    return world;
  }

  test('covers the app until each alarm is answered', async () => {
    const world = await ringingPhone();
    await start(world);
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    await press('Done');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    await press('Snooze 10 min');
    expect(screen.queryByTestId('alarm-screen')).toBeNull();
    await press(/^1 done/);
    expect(button(/Done 08:00/)).toBeOnTheScreen();
    expect(button(/Snoozed until 08:10/)).toBeOnTheScreen();
  });

  describeAndroid('on Android', () => {
    test('Back leaves each alarm as a notification, unanswered', async () => {
      const world = await ringingPhone();
      await start(world);
      expect(await pressBack()).toBe(true);
      expect(screen.queryByTestId('alarm-screen')).toBeNull();
      expect(world.shownTitles().sort()).toEqual(['Leave', 'Tablet']);
      expect(screen.getAllByRole('button', { name: /Due now/ })).toHaveLength(2);
    });
  });
});

describe('a banner', () => {
  const troubles = [
    ['Alarms are off', { notifications: 'denied', canRing: false }, 'notifications'],
    ['Alarms may be late', { exact: false }, 'exact'],
    ['Some alarms are blocked', { channelOpen: false }, 'channel'],
    ['Alarm volume is at zero', { alarmVolumeOn: false }, 'volume'],
    ['Do Not Disturb blocks alarms', { alarmsBreakThrough: false }, 'doNotDisturb'],
  ];
  if (!isAndroid)
    troubles.splice(1, 4, ['Reminders make no sound', { soundsAllowed: false }, 'notifications']);

  test.each(troubles)('"%s" leads to its page, and clears on return', async (text, fault, page) => {
    const world = await newPhone(fault);
    await world.add('Pay rent', DUE);
    await start(world);
    await press(new RegExp(text));
    await press('Go to system settings');
    expect(world.device.openSystemSetting.mock.calls).toEqual([[page]]);
    await press('Close');

    world.device.permission = HEALTHY;
    expect(screen.getByText(text)).toBeOnTheScreen();
    await returnToApp();
    expect(screen.queryByText(text)).toBeNull();
    expect(world.armedLines()).toEqual([`${DUE} Pay rent`]);
  });
});

describe('Alarm health', () => {
  async function openHealth(permission) {
    const world = await newPhone(permission);
    await world.add('Pay rent', DUE);
    await start(world);
    await press('Settings');
    await press('Advanced settings');
    return world;
  }

  test("shows this platform's checks, the next alarm and the last failure", async () => {
    await openHealth({ lastFailure: { at: Date.parse('2027-01-06T09:15Z'), message: 'No room' } });
    expect(button(/Notification permission/)).toHaveTextContent(/Allowed/);
    expect(button(/Exact-alarm permission/)).toHaveTextContent(/Alarms ring on the minute/);
    expect(
      screen.queryAllByText(/Notification category|Full-screen permission|Battery restriction/),
    ).toHaveLength(isAndroid ? 3 : 0);
    expect(screen.getByText('Pay rent, tomorrow at 08:00, in 21 h 40 min')).toBeOnTheScreen();
    expect(screen.getByText('No room (09:15)')).toBeOnTheScreen();
  });

  test('rings a test alarm, and comes back when it is answered', async () => {
    const world = await openHealth();
    await press('Send a test alarm');
    expect(screen.getByText(/rings in 10 seconds. Lock the phone/)).toBeOnTheScreen();
    expect(screen.getByText('Test alarm, in a few seconds')).toBeOnTheScreen();
    world.clock.instant += 10_000;
    await settle(() => world.device.catchUp());
    expect(heading('Test alarm')).toBeOnTheScreen();
    await press('Done');
    expect(screen.getByText(/^Pay rent, tomorrow/)).toBeOnTheScreen();
  });

  test('promises nothing while alarms are off', async () => {
    await openHealth({ notifications: 'denied', canRing: false });
    expect(button(/Notification permission/)).toHaveTextContent(/Alarms are off/);
    expect(button(/Exact-alarm permission/)).toHaveTextContent(/once notifications are allowed/);
  });

  test('each fault leads to its page, and clears on return', async () => {
    const faults = isAndroid
      ? [
          ['Full-screen alerts show as notifications', 'fullScreen', 'fullScreen'],
          ['The phone may hold alarms back', 'batteryUnrestricted', 'battery'],
          ['Alarms stop after months unused', 'exemptFromHibernation', 'hibernation'],
        ]
      : [
          ['The silent switch mutes full-screen alerts', 'systemAlarms', 'notifications'],
          ['Reminders are hidden while locked', 'showsOnLockScreen', 'notifications'],
          ['A Focus can hold reminders back', 'timeSensitive', 'notifications'],
        ];
    const world = await openHealth(Object.fromEntries(faults.map(([, field]) => [field, false])));
    for (const [text, field, page] of faults) {
      await press(new RegExp(text));
      await press('Go to system settings');
      expect(world.device.openSystemSetting).toHaveBeenLastCalledWith(page);
      world.device.permission = { ...world.device.permission, [field]: true };
      await returnToApp();
      await press('Close');
      expect(screen.queryByText(text)).toBeNull();
    }
  });
});
