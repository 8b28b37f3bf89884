import fc from 'fast-check';

import { DEFAULT_SETTINGS, newDetails } from '@Constants/defaults';
import { detailsFromForm, isOverruled, scheduleFromForm } from '@Planner/editing/capture';
import {
  pickAnyTime,
  pickDate,
  pickRule,
  pickSoon,
  pickTime,
  pickTyped,
} from '@Planner/editing/picks';
import { previewSave } from '@Planner/editing/preview';
import { readQuickEntry } from '@Planner/quickEntry';
import { nthTime, simpleSchedule } from '@Planner/recurrence';
import { TaskIndex } from '@Planner/tasks/TaskIndex';
import { readMinute, wallText } from '@Planner/time/text';

import { day, moment, wall } from '../support/time';

/** A Wednesday. */
const NOW = '2027-01-06T10:20';

const date = (text) => (form) => pickDate(form, day(text));
const chip = (text) => (form) => pickTime(form, readMinute(text), 'chip');
const picker = (text) => (form) => pickTime(form, readMinute(text), 'picker');
const repeat = (name) => () => ({ repeat: name });
const rule = (fields) => (form) => pickRule(form, { ...form.recurrence, ...fields });
const soon = (form, now) => pickSoon(form, 15, now);
const anyTime = (isOn) => (form, now) => pickAnyTime(form, isOn, now);

const task = (startAt, frequency = 'none', options = {}) => ({
  ...newDetails(DEFAULT_SETTINGS),
  ...simpleSchedule(wall(startAt), frequency, options),
});

/** Does each step as the editor would. A string is the title as typed; anything else is a pick. */
function fill(steps, { now: time = NOW, selected = null, source = null } = {}) {
  const now = moment(time);
  const form = { source, typed: null, selectedDay: selected && day(selected), overrides: {} };
  for (const step of steps) {
    if (typeof step === 'string') {
      form.typed = readQuickEntry(step, { typedAt: now, selectedDay: form.selectedDay });
    } else {
      const { startAt, recurrence } = scheduleFromForm(form, now);
      Object.assign(form.overrides, step({ ...form, startAt, recurrence }, now));
    }
  }
  const schedule = scheduleFromForm(form, now);
  const times = (schedule.recurrence ? [0, 1, 2] : [0]).map((nth) => nthTime(schedule, nth));
  return { ...schedule, form, times: times.map((each) => wallText(each).slice(5)).join(' ') };
}

describe("a new task's start", () => {
  const late = { now: '2027-01-06T23:20' };
  test.each([
    ['is the next full hour', [], {}, '01-06T11:00'],
    ['is tomorrow in the last hour of the day', [], late, '01-07T00:00'],
    ['is the same with today selected', [], { ...late, selected: '2027-01-06' }, '01-07T00:00'],
    ['stays today when Today is tapped', [date('2027-01-06')], late, '01-06T23:59'],
    ['is on the selected day', [], { selected: '2027-01-20' }, '01-20T11:00'],
    ['is on a selected past day', [chip('18:00')], { selected: '2027-01-02' }, '01-02T18:00'],
    ['is today for an hour to come', [chip('18:00')], {}, '01-06T18:00'],
    ['is tomorrow for an hour that has passed', [chip('09:00')], {}, '01-07T09:00'],
    ['keeps the day beside the picker', [picker('09:00')], {}, '01-06T09:00'],
    ['takes a picked time and a typed day', [picker('15:30'), 'Gym tomorrow'], {}, '01-07T15:30'],
    ['takes a typed time', ['Gym at 18:00'], { selected: '2027-01-20' }, '01-20T18:00'],
    ['prefers a picked day', ['Gym tomorrow at 18:00', date('2027-01-09')], {}, '01-09T18:00'],
    ['drops a default hour that has passed', ['Gym Friday', date('2027-01-06')], {}, '01-06T11:00'],
    ['counts 15 minutes', [soon], {}, '01-06T10:35'],
    ['ends a doubled hour', [soon], { now: '2027-10-31T01:50' }, '10-31T02:00'],
    ['is the last minute for any time', [anyTime(true)], {}, '01-06T23:59'],
    ['gets its hour back', ['Gym at 18:00', anyTime(true), anyTime(false)], {}, '01-06T18:00'],
  ])('%s', (_, steps, options, times) => {
    expect(fill(steps, options).times).toBe(times);
  });

  test('is marked as a default only while nobody has given a time', () => {
    const steps = [[], ['Gym tomorrow'], ['Gym at 6pm'], ['Gym tomorrow', chip('09:00')]];
    expect(steps.map((each) => fill(each).isDefaultTime)).toEqual([true, true, false, false]);
  });
});

