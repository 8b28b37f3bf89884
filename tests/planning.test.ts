import { refOf } from '@Planner/occurrences';
import { simpleSchedule } from '@Planner/recurrence';
import { wallText } from '@Planner/time/text';
import { GRANTED } from '@Services/Alarms/shared/InMemoryDevice';

import { day, wall } from './support/time';
import { draft, openWorld } from './support/world';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

describe('saving', () => {
  test('a task is trimmed, kept across a restart, and rings once on its minute', async () => {
    const world = await openWorld('2027-01-06T10:20');
    await world.add('  Pay rent ', '2027-01-07T09:00');
    await world.launch();
    await world.runTo('2027-01-09T00:00');
    expect(world.ringLines()).toEqual(['2027-01-07T09:00 Pay rent']);
  });

  test.each([
    [draft('   ', '2027-01-07T09:00'), 'Title is required'],
    [draft('\u200B', '2027-01-07T09:00'), 'Title is required'],
    [draft('\u3164\u2800\u0301', '2027-01-07T09:00'), 'Title is required'],
    [draft(`x${'\u0301'.repeat(1e6)}`, '2027-01-07T09:00'), 'Title must be 100'],
    [draft('x'.repeat(101), '2027-01-07T09:00'), 'Title must be 100'],
    [draft('A', '2027-01-07T09:00', { notes: 'x'.repeat(1001) }), 'Notes must be 1000'],
    [draft('A', '2027-01-07T09:00', { repeat: 'daily', repeatUntil: '2027-01-06' }), 'End date'],
    [draft('A', '9027-01-07T09:00'), 'between 1900 and 2200'],
  ])('a bad draft is refused with its cause (%#)', async (bad, cause) => {
    const world = await openWorld('2027-01-06T10:20');
    expect(() => world.planner.save(bad)).toThrow(cause);
    expect(world.state.taskIndex.size).toBe(0);
  });

  test('limits count characters as people see them', async () => {
    const world = await openWorld('2027-01-06T10:20');
    await world.add('👨‍👩‍👧'.repeat(100), '2027-01-07T09:00');
    expect(world.state.taskIndex.size).toBe(1);
  });

  test('a task in the past is overdue and never rings', async () => {
    const world = await openWorld('2027-01-06T10:20');
    await world.add('Late', '2027-01-06T09:00');
    await world.runTo('2027-01-08T00:00');
    expect(world.rings).toEqual([]);
    expect(world.agenda().overdue.map(world.describe)).toEqual(['2027-01-06T09:00 Late missed']);
  });

  test('a finished one-off that is given a new time is open again', async () => {
    const world = await openWorld('2027-01-06T10:20');
    await world.add('Call', '2027-01-06T11:00');
    await world.planner.markDone(world.refAt('2027-01-06T11:00'));
    await world.edit(world.refAt('2027-01-06T11:00'), 'future', { title: 'Call Jo' });
    expect(world.linesOn('2027-01-06')).toEqual(['2027-01-06T11:00 Call Jo done']);
    await world.edit(world.refAt('2027-01-06T11:00'), 'future', {
      startAt: wall('2027-01-06T15:00'),
    });
    expect(world.armedLines()).toEqual(['2027-01-06T15:00 Call Jo']);
  });
});

