import { alarmPlanOf } from '@Planner/reminders/alarmPlan';
import { alertTitle } from '@Planner/reminders/alertTitle';
import { planWindow, withToday } from '@Planner/reminders/planWindow';
import { createFormats } from '@Planner/text/formats';
import { RingEngine } from '@Services/Alarms/shared/RingEngine';
import { readMemory } from '@Services/Alarms/web/ringMemory';

import { moment, wall } from '../support/time';
import { memoryStore, openWorld } from '../support/world';

const HOURLY = {
  frequency: 'daily',
  interval: 1,
  times: Array.from({ length: 24 }, (_, hour) => hour * 60),
  end: null,
};

async function planOf(startAt, fields, window) {
  const world = await openWorld('2027-01-06T10:20');
  const id = await world.add('Drops', startAt, fields);
  return { world, plan: alarmPlanOf(world.state.taskIndex.get(id), world.clock.now(), window) };
}

describe('the size of a plan', () => {
  test('24 times a day with three early alerts is one list of times, shared by four groups', async () => {
    const fields = { recurrence: HOURLY, earlyAlerts: [5, 30, 40_320] };
    const { world, plan } = await planOf('2027-01-06T11:00', fields);
    expect(plan.groups.map(({ shared }) => shared.leadMinutes)).toEqual([0, 5, 30, 40_320]);
    expect(new Set(plan.groups.map(({ occurrences }) => occurrences)).size).toBe(1);
    expect(plan.groups[0].occurrences.length).toBeLessThan(24 * 430);
    expect(plan.groups[0].occurrences.at(-1) - 40_320).toBeGreaterThan(wall('2028-01-07T00:00'));
    await world.runTo('2027-01-07T10:20');
    expect(world.rings).toHaveLength(24 * 4);
  });

  test('a rule from 1900 holds no more than one from today', async () => {
    const [old, fresh] = [
      await planOf('1900-01-01T11:00', { repeat: 'daily' }),
      await planOf('2027-01-06T11:00', { repeat: 'daily' }),
    ];
    expect(old.plan.groups).toEqual(fresh.plan.groups);
  });

  test('days far apart do not fill in the years between', async () => {
    const window = planWindow([moment('2027-01-06T10:20').day, moment('2127-01-06T10:20').day]);
    const { plan } = await planOf('2027-01-06T11:00', { repeat: 'daily' }, window);
    expect(plan.groups[0].occurrences.length).toBeLessThan(2 * 400);
  });

  test('a browser plans only the present four weeks', async () => {
    const window = planWindow([moment('2027-01-06T10:20').day], 0);
    const { plan } = await planOf('2027-01-06T11:00', { repeat: 'daily' }, window);
    expect(plan.groups[0].occurrences.length).toBeLessThanOrEqual(32);
  });
});

test.each([
  ['daily use keeps only today', [100, 101, 103], [103]],
  ['a leap keeps the day before it', [100, 500], [100, 500]],
  ['and still does the next day', [100, 500, 501], [100, 501]],
  ['until the new date has run for a week', [100, 500, 502, 504, 506, 507], [507]],
  ['two earlier days are the most', [100, 200, 300, 400], [200, 300, 400]],
])('the days that may be true: %s', (_, runs, days) => {
  expect(runs.reduce(withToday, undefined).days).toEqual(days);
});

test.each([
  ['2027-01-06T14:00', 'In 30 min'],
  ['2027-01-06T13:30', 'In 1 hour'],
  ['2027-01-06T12:50', 'In 1 h 40 min'],
  ['2027-01-05T14:30', 'In 1 day'],
  ['2027-01-03T15:00', 'In 3 days'],
  ['2026-12-23T14:30', 'In 2 weeks'],
])('an early alert at %s says "%s"', (now, words) => {
  const ring = { kind: 'early', title: 'Dentist', dueAt: wall('2027-01-06T14:30') };
  const formats = createFormats({ tag: 'en-GB', uses24Hours: true });
  expect(alertTitle(ring, formats, moment(now))).toBe(`${words}: Dentist, 14:30`);
});

test('a test alarm is reported while it is to come, also after a snooze', async () => {
  const world = await openWorld('2027-01-06T10:20');
  await world.planner.sendTest();
  expect(world.state.testAlarmAt).toBe(world.clock.instant + 10_000);
  await world.launch();
  expect(world.state.testAlarmAt).toBe(world.clock.instant + 10_000);
  await world.runTo('2027-01-06T10:21');
  expect(world.state.testAlarmAt).toBeNull();
  await world.device.answer(world.rings[0], 'snooze');
  await world.planner.catchUp();
  expect(world.state.testAlarmAt).toBe(world.clock.instant + 600_000);
});

test('Reschedule all has the platform arm again, and sends every plan again', async () => {
  const { world, plan } = await planOf('2027-01-06T11:00', { repeat: 'daily' });
  const [rearm, replacePlans] = ['rearm', 'replacePlans'].map((name) =>
    jest.spyOn(world.device, name),
  );
  await world.planner.rescheduleAll();
  expect(rearm).toHaveBeenCalledTimes(1);
  expect(replacePlans.mock.calls).toEqual([[[plan], []]]);
});

describe("the browser's memory", () => {
  const read = (text) => readMemory(memoryStore([['memory', text]]));

  test('from release 1.0.0 keeps its card, and rings nothing again', async () => {
    const { world, plan } = await planOf('2027-01-06T11:00', { notes: 'Left eye' });
    const [at, now] = [wall('2027-01-06T11:00'), moment('2027-01-06T11:05')];
    const { taskId } = plan;
    const alert = { taskId, occurrenceAt: at, dueAt: at, snoozedUntil: null, title: 'Drops' };
    const engine = new RingEngine(
      read(
        JSON.stringify({
          rung: [[`${taskId}|${at}|${at}|`, now.instant]],
          shown: [{ ...alert, colour: '#7C81E9', fullScreen: false, shownAt: world.clock.instant }],
        }),
      ),
    );
    engine.replace([plan], [], now);
    expect(engine.step(now)).toEqual([]);
    expect(engine.shown).toMatchObject([{ ...alert, kind: 'due', notes: 'Left eye' }]);
  });

  test.each(['', 'null', '{"rung":7}', '{"alerts":[7]}'])('damaged as %j is empty', (text) => {
    expect(read(text)).toEqual({});
  });

  test("keeps none of a deleted task's words", async () => {
    const { world } = await planOf('2027-01-06T11:00', { notes: 'Left eye' });
    await world.runTo('2027-01-06T11:00');
    await world.planner.remove(world.rings[0], 'task');
    expect(JSON.stringify(world.device.engine.memory())).not.toMatch(/Drops|Left eye/);
  });
});
