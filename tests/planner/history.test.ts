import { UNDO_MS } from '@Constants/limits';
import { laterChoices } from '@Planner/editing/later';
import { deleteWarning } from '@Planner/editing/taskCommands';
import { findOccurrence, refOf, tickTimeOf } from '@Planner/occurrences';
import { analyticsOf } from '@Planner/queries/analytics';
import { wallText } from '@Planner/time/text';

import { limitRoom } from '../storage/stores';
import { wall, zoneNamed } from '../support/time';
import { openWorld } from '../support/world';

let world;
const jan = (time) => `2027-01-${time}`;
const at = (time) => world.refAt(jan(time));
const found = (time) => findOccurrence(world.state.taskIndex, at(time));
const overdue = () => world.agenda().overdue;

function figures() {
  const { done, missed, streak } = analyticsOf(world.state.taskIndex, 30, world.clock.now());
  return { done, missed, streak };
}

async function tick(time, when = time) {
  world.jumpTo(jan(when));
  await world.planner.markDone(at(time));
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  world = await openWorld(jan('01T07:00'));
});

describe('a daily task that was done once and then ignored', () => {
  beforeEach(async () => {
    await world.add('Drops', jan('01T08:00'), { repeat: 'daily' });
    await tick('01T08:00');
    world.jumpTo(jan('13T10:20'));
  });

  test('leaves Today when cleared, and its misses still count', async () => {
    const before = figures();
    await world.planner.clearOverdue('clear', overdue().map(refOf));
    expect([overdue(), figures(), before.missed]).toEqual([[], before, 11]);
    expect(world.state.undoMessage).toBe('Cleared 12 reminders');
    await world.planner.undo();
    expect(overdue()[0].earlier).toBe(11);
  });

  test('can still have a cleared miss ticked', async () => {
    await world.planner.dismiss(at('05T08:00'));
    await world.planner.markDone(at('05T08:00'));
    expect(figures()).toMatchObject({ done: 2, missed: 10 });
  });

  test('keeps a miss when that occurrence is moved, or all future ones are deleted', async () => {
    await world.planner.move(at('05T08:00'), wall(jan('13T18:00'))).armed;
    await world.planner.remove(at('06T08:00'), 'future');
    expect([figures().missed, world.armedLines()]).toEqual([11, ['2027-01-13T18:00 Drops']]);
  });

  test.each([
    ['01T08:00', 'takes its Done out of your figures'],
    ['05T08:00', 'takes its miss out of your figures'],
    ['14T08:00', 'skips it'],
  ])('says that deleting %s %s', (time, words) => {
    expect(deleteWarning(found(time), world.clock.now())).toContain(`this occurrence ${words}`);
  });
});

describe('the streak', () => {
  beforeEach(async () => {
    await world.add('Stretch', jan('01T22:00'), { repeat: 'daily' });
    for (const date of ['01', '02', '03']) await tick(`${date}T22:00`);
  });

  test("goes on when tomorrow's is ticked the evening before", async () => {
    await tick('04T22:00', '03T23:00');
    await tick('05T22:00');
    expect(figures().streak).toBe(5);
  });

  test("stands while last night's task can still be done, and not after", () => {
    world.jumpTo(jan('05T09:00'));
    expect(figures().streak).toBe(3);
    world.jumpTo(jan('05T22:01'));
    expect(figures().streak).toBe(0);
  });
});

test('ticks made in Tokyo keep their times and days in London', async () => {
  world.clock.zone = zoneNamed('Asia/Tokyo');
  for (const date of ['02', '03', '04']) {
    await world.add('Errand', jan(`${date}T07:00`));
    await tick(`${date}T07:00`, `${date}T08:00`);
  }
  world.jumpTo(jan('04T20:00'));
  world.clock.zone = zoneNamed('Europe/London');
  expect(figures()).toEqual({ done: 3, missed: 0, streak: 3 });
  expect(wallText(tickTimeOf(found('04T07:00'), world.clock.zone))).toBe(jan('04T08:00'));
});

test('a repeat that rings after a flight west, on the day it was made, is overdue', async () => {
  world = await openWorld(jan('06T21:00'), { zoneId: 'Asia/Tokyo' });
  await world.add('Call home', jan('06T18:00'), { repeat: 'daily' });
  world.clock.zone = zoneNamed('Europe/London');
  await world.planner.catchUp();
  await world.runTo(jan('06T22:00'));
  expect(world.ringLines()).toEqual(['2027-01-06T18:00 Call home']);
  expect(overdue().map(world.describe)).toEqual(['2027-01-06T18:00 Call home overdue']);
});

