import fc from 'fast-check';

import { isDone, occurrencesByDay, statusOf } from '@Planner/occurrences';
import { analyticsOf, dayPartsOf } from '@Planner/queries/analytics';
import { dayDone, lastDoneOf, seriesRecord } from '@Planner/queries/seriesRecord';
import { dayOf } from '@Planner/time';
import { dayText } from '@Planner/time/text';

import { play, RUNS, tangledHistories } from '../support/histories';
import { openWorld } from '../support/world';

async function tickAt(world, now, due = now) {
  world.jumpTo(now);
  await world.planner.markDone(world.refAt(due));
}

test('a run counts occurrences, passes over a skip and one that can still be done, and ends at a miss', async () => {
  const world = await openWorld('2026-11-30T06:00');
  const id = await world.add('Swim', '2026-11-30T07:00', { repeat: 'weekly' });
  const record = () => seriesRecord(world.state.taskIndex.series(id), world.clock.now());
  await world.planner.dismiss(world.refAt('2026-12-21T07:00'));
  for (const date of ['11-30', '12-07', '12-14', '12-28'])
    await tickAt(world, `2026-${date}T07:00`);
  world.jumpTo('2027-01-05T07:00');
  expect(record()).toEqual({ done: 4, missed: 0, run: 4, bestRun: 4 });
  world.jumpTo('2027-01-05T07:01');
  expect(record()).toEqual({ done: 4, missed: 1, run: 0, bestRun: 4 });
});

test('correcting an old day does not make it the last Done, and an early tick is dated by the tick', async () => {
  const world = await openWorld('2026-06-01T06:00');
  const id = await world.add('Filter', '2026-06-01T09:00', { repeat: 'monthly' });
  const { zone } = world.clock;
  const lastDay = () => dayText(dayDone(lastDoneOf(world.state.taskIndex.series(id), zone), zone));
  await tickAt(world, '2026-10-01T09:00');
  await tickAt(world, '2027-01-06T10:20', '2026-07-01T09:00');
  expect(lastDay()).toBe('2026-10-01');
  await tickAt(world, '2027-01-30T10:20', '2027-02-01T09:00');
  expect(lastDay()).toBe('2027-01-30');
});

test('outcomes are grouped by the weekday and the part of the day when they were due', async () => {
  const world = await openWorld('2027-01-04T06:00');
  await world.add('Swim', '2027-01-04T11:59');
  await world.add('Pills', '2027-01-04T22:00');
  await world.add('Stamps', '2027-01-05T23:59', { anyTime: true });
  await tickAt(world, '2027-01-04T19:00', '2027-01-04T11:59');
  world.jumpTo('2027-01-08T10:00');
  const lines = dayPartsOf(analyticsOf(world.state.taskIndex, 7, world.clock.now()).days).flatMap(
    ({ part, weekdays }) =>
      weekdays.flatMap(({ done, missed }, weekday) =>
        done + missed > 0 ? [[part, weekday, done, missed]] : [],
      ),
  );
  expect(lines).toEqual([
    ['Morning', 1, 1, 0],
    ['Night', 1, 0, 1],
    ['Any time', 2, 0, 1],
  ]);
});

function expectAgreement(parts, now) {
  const firstDay = dayOf(Math.min(...parts.map(({ task }) => task.startAt))) - 400;
  const all = occurrencesByDay(parts, firstDay, Math.max(now.day - firstDay, 0) + 800).flat();
  const outcomes = all.filter((each) => ['done', 'missed'].includes(statusOf(each, now)));
  const runs = outcomes
    .map((each) => (isDone(each) ? 'd' : 'm'))
    .join('')
    .split('m')
    .map(({ length }) => length);
  const done = all.filter(isDone);
  const { run, bestRun, ...tally } = seriesRecord(parts, now);
  expect(tally).toEqual({ done: done.length, missed: outcomes.length - done.length });
  // Two outcomes on one minute have no order.
  if (new Set(outcomes.map(({ dueAt }) => dueAt)).size === outcomes.length) {
    expect([run, bestRun]).toEqual([runs.at(-1), Math.max(...runs)]);
  }
  const last = lastDoneOf(parts, now.zone);
  expect(last ? dayDone(last, now.zone) : -Infinity).toBe(
    Math.max(...done.map((each) => dayDone(each, now.zone))),
  );
}

test(
  'after any history, the figures are those of the occurrences listed one by one',
  () =>
    fc.assert(
      fc.asyncProperty(tangledHistories(), async (history) => {
        const world = await play(history);
        const { taskIndex } = world.state;
        for (const id of new Set(taskIndex.all().map(({ task }) => task.seriesId))) {
          expectAgreement(taskIndex.series(id), world.clock.now());
        }
      }),
      { numRuns: RUNS },
    ),
  RUNS * 1500,
);