describe('the choice of alarms', () => {
  test('the next 2 of each task, with a snooze besides', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
    await world.runTo('2027-03-01T08:01');
    await world.device.answer(world.rings[0], 'snooze');
    expect(world.armedLines()).toEqual([
      '2027-03-01T08:11 Drops',
      '2027-03-02T08:00 Drops',
      '2027-03-03T08:00 Drops',
    ]);
  });

  test('of 70 saved in reverse, the earliest 50 are armed and all 70 ring', async () => {
    const world = await openWorld('2027-03-01T07:00');
    for (let n = 69; n >= 0; n--)
      await world.add(`T${n}`, wallText(wall('2027-03-01T08:00') + n * 10));
    const armed = world.armedLines();
    expect([armed.length, armed[0], armed[49]]).toEqual([
      50,
      '2027-03-01T08:00 T0',
      '2027-03-01T16:10 T49',
    ]);
    world.kill();
    await world.runTo('2027-03-02T00:00');
    expect([world.rings.length, world.ringLines().at(-1)]).toEqual([70, '2027-03-01T19:30 T69']);
  });

  test('with notifications denied the task saves, and is armed once they are allowed', async () => {
    const world = await openWorld('2027-03-01T07:00');
    world.device.permission = { ...GRANTED, notifications: 'denied', canRing: false };
    await world.add('Drops', '2027-03-01T08:00');
    expect([world.state.taskIndex.size, world.armedLines()]).toEqual([1, []]);
    world.device.permission = GRANTED;
    await world.planner.catchUp();
    expect(world.armedLines()).toEqual(['2027-03-01T08:00 Drops']);
  });

  test('a failed hand-over is retried by the next top-up', async () => {
    const world = await openWorld('2027-03-01T07:00');
    jest.spyOn(world.device, 'replacePlans').mockRejectedValueOnce(new Error('Busy'));
    expect(await world.planner.save(draft('Drops', '2027-03-01T08:00')).armed).toBe(false);
    expect(world.state).toMatchObject({ armingFails: true, lastFailure: { message: 'Busy' } });
    await world.planner.catchUp();
    expect([world.state.armingFails, world.armedLines().length]).toEqual([false, 1]);
    expect(world.device.engine.plans.size).toBe(1);
  });

  test('a platform that lost its alarms gets them back at launch', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
    await world.device.cancelAll();
    await world.launch();
    expect(world.armedLines()).toHaveLength(2);
    const [{ groups }] = world.device.engine.plans.values();
    const times = groups[0].occurrences;
    expect(times.at(-1) - wall('2027-03-01T07:00')).toBeGreaterThan(366 * 1440);
  });

  test.each([10, 10_000])('a tick among %i tasks writes and arms only what differs', async (n) => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
    const [model] = (await world.planner.exportContents()).tasks;
    const others = Array.from({ length: n - 1 }, (_, i) => ({
      ...model,
      id: `t${i}`,
      seriesId: `t${i}`,
      title: 'Other',
      ...simpleSchedule(wall('2027-03-04T09:00') + i, i % 10 ? 'none' : 'weekly'),
    }));
    await world.planner.replaceAll({
      tasks: [model, ...others],
      states: [],
      settings: world.state.settings,
    });
    const ref = world.refAt('2027-03-01T08:00');
    const replacePlans = jest.spyOn(world.device, 'replacePlans');
    world.keyValue.written.length = 0;
    await world.planner.markDone(ref);
    expect(replacePlans.mock.calls.map(([plans]) => plans.length)).toEqual([1]);
    expect(world.keyValue.written).toHaveLength(7);
  });
});

describe('Today', () => {
  test('a repeat has one overdue row, and the earlier ones can be skipped and brought back', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Drops', '2027-02-01T08:00', { repeat: 'daily' });
    await world.runTo('2027-03-07T12:00');
    const [row] = world.agenda().overdue;
    expect([world.describe(row), row.earlier]).toEqual(['2027-03-07T08:00 Drops overdue', 6]);
    expect(world.agenda().today).toEqual([]);
    await world.planner.clearEarlier(refOf(row));
    expect(world.agenda().overdue.map((each) => each.earlier)).toEqual([0]);
    await world.planner.undo();
    expect(world.agenda().overdue.map((each) => each.earlier)).toEqual([6]);
  });

  test('a mistaken Done stays on Today, and unticking brings its alarm back', async () => {
    const world = await openWorld('2027-03-01T10:00');
    await world.add('Dose', '2027-03-01T20:00', { repeat: 'daily' });
    const ref = world.refAt('2027-03-01T20:00');
    await world.planner.markDone(ref);
    await world.runTo('2027-03-01T12:00');
    expect(world.agenda().today.map(world.describe)).toEqual(['2027-03-01T20:00 Dose done']);
    await world.planner.markOpen(ref);
    await world.runTo('2027-03-01T21:00');
    expect(world.ringLines()).toEqual(['2027-03-01T20:00 Dose']);
  });

  test("yesterday's task is on Today while snoozed and after it is ticked", async () => {
    const world = await openWorld('2027-03-01T23:00');
    await world.add('Lock up', '2027-03-01T23:55');
    await world.runTo('2027-03-02T00:01');
    await world.device.answer(world.rings[0], 'snooze');
    expect(world.agenda().today.map(world.describe)).toEqual(['2027-03-01T23:55 Lock up snoozed']);
    expect(world.agenda().overdue).toEqual([]);
    await world.planner.markDone(world.rings[0]);
    expect(world.agenda().today.map(world.describe)).toEqual(['2027-03-01T23:55 Lock up done']);
  });
});

