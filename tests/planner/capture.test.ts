import { firstRingOf, isOverruled, overridesOf, scheduleFromForm } from '@Planner/editing/capture';
import { findOccurrence } from '@Planner/occurrences';
import { readQuickEntry } from '@Planner/quickEntry';
import { endDayOf, repeatOf, simpleSchedule } from '@Planner/recurrence';
import { wallText } from '@Planner/time/text';

import { day, moment, wall } from '../support/time';
import { draft, openWorld } from '../support/world';

const NOW = '2027-01-06T10:20';

function timingFrom({ now = NOW, text, openedOn, overrides = {} }) {
  const typed = text ? readQuickEntry(text, now) : null;
  return scheduleFromForm(overrides, typed, openedOn ? day(openedOn) : null, moment(now));
}

describe("a new task's start", () => {
  const lateNight = '2027-01-06T23:20';
  test.each([
    [{}, '2027-01-06T11:00'],
    [{ now: '2027-01-06T10:00' }, '2027-01-06T11:00'],
    [{ now: lateNight }, '2027-01-07T00:00'],
    [{ now: lateNight, openedOn: '2027-01-06' }, '2027-01-07T00:00'],
    [{ now: lateNight, overrides: { date: day('2027-01-06') } }, '2027-01-06T23:59'],
    [{ openedOn: '2027-01-20' }, '2027-01-20T11:00'],
    [{ openedOn: '2027-01-02' }, '2027-01-02T11:00'],
    [{ overrides: { time: 621 } }, '2027-01-06T10:21'],
    [{ overrides: { time: 620 } }, '2027-01-07T10:20'],
    [{ overrides: { time: 0 }, text: 'Gym at 18:00' }, '2027-01-07T00:00'],
    [{ overrides: { date: day('2027-01-06'), time: 540 } }, '2027-01-06T09:00'],
    [{ text: 'Gym at 18:00', openedOn: '2027-01-20' }, '2027-01-20T18:00'],
    [{ text: 'Gym tomorrow', openedOn: '2027-01-20' }, '2027-01-07T11:00'],
    [{ text: 'Gym tomorrow at 18:00', overrides: { date: day('2027-01-09') } }, '2027-01-09T18:00'],
    [{ text: 'Pill in 8 hours' }, '2027-01-06T18:20'],
    [{ text: 'Pill in 8 hours', overrides: { time: 1200 } }, '2027-01-06T20:00'],
    // London's clocks go forward on 28 March and back on 31 October.
    [{ now: '2027-03-27T22:00', text: 'Pill in 8 hours' }, '2027-03-28T07:00'],
    [{ now: '2027-10-30T22:00', text: 'Pill in 8 hours' }, '2027-10-31T05:00'],
    [{ now: '2027-10-31T01:50', text: 'Pill in 20 min' }, '2027-10-31T02:00'],
  ])('from %j is %s', (given, startAt) => {
    expect(wallText(timingFrom(given).startAt)).toBe(startAt);
  });
});

test('a typed repeat and end date hold until they are changed by hand', () => {
  const text = 'Eye drops every day until 20 January';
  const repeatAndEnd = (schedule) => [repeatOf(schedule), endDayOf(schedule)];
  expect(repeatAndEnd(timingFrom({ text }))).toEqual(['daily', day('2027-01-20')]);
  const overrides = { repeat: 'none', until: null };
  expect(repeatAndEnd(timingFrom({ text, overrides }))).toEqual(['none', null]);
});

test('a typed 31st is kept through February, unless another date is picked', () => {
  const given = { now: '2027-02-03T10:20', text: 'Rent monthly on the 31st' };
  expect(timingFrom(given)).toMatchObject({
    startAt: wall('2027-02-28T11:00'),
    recurrence: { on: { date: 31 } },
  });
  expect(timingFrom({ ...given, overrides: { date: day('2027-02-27') } }).recurrence.on.date).toBe(
    27,
  );
});

test("a saved task's timing comes back whole, whatever is typed", () => {
  const timing = simpleSchedule(wall('2026-02-28T00:00'), 'monthly', { date: 31 });
  const text = 'Gym every day at 18:00 until 20 January';
  expect(timingFrom({ text, overrides: overridesOf(timing) })).toEqual(timing);
});

test.each([
  [['date', 'time'], { date: 1 }, false],
  [['date', 'time'], { date: 1, time: 0 }, true],
  [['until'], { until: null }, true],
  [[], { date: 1 }, false],
])('words that gave %j, after %j by hand, are overruled: %s', (fields, overrides, expected) => {
  expect(isOverruled(fields, overrides)).toBe(expected);
});

describe('the first ring', () => {
  const utc = (instant) => instant && new Date(instant).toISOString().slice(0, 16);

  test.each([
    [NOW, '2027-01-06T10:21', {}, '2027-01-06T10:21'],
    [NOW, NOW, {}, null],
    [NOW, '2027-01-01T08:00', { repeat: 'daily' }, '2027-01-07T08:00'],
    [NOW, '2027-01-01T08:00', { repeat: 'daily', repeatUntil: '2027-01-06' }, null],
    // London has no 01:30 on 28 March, so it rings at 02:30 BST; 31 October has two.
    ['2027-03-28T00:10', '2027-03-28T01:30', {}, '2027-03-28T01:30'],
    ['2027-03-28T01:10', '2027-03-28T01:30', {}, '2027-03-28T01:30'],
    ['2027-03-28T01:10', '2027-03-01T01:30', { repeat: 'daily' }, '2027-03-28T01:30'],
    ['2027-10-31T00:10', '2027-10-31T01:30', {}, '2027-10-31T00:30'],
    ['2027-10-31T01:10', '2027-10-31T01:30', {}, null],
    ['2027-10-31T01:10', '2027-10-31T01:30', { repeat: 'daily' }, '2027-11-01T01:30'],
  ])('at %sZ of %s %j is the one that Save arms', async (now, startAt, fields, expected) => {
    const world = await openWorld(NOW);
    world.clock.instant = Date.parse(`${now}Z`);
    const typed = draft('Pay rent', startAt, fields);
    const promised = firstRingOf(typed, undefined, world.clock.now());
    const { next, armed } = world.planner.save(typed);
    await armed;
    expect([utc(promised), utc(next?.fireAt ?? null)]).toEqual([expected, expected]);
  });

  test.each([
    ['snooze', '2027-01-06T12:00', '2027-01-06T12:00', '2027-01-06T12:10'],
    ['snooze', '2027-01-06T12:00', '2027-01-06T12:05', '2027-01-06T12:05'],
    ['markDone', NOW, '2027-01-06T12:00', '2027-01-07T12:00'],
  ])('after %s at %s, saved for %s, is %s', async (command, answeredAt, startAt, expected) => {
    const world = await openWorld(NOW);
    await world.add('Tablet', '2027-01-06T12:00', { repeat: 'daily' });
    const ref = world.refAt('2027-01-06T12:00');
    world.jumpTo(answeredAt);
    await world.planner[command](ref);
    const edited = findOccurrence(world.state.taskIndex, ref);
    const typed = draft('Tablet', startAt, { repeat: 'daily' });
    expect(utc(firstRingOf(typed, edited, world.clock.now()))).toBe(expected);
  });
});
