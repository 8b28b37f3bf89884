import { wall } from '../support/time';
import { describeOn } from './support/phoneWorld';
import { Year } from './support/Year';

const times = (count, ...events) => Array(count).fill(events).flat();

const EVERYTHING = [
  ...['reboot', 'switchOff', 'fly', 'clockForward', 'clockBack'],
  ...['wrongClock', 'openUnderWrongClock', 'deleteTask', 'changeSnoozeLength', 'hour', 'tap'],
  ...times(2, 'open', 'tickEarly', 'tickShown', 'skip', 'move', 'retime', 'rename', 'dieMidAnswer'),
  ...times(4, 'done', 'snooze', 'swipe', 'close'),
  'add',
];
const NO_FAULTS = { lost: [], twice: [], offTime: [], unasked: [], afterAnswer: [] };

const isFirstRing = (id) => !id.includes(' again ');

/** Ringing again is a finite run at fixed times on iOS, so it is held only to ending when answered. */
async function live(year, events, options) {
  const { promises, world } = year;
  const afterAnswer = [];
  const { onRing } = world.phone;
  world.phone.onRing = (ring) => {
    if (ring.againCount > 0 && !year.isClockWrong && !promises.find(ring)) afterAnswer.push(ring);
    onRing(ring);
  };
  const { lost, twice, offTime, unasked } = await year.live(events, options);
  const due = [...promises.due.keys()].filter(isFirstRing).length;
  const faults = {
    lost: lost.filter(isFirstRing),
    twice,
    offTime: offTime.filter(isFirstRing),
    unasked: unasked.filter(isFirstRing),
    afterAnswer,
  };
  if (process.env.SHOW_YEAR) {
    const sizes = Object.entries(faults).map(([name, rings]) => `${name} ${rings.length}`);
    const figures = `due ${due}, ${sizes.join(', ')}, summarised ${world.phone.summarisedCount}`;
    process.stdout.write(`${expect.getState().currentTestName}: ${figures}\n`);
  }
  expect(due).toBeGreaterThan(300);
  expect(world.phone.centre.mostPending).toBeLessThan(64);
  return faults;
}

describeOn('ios')('a year on ios', () => {
  test('someone who answers every reminder and never opens the app loses none', async () => {
    const year = await Year.begin('ios');
    const { world, promises } = year;
    world.phone.alarmKit.permission = 'granted';
    for (let count = 0; count < 10; count++) {
      await year.add(wall('2027-01-07T07:00') + year.below(900), 'daily');
    }
    await year.close();
    year.answerAll = async () => {
      for (const alert of world.phone.shown()) {
        const occurrence = promises.find(alert);
        const snoozes = year.dice.oneIn(10);
        if (snoozes) promises.snooze(occurrence, year.now.instant + 10 * 60_000);
        else promises.answer(occurrence);
        await world.press(alert, snoozes ? 'snooze' : 'done');
      }
    };
    expect(await live(year, ['answerAll'])).toEqual(NO_FAULTS);
  });

  test('with everything that can happen, nothing is lost if the app is opened when it asks', async () => {
    const year = await Year.begin('ios');
    const { world } = year;
    const { phone } = world;
    phone.centre.skipped = year.pick(['stays', 'dropped']);
    phone.alarmKit.permission = year.pick(['absent', 'granted']);
    for (let count = 0; count < 70; count++) await year.add();
    year.afterUpset = () => {
      year.isClockWrong = false;
      return world.launch();
    };

    const { wake } = phone;
    const { wrongClock } = year;
    year.wrongClock = (opensApp) => {
      year.isClockWrong = true;
      // A request dropped under a wrong clock that no refill saw looks like one that was cleared.
      return wrongClock.call(year, opensApp || phone.centre.skipped === 'dropped');
    };
    phone.wake = async () => {
      if (world.isOpen) await world.kill();
      await wake.call(phone);
      // An AlarmKit alarm that is ignored ends by itself.
      for (const { id } of phone.alarmKit.sounding()) phone.alarmKit.cancelSystemAlarm(id);
      if (phone.asksToOpen() && !year.isClockWrong) await world.launch();
    };
    const { lost, ...others } = await live(year, EVERYTHING, { longestGapHours: 48 });
    expect({ ...others, lost: [] }).toEqual(NO_FAULTS);
    // Past 20 late alarms, a summary stands for the rest.
    expect(lost.length).toBeLessThanOrEqual(phone.summarisedCount);
  });
});
