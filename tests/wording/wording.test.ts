import { findOccurrence } from '@Planner/occurrences';
import { repeatWords } from '@Planner/recurrence';
import { createFormats } from '@Planner/text/formats';
import {
  dateWords,
  dueWords,
  longDayWords,
  nearDayWords,
  ringWords,
  statusWords,
  timeWords,
} from '@Planner/text/wording';

import { day, moment, wall, zoneNamed } from '../support/time';
import { draft, openWorld } from '../support/world';

const formats = createFormats({ tag: 'en-GB', uses24Hours: true });
const NOW = '2027-01-06T10:20';
const TODAY = day('2027-01-06');

test.each([
  ['2027-12-31', '31 Dec'],
  ['2028-01-01', '1 Jan 2028'],
  ['2026-11-08', '8 Nov'],
  ['2026-11-07', '7 Nov 2026'],
])('%s is "%s": the year shows only where it could be mistaken', (date, words) => {
  expect(dateWords(day(date), TODAY, formats)).toBe(words);
});

test('near days have names, and others a weekday', () => {
  expect([-2, -1, 0, 1, 2].map((away) => nearDayWords(TODAY + away, TODAY, formats))).toEqual([
    'Mon 4 Jan',
    'yesterday',
    'today',
    'tomorrow',
    'Fri 8 Jan',
  ]);
  expect(longDayWords(TODAY + 1, TODAY, formats)).toBe('Thursday, 7 Jan');
});

test('a time names its day unless that is known', () => {
  const time = wall('2027-01-07T09:00');
  expect(timeWords(time, TODAY + 1, TODAY, formats)).toBe('09:00');
  expect(timeWords(time, TODAY, TODAY, formats)).toBe('tomorrow 09:00');
});

test.each([
  [NOW, '2027-01-06T10:21', 'today at 10:21, in 1 min'],
  [NOW, '2027-01-06T11:19', 'today at 11:19, in 59 min'],
  [NOW, '2027-01-06T11:20', 'today at 11:20, in 1 h'],
  [NOW, '2027-01-07T09:00', 'tomorrow at 09:00, in 22 h 40 min'],
  [NOW, '2027-01-07T18:00', 'tomorrow at 18:00, in 31 h'],
  [NOW, '2027-01-09T00:05', 'on Sat 9 Jan at 00:05, in 3 days'],
  [NOW, '2028-01-06T09:00', 'on Thu 6 Jan 2028 at 09:00, in 365 days'],
  ['2027-03-27T08:00', '2027-03-28T08:00', 'tomorrow at 08:00, in 23 h'],
  ['2027-03-28T00:30', '2027-03-28T01:30', 'today at 02:30, in 1 h'],
])('at %s, an alarm for %s rings "%s"', (now, at, words) => {
  expect(ringWords(moment(at).instant, moment(now), formats)).toBe(words);
});

test('part of a minute counts as a whole one', () => {
  const now = moment(NOW);
  const later = { ...now, instant: now.instant + 59_000 };
  expect(ringWords(moment('2027-01-06T10:22').instant, later, formats)).toMatch(/in 2 min$/);
});

describe("an occurrence's status", () => {
  const DUE = '2027-01-06T23:50';

  async function daily() {
    const world = await openWorld(NOW);
    await world.add('Tablet', '2027-01-05T23:50', { repeat: 'daily' });
    const wordsOf = (ref) =>
      statusWords(findOccurrence(world.state.taskIndex, ref), world.clock.now(), formats);
    return { world, ref: world.refAt(DUE), wordsOf };
  }

  test.each([
    ['2027-01-06T23:25', null, 'in 25 min'],
    [DUE, null, 'Due now'],
    ['2027-01-07T00:49', null, '59 min overdue'],
    ['2027-01-07T23:50', null, '24 h overdue'],
    ['2027-01-07T23:51', null, 'Missed'],
    [DUE, 'snooze', 'Snoozed until tomorrow 00:00'],
    ['2027-01-07T00:05', 'snooze', 'Snoozed until 00:15'],
    ['2027-01-06T23:52', 'markDone', 'Done 23:52'],
    ['2027-01-07T07:00', 'markDone', 'Done today 07:00'],
  ])('at %s after %s is "%s"', async (now, command, words) => {
    const { world, ref, wordsOf } = await daily();
    world.jumpTo(now);
    if (command) await world.planner[command](ref);
    expect(wordsOf(ref)).toBe(words);
  });

  test.each([
    ['2027-01-06T10:20', 'sat 9 jan, any time', 'due in 3 days'],
    ['2027-01-08T10:20', 'tomorrow, any time', 'due tomorrow'],
    ['2027-01-09T23:30', 'any time', 'due today'],
    ['2027-01-10T09:00', 'yesterday, any time', 'Overdue'],
  ])('of an any-time task counts no minutes: at %s, "%s" and "%s"', async (time, due, status) => {
    const world = await openWorld(NOW);
    await world.add('Stamps', '2027-01-09T23:59', { anyTime: true });
    const [errand] = world.occurrencesOn('2027-01-09');
    const now = moment(time);
    expect(dueWords(errand, now.day, now.day, formats).toLowerCase()).toBe(due);
    expect(statusWords(errand, now, formats)).toBe(status);
  });

  test('gives the time that the clock showed at the tick, in any zone', async () => {
    const { world, ref, wordsOf } = await daily();
    await world.planner.markDone(ref);
    world.clock.zone = zoneNamed('Asia/Tokyo');
    expect(wordsOf(ref)).toBe('Done 10:20');
  });

  test('says when it was skipped, or is older than the task', async () => {
    const { world, ref, wordsOf } = await daily();
    await world.planner.remove(ref, 'occurrence');
    expect(wordsOf(ref)).toBe('Skipped');
    expect(wordsOf(world.refAt('2027-01-05T23:50'))).toBe('Before it was added');
    await world.planner.undo();
  });
});

test.each([
  ['2027-01-07', { repeat: 'none' }, 'Once'],
  ['2027-01-07', { repeat: 'daily' }, 'Every day'],
  ['2027-01-07', { repeat: 'weekly' }, 'Every Thursday'],
  ['2027-02-28', { repeat: 'monthly' }, 'On the 28th of each month'],
  ['2027-01-29', { repeat: 'monthly' }, "On the 29th, or the month's last day"],
  ['2027-02-28', { repeat: 'monthly', anchorDay: 31 }, "On the 31st, or the month's last day"],
])('from %s, %j is "%s"', (date, fields, words) => {
  expect(repeatWords(draft('Rent', `${date}T09:00`, fields), formats)).toBe(words);
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '20th', '21st', '22nd', '23rd'])(
  'a monthly task can be on the %s',
  (ordinal) => {
    const startAt = `2027-01-${ordinal.slice(0, -2).padStart(2, '0')}T09:00`;
    expect(repeatWords(draft('Rent', startAt, { repeat: 'monthly' }), formats)).toBe(
      `On the ${ordinal} of each month`,
    );
  },
);