describe("a new task's repeat", () => {
  const weekly = repeat('weekly');
  const lastWorkday = [repeat('monthly'), rule({ on: { kind: 'lastWorkday' } })];
  const tablets = [repeat('daily'), rule({ times: [480, 1230] })];
  test.each([
    [
      'by chip follows the start',
      [weekly, date('2027-01-08')],
      '01-08T11:00 01-15T11:00 01-22T11:00',
    ],
    [
      'keeps its ticked weekday when an hour is tapped',
      [weekly, rule({ weekdays: [2] }), chip('09:00')],
      '01-12T09:00 01-19T09:00 01-26T09:00',
    ],
    [
      'every second week starts on the very next such day',
      [weekly, rule({ weekdays: [2] }), rule({ interval: 2 })],
      '01-12T11:00 01-26T11:00 02-09T11:00',
    ],
    [
      'on several weekdays moves a start that is on none',
      [weekly, rule({ weekdays: [1, 3, 5] }), date('2027-01-09')],
      '01-11T11:00 01-13T11:00 01-15T11:00',
    ],
    [
      'on the last working day survives a picked date',
      [...lastWorkday, date('2027-02-01')],
      '02-26T11:00 03-31T11:00 04-30T11:00',
    ],
    ['twice a day starts with the time to come', tablets, '01-06T20:30 01-07T08:00 01-07T20:30'],
    [
      'twice a day starts a later day with its first time',
      [...tablets, date('2027-01-07')],
      '01-07T08:00 01-07T20:30 01-08T08:00',
    ],
    [
      'twice a day loses no time when one is picked past the other',
      [...tablets, picker('08:00'), picker('21:00')],
      '01-06T21:00 01-07T08:00 01-07T21:00',
    ],
    [
      'typed for a passed hour starts today with a later one',
      ['Stretch every day at 8am', chip('20:00')],
      '01-06T20:00 01-07T20:00 01-08T20:00',
    ],
    [
      'typed with its weekday keeps it',
      ['Bins every Tuesday at 7pm', date('2027-01-14')],
      '01-19T19:00 01-26T19:00 02-02T19:00',
    ],
    [
      'typed with no weekday follows the date',
      ['Bins weekly at 7pm', date('2027-01-14')],
      '01-14T19:00 01-21T19:00 01-28T19:00',
    ],
    ['typed gives way to None', ['Bins every day at 7pm', repeat('none')], '01-06T19:00'],
  ])('%s', (_, steps, times) => {
    expect(fill(steps).times).toBe(times);
  });

  test('says that it moved the start only when it did', () => {
    const on = (picked) => fill([...lastWorkday, date(picked)]).isStartMoved;
    expect([on('2027-02-01'), on('2027-02-26')]).toEqual([true, false]);
  });

  test('"for 7 days" is counted again from a new start', () => {
    const text = 'Drops every day at 6pm for 7 days';
    expect(fill([text]).recurrence.end).toEqual({ until: day('2027-01-12') });
    expect(fill([text, date('2027-01-10')]).recurrence.end).toEqual({ until: day('2027-01-16') });
    expect(fill([text, () => ({ until: null })]).recurrence.end).toBeNull();
  });
});

