import { TEST_TASK_ID } from '@Services/Alarms/shared/testAlarm';
import { readBackup } from '@Services/Transfer/backup/readBackup';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';

import { moment, wall } from '../support/time';
import { openWorld } from '../support/world';
import { fileWith, fixture, NOW, read, STATE, TASK } from './files';

const MINIMAL = fixture('backup-minimal.json');

describe('a file with none of the optional fields', () => {
  test('shows its tasks, and exports the same records', async () => {
    const world = await openWorld('2027-01-06T10:20');
    await world.planner.replaceAll(await read(MINIMAL));
    expect(world.armedLines()).toEqual(['2027-01-31T09:00 Pay rent', '2027-03-31T09:00 Pay rent']);
    const exported = writeBackup(await world.planner.exportContents(), NOW);
    expect(await read(exported)).toEqual(await read(MINIMAL));
  });

  test('has repeats that count from when they were made, on the local clock', async () => {
    const { tasks } = await readBackup(MINIMAL, moment('2027-01-06T10:20', 'Asia/Kolkata'));
    expect(tasks[0]).toMatchObject({ seriesId: 't1', activeFrom: wall('2027-01-06T15:30') });
  });
});

const eachRecord = (change) =>
  JSON.stringify(JSON.parse(MINIMAL), (_, value) =>
    value?.constructor === Object ? Object.fromEntries(change(Object.entries(value))) : value,
  );

