import { SWATCHES } from '@Constants/swatches';
import { analyticsOf, rateOf } from '@Planner/queries/analytics';
import { dayText, wallText } from '@Planner/time/text';

import { wall, zoneNamed } from '../support/time';
import { openWorld } from '../support/world';

const [RED, ORANGE, GOLD] = SWATCHES.map(({ colour }) => colour);

const statsOf = (world, periodDays = 7) =>
  analyticsOf(world.state.taskIndex, periodDays, world.clock.now());

/** The days that have one of that outcome, once for each. */
const daysWith = (world, outcome) =>
  statsOf(world, 30).days.flatMap((each) => each[outcome].map(() => dayText(each.day)));

async function tick(world, dueAt, at = dueAt) {
  world.jumpTo(at);
  await world.planner.markDone(world.refAt(dueAt));
}

const march = (date, time = '08:00') => `2027-03-${String(date).padStart(2, '0')}T${time}`;

/** A daily 08:00 task from 1 March, ticked on time on these days of March. */
async function dailyDoneOn(dates, now) {
  const world = await openWorld(march(1, '07:00'));
  await world.add('Eye drops', march(1), { repeat: 'daily' });
  for (const date of dates) await tick(world, march(date));
  world.jumpTo(now);
  return world;
}

describe('the period', () => {
  test.each([
    [7, '2027-03-04'],
    [30, '2027-02-09'],
  ])('of %i days runs from %s to today', async (periodDays, first) => {
    const days = statsOf(await dailyDoneOn([1], march(10)), periodDays).days;
    expect([days.length, dayText(days[0].day), dayText(days.at(-1).day)]).toEqual([
      periodDays,
      first,
      '2027-03-10',
    ]);
  });

  test('leaves earlier outcomes to the period before', async () => {
    const stats = statsOf(await dailyDoneOn([2, 3, 4], march(10, '07:00')));
    expect(stats).toMatchObject({ done: 1, missed: 4, before: { done: 2, missed: 1 } });
  });
});

describe('the rate', () => {
  test('leaves out skipped and still-open occurrences', async () => {
    const world = await dailyDoneOn([1], march(5, '07:00'));
    await world.planner.remove(world.refAt(march(2)), 'occurrence');
    expect(rateOf(statsOf(world))).toBe(50);
    expect(daysWith(world, 'missed')).toEqual(['2027-03-03']);
    expect(daysWith(world, 'open')).toEqual(['2027-03-04', '2027-03-05']);
    await world.planner.undo();
  });

  test.each([
    [0, 0, null],
    [2, 1, 67],
    [5, 0, 100],
    [0, 5, 0],
    [999, 1, 99],
    [1, 999, 1],
  ])('of %i done and %i missed is %s', (done, missed, rate) => {
    expect(rateOf({ done, missed })).toBe(rate);
  });
});

describe('a miss', () => {
  test('needs more than 24 h, and counts on its due day', async () => {
    const world = await dailyDoneOn([1], march(3));
    expect(daysWith(world, 'missed')).toEqual([]);
    world.jumpTo(march(3, '08:01'));
    expect(daysWith(world, 'missed')).toEqual(['2027-03-02']);
  });

  test('comes 24 h after an ignored snooze', async () => {
    const world = await dailyDoneOn([1], march(2, '09:00'));
    await world.planner.snooze(world.refAt(march(2)));
    world.jumpTo(march(3, '09:10'));
    expect(daysWith(world, 'missed')).toEqual([]);
    world.jumpTo(march(3, '09:11'));
    expect(daysWith(world, 'missed')).toEqual(['2027-03-02']);
  });

  test('of a moved occurrence counts on its new day', async () => {
    const world = await openWorld(march(1, '07:00'));
    await world.add('Bins', march(2), { repeat: 'weekly' });
    await world.edit(world.refAt(march(2)), 'occurrence', { startAt: wall(march(4)) });
    world.jumpTo(march(7));
    expect(daysWith(world, 'missed')).toEqual(['2027-03-04']);
  });
});