describe('answers from a notification', () => {
  test('a Done with the app dead keeps the time of its tap', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Feed cat', '2027-03-01T07:30');
    world.kill();
    await world.runTo('2027-03-01T07:31');
    await world.device.answer(world.rings[0], 'done');
    expect(world.shownTitles()).toEqual([]);
    await world.runTo('2027-03-01T19:00');
    await world.launch();
    const [{ state }] = world.occurrencesOn('2027-03-01');
    expect(state).toMatchObject({ status: 'done', completedAt: Date.parse('2027-03-01T07:31Z') });
  });

  test('a second Done changes nothing, and other occurrences stay as they were', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
    await world.runTo('2027-03-03T08:01');
    await world.device.answer(world.rings[2], 'done');
    await world.runTo('2027-03-03T08:02');
    await world.device.answer(world.rings[2], 'done');
    await world.planner.markDone(world.rings[2]);
    await world.planner.snooze(world.rings[2]);
    expect(world.occurrencesOn('2027-03-01', 4).map(({ state }) => state?.completedAt)).toEqual([
      undefined,
      undefined,
      Date.parse('2027-03-03T08:01Z'),
      undefined,
    ]);
    expect(world.armedLines()[0]).toBe('2027-03-04T08:00 Drops');
  });

  test('a new time replaces a snooze', async () => {
    const world = await openWorld('2027-03-01T13:00');
    await world.planner.updateSettings({ snoozeMinutes: 30 });
    await world.add('Call', '2027-03-01T14:00');
    await world.runTo('2027-03-01T14:00');
    await world.device.answer(world.rings[0], 'snooze');
    await world.runTo('2027-03-01T14:05');
    await world.edit(world.rings[0], 'future', { startAt: wall('2027-03-01T14:10') });
    await world.runTo('2027-03-01T16:00');
    expect(world.ringLines()).toEqual(['2027-03-01T14:00 Call', '2027-03-01T14:10 Call']);
  });

  test.each(['occurrence', 'future'])(
    'a new title for %s keeps alert and snooze',
    async (scope) => {
      const world = await openWorld('2027-03-01T07:00');
      await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
      await world.runTo('2027-03-02T08:00');
      await world.edit(world.rings[1], scope, { title: 'Eye drops' });
      expect(world.shownTitles()).toEqual(['Drops', 'Eye drops']);
      await world.device.answer(world.refAt('2027-03-02T08:00'), 'snooze');
      await world.edit(world.refAt('2027-03-02T08:00'), scope, { title: 'Left eye' });
      await world.runTo('2027-03-02T12:00');
      expect(world.ringLines().slice(2)).toEqual(['2027-03-02T08:10 Left eye']);
    },
  );
});

describe('editing a repeat', () => {
  test('a moved occurrence shows and rings once, on its new day', async () => {
    const world = await openWorld('2027-03-08T07:00');
    await world.add('Choir', '2027-03-09T18:00', { repeat: 'weekly' });
    await world.edit(world.refAt('2027-03-09T18:00'), 'occurrence', {
      startAt: wall('2027-03-11T19:00'),
    });
    expect(world.linesOn('2027-03-08', 10)).toEqual([
      '2027-03-11T19:00 Choir upcoming',
      '2027-03-16T18:00 Choir upcoming',
    ]);
    await world.runTo('2027-03-17T00:00');
    expect(world.ringLines()).toEqual(['2027-03-11T19:00 Choir', '2027-03-16T18:00 Choir']);
  });

  test('all future leaves finished days alone and carries later answers over', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
    for (let date = 1; date <= 9; date++) {
      await world.runTo(`2027-03-0${date}T08:01`);
      await world.device.answer(world.rings.at(-1), 'done');
    }
    await world.runTo('2027-03-10T07:00');
    await world.planner.remove(world.refAt('2027-03-11T08:00'), 'occurrence');
    await world.planner.markDone(world.refAt('2027-03-12T08:00'));
    const past = world.linesOn('2027-03-01', 9);
    await world.edit(world.refAt('2027-03-10T08:00'), 'future', {
      startAt: wall('2027-03-10T08:30'),
    });
    expect(world.linesOn('2027-03-01', 9)).toEqual(past);
    expect(past.filter((line) => line.endsWith('08:00 Drops done'))).toHaveLength(9);
    expect(world.linesOn('2027-03-10', 3)).toEqual([
      '2027-03-10T08:30 Drops upcoming',
      '2027-03-12T08:30 Drops done',
    ]);
    expect(world.armedLines()).toEqual(['2027-03-10T08:30 Drops', '2027-03-13T08:30 Drops']);
  });

  test('the 31st, edited in February, stays the 31st unless the date changes', async () => {
    const world = await openWorld('2027-01-30T07:00');
    await world.add('Rent', '2027-01-31T09:00', { repeat: 'monthly' });
    const times = () => world.occurrencesOn('2027-02-01', 89).map((each) => wallText(each.dueAt));
    await world.edit(world.refAt('2027-02-28T09:00'), 'future', {
      startAt: wall('2027-02-28T10:00'),
    });
    expect(times()).toEqual(['2027-02-28T10:00', '2027-03-31T10:00', '2027-04-30T10:00']);
    await world.edit(world.refAt('2027-02-28T10:00'), 'future', {
      startAt: wall('2027-02-27T10:00'),
    });
    expect(times()).toEqual(['2027-02-27T10:00', '2027-03-27T10:00', '2027-04-27T10:00']);
  });

  test('an edit from an earlier part reaches the later parts', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Walk', '2027-03-01T08:00', { repeat: 'daily', repeatUntil: '2027-03-04' });
    await world.edit(world.refAt('2027-03-03T08:00'), 'future', {
      startAt: wall('2027-03-03T09:00'),
    });
    await world.edit(world.refAt('2027-03-02T08:00'), 'future', { title: 'Run' });
    expect(world.linesOn('2027-03-01', 7).map((line) => line.slice(8, -9))).toEqual([
      '01T08:00 Walk',
      '02T08:00 Run',
      '03T09:00 Run',
      '04T09:00 Run',
    ]);
    await world.edit(world.refAt('2027-03-02T08:00'), 'future', { repeatUntil: day('2027-03-03') });
    expect(world.occurrencesOn('2027-03-01', 7)).toHaveLength(3);
  });
});