describe('a one-off', () => {
  beforeEach(() => world.add('Call', jan('01T09:00')));

  test('keeps its Done when it is given a new date', async () => {
    await tick('01T09:00');
    await world.edit(at('01T09:00'), 'future', { startAt: wall(jan('02T09:00')) });
    expect(world.linesOn(jan('01'), 2)).toEqual([
      `${jan('01T09:00')} Call done`,
      `${jan('02T09:00')} Call upcoming`,
    ]);
    await world.planner.remove(at('02T09:00'), 'task');
    expect(figures().done).toBe(1);
  });

  test('keeps its miss when it becomes a repeat', async () => {
    world.jumpTo(jan('04T07:00'));
    await world.edit(at('01T09:00'), 'future', { repeat: 'daily' });
    expect([figures().missed, world.armedLines()[0]]).toEqual([1, `${jan('04T09:00')} Call`]);
  });

  test('gets its snooze back when a tick is taken back', async () => {
    await world.runTo(jan('01T09:00'));
    await world.planner.snooze(at('01T09:00'));
    await world.planner.markDone(at('01T09:00'));
    await world.planner.markOpen(at('01T09:00'));
    await world.runTo(jan('01T10:00'));
    expect(world.ringLines()).toEqual([`${jan('01T09:00')} Call`, `${jan('01T09:10')} Call`]);
  });

  test.each([
    ['today', '04T11:00'],
    ['tomorrow', '05T09:00'],
  ])('is moved to %s with the other overdue one-offs, with one Undo', async (to, time) => {
    await world.add('Post', jan('04T09:00'));
    await world.add('Drops', jan('04T08:00'), { repeat: 'weekly' });
    world.jumpTo(jan('04T10:20'));
    const before = world.linesOn(jan('01'), 9);
    await world.planner.clearOverdue(to, overdue().map(refOf));
    expect(overdue().map(({ task }) => task.title)).toEqual(['Drops']);
    expect(world.armedLines().slice(0, 2)).toEqual([`${jan(time)} Call`, `${jan(time)} Post`]);
    expect(figures().missed).toBe(1);
    await world.planner.undo();
    await world.launch();
    expect(world.linesOn(jan('01'), 9)).toEqual(before);
  });

  test.each([
    ['01T09:05', ['01T18:00', '02T09:00', '08T09:00']],
    ['01T19:00', ['01T20:00', '02T09:00', '08T09:00']],
    ['03T23:00', ['04T09:00', '10T09:00']],
  ])('at %s can be put off until %j, and never into the past', (now, times) => {
    world.jumpTo(jan(now));
    const { moves } = laterChoices(found('01T09:00'), world.clock.now());
    expect(moves.map(({ dueAt }) => wallText(dueAt))).toEqual(times.map(jan));
    expect(() => world.planner.move(at('01T09:00'), world.clock.now().wall)).toThrow('has passed');
  });
});

describe('Undo', () => {
  beforeEach(() => world.add('Bins', jan('01T08:00'), { repeat: 'daily' }));

  test('says what it would take back', async () => {
    await world.planner.remove(at('01T08:00'), 'occurrence');
    expect(world.state.undoMessage).toBe('Skipped “Bins”');
    await world.planner.dismiss(at('02T08:00'));
    await world.planner.move(at('03T08:00'), wall(jan('03T09:00'))).armed;
    expect(world.state.undoMessage).toBe('Skipped 2 reminders, moved 1 reminder');
  });

  test('waits while an alarm hides it', async () => {
    await world.add('Tablet', jan('01T07:01'), { fullScreen: true });
    await world.planner.dismiss(at('02T08:00'));
    await world.runTo(jan('01T07:01'));
    jest.advanceTimersByTime(3 * UNDO_MS);
    await world.device.answer(at('01T07:01'), 'done');
    jest.advanceTimersByTime(UNDO_MS - 1);
    expect(world.state.undoMessage).toBe('Skipped “Bins”');
    jest.advanceTimersByTime(1);
    expect(world.state.undoMessage).toBeNull();
  });

  test('does not overwrite a later answer', async () => {
    await world.planner.snooze(at('01T08:00'), 5, { undoable: true });
    await world.planner.markDone(at('01T08:00'));
    await world.planner.undo();
    expect(found('01T08:00').state.status).toBe('done');
  });
});

test('an answer that cannot be saved yet says that it is kept, and is saved later', async () => {
  await world.add('Tea', jan('01T08:00'));
  await world.runTo(jan('01T08:00'));
  limitRoom(world.keyValue, 0);
  await expect(world.device.answer(at('01T08:00'), 'done')).rejects.toThrow(
    'Storage is full. Your answer is kept',
  );
  world.keyValue.beforeWrite = null;
  await world.planner.catchUp();
  expect(found('01T08:00').state.status).toBe('done');
});
