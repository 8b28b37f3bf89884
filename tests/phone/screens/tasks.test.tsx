import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TurboModuleRegistry } from 'react-native';

import { eraseDraft } from '@Services/Storage/draftStore';

import {
  button,
  describeAndroid,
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

async function openEditor(permission, title = 'Pay rent') {
  const world = await newPhone(permission);
  await start(world);
  await press('Add task');
  await typeTitle(title);
  return world;
}

beforeEach(eraseDraft);

describe("the system's picker", () => {
  /** Picks `time`, or cancels without one. Resolves to what the native picker was given. */
  async function pick(tile, time) {
    const timestamp = Date.parse(`${time}Z`);
    if (isAndroid) {
      const mode = tile.startsWith('Time') ? 'Time' : 'Date';
      const action = `${mode.toLowerCase()}SetAction`;
      const { open } = TurboModuleRegistry.getEnforcing(`RNC${mode}Picker`);
      open.mockResolvedValueOnce(
        time ? { action, timestamp, utcOffset: 0 } : { action: 'dismissedAction' },
      );
      await press(tile);
      const [options] = open.mock.lastCall;
      return { ...options, shows: new Date(options.value).toISOString() };
    }
    await press(tile);
    const { props } = screen.UNSAFE_getByType('RNDateTimePicker');
    if (time) await settle(() => props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } }));
    await press('OK');
    return { ...props, shows: new Date(props.date).toISOString() };
  }

  test('sets the date and the time, even one that a clock change skips', async () => {
    const world = await openEditor();
    expect(await pick('Date, Wed 6 Jan', '2027-03-28T11:00')).toMatchObject({
      shows: '2027-01-06T11:00:00.000Z',
      timeZoneName: 'UTC',
    });
    // Android's time dialog answers with today's date.
    expect(await pick('Time, 11:00, default', '2027-01-06T01:30')).toMatchObject({
      shows: '2027-03-28T11:00:00.000Z',
      timeZoneName: 'UTC',
      ...(isAndroid && { is24Hour: true }),
    });
    await press('Save');
    expect(world.armedLines()).toEqual(['2027-03-28T01:30 Pay rent']);
  });

  test('changes nothing when it is closed without a choice', async () => {
    await openEditor();
    await pick('Date, Wed 6 Jan');
    await pick('Time, 11:00, default');
    expect(screen.getByText('“Pay rent” rings today at 11:00, in 40 min')).toBeOnTheScreen();
  });

  test('makes way for a full-screen alarm', async () => {
    const world = await openEditor();
    await settle(() => world.add('Tablet', '2027-01-06T10:21', { fullScreen: true }));
    const dialog = TurboModuleRegistry.getEnforcing('RNCTimePicker');
    dialog.open.mockReturnValue(new Promise(() => {}));
    await press('Time, 11:00, default');
    await settle(() => ringAt(world, '2027-01-06T10:21'));
    expect(heading('Tablet')).toBeOnTheScreen();
    if (isAndroid) expect(dialog.dismiss).toHaveBeenCalled();
    else expect(screen.UNSAFE_queryAllByType('RNDateTimePicker')).toHaveLength(0);
  });

  test("sets a repeat's last day", async () => {
    const world = await openEditor();
    await press('Daily');
    await press('Add end date');
    await pick('End date, Until Sat 6 Feb', '2027-01-08T00:00');
    await press('Save');
    expect(world.linesOn('2027-01-06', 9)).toHaveLength(3);
  });
});

