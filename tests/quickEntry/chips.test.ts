import { lastDayOf } from '@Planner/quickEntry';
import { dayText, readDay } from '@Planner/time/text';

import { read, summaryOf } from './summary';

const keeping = (text, ...keptInTitle) => summaryOf(text, { keptInTitle });
const firstOffer = (text, options) => read(text, options).doubts[0].offers[0].id;

describe('chips', () => {
  test('are the words as typed, in order, with the fields that they fill', () => {
    const text = 'Remind me to sing Every Tuesday at 6:30PM until 30 March, 1 hour before #red';
    expect(read(text).chips).toEqual([
      { text: 'Remind me to', fields: [] },
      { text: 'Every Tuesday', fields: ['date', 'repeat'] },
      { text: 'at 6:30PM', fields: ['time'] },
      { text: 'until 30 March', fields: ['until'] },
      { text: '1 hour before', fields: ['earlyAlerts'] },
      { text: '#red', fields: ['colour'] },
    ]);
  });

  test('"tonight" gives the time only while no hour is named', () => {
    expect(read('Quiz tonight').chips).toEqual([{ text: 'tonight', fields: ['date', 'time'] }]);
    expect(read('Quiz tonight at 9').chips).toEqual([
      { text: 'tonight', fields: ['date'] },
      { text: 'at 9', fields: ['time'] },
    ]);
  });

  test('a repeat that names no day gives no date', () => {
    expect(read('Bins fortnightly').chips).toEqual([{ text: 'fortnightly', fields: ['repeat'] }]);
  });
});

test.each([
  ['Pay rent tomorrow 9am monthly', '9am', 'Pay rent 9am | 2027-01-07 ~09:00 monthly(7)'],
  ['Pay rent tomorrow 9am monthly', 'monthly', 'Pay rent monthly | 2027-01-07 09:00'],
  ['Pay rent tomorrow 3pm monthly', 'tomorrow', 'Pay rent tomorrow | 2027-01-06 15:00 monthly(6)'],
  ['Yoga every monday', 'every monday', '= | -'],
  ['Exam 14 Feb 2028', '14 Feb', '= | -'],
  ['dentist tmrw 11', 'tmrw', 'dentist tmrw | 11:00'],
  ['Exam 9 Feb 9', '9', 'Exam 9 | 2027-02-09 ~09:00'],
  ['Watch tomorrow on friday', 'tomorrow', 'Watch tomorrow | 2027-01-08 ~09:00'],
  ['remind me to call at 5', 'remind me to', 'remind me to call | 17:00'],
  ['Optician booked for Friday', 'for Friday', '= | -'],
  ['Slides for Monday', 'Monday', '= | -'],
  ['Paint it #red', '#red', '= | -'],
])('in "%s", the kept "%s" is neither read nor doubted', (text, kept, expected) => {
  expect(keeping(text, kept)).toBe(expected);
});

describe('an accepted offer', () => {
  test.each([
    ['Slides for Monday', 'Slides | 2027-01-11 ~09:00'],
    ['Vet fridya 3pm', 'Vet | 2027-01-08 15:00'],
    ['Pay gas tomorrow, due on the 15th', 'Pay gas tomorrow, due | 2027-01-15 ~09:00'],
    ['Take daily vitamins at 8am', 'Take vitamins | 2027-01-07 08:00 daily'],
    ["Sam's birthday 29 February", "Sam's birthday | 2027-02-28 ~09:00 yearly(29)"],
    ['Bins every second Tuesday', 'Bins | 2027-01-12 ~09:00 monthly(2tue)'],
  ])('settles "%s"', (text, expected) => {
    expect(summaryOf(text, { accepted: [firstOffer(text)] })).toBe(expected);
  });

  const accepted = [firstOffer('Slides for Monday')];

  test('holds while more is typed around it', () => {
    expect(summaryOf('New slides for Monday 3pm', { accepted })).toBe(
      'New slides | 2027-01-11 15:00',
    );
  });

  test('lapses with its words', () => {
    expect(summaryOf('Slides for Mona', { accepted })).toBe('= | -');
  });

  test('is taken back by removing its chip', () => {
    const [{ text }] = read('Slides for Monday', { accepted }).chips;
    expect(summaryOf('Slides for Monday', { accepted, keptInTitle: [text] })).toBe('= | -');
  });
});

test.each([
  ['PE kit #school', 'PE kit | #DF7805'],
  ['#SCHOOL PE kit', 'PE kit | #DF7805'],
  ['Swim #école du soir Friday', 'Swim | 2027-01-08 ~09:00 #07A496'],
  ['Swim #écoledusoir', 'Swim | #07A496'],
  ['Swim #red', 'Swim | #119DDC'],
  ['Swim #gray', 'Swim | #8B8B8D'],
  ['Swim #schoolbag', '= | -'],
])('"%s" goes by the names given to colours', (text, expected) => {
  const colourNames = { '#DF7805': 'School', '#07A496': 'École du soir', '#119DDC': 'Red' };
  expect(summaryOf(text, { colourNames })).toBe(expected);
});

test('"for 7 days" can be counted again from another start', () => {
  const { repeatLength } = read('Drops daily for 7 days');
  expect(dayText(lastDayOf(readDay('2027-02-25'), repeatLength))).toBe('2027-03-03');
});

test.each(['a', 'at', 'at 9:3', 'every', 'every 2'])(
  'half-typed "%s" keeps the date and guesses no more',
  (rest) => {
    expect(summaryOf(`Pay rent tomorrow ${rest}`).split(' | ').slice(0, 2)).toEqual([
      `Pay rent ${rest}`,
      '2027-01-07 ~09:00',
    ]);
  },
);
