import { readQuickEntry } from '@Planner/quickEntry';

const NOW = '2027-01-06T10:20';
const read = (text, ...kept) => readQuickEntry(text, NOW, 'dmy', kept);

describe('chips', () => {
  test('are the words as typed, in order, with the fields that they fill', () => {
    expect(read('Remind me to sing Every Tuesday at 6:30PM until 30 March').chips).toEqual([
      { text: 'Remind me to', fields: [] },
      { text: 'Every Tuesday', fields: ['date', 'repeat'] },
      { text: 'at 6:30PM', fields: ['time'] },
      { text: 'until 30 March', fields: ['until'] },
    ]);
  });

  test('"tonight" gives the time only while no hour is named', () => {
    expect(read('Quiz tonight').chips).toEqual([{ text: 'tonight', fields: ['date', 'time'] }]);
    expect(read('Quiz tonight at 9').chips).toEqual([
      { text: 'tonight', fields: ['date'] },
      { text: 'at 9', fields: ['time'] },
    ]);
  });
});

describe('a removed chip', () => {
  test.each([
    ['tomorrow', { title: 'Pay rent tomorrow', date: null, time: '09:00', repeat: 'monthly' }],
    ['9am', { title: 'Pay rent 9am', date: '2027-01-07', time: null, repeat: 'monthly' }],
    ['monthly', { title: 'Pay rent monthly', date: '2027-01-07', time: '09:00', repeat: 'none' }],
  ])('returns "%s" to the title and leaves the rest read', (kept, expected) => {
    expect(read('Pay rent tomorrow 9am monthly', kept)).toMatchObject(expected);
  });

  test('is not read as something shorter or longer', () => {
    expect(read('Yoga every monday', 'every monday')).toMatchObject({ date: null, chips: [] });
    expect(read('Exam 14 Feb 2028', '14 Feb')).toMatchObject({ date: null, chips: [] });
  });

  test('still supports its neighbour', () => {
    expect(read('dentist tmrw 9', 'tmrw')).toMatchObject({ title: 'dentist tmrw', time: '09:00' });
    expect(read('Quiz tonight at 8', 'tonight')).toMatchObject({ date: null, time: '20:00' });
  });

  test('spares the same word inside another chip', () => {
    expect(read('Exam 9 Feb 9', '9')).toMatchObject({ title: 'Exam 9', date: '2027-02-09' });
  });

  test('makes way for a date typed afterwards', () => {
    expect(read('Watch tomorrow on friday', 'tomorrow')).toMatchObject({
      title: 'Watch tomorrow',
      date: '2027-01-08',
    });
  });

  test('takes the end date with it when it was the repeat', () => {
    expect(read('Choir weekly until 30 March', 'weekly')).toMatchObject({
      title: 'Choir weekly until 30 March',
      date: null,
      until: null,
    });
  });

  test('can be the request', () => {
    expect(read('remind me to call at 5', 'remind me to').title).toBe('remind me to call');
  });
});

test('a monthly day that the first month lacks is kept as the anchor', () => {
  const inFebruary = (text) => readQuickEntry(text, '2027-02-10T12:00');
  const clamped = { date: '2027-02-28', anchorDay: 31 };
  expect(inFebruary('Card monthly on the 31st')).toMatchObject(clamped);
  expect(inFebruary('Card on the last day of every month')).toMatchObject(clamped);
  expect(inFebruary('Card monthly on the 28th').anchorDay).toBeNull();
  expect(inFebruary('Card on the 31st')).toMatchObject({ date: '2027-03-31', anchorDay: null });
});

test.each([
  ['Bins Every 2 Weeks at 7pm', 'Every 2 Weeks'],
  ['Gym every mon, wed and fri 6pm', 'every mon, wed and fri'],
  ['Pills daily at 8am and 8pm', 'daily at 8am and 8pm'],
])('the repeat that cannot be kept is quoted from "%s"', (text, unsupportedText) => {
  expect(read(text)).toMatchObject({ title: text, unsupportedText, chips: [] });
});

test.each([
  ['Pay rent tomorrow a', 'Pay rent a'],
  ['Pay rent tomorrow at', 'Pay rent at'],
  ['Pay rent tomorrow at 9:3', 'Pay rent at 9:3'],
  ['Pay rent tomorrow every', 'Pay rent every'],
  ['Pay rent tomorrow every 2', 'Pay rent every 2'],
])('half-typed "%s" keeps the date and guesses no more', (text, title) => {
  expect(read(text)).toMatchObject({ title, date: '2027-01-07', time: null, repeat: 'none' });
});

test('a "now" that is no time is refused', () => {
  expect(() => readQuickEntry('Tea', '2027-02-30T10:00')).toThrow(RangeError);
});