test.each([
  ['a byte-order mark', `\uFEFF${MINIMAL}`],
  ['CRLF', MINIMAL.replaceAll('\n', '\r\n')],
  ['tabs and blank lines', `\n\n${JSON.stringify(JSON.parse(MINIMAL), null, '\t')}\n\n`],
  ['reordered keys', eachRecord((entries) => entries.reverse())],
  ['unknown keys', eachRecord((entries) => [...entries, ['__proto__', 1], ['tags', ['a']]])],
  ['nulls left out', eachRecord((entries) => entries.filter(([, value]) => value !== null))],
  ['lower-case hex', MINIMAL.replace(/#\w+/g, (hex) => hex.toLowerCase())],
  ['seconds in wall times', MINIMAL.replaceAll('T09:00"', 'T09:00:00.000"')],
  ['a space for the T', MINIMAL.replace(/(\d)T(\d)/g, '$1 $2')],
  ['an offset', fileWith({ task: { createdAt: '2027-01-06T15:30:00+05:30' } })],
  ['a negative offset', fileWith({ task: { createdAt: '2027-01-06T06:30-0330' } })],
  ['an offset under an hour', fileWith({ task: { createdAt: '2027-01-06T09:30:00-00:30' } })],
  ['microseconds', fileWith({ task: { createdAt: '2027-01-06T10:00:00.000400+00' } })],
  ['padded and empty text', fileWith({ task: { title: ' Pay rent\n', notes: '' } })],
])('a file with %s reads the same', async (_, text) => {
  expect(text).not.toBe(MINIMAL);
  expect(await read(text)).toEqual(await read(MINIMAL));
});

test('a 3-digit colour is spelled out, and a fraction of a second is kept', async () => {
  const task = { colour: '#f0a', updatedAt: '2027-01-06T10:00:07.5Z' };
  expect((await read(fileWith({ task }))).tasks[0]).toMatchObject({
    colour: '#FF00AA',
    updatedAt: Date.parse('2027-01-06T10:00:07.500Z'),
  });
});

test.each([
  ['shows nothing', '\u200B', 'Reminder'],
  ['has a million accents', `x${'\u0301'.repeat(1e6)}`, `x${'\u0301'.repeat(1979)}…`],
])('a title that %s is mended in version 1, and refused in version 2', async (_, title, mended) => {
  expect((await read(fileWith({ task: { title } }))).tasks[0].title).toBe(mended);
  await expect(read(fileWith({ version: 2, task: { title } }))).rejects.toThrow('"title" must be');
});

test.each([
  [{ frequency: 'hourly', times: ['09:00'] }, /"recurrence.frequency" must be .* it is "hourly"/],
  [{ frequency: 'daily', times: ['9am'] }, /"recurrence.times.0" must be .* it is "9am"/],
  [{ frequency: 'daily', times: ['09:00'], interval: 0 }, /"recurrence.interval" .* it is 0/],
  [{ frequency: 'weekly', times: ['09:00'], weekdays: [] }, /"recurrence.weekdays" must be/],
])('a bad rule is refused with its cause (%#)', async (recurrence, cause) => {
  await expect(read(fileWith({ version: 2, task: { recurrence } }))).rejects.toThrow(cause);
});

test('a deleted task is left out with its states', async () => {
  const contents = await read(fileWith({ task: { deletedAt: '2027-01-06T10:10:00Z' } }));
  expect([contents.tasks, contents.states]).toEqual([[], []]);
});

const AT = '2027-02-28T09:10:00.000Z';
test.each([
  [{ status: 'done', completedAt: AT, snoozedUntil: AT }, ['done', null, Date.parse(AT)]],
  [{ status: 'done' }, ['done', null, null]],
  [{ status: 'snoozed', completedAt: AT, snoozedUntil: AT }, ['snoozed', Date.parse(AT), null]],
  [{ status: 'snoozed' }, ['pending', null, null]],
  [{ status: 'pending', completedAt: AT, snoozedUntil: AT }, ['pending', null, null]],
  [{ status: 'missed', snoozedUntil: AT }, ['pending', null, null]],
])('the status decides which times count: %j', async (state, expected) => {
  const [{ status, snoozedUntil, completedAt }] = (await read(fileWith({ state }))).states;
  expect([status, snoozedUntil, completedAt]).toEqual(expected);
});

test.each([
  ['__proto__', '__proto__', true],
  ['slashes', '../1/task/a\\b/7', true],
  ['separators and emoji', 'a|b@3 %2F 🎉', true],
  ['half a surrogate pair', 'a\uD83C', false],
  ['a NUL', 'a\0b', false],
  ['100,000 characters', 'x'.repeat(100_000), false],
  ['the id of the test alarm', TEST_TASK_ID, false],
])('a task whose id is or has %s rings and can be answered', async (_, id, isKept) => {
  const world = await openWorld('2027-01-31T08:00');
  await world.planner.replaceAll(await read(fileWith({ task: { id }, state: { taskId: id } })));
  await world.runTo('2027-01-31T09:01');
  await world.device.answer(world.rings[0], 'done');
  await world.launch();
  expect(world.linesOn('2027-01-31', 60)).toEqual([
    '2027-01-31T09:00 Pay rent done',
    '2027-03-31T09:00 Pay rent upcoming',
  ]);
  expect(world.rings[0].taskId === id).toBe(isKept);
});

test.each([
  ['', 'The file is empty.'],
  ['title,date\nPay rent,2027-01-31', 'This is not a backup or a calendar file'],
  ['[]', 'This is not a backup or a calendar file'],
  [MINIMAL.slice(0, 300), 'This backup is incomplete'],
  [MINIMAL.replace(',', ''), 'This backup is damaged. It is not valid JSON'],
  [Buffer.from(MINIMAL.replace('Pay', 'Café'), 'latin1').toString(), 'Line 5 is not UTF-8'],
  [fileWith({ format: 'other' }), 'This is not a backup or a calendar file'],
  [fileWith({ version: 3, tasks: {} }), /newer version .*3\. Update the app/],
  [fileWith({ version: '1' }), '"version" must be a number from 1 to 2, but it is "1"'],
  [fileWith({ tasks: undefined }), '"tasks" must be a list in [ ], but it is missing'],
  [fileWith({ tasks: [TASK, null] }), 'Task 2 must be a record in { }, but it is null'],
  [fileWith({ tasks: [TASK, TASK] }), /Task 2 \("Pay rent"\): "id" .* of task 1, but it is "t1"/],
  [fileWith({ task: { title: ' ' } }), 'Task 1 ("t1"): "title" must be text of 1 to 100'],
  [fileWith({ task: { title: undefined } }), /"title" must be text .* but it is missing/],
  [fileWith({ task: { title: '🎉'.repeat(101) } }), /"title" .* but it is "(🎉){40}…"\.$/],
  [fileWith({ task: { notes: 'x'.repeat(1001) } }), '"notes" must be text of up to 1000'],
  [fileWith({ task: { id: 7 } }), '"id" must be text that is not empty, but it is 7'],
  [fileWith({ task: { startAt: '2027-02-30T09:00' } }), /"startAt" must be a real .*02-30/],
  [fileWith({ task: { startAt: '2027-01-31T24:00' } }), '"startAt" must be a real'],
  [fileWith({ task: { startAt: '2027-01-31T09:00Z' } }), /"startAt" .* with no zone/],
  [fileWith({ task: { startAt: '0027-01-31T09:00' } }), /"startAt" .* from 1900/],
  [fileWith({ task: { createdAt: '2027-01-06T10:00' } }), /"createdAt" .* with its zone/],
  [fileWith({ task: { colour: 'red' } }), '"colour" must be a hex colour such as #FD4E43'],
  [fileWith({ task: { repeat: 'yearly' } }), 'one of none, daily, weekly, monthly, but it is "y'],
  [fileWith({ task: { repeatUntil: '2027-01-30' } }), '"repeatUntil" must be on or after'],
  [fileWith({ task: { fullScreen: 'yes' } }), '"fullScreen" must be true or false'],
  [fileWith({ task: { anchorDay: 30 } }), '"anchorDay" must be left out, unless'],
  [fileWith({ task: { anchorDay: 32 } }), '"anchorDay" must be a day of the month'],
  [fileWith({ state: { taskId: 't2' } }), 'Occurrence state 1 ("s1"): "taskId" must be the id of'],
  [fileWith({ state: { status: 'late' } }), '"status" must be one of pending, snoozed'],
  [fileWith({ occurrenceStates: [STATE, STATE] }), /state 2 .*"occurrenceAt" .* of state 1/],
  [fileWith({ settings: { snoozeMinutes: 7 } }), 'Settings: "snoozeMinutes" must be one of 5, 10'],
])('a bad file is refused with its cause (%#)', async (text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});

const packed = (...history) =>
  fileWith({
    version: 2,
    occurrenceStates: undefined,
    history: history.map((each) => ({ taskId: 't1', ...each })),
  });
const FIRST = wall('2027-01-31T09:00');

test('packed history is read from its steps', async () => {
  const { states } = await read(
    packed({
      occurrenceAt: [FIRST, 1440, 1440],
      status: [2, 2, -4],
      completedAt: [5000],
      overrideTitle: [null, null, 'Late'],
    }),
  );
  expect(states).toMatchObject([
    { occurrenceAt: FIRST, status: 'done', completedAt: 5000, overrideTitle: null },
    { occurrenceAt: FIRST + 1440, status: 'skipped', completedAt: null },
    {
      occurrenceAt: FIRST + 2880,
      status: 'pending',
      overrideTitle: 'Late',
      id: `t1@${FIRST + 2880}`,
    },
  ]);
});

test.each([
  [
    [{ occurrenceAt: [FIRST, 0], status: [2, 0] }],
    'History 1 ("t1"): "occurrenceAt.1" must be above 0',
  ],
  [[{ occurrenceAt: [FIRST, 1e15], status: [2, 0] }], '"occurrenceAt.1" must be a step'],
  [[{ occurrenceAt: [FIRST, 1], status: [2] }], '"status.1" must be a step'],
  [[{ occurrenceAt: [FIRST], status: [9] }], '"status.0" must be a step'],
  [[{ occurrenceAt: [FIRST], status: [2, 0] }], '"status" must be a list no longer'],
  [[{ occurrenceAt: [FIRST], status: [0], overrideTitle: ['x'.repeat(101)] }], '"overrideTitle.0"'],
  [[{ taskId: 't2', occurrenceAt: [] }], 'the id of a task in the file'],
  [[{ occurrenceAt: [] }, { occurrenceAt: [] }], 'the id of a task with no other history'],
])('bad packed history is refused with its cause (%#)', async (history, cause) => {
  await expect(read(packed(...history))).rejects.toThrow(cause);
});

test('a long file reports rising progress, and waits for each report', async () => {
  const tasks = Array.from({ length: 1999 }, (_, n) => ({ ...TASK, id: `t${n}` }));
  const fractions = [];
  await readBackup(fileWith({ tasks }), NOW, async (fraction) => {
    await new Promise(setImmediate);
    fractions.push(fraction);
  });
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});