describe('a Done', () => {
  test.each([
    ['none', 'on time', march(5), '2027-03-05'],
    ['none', 'before its day', march(3, '23:59'), '2027-03-03'],
    ['none', '24 h late', march(6), '2027-03-05'],
    ['none', 'more than 24 h late', march(6, '08:01'), '2027-03-06'],
    ['weekly', 'days late', march(9), '2027-03-05'],
  ])('with repeat %s, ticked %s, counts once', async (repeat, _, tickedAt, countsOn) => {
    const world = await openWorld(march(1));
    await world.add('Pay rent', march(5), { repeat });
    await tick(world, march(5), tickedAt);
    expect(daysWith(world, 'done')).toEqual([countsOn]);
    world.jumpTo(march(11));
    expect([daysWith(world, 'done'), daysWith(world, 'missed')]).toEqual([[countsOn], []]);
  });

  test('for a task months away counts today', async () => {
    const world = await openWorld(march(1));
    await world.add('Renew passport', '2027-09-01T09:00');
    await tick(world, '2027-09-01T09:00', march(2));
    expect(statsOf(world)).toMatchObject({ done: 1, streak: 1 });
  });

  test('ticked early keeps its day in another zone', async () => {
    const world = await openWorld(march(1));
    await world.add('Pay rent', march(5));
    await tick(world, march(5), march(3, '01:00'));
    world.clock.zone = zoneNamed('America/New_York');
    world.jumpTo(march(4));
    expect(daysWith(world, 'done')).toEqual(['2027-03-03']);
  });
});

describe('the streak', () => {
  test.each([
    ['counts today once it has a Done', [1, 2, 3], march(3, '09:00'), 3],
    ['is kept while today has nothing', [1, 2], march(3, '23:59'), 2],
    ['starts again after a miss', [1, 3, 4], march(4, '09:00'), 2],
    ['is kept while yesterday can still be done', [1, 2], march(4, '07:00'), 2],
    ['is broken once yesterday is missed', [1, 2], march(4, '08:01'), 0],
  ])('%s', async (_, dates, now, streak) => {
    expect(statsOf(await dailyDoneOn(dates, now)).streak).toBe(streak);
  });

  test('is broken by a day with both a Done and a miss', async () => {
    const world = await dailyDoneOn([1, 2, 3, 4], march(4, '09:00'));
    await world.add('Ring surgery', march(2, '12:00'));
    expect(statsOf(world).streak).toBe(2);
  });

  test('is the same in both periods, however far back it reaches', async () => {
    const world = await openWorld('2027-01-01T07:00');
    await world.add('Eye drops', '2027-01-01T08:00', { repeat: 'daily' });
    for (const { dueAt } of world.occurrencesOn('2027-01-01', 150))
      await tick(world, wallText(dueAt));
    expect([statsOf(world, 7).streak, statsOf(world, 30).streak]).toEqual([150, 150]);
  });
});

describe('the empty state', () => {
  test('stays while occurrences are only open, or from before the task was made', async () => {
    const world = await openWorld(march(10, '07:00'));
    expect(statsOf(world)).toBeNull();
    await world.add('Eye drops', march(1), { repeat: 'daily' });
    world.jumpTo(march(11));
    expect(statsOf(world)).toBeNull();
  });

  test.each(['done', 'missed'])('does not come back a year after one was %s', async (outcome) => {
    const world = await openWorld(march(1));
    await world.add('Pay rent', march(2));
    if (outcome === 'done') await tick(world, march(2));
    world.jumpTo('2028-03-01T08:00');
    expect(statsOf(world, 30)).toMatchObject({ done: 0, missed: 0, streak: 0, colours: [] });
  });
});

test('colours come busiest first, and a split series is one task', async () => {
  const world = await openWorld(march(1, '07:00'));
  await world.add('Pay rent', march(1, '12:00'), { colour: RED });
  await world.add('Dentist', march(5, '12:00'), { colour: ORANGE });
  await world.add('Eye drops', march(1), { repeat: 'daily', colour: GOLD });
  await tick(world, march(1));
  await world.edit(world.refAt(march(3)), 'future', { startAt: wall(march(3, '08:30')) });
  world.jumpTo(march(5, '07:00'));
  expect(statsOf(world).colours).toEqual([
    { colour: GOLD, done: 1, missed: 2, taskCount: 1 },
    { colour: RED, done: 0, missed: 1, taskCount: 1 },
    { colour: ORANGE, done: 0, missed: 0, taskCount: 1 },
  ]);
});

test('the three most missed come by count and then latest first, each on its last miss', async () => {
  const world = await openWorld(march(1, '07:00'));
  await world.add('Eye drops', march(1), { repeat: 'daily', repeatUntil: '2027-03-02' });
  for (const date of [3, 4, 5]) await world.add(`Errand ${date}`, march(date));
  world.jumpTo(march(7));
  expect(
    statsOf(world).mostMissed.map((each) => [each.count, world.describe(each.latest)]),
  ).toEqual([
    [2, '2027-03-02T08:00 Eye drops missed'],
    [1, '2027-03-05T08:00 Errand 5 missed'],
    [1, '2027-03-04T08:00 Errand 4 missed'],
  ]);
});
