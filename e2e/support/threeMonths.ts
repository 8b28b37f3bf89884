import { backup, COLOURS, daysAfter, state, task } from './backups';

const NOW = '2027-01-06T10:20';
const { Red, Orange, Gold, Green, Teal, Blue, Purple, Pink, Indigo } = COLOURS;

/** Title, start, colour, days between, and the days on which it was not done. */
const HABITS = [
  ['Vitamins', '2026-10-26T08:00', Teal, 1, []],
  ['Evening walk', '2026-10-26T19:00', Green, 1, ['12-09', '12-17', '12-18', '12-25', '12-31']],
  ['Put the bins out', '2026-10-27T20:00', Orange, 7, ['01-05']],
  ['Water the plants', '2026-10-31T10:00', Indigo, 7, []],
  ['Swimming', '2026-10-29T07:00', Blue, 7, []],
];

const ONE_OFFS = [
  ['Flu jab', '2026-11-12T15:10', Blue],
  ['Renew passport', '2026-11-24T12:00', Gold],
  ['Post the cards', '2026-12-10T12:30', Pink],
  ['Order the turkey', '2026-12-14T17:00', Pink],
  ['Boiler service', '2026-12-21T09:30', Gold],
  ['Return the boots', '2027-01-02T14:00', Purple],
  ['Meter reading', '2027-01-04T18:00', Gold],
  ['Dentist', '2027-01-06T14:30', Blue],
  ['Car service', '2027-01-14T11:30', Gold],
  ['Buy birthday cake', '2027-01-14T17:00', Pink],
  ['Book train tickets', '2027-01-22T09:00', Purple],
  ['Parents’ evening', '2027-01-22T18:00', Pink],
  ['Tax return', '2027-01-29T10:00', Red],
];

/** Made-up tasks and their history, as of Wednesday 6 January 2027 at 10:20. */
export function threeMonths() {
  const tasks = [
    task('Pay rent', '2026-11-07T09:00', { colour: Red, repeat: 'monthly' }),
    task('Call the bank', '2027-01-06T10:15', { colour: Purple }),
  ];
  const states = [
    state('Pay rent', '2026-11-07T09:00', 'done'),
    state('Pay rent', '2026-12-07T09:00', 'done'),
    state('Call the bank', '2027-01-06T10:15', 'snoozed', {
      snoozedUntil: '2027-01-06T10:45:00.000Z',
    }),
  ];
  for (const [title, startAt, colour, step, undone] of HABITS) {
    tasks.push(task(title, startAt, { colour, repeat: step === 1 ? 'daily' : 'weekly' }));
    for (let at = startAt; at < NOW; at = daysAfter(at, step)) {
      if (!undone.includes(at.slice(5, 10))) states.push(state(title, at, 'done'));
    }
  }
  for (const [title, startAt, colour] of ONE_OFFS) {
    tasks.push(task(title, startAt, { colour, fullScreen: title === 'Dentist' }));
    if (startAt < NOW) states.push(state(title, startAt, 'done'));
  }
  return backup(tasks, states);
}
