import { createFormats } from '@Planner/text/formats';
import { monthOf } from '@Planner/time';

import { day, wall } from '../support/time';

const formatsFor = (tag, uses24Hours = null) => createFormats({ tag, uses24Hours });

/** Versions of ICU differ in the space that they put before AM and PM. */
const plain = (text) => text.replace(/\s/g, ' ');

test.each([
  ['en-GB', null, '00:05', '18:00', '09:00'],
  ['en-GB', false, '12:05 am', '6:00 pm', '9 am'],
  ['en-US', null, '12:05 AM', '6:00 PM', '9 AM'],
  ['en-US', true, '00:05', '18:00', '09:00'],
  ['de-DE', null, '00:05', '18:00', '09:00'],
])('times in %s with the 24-hour setting %s', (tag, uses24Hours, ...expected) => {
  const { time, hour, is24Hour } = formatsFor(tag, uses24Hours);
  const shown = [time(wall('2027-01-07T00:05')), time(wall('2027-01-07T18:00')), hour(540)];
  expect(shown.map(plain)).toEqual(expected);
  expect(is24Hour).toBe(expected[1] === '18:00');
});

test('a time that a clock change skips is shown as it was set', () => {
  expect(formatsFor('en-GB').time(wall('2027-03-28T01:30'))).toBe('01:30');
});

test.each([
  ['en-GB', ['Thursday', 'Thu', '7 Jan', '7 January', '7 Jan 2027', 'January 2027', 'Jan']],
  ['en-US', ['Thursday', 'Thu', 'Jan 7', 'January 7', 'Jan 7, 2027', 'January 2027', 'Jan']],
  ['de-DE', ['Donnerstag', 'Do', '7. Jan.', '7. Januar', '7. Jan. 2027', 'Januar 2027', 'Jan']],
])('dates in %s', (tag, expected) => {
  const formats = formatsFor(tag);
  const date = day('2027-01-07');
  expect([
    ...['weekday', 'shortWeekday', 'date', 'longDate', 'dateWithYear'].map((n) => formats[n](date)),
    ...['month', 'shortMonth'].map((name) => formats[name](monthOf(date))),
  ]).toEqual(expected);
});

test('days before 1970 have their own weekday', () => {
  const { weekday, dateWithYear } = formatsFor('en-GB');
  const date = day('1900-01-01');
  expect([weekday(date), dateWithYear(date)]).toEqual(['Monday', '1 Jan 1900']);
});

test.each(['th-TH', 'en-GB-u-ca-japanese'])("%s keeps the grid's Gregorian year", (tag) => {
  expect(formatsFor(tag).month(monthOf(day('2027-01-07')))).toContain('2027');
});

test.each([
  ['en-GB', 'dmy'],
  ['en-US', 'mdy'],
  ['de-DE', 'dmy'],
  ['ja-JP', 'mdy'],
  ['ar-EG', 'dmy'],
  ['fa-IR', 'mdy'],
])('numeric dates in %s are read as %s', (tag, order) => {
  expect(formatsFor(tag).dateOrder).toBe(order);
});
