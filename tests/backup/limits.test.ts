import { DEFAULT_SETTINGS } from '@Constants/defaults';
import { blankState } from '@Planner/occurrences/states';
import { TaskIndex } from '@Planner/tasks/TaskIndex';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';
import { refuseIfTooLarge } from '@Services/Transfer/fileTypes';
import { readFile } from '@Services/Transfer/readFile';

import { draft, openWorld } from '../support/world';
import { fileWith, fixture, NOW, read, TASK } from './files';

const OPENING = '{"format":"personal-planner-reminders","version":2,"tasks":';
const readBytes = (bytes) =>
  readFile(bytes, { taskIndex: new TaskIndex(), settings: DEFAULT_SETTINGS, now: NOW });

const guitar = Buffer.from(fixture('backup-v1.json'));

test.each([
  [
    'a photo',
    [0xff, 0xd8, 0xff, 0xe0, 0, 0x10],
    'This is not a backup or a calendar file',
    /\.ics/,
  ],
  ["another app's JSON", '{"lists": [', 'This is not a backup or a calendar file', /\.json/],
  [
    'UTF-16',
    Buffer.from('\uFEFF{}', 'utf16le'),
    'This is not a backup or a calendar file',
    /UTF-16/,
  ],
  [
    'a backup cut inside an emoji',
    guitar.subarray(0, guitar.indexOf('🎸') + 2),
    'This backup is incomplete',
    /cut short/,
  ],
  [
    'half a calendar',
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1',
    'This calendar file is incomplete',
    /cut short/,
  ],
])('%s is refused in plain words, with the detail apart', async (_, content, headline, detail) => {
  await expect(readBytes(Buffer.from(content))).rejects.toMatchObject({
    headline,
    detail: expect.stringMatching(detail),
  });
});

test.each([
  [`{${Array.from({ length: 20_000 }, (_, n) => `"k${n}":0`)}`, '10,000 different field names'],
  ['['.repeat(100), '32 levels of nesting'],
  [`[${'{},'.repeat(1_000_000)}`, '1,000,000 records and lists'],
  [`[${'0,'.repeat(30_000)}0],"history":[],"settings":{}}`, '30,000 tasks'],
])('a file past a limit is refused before its records are read (%#)', async (rest, limit) => {
  await expect(read(OPENING + rest)).rejects.toThrow(`The limit is ${limit}.`);
});

test('brackets and escaped quotes inside text count toward no limit', async () => {
  const notes = `\\"${'['.repeat(100)}\\`;
  expect((await read(fileWith({ task: { notes } }))).tasks[0].notes).toBe(notes);
});

test('a file of over 80 MB is refused', () => {
  expect(() => refuseIfTooLarge(80 * 2 ** 20 + 1)).toThrow('The limit is 80 MB.');
});

const HOURLY = {
  frequency: 'daily',
  interval: 1,
  times: Array.from({ length: 24 }, (_, hour) => hour * 60),
  end: null,
};

test('tasks whose alarm plans would not fit in memory are refused, by an import and by Save', async () => {
  const recurrence = {
    frequency: 'daily',
    times: HOURLY.times.map((at) => `${String(at / 60).padStart(2, '0')}:00`),
  };
  const file = (length) =>
    fileWith({
      version: 2,
      tasks: Array.from({ length }, (_, n) => ({
        ...TASK,
        id: `t${n}`,
        recurrence,
        earlyAlerts: [5, 10, 15],
      })),
    });
  await expect(read(file(114))).rejects.toThrow('The limit is 4,000,000 alarms a year.');

  const world = await openWorld('2027-01-06T10:20');
  // Plans are not made for tasks that start years from now, which keeps this quick.
  const contents = await read(file(113).replaceAll('2027-01-31', '2040-01-31'));
  await world.planner.replaceAll({ ...contents, states: [] });
  const more = draft('More', '2040-01-31T00:00', { recurrence: HOURLY, earlyAlerts: [5, 10, 15] });
  expect(() => world.planner.save(more)).toThrow('Planner holds up to 4,000,000 alarms a year');
  await world.add('Small', '2027-01-07T09:00');
  expect(world.state.taskIndex.size).toBe(114);
});

test('ten years of daily ticks take under 25 bytes each, and come back the same', async () => {
  const contents = await read(fileWith({ task: { repeat: 'daily' } }));
  const [{ id, startAt }] = contents.tasks;
  const states = Array.from({ length: 3650 }, (_, n) => {
    const occurrenceAt = startAt + n * 1440;
    const tick = {
      completedAt: (occurrenceAt + (n % 50)) * 60_000 + n,
      completedLocal: occurrenceAt + (n % 50),
    };
    return { ...blankState({ taskId: id, occurrenceAt }), status: 'done', ...tick };
  });
  const text = writeBackup({ ...contents, states }, NOW);
  expect(text.length / states.length).toBeLessThan(25);
  expect((await read(text)).states).toEqual(states);
});