describe('deleting', () => {
  test('one Undo restores two quick deletes, with snooze and alarms', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
    await world.add('Rent', '2027-03-02T09:00');
    await world.runTo('2027-03-01T08:00');
    await world.device.answer(world.rings[0], 'snooze');
    const before = [world.armedLines(), world.linesOn('2027-03-01', 3)];
    await world.planner.remove(world.refAt('2027-03-01T08:00'), 'task');
    jest.advanceTimersByTime(4000);
    await world.planner.remove(world.refAt('2027-03-02T09:00'), 'task');
    jest.advanceTimersByTime(4000);
    expect([world.armedLines(), world.state.taskIndex.size]).toEqual([[], 0]);
    await world.planner.undo();
    expect([world.armedLines(), world.linesOn('2027-03-01', 3)]).toEqual(before);
  });

  test('an alarm that falls due before Undo still rings', async () => {
    const world = await openWorld('2027-03-01T07:59');
    await world.add('Drops', '2027-03-01T08:00');
    world.clock.instant += 58_000;
    await world.planner.remove(world.refAt('2027-03-01T08:00'), 'task');
    world.clock.instant += 4000;
    await world.planner.undo();
    expect(world.ringLines()).toEqual(['2027-03-01T08:00 Drops']);
  });

  test.each([
    ['5 s', () => jest.advanceTimersByTime(5000)],
    ['the next launch', (world) => world.launch()],
  ])('a deleted task and its history are purged by %s', async (_, pass) => {
    const world = await openWorld('2027-03-01T07:00');
    const id = await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
    await world.planner.markDone(world.refAt('2027-03-01T08:00'));
    await world.planner.remove(world.refAt('2027-03-02T08:00'), 'task');
    const keys = () => world.keyValue.getAllKeys().filter((key) => key.includes(id));
    expect(keys()).toHaveLength(2);
    await pass(world);
    expect([keys(), world.state.undoMessage]).toEqual([[], null]);
  });

  test('all future keeps the history, and Undo brings the rest back', async () => {
    const world = await openWorld('2027-03-01T07:00');
    await world.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
    await world.planner.markDone(world.refAt('2027-03-01T08:00'));
    await world.runTo('2027-03-03T07:00');
    await world.planner.remove(world.refAt('2027-03-03T08:00'), 'future');
    expect(world.linesOn('2027-03-01', 9)).toEqual([
      '2027-03-01T08:00 Drops done',
      '2027-03-02T08:00 Drops overdue',
    ]);
    expect(world.armedLines()).toEqual([]);
    await world.planner.undo();
    expect(world.armedLines()).toEqual(['2027-03-03T08:00 Drops', '2027-03-04T08:00 Drops']);
  });
});
