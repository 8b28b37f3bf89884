import { dayText } from '@Planner/time/text';

import { alarm, calendar, event, imported, preview, todo } from './files';

const importing = (...items) => imported(calendar(...items));

const OUTLOOK_ZONE = `BEGIN:VTIMEZONE
TZID:Pacific Standard Time
BEGIN:STANDARD
DTSTART:16010101T020000
TZOFFSETFROM:-0700
TZOFFSETTO:-0800
RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=1SU;BYMONTH=11
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:-0800
TZOFFSETTO:-0700
RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=2SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE`;

describe('times', () => {
  test.each([
    [':20270701T090000', '2027-07-01T09:00'],
    [':20270701T090030Z', '2027-07-01T10:00'],
    [';TZID=Asia/Kolkata:20270701T030000', '2027-06-30T22:30'],
    [';TZID=/mozilla.org/20070129_1/Europe/Berlin:20270701T090000', '2027-07-01T08:00'],
    [';TZID="Pacific Standard Time":20270701T090000', '2027-07-01T17:00'],
    [';TZID=Pacific Standard Time:20270320T090000', '2027-03-20T16:00'],
    [';VALUE=DATE:20270701', '2027-07-01T23:59'],
    [':20270701', '2027-07-01T23:59'],
  ])('DTSTART%s is %s in London', async (start, time) => {
    const { times, named } = await importing(OUTLOOK_ZONE, event('Call', `DTSTART${start}`));
    expect([times(), named]).toEqual([[time], []]);
  });

  test('an unknown zone is named, and its time is kept', async () => {
    const { times, named } = await importing(
      event('Call', 'DTSTART;TZID=Atlantis:20270701T090000'),
    );
    expect([times(), named]).toEqual([['2027-07-01T09:00'], ['Call: unknownZone']]);
  });

  test("Outlook's all-day event keeps its day in every zone", async () => {
    const file = calendar(
      OUTLOOK_ZONE,
      event(
        'Trip',
        'DTSTART;TZID=Pacific Standard Time:20270701T000000',
        'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      ),
    );
    expect((await imported(file, 'Pacific/Honolulu')).times()).toEqual(['2027-07-01T23:59']);
  });
});

describe('alarms', () => {
  const START = 'DTSTART:20270201T140000';
  const ALL_DAY = 'DTSTART;VALUE=DATE:20270201';
  test.each([
    [[START, alarm(':-PT30M'), alarm(':-P1D', 'EMAIL'), alarm(':PT0S')], '14:00', [30, 1440], []],
    [[START, alarm(';VALUE=DATE-TIME:20270201T130000Z')], '14:00', [60], []],
    [[START, 'DURATION:PT1H', alarm(';RELATED=END:-PT2H')], '14:00', [60], []],
    [[START, alarm(':-PT1M'), alarm(':PT5M'), alarm(':soon')], '14:00', [], ['Vet: fewerAlerts']],
    [
      [START, ...[5, 6, 7, 8].map((n) => alarm(`:-PT${n}M`))],
      '14:00',
      [5, 6, 7],
      ['Vet: fewerAlerts'],
    ],
    [[ALL_DAY, alarm(':PT9H')], '09:00', [], []],
    [[ALL_DAY, alarm(':-PT15H')], '09:00', [1440], []],
    [[ALL_DAY, alarm(';VALUE=DATE-TIME:19760401T005545Z', 'NONE')], '23:59', [], []],
  ])('become early alerts (%#)', async (lines, time, earlyAlerts, remarks) => {
    const { times, tasks, named } = await importing(event('Vet', ...lines));
    expect([times(), named]).toEqual([[`2027-02-01T${time}`], remarks]);
    expect(tasks).toMatchObject([{ earlyAlerts, anyTime: time === '23:59' }]);
  });

  test("a to-do's count from its start or its due time", async () => {
    const { tasks } = await importing(
      todo('Tax', START, 'DUE:20270201T160000', alarm(':PT0S'), alarm(';RELATED=END:-PT10M')),
    );
    expect(tasks[0].earlyAlerts).toEqual([10, 120]);
  });
});

test('nothing arrives overdue or missed but an open to-do', async () => {
  const { lines, named, finishedCount, world } = await importing(
    event('Over', 'DTSTART:20270105T090000'),
    event('Ended', 'DTSTART:20260105T090000', 'RRULE:FREQ=WEEKLY;COUNT=10'),
    event('Fair', 'DTSTART;VALUE=DATE:20270104', 'DTEND;VALUE=DATE:20270108', alarm(':-PT1H')),
    event('Off', 'DTSTART:20270107T090000', 'STATUS:CANCELLED'),
    event('Standup', 'DTSTART:20200101T090000', 'RRULE:FREQ=DAILY'),
    event('Standup', 'RECURRENCE-ID:20270104T090000', 'DTSTART:20270104T110000'),
    todo('Late', 'DUE:20270102T090000'),
    todo('Paid', 'DUE:20270103T090000', 'STATUS:COMPLETED', 'COMPLETED:20270103T080000Z'),
    todo('Forgotten', 'STATUS:COMPLETED'),
    todo('Someday'),
  );
  expect(lines(7).sort()).toEqual([
    '2027-01-02T09:00 Late missed',
    '2027-01-03T09:00 Paid done',
    '2027-01-06T23:59 Fair upcoming',
    '2027-01-06T23:59 Someday upcoming',
    '2027-01-07T09:00 Standup upcoming',
  ]);
  expect([named, finishedCount]).toEqual([
    ['Fair: underWay', 'Off: cancelled', 'Someday: undated'],
    3,
  ]);
  expect(world.rings).toEqual([]);
});

describe('a repeat', () => {
  const repeating = (start, rule, ...more) =>
    importing(event('Class', `DTSTART${start}`, `RRULE:${rule}`, ...more));

  test.each([
    [':20260105T180000', 'FREQ=DAILY;BYDAY=MO,TU', { frequency: 'weekly', weekdays: [1, 2] }],
    [
      ':20270107T180000',
      'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=TU,TH',
      { weekdays: [2, 4], interval: 2 },
    ],
    [':20261230T180000', 'FREQ=WEEKLY;COUNT=5', { frequency: 'weekly', end: { count: 4 } }],
    [':20270107T080000', 'FREQ=HOURLY;INTERVAL=8', { frequency: 'daily', times: [0, 480, 960] }],
    [
      ':20270129T180000',
      'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
      { on: { kind: 'lastWorkday' } },
    ],
    [':20270112T180000', 'FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2', { on: { nth: 2, weekday: 2 } }],
    [':20270130T180000', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', { on: { date: 30 } }],
    [':20270509T180000', 'FREQ=YEARLY;BYMONTH=5;BYDAY=2SU', { on: { nth: 2 }, interval: 12 }],
    [':20240229T180000', 'FREQ=YEARLY', { frequency: 'yearly', date: 29, interval: 4 }],
    [';VALUE=DATE:16040312', 'FREQ=YEARLY', { frequency: 'yearly', date: 12 }],
    [';TZID=Europe/Paris:20270111T003000', 'FREQ=WEEKLY;BYDAY=MO,WE', { weekdays: [2, 0] }],
    [';TZID=Europe/Paris:20270201T003000', 'FREQ=MONTHLY', { on: { kind: 'date', date: 31 } }],
    [':20270107T180000', 'FREQ=DAILY;UNTIL=99991231T000000Z;', { frequency: 'daily', end: null }],
  ])('from%s by %s is kept as a rule', async (start, rule, recurrence) => {
    const { tasks, named } = await repeating(start, rule);
    expect([tasks, named]).toMatchObject([[{ recurrence }], []]);
  });

  test.each([
    ['the 31st', ':20270131', 'FREQ=MONTHLY', ['2027-01-31', '2027-03-31', '2027-05-31']],
    [
      'the fifth Friday',
      ':20270129',
      'FREQ=MONTHLY;BYDAY=5FR',
      ['2027-01-29', '2027-04-30', '2027-07-30'],
    ],
    [
      'weeks from Sunday',
      ':20270110',
      'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,TU',
      ['2027-01-10', '2027-01-12', '2027-01-24'],
    ],
  ])('on %s brings its own dates, and is named with the last', async (_, day, rule, dates) => {
    const { tasks, times, remarks } = await repeating(`${day}T180000`, rule);
    expect(times(2000).slice(0, 3)).toEqual(dates.map((date) => `${date}T18:00`));
    expect(remarks).toMatchObject([{ kind: 'datesOnly', title: 'Class' }]);
    expect(remarks[0].exactUntil).toBe(Math.floor(tasks.at(-1).startAt / 1440));
  });

  test.each([
    ['UNTIL=20270709T165959Z', 2],
    ['UNTIL=20270709T170000Z', 3],
    ['UNTIL=20270709', 3],
  ])('ends at %s', async (until, count) => {
    const { times } = await repeating(';TZID=Europe/London:20270707T180000', `FREQ=DAILY;${until}`);
    expect(times()).toHaveLength(count);
  });

  test.each([
    ['20270708T230000Z', 3],
    ['20270709T035959Z', 2],
    ['20270708T235959Z', 2],
    ['20270706', 0],
  ])('of whole days ends at %s', async (until, count) => {
    const { times } = await repeating(';VALUE=DATE:20270707', `FREQ=DAILY;UNTIL=${until}`);
    expect(times()).toHaveLength(count);
  });

  test('lends its title to a changed instance that has none', async () => {
    const { lines } = await importing(
      event('Class', 'DTSTART:20270107T180000', 'RRULE:FREQ=DAILY;COUNT=1'),
      'BEGIN:VEVENT\nUID:Class\nRECURRENCE-ID:20270107T180000\nDTSTART:20270109T180000\nEND:VEVENT',
    );
    expect(lines()).toEqual(['2027-01-09T18:00 Class upcoming']);
  });

  test('counts a start that its rule does not name, and adds each RDATE', async () => {
    const { times } = await repeating(
      ':20270107T180000',
      'FREQ=WEEKLY;BYDAY=MO;COUNT=3',
      'RDATE:20270301T070000',
    );
    expect(times()).toEqual([
      '2027-01-07T18:00',
      '2027-01-11T18:00',
      '2027-01-18T18:00',
      '2027-03-01T07:00',
    ]);
  });

  test('keeps its excluded, cancelled, moved and renamed instances', async () => {
    const paris = (name, day, hour = 18) => `${name};TZID=Europe/Paris:202701${day}T${hour}0000`;
    const { lines, tasks, named } = await importing(
      event('Class moved', paris('RECURRENCE-ID', 11), paris('DTSTART', 20, 10)),
      event(
        'Class',
        paris('DTSTART', '04'),
        'RRULE:FREQ=DAILY;COUNT=10',
        'EXDATE:20270107T170000Z,20270108T170000Z',
        'EXDATE;VALUE=DATE:20270109',
      ),
      event('Class', paris('RECURRENCE-ID', 10), paris('DTSTART', 10), 'STATUS:CANCELLED'),
      event('Class', paris('RECURRENCE-ID', '04'), paris('DTSTART', 21)),
      event('Class', paris('RECURRENCE-ID', 12), paris('DTSTART', 12), 'DESCRIPTION:Room 2'),
    );
    expect(lines()).toEqual([
      '2027-01-06T17:00 Class upcoming',
      '2027-01-12T17:00 Class upcoming',
      '2027-01-13T17:00 Class upcoming',
      '2027-01-20T09:00 Class moved upcoming',
      '2027-01-21T17:00 Class upcoming',
    ]);
    expect([tasks.map(({ notes }) => notes).filter(Boolean), named]).toEqual([['Room 2'], []]);
  });

  test('follows a change to this and all later instances', async () => {
    const { times } = await importing(
      event('Class', 'DTSTART:20270107T180000', 'RRULE:FREQ=DAILY;COUNT=3'),
      event(
        'Class',
        'RECURRENCE-ID;RANGE=THISANDFUTURE:20270108T180000',
        'DTSTART:20270108T190000',
      ),
    );
    expect(times()).toEqual(['2027-01-07T18:00', '2027-01-08T19:00', '2027-01-09T19:00']);
  });

  test("follows its zone's clock changes, and says for how long", async () => {
    const { times, remarks } = await repeating(
      ';TZID=America/New_York:20270308T090000',
      'FREQ=WEEKLY',
    );
    expect(times(90)).toEqual([
      '2027-03-08T14:00',
      '2027-03-15T13:00',
      '2027-03-22T13:00',
      '2027-03-29T14:00',
    ]);
    expect([remarks[0].kind, dayText(remarks[0].exactUntil)]).toEqual(['otherClock', '2029-03-05']);
  });

  test('of a to-do keeps its ticks, and an open first instance', async () => {
    const { lines } = await importing(
      todo('Bins', 'DTSTART:20270104T080000', 'DUE:20270104T190000', 'RRULE:FREQ=WEEKLY'),
      todo('Bins', 'RECURRENCE-ID:20270111T080000', 'DUE:20270111T190000', 'STATUS:COMPLETED'),
    );
    expect(lines(20)).toEqual([
      '2027-01-04T19:00 Bins missed',
      '2027-01-11T19:00 Bins done',
      '2027-01-18T19:00 Bins upcoming',
    ]);
  });

  test('from Tasks.org names the due days', async () => {
    const { lines } = await importing(
      'PRODID:+//IDN tasks.org//android-130000//EN',
      todo(
        'Bins',
        'DTSTART;VALUE=DATE:20270109',
        'DUE;VALUE=DATE:20270111',
        'RRULE:FREQ=WEEKLY;BYDAY=MO',
      ),
    );
    expect(lines(20)).toEqual(['2027-01-11T23:59 Bins upcoming', '2027-01-18T23:59 Bins upcoming']);
  });
});

test.each([
  ['RRULE:FREQ=SECONDLY', 'tooFrequent'],
  ['RRULE:FREQ=MINUTELY;COUNT=999999999', 'tooFrequent'],
  ['RRULE:FREQ=MINUTELY', 'tooFrequent'],
  ['RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'noDates'],
  ['RRULE:FREQ=MINUTELY;INTERVAL=2;BYMINUTE=1;COUNT=2', 'tooComplex'],
  ['RRULE:FREQ=FORTNIGHTLY', 'unreadable'],
  ['RRULE:RSCALE=HEBREW;FREQ=YEARLY', 'unreadable'],
  ['RDATE:20270230T090000', 'unreadable'],
  ['RDATE:25000101T090000', 'outOfRange'],
])('an item with %s is named, and the rest are added', async (line, kind) => {
  const { lines, named } = await importing(
    event('Bad', 'DTSTART:20270101T090000', line),
    event(
      'Good',
      'DTSTART:20270106T090000',
      'RRULE:FREQ=DAILY;COUNT=2',
      'a line with no colon',
      'LOCATION;ALTREP="x:Hall',
    ),
  );
  expect([lines(), named]).toEqual([['2027-01-07T09:00 Good upcoming'], [`Bad: ${kind}`]]);
});

test('a file with more endless repeats than the app holds is refused', async () => {
  const daily = event('Daily', 'DTSTART:20270107T090000', 'RRULE:FREQ=DAILY');
  await expect(importing(`${daily}\r\n`.repeat(30_001))).rejects.toThrow('30,000 tasks');
});

test('long text is shortened and named, and a place goes into the notes', async () => {
  const { tasks, remarks } = await importing(
    event('x'.repeat(101), 'DTSTART:20270107T090000', `DESCRIPTION:${'y'.repeat(1001)}`),
    event('', 'DTSTART:20270107T090000', 'DESCRIPTION:Bring a pen\\, too', 'LOCATION:Hall'),
  );
  expect(tasks).toMatchObject([
    { title: `${'x'.repeat(99)}…`, notes: `${'y'.repeat(999)}…` },
    { title: 'Untitled', notes: 'Bring a pen, too\nHall' },
  ]);
  expect(remarks.map(({ kind }) => kind)).toEqual(['shortTitle', 'shortNotes']);
});

test('of two revisions of an event, the later is added', async () => {
  const { times } = await importing(
    event('Call', 'SEQUENCE:2', 'DTSTART:20270108T090000'),
    event('Call', 'SEQUENCE:1', 'DTSTART:20270107T090000'),
  );
  expect(times()).toEqual(['2027-01-08T09:00']);
});

const CLEAN = calendar(
  event(
    'Café 🎉',
    'DTSTART;TZID=Europe/Paris:20270107T090000',
    'RRULE:FREQ=WEEKLY;BYDAY=TH',
    alarm(':-PT30M'),
  ),
  event('', 'DTSTART;VALUE=DATE:20270108'),
);

test('a second import adds nothing, with or without UIDs', async () => {
  const { world } = await imported(CLEAN);
  expect(await preview(world, CLEAN)).toMatchObject({ tasks: [], knownCount: 2 });
});

const foldedEverywhere = (text) =>
  [...Buffer.from(text)].flatMap((byte) =>
    byte === 10 || byte === 13 ? byte : [byte, 13, 10, 32],
  );

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['LF line ends', CLEAN.replaceAll('\r', '')],
  ['blank lines', CLEAN.replaceAll('\n', '\n\r\n')],
  ['spaces at the ends of lines', CLEAN.replaceAll('\r', ' \r')],
  ['folds inside characters', foldedEverywhere(CLEAN)],
  ['lower-case names', CLEAN.replace(/[A-Z]{2,}/g, (name) => name.toLowerCase())],
])('a file with %s reads like a clean one', async (_, file) => {
  const picture = ({ lines, tasks, named }) => [
    lines(30),
    tasks.map((task) => task.earlyAlerts),
    named,
  ];
  expect(picture(await imported(file))).toEqual(picture(await imported(CLEAN)));
});
