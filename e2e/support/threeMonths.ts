import { backupV2, COLOURS, daysAfter, state, task } from './backups';

const NOW = '2027-01-06T10:20';
const { Red, Orange, Gold, Green, Teal, Blue, Purple, Pink, Indigo } = COLOURS;

const COLOUR_NAMES = { [Orange]: 'School', [Gold]: 'Home', [Teal]: 'Health', [Pink]: 'Family' };
const CHRISTMAS_BREAK = [
  '12-21',
  '12-22',
  '12-23',
  '12-24',
  '12-25',
  '12-28',
  '12-29',
  '12-30',
  '12-31',
  '01-01',
];

/** Daily, or weekly with `weekdays`. `missed` and `skipped` hold days, or single times on them. */
const ROUTINES = [
  {
    title: 'Vitamins',
    from: '2026-10-05',
    times: ['08:00', '20:30'],
    colour: Teal,
    ringAgain: 15,
    missed: ['11-13T20:30', '12-04T20:30', '12-11T20:30', '12-18T20:30', '12-31T20:30'],
  },
  {
    title: 'Evening walk',
    from: '2026-10-05',
    times: ['19:00'],
    colour: Green,
    missed: ['12-09', '12-17', '12-18', '12-25', '12-31'],
  },
  {
    title: 'School run',
    from: '2026-10-05',
    times: ['08:15'],
    weekdays: [1, 2, 3, 4, 5],
    colour: Orange,
    earlyAlerts: [15],
    skipped: CHRISTMAS_BREAK,
  },
  {
    title: 'Put the bins out',
    from: '2026-10-13',
    times: ['20:00'],
    weekdays: [2],
    interval: 2,
    colour: Gold,
    missed: ['01-05'],
  },
  {
    title: 'Water the plants',
    from: '2026-10-10',
    times: ['10:00'],
    weekdays: [6],
    colour: Indigo,
  },
  {
    title: 'Swimming',
    from: '2026-10-05',
    times: ['07:00'],
    weekdays: [1],
    colour: Blue,
    missed: ['12-07'],
  },
];

const ONE_OFFS = [
  [
    'Change the water filter',
    '2026-10-07T18:00',
    Gold,
    { notes: 'Spare cartridges are under the sink' },
  ],
  ['Flu jab', '2026-11-12T15:10', Teal],
  ['Post the cards', '2026-12-10T12:30', Pink],
  ['Return the boots', '2027-01-02T14:00', Purple],
  ['Dentist', '2027-01-06T14:30', Blue, { fullScreen: true, notes: 'Bring the referral letter' }],
  ['Buy stamps', '2027-01-07T23:59', Purple, { anyTime: true }],
  ['Car service', '2027-01-14T11:30', Gold],
  ['Café with Zoë', '2027-01-16T11:00', Pink],
  ['Parents’ evening', '2027-01-22T18:00', Orange, { earlyAlerts: [60] }],
  ['Tax return', '2027-01-28T10:00', Red],
];

const monthly = (on, time) => ({ frequency: 'monthly', on, times: [time] });

/** The rarer repeats, each with the times at which it was done. */
const DATES = [
  [
    'Pay rent',
    Red,
    monthly({ kind: 'date', date: 7 }, '09:00'),
    ['2026-11-07T09:00', '2026-12-07T09:00'],
  ],
  [
    'Card bill',
    Red,
    monthly({ kind: 'lastWorkday' }, '12:00'),
    ['2026-10-30T12:00', '2026-11-30T12:00', '2026-12-31T12:00'],
  ],
];

function routineStates({ title, from, times, weekdays, interval = 1, missed = [], skipped = [] }) {
  const states = [];
  for (let days = 0; daysAfter(`${from}T00:00`, days) < NOW; days++) {
    for (const at of times.map((time) => daysAfter(`${from}T${time}`, days))) {
      const isListed = (list) => list.some((each) => at.slice(5).startsWith(each));
      const isDue =
        !weekdays ||
        (weekdays.includes(new Date(`${at}Z`).getUTCDay()) &&
          Math.floor(days / 7) % interval === 0);
      if (!isDue || at >= NOW || isListed(missed)) continue;
      states.push(isListed(skipped) ? state(title, at, 'skipped') : done(title, at));
    }
  }
  return states;
}

const done = (title, at) => state(title, at, 'done', { completedLocal: at });

/** Twenty made-up tasks and their history, as of Wednesday 6 January 2027 at 10:20. */
export function threeMonths() {
  const tasks = [
    task('Call the bank', '2027-01-06T10:15', { colour: Purple }),
    task('Mum’s birthday', '2027-01-14T09:00', {
      colour: Pink,
      earlyAlerts: [24 * 60],
      recurrence: { frequency: 'yearly', date: 14, times: ['09:00'] },
    }),
  ];
  const states = [
    state('Call the bank', '2027-01-06T10:15', 'snoozed', {
      snoozedUntil: '2027-01-06T10:45:00.000Z',
    }),
    state('Swimming', '2027-01-18T07:00', 'pending', { overrideTitle: 'Club gala' }),
  ];
  for (const routine of ROUTINES) {
    const { title, from, times, weekdays, interval, missed, skipped, ...fields } = routine;
    const recurrence = { frequency: weekdays ? 'weekly' : 'daily', weekdays, interval, times };
    tasks.push(task(title, `${from}T${times[0]}`, { ...fields, recurrence }));
    states.push(...routineStates(routine));
  }
  for (const [title, colour, recurrence, doneAt] of DATES) {
    tasks.push(task(title, doneAt[0], { colour, recurrence }));
    states.push(...doneAt.map((at) => done(title, at)));
  }
  for (const [title, startAt, colour, fields] of ONE_OFFS) {
    tasks.push(task(title, startAt, { colour, ...fields }));
    if (startAt < NOW) states.push(done(title, startAt));
  }
  return backupV2(tasks, states, { colourNames: COLOUR_NAMES });
}