describe('saving', () => {
  const UNASKED = { notifications: 'undetermined', canRing: false };
  const PROMISE = 'Saved. Rings today at 11:00, in 40 min';
  const CANNOT_RING = 'Saved. It cannot ring until you allow notifications.';

  test('asks for notifications at the first save, and promises a ring once allowed', async () => {
    const world = await openEditor(UNASKED);
    let answer;
    world.device.requestPermission = jest.fn(() => new Promise((resolve) => (answer = resolve)));
    await press('Save');
    expect(screen.getByText(CANNOT_RING)).toBeOnTheScreen();

    world.device.permission = HEALTHY;
    await settle(answer);
    expect(screen.getByText(PROMISE)).toBeOnTheScreen();
    expect(screen.queryByText('Alarms are off')).toBeNull();
    expect(world.armedLines()).toEqual(['2027-01-06T11:00 Pay rent']);
  });

  test('keeps the task when they are refused, and does not ask again', async () => {
    const world = await openEditor(UNASKED);
    world.device.requestPermission = jest.fn(async () => {
      world.device.permission = { ...HEALTHY, notifications: 'denied', canRing: false };
    });
    await press('Save');
    await press('Add task');
    await typeTitle('Buy stamps');
    await press('Save');
    expect(world.device.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(screen.getByText(CANNOT_RING)).toBeOnTheScreen();
    expect(screen.getByText('Alarms are off')).toBeOnTheScreen();
  });

  test('promises nothing when arming fails, and arms on the next return', async () => {
    const world = await openEditor();
    const send = jest.spyOn(world.device, 'replacePlans').mockRejectedValue(new Error('No room'));
    await press('Save');
    expect(screen.getByText(/^Saved, but its alarm is not armed yet/)).toBeOnTheScreen();
    await press('Alarms could not be armed');
    expect(screen.getByText('No room (10:20)')).toBeOnTheScreen();
    await press('Back');

    send.mockRestore();
    await returnToApp();
    expect(screen.queryByText('Alarms could not be armed')).toBeNull();
    expect(world.armedLines()).toEqual(['2027-01-06T11:00 Pay rent']);
  });

  describeAndroid('on Android', () => {
    test('warns of a late ring without exact alarms', async () => {
      await openEditor({ exact: false });
      await press('Save');
      expect(screen.getByText(/^Saved. Due today at 11:00.*may ring late/)).toBeOnTheScreen();
    });
  });
});

describe('unsaved work', () => {
  test('is offered after the app is killed, until it is discarded', async () => {
    const world = await openEditor({}, 'Gym at 6pm');
    await press('Weekly');
    await settle(() => fireEvent.press(screen.getByRole('checkbox', { name: 'Friday' })));
    const restart = async () => {
      screen.unmount();
      await start(world);
      await press('Add task');
    };

    await restart();
    await press('Restore draft');
    expect(screen.getByText(/^“Gym” rings today at 18:00.*Every Wed and Fri$/)).toBeOnTheScreen();

    await restart();
    await press('Discard draft');
    await restart();
    expect(screen.queryByText('Unsaved draft')).toBeNull();
  });

  test('goes into a duplicate, with the keyboard put away first', async () => {
    await openEditor();
    await press('Save');
    await press(/^Pay rent, 11:00/);
    await typeTitle('Pay the rent');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await press('Duplicate');
    expect(dismiss).toHaveBeenCalled();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay the rent');
    await press('Back');
    expect(heading('Discard your changes?')).toBeOnTheScreen();
    await press('Discard');
  });
});

describeAndroid('on Android, a withdrawn full-screen permission', () => {
  test('shows beside the switch once that is on', async () => {
    await openEditor({ fullScreen: false });
    const warning = () => screen.queryByText('Full-screen alerts show as notifications');
    expect(warning()).toBeNull();
    await settle(() => fireEvent.press(screen.getByRole('switch', { name: 'Full-screen alert' })));
    expect(warning()).toBeOnTheScreen();
  });
});

describeAndroid('hardware Back', () => {
  test('asks before it loses typed text, and closes the question first', async () => {
    const world = await openEditor();
    await pressBack();
    expect(heading('Discard your changes?')).toBeOnTheScreen();
    await pressBack();
    expect(heading('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay rent');
    await pressBack();
    await press('Discard');
    expect(heading('No tasks yet')).toBeOnTheScreen();
    expect(world.state.taskIndex.size).toBe(0);
  });

  test('goes from any tab to Today, and from there leaves the app', async () => {
    await start(await newPhone());
    for (const tab of ['Calendar', 'Analytics']) await press(tab);
    expect(await pressBack()).toBe(true);
    expect(button('Today')).toBeSelected();
    expect(await pressBack()).toBe(false);
  });
});

describe("a screen reader's Delete action on a row", () => {
  async function deleteRow(fields) {
    const world = await newPhone();
    await world.add('Bins', '2027-01-06T18:00', fields);
    await start(world);
    const row = button(/^Bins, 18:00, in 7 h/);
    expect(row.props.accessibilityActions).toContainEqual({ name: 'delete', label: 'Delete' });
    await settle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );
    return world;
  }

  test('deletes a one-off at once, and Undo brings back its alarm', async () => {
    const world = await deleteRow();
    expect(world.armedLines()).toEqual([]);
    expect(heading('No tasks yet')).toBeOnTheScreen();
    await press('Undo');
    expect(world.armedLines()).toEqual(['2027-01-06T18:00 Bins']);
  });

  test('asks how much of a repeat to delete', async () => {
    const world = await deleteRow({ repeat: 'weekly' });
    await press('This occurrence');
    expect(world.linesOn('2027-01-06', 8)).toEqual(['2027-01-13T18:00 Bins upcoming']);
  });
});