describe('a saved task', () => {
  const rent = task('2027-02-28T09:00', 'monthly', { date: 31, until: day('2027-12-31') });

  test('comes back whole', () => {
    const { startAt, recurrence } = rent;
    expect(fill([], { source: rent })).toMatchObject({ startAt, recurrence });
  });

  test('on the 31st is on the 28th after the 27th and then the 28th are picked', () => {
    const steps = [date('2027-02-27'), date('2027-02-28')];
    expect(fill(steps, { source: rent }).times).toBe('02-28T09:00 03-28T09:00 04-28T09:00');
  });

  test.each([
    ["yesterday's goes to today by an hour's chip", 'none', chip('18:00'), '01-06T18:00'],
    ["yesterday's is only corrected by the picker", 'none', picker('18:00'), '01-05T18:00'],
    ['weekly keeps its weekday', 'weekly', chip('18:00'), '01-12T18:00 01-19T18:00 01-26T18:00'],
  ])('%s', (_, frequency, step, times) => {
    expect(fill([step], { source: task('2027-01-05T14:00', frequency) }).times).toBe(times);
  });

  test('takes from offered words only what they gave', () => {
    const words = readQuickEntry('Vet tomorrow', { typedAt: moment(NOW) });
    const accept = (form) => pickTyped(form, words, ['date']);
    expect(fill([accept], { source: task('2027-01-20T14:00') }).times).toBe('01-07T14:00');
  });
});

test.each([
  ['a new task', null, { fullScreen: true }, 10],
  ['a new task that was set to ring once', null, { fullScreen: true, ringAgain: null }, null],
  ['a new task that was set to 30', null, { fullScreen: true, ringAgain: 30 }, 30],
  ['a new task with it off again', null, { fullScreen: false }, null],
  ['a saved task', task(NOW), { fullScreen: true }, null],
])('with the full-screen switch, %s rings again as it should', (_, source, overrides, minutes) => {
  const form = { source, typed: null, selectedDay: null, overrides };
  expect(detailsFromForm(form, DEFAULT_SETTINGS, source !== null).ringAgain).toBe(minutes);
});

test.each([
  [['date', 'time'], { date: 1 }, false],
  [['date', 'time'], { date: 1, time: 0 }, true],
  [['time'], { time: 0, replacedTime: 480 }, false],
  [['until'], { until: null }, true],
  [[], { date: 1 }, false],
])('words that gave %j, after %j by hand, are overruled: %s', (fields, overrides, expected) => {
  expect(isOverruled(fields, overrides)).toBe(expected);
});

test('after any words and picks, a new task is saved with the start and rule that the form shows', () => {
  const ifRepeating = (fields) => (form) => (form.recurrence ? rule(fields)(form) : {});
  const step = fc.constantFrom(
    'Gym tomorrow',
    'Gym mon wed fri at 7am',
    'Pills at 8am and 8pm every day for 7 days',
    'Rent on the last working day of every month',
    'Birthday every year on 29 February',
    'Stamps Friday any time',
    ...['2027-01-06', '2027-01-31', '2027-02-28'].map(date),
    ...['08:00', '20:00', '23:59'].flatMap((time) => [chip(time), picker(time)]),
    ...['none', 'daily', 'weekly', 'monthly', 'yearly'].map(repeat),
    ...[{ interval: 3 }, { times: [480, 840, 1200] }, { times: [60] }].map(ifRepeating),
    ...[soon, anyTime(true), anyTime(false)],
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 7 }), (steps) => {
      const { startAt, recurrence, anyTime: isAnyTime } = fill(steps);
      const shown = { startAt, recurrence, anyTime: isAnyTime };
      const draft = { ...task(NOW), title: 'Task', ...shown };
      const { problems, change } = previewSave(new TaskIndex(), draft, null, moment(NOW));
      expect(problems).toEqual({});
      expect(change.tasks).toMatchObject([shown]);
    }),
    { numRuns: 300 },
  );
});
