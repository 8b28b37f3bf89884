import { draftOf } from '@Planner/editing/singleEdits';
import { endDayOf, movedTo } from '@Planner/recurrence';
import { readBackup } from '@Services/Transfer/backup/readBackup';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';

import { day, wall } from '../support/time';
import { openWorld } from '../support/world';

let world;
const at = (time) => world.refAt(`2027-03-${time}`);
const tick = (time) => world.planner.markDone(at(time));
const move = (from, to) => world.edit(at(from), 'occurrence', { startAt: wall(`2027-03-${to}`) });
const march = (dayCount) => world.linesOn('2027-03-01', dayCount).map((line) => line.slice(8));
const endShownOn = (date) => endDayOf(draftOf(world.state.taskIndex, world.occurrencesOn(date)[0]));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  world = await openWorld('2027-03-01T07:00');
  await world.add('Walk', '2027-03-01T08:00', { repeat: 'daily' });
});

test('Dones ticked out of order all outlive the days that the series loses', async () => {
  await tick('03T08:00');
  await tick('02T08:00');
  await world.edit(at('01T08:00'), 'future', {
    repeat: 'weekly',
    startAt: wall('2027-03-05T08:00'),
  });
  await world.edit(at('03T08:00'), 'future', { repeatUntil: day('2027-03-03') });
  expect(march(14)).toEqual(['02T08:00 Walk done', '03T08:00 Walk done']);
});

test('a Done that outlives its day does not give an endless series an end', async () => {
  await tick('03T08:00');
  await world.edit(at('01T08:00'), 'future', { repeat: 'weekly' });
  expect(endShownOn('2027-03-08')).toBeNull();
  await world.edit(at('01T08:00'), 'future', { startAt: wall('2027-03-01T09:00') });
  expect(march(8)).toEqual([
    '01T09:00 Walk upcoming',
    '03T08:00 Walk done',
    '08T09:00 Walk upcoming',
  ]);
});

test('nor does it move the end of a series whose future was deleted', async () => {
  await world.edit(at('05T08:00'), 'future', { title: 'Run' });
  await tick('09T08:00');
  await world.planner.remove(at('02T08:00'), 'future');
  expect(march(14)).toEqual(['01T08:00 Walk upcoming', '09T08:00 Run done']);
  expect(endShownOn('2027-03-01')).toBe(day('2027-03-01'));
});

test('a new title reaches a Done that outlived its day, and no earlier one', async () => {
  await tick('03T08:00');
  await tick('04T08:00');
  await world.edit(at('02T08:00'), 'future', { startAt: wall('2027-03-06T08:00') });
  await world.edit(at('04T08:00'), 'future', { title: 'Run' });
  expect(march(6).slice(1)).toEqual([
    '03T08:00 Walk done',
    '04T08:00 Run done',
    '06T08:00 Run upcoming',
  ]);
});

describe('a past occurrence that was moved to a day still to come', () => {
  beforeEach(async () => {
    await move('02T08:00', '05T12:00');
    await world.runTo('2027-03-03T07:00');
  });

  test('goes when all future ones are deleted from before it', async () => {
    await world.planner.remove(at('01T08:00'), 'future');
    expect([march(9), world.armedLines()]).toEqual([['01T08:00 Walk missed'], []]);
  });

  test('follows an edit of all future ones that starts from it', async () => {
    await world.edit(at('05T12:00'), 'future', { startAt: wall('2027-03-05T13:00'), title: 'Run' });
    expect(march(6)).toEqual([
      '01T08:00 Walk missed',
      '05T13:00 Run upcoming',
      '06T13:00 Run upcoming',
    ]);
  });
});

test('a monthly series that shrinks to a Done off its own day can still be exported', async () => {
  await world.planner.remove(at('01T08:00'), 'task');
  await world.add('Rent', '2027-03-01T09:00', { repeat: 'daily' });
  await tick('10T09:00');
  await world.edit(at('01T09:00'), 'future', { repeat: 'monthly' });
  await world.planner.remove(at('01T09:00'), 'future');
  const now = world.clock.now();
  const text = writeBackup(await world.planner.exportContents(), now);
  await world.planner.replaceAll(await readBackup(text, now));
  expect(march(40)).toEqual(['10T09:00 Rent done']);
});

test('parts that overlap are each split by a new title', async () => {
  const { tasks, settings } = await world.planner.exportContents();
  const evening = { ...tasks[0], id: 'evening', ...movedTo(tasks[0], wall('2027-03-01T20:00')) };
  await world.planner.replaceAll({ tasks: [...tasks, evening], states: [], settings });
  await world.edit(at('02T08:00'), 'future', { title: 'Run' });
  expect(march(2).map((line) => line.slice(0, -9))).toEqual([
    '01T08:00 Walk',
    '01T20:00 Walk',
    '02T08:00 Run',
    '02T20:00 Run',
  ]);
});
