import { wall } from '../support/time';
import { describeOn } from './support/phoneWorld';
import { Year } from './support/Year';

const times = (count, ...events) => Array(count).fill(events).flat();

const UPSETS = ['reboot', 'switchOff', 'fly', 'clockForward', 'clockBack', 'wrongClock'];
const ON_NOTIFICATIONS = [...times(6, 'done'), ...times(3, 'snooze', 'swipe'), 'hour', 'tap'];
const IN_THE_APP = [
  ...times(2, 'open', 'tickEarly', 'skip', 'move', 'retime', 'rename', 'dieMidAnswer', 'add'),
  ...times(8, 'close'),
  ...times(2, 'tickShown'),
  'openUnderWrongClock',
  'deleteTask',
  'changeSnoozeLength',
];
const EVERYTHING = [...UPSETS, ...ON_NOTIFICATIONS, ...IN_THE_APP];
const NO_FAULTS = { lost: [], twice: [], offTime: [], unasked: [] };

async function withMixedTasks(platform) {
  const year = await Year.begin(platform);
  for (let count = 0; count < 70; count++) await year.add();
  await year.close();
  return year;
}

/** `SHOW_YEAR=1` prints the figures that docs/alarms.md gives. */
function show(year, faults) {
  if (!process.env.SHOW_YEAR) return;
  const sizes = Object.entries(faults).map(([name, rings]) => `${name} ${rings.length}`);
  const figures = `due ${year.promises.due.size}, ${sizes.join(', ')}`;
  process.stdout.write(`${expect.getState().currentTestName}: ${figures}\n`);
}

async function live(year, events, options) {
  const faults = await year.live(events, options);
  show(year, faults);
  expect(Object.keys(year.counts).sort()).toEqual([...new Set(events)].sort());
  expect(year.promises.due.size).toBeGreaterThan(1000);
  return faults;
}

for (const platform of ['memory', 'android']) {
  describeOn(platform)(`a year on ${platform}`, () => {
    test('70 mixed tasks, with everything that can happen', async () => {
      expect(await live(await withMixedTasks(platform), EVERYTHING)).toEqual(NO_FAULTS);
    });

    test('the app is never opened again', async () => {
      const year = await withMixedTasks(platform);
      const events = [...UPSETS, ...ON_NOTIFICATIONS];
      expect(await live(year, events, { longestGapHours: 48 })).toEqual(NO_FAULTS);
    });

    test('60 weekly tasks on one minute', async () => {
      const year = await Year.begin(platform);
      for (let count = 0; count < 60; count++) await year.add(wall('2027-01-10T01:30'), 'weekly');
      const events = [...UPSETS, ...ON_NOTIFICATIONS, 'open', 'close', 'dieMidAnswer'];
      expect(await live(year, events, { longestGapHours: 72 })).toEqual(NO_FAULTS);
    });
  });
}

describeOn('android')('memory and android', () => {
  test('ring and show the same through wrong clocks, long absences and denials', async () => {
    const events = [...EVERYTHING, 'clockLeap', 'switchOffForDays', 'deny', ...times(4, 'allow')];
    const outcomeOn = async (platform) => {
      const year = await withMixedTasks(platform);
      await year.live(events, { days: 90 });
      await year.allow();
      const lineOf = ({ shownAt, title, dueAt, takesScreen }) =>
        [shownAt, title, dueAt, takesScreen].join();
      // The bridge cannot see a ring repeated at the very same instant, as after a leap back.
      const lines = (alerts) => [...new Set(alerts.map(lineOf))].sort();
      return [lines(year.world.rings), lines(await year.world.phone.shown())];
    };
    const expected = await outcomeOn('memory');
    expect(expected[0].length).toBeGreaterThan(500);
    expect(await outcomeOn('android')).toEqual(expected);
  });
});
