import { previewSave } from '@Planner/editing/preview';
import { draftOf } from '@Planner/editing/singleEdits';
import { skippingUntil } from '@Planner/editing/skipping';
import { findOccurrence } from '@Planner/occurrences';
import { simpleSchedule } from '@Planner/recurrence';
import { wallText } from '@Planner/time/text';
import { toWall } from '@Planner/time/zone';

import { day, wall } from '../support/time';
import { changedDraft, openWorld } from '../support/world';

let world;
const jan = (time) => `2027-01-${time}`;
const at = (time) => world.refAt(jan(time));
const lines = (from, dayCount) =>
  world.linesOn(jan(from), dayCount).map((line) => line.slice(5).replace(' upcoming', ''));

/** Saves, having checked that the preview promised the ring that is then armed. */
async function edit(time, scope, fields = {}) {
  const { taskIndex } = world.state;
  const ref = typeof time === 'string' ? at(time) : time;
  const draft = changedDraft(draftOf(taskIndex, findOccurrence(taskIndex, ref)), fields);
  const preview = previewSave(taskIndex, draft, { ref, scope }, world.clock.now());
  const saved = world.planner.save(draft, { ref, scope });
  await saved.armed;
  expect([saved.nextRing, saved.schedule]).toEqual([preview.nextRing, preview.schedule]);
  return {
    ...preview,
    ringsAt: preview.nextRing && wallText(toWall(preview.nextRing, world.clock.zone)),
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  world = await openWorld(jan('06T10:20'));
});

describe('a weekly task on Thursday at 09:00', () => {
  beforeEach(() => world.add('Bins', jan('07T09:00'), { repeat: 'weekly' }));

  test.each([
    ['time', { startAt: wall(jan('21T11:00')) }, ['01-21T11:00 Bins', '01-28T11:00 Bins']],
    ['day', { startAt: wall(jan('22T09:00')) }, ['01-22T09:00 Bins', '01-29T09:00 Bins']],
    ['earlier day', { startAt: wall(jan('20T09:00')) }, ['01-20T09:00 Bins', '01-27T09:00 Bins']],
    ['title', { title: 'Glass' }, ['01-21T09:00 Glass', '01-28T09:00 Glass']],
  ])('follows a %s that was first saved for one occurrence', async (_, fields, expected) => {
    const ref = at('21T09:00');
    await edit(ref, 'occurrence', fields);
    expect(await edit(ref, 'future')).toMatchObject({ changesNothing: false, droppedCount: 0 });
    expect(lines('14', 17)).toEqual(['01-14T09:00 Bins', ...expected]);
  });

  test.each(['occurrence', 'future'])('knows when saving %s changes nothing', async (scope) => {
    world.keyValue.written.length = 0;
    expect(await edit('14T09:00', scope)).toMatchObject({
      changesNothing: true,
      ringsAt: jan('14T09:00'),
    });
    expect(world.keyValue.written).toEqual([]);
  });

  test('reopens a ticked occurrence that is moved, and rings it', async () => {
    await world.planner.markDone(at('07T09:00'));
    const { ringsAt } = await edit('07T09:00', 'occurrence', { startAt: wall(jan('09T09:00')) });
    expect([ringsAt, lines('07', 4)]).toEqual([jan('09T09:00'), ['01-09T09:00 Bins']]);
    expect(world.armedLines()[0]).toBe('2027-01-09T09:00 Bins');
  });

  test("keeps a later part's details when an end, a time or a day is changed from before it", async () => {
    const later = { title: 'Glass', notes: 'Blue box', colour: '#FD4E43' };
    await edit('28T09:00', 'future', later);
    await edit('07T09:00', 'future', { repeatUntil: day('2027-02-05') });
    await edit('14T09:00', 'future', { startAt: wall(jan('14T10:00')) });
    await edit('21T10:00', 'future', { startAt: wall(jan('22T10:00')) });
    expect(lines('07', 60)).toEqual([
      '01-07T09:00 Bins',
      '01-14T10:00 Bins',
      '01-22T10:00 Bins',
      '01-29T10:00 Glass',
      '02-05T10:00 Glass',
    ]);
    expect(world.occurrencesOn('2027-02-05')[0].task).toMatchObject(later);
  });

  test("keeps a later part's time when only the day changes", async () => {
    await edit('21T09:00', 'future', { startAt: wall(jan('21T18:00')) });
    await edit('14T09:00', 'future', { startAt: wall(jan('15T09:00')) });
    expect(lines('14', 10)).toEqual(['01-15T09:00 Bins', '01-22T18:00 Bins']);
  });

  test('counts the later moves, renames and skips that a new weekday drops', async () => {
    await edit('14T09:00', 'occurrence', { startAt: wall(jan('14T12:00')) });
    await edit('21T09:00', 'occurrence', { title: 'Glass' });
    await world.planner.dismiss(at('28T09:00'));
    expect(
      (await edit('07T09:00', 'future', { startAt: wall(jan('07T08:00')) })).droppedCount,
    ).toBe(0);
    expect(
      (await edit('07T08:00', 'future', { startAt: wall(jan('08T08:00')) })).droppedCount,
    ).toBe(3);
  });
});

test('an earlier date is honoured', async () => {
  await world.add('Walk', jan('06T20:00'), { repeat: 'daily' });
  const { ringsAt } = await edit('20T20:00', 'future', { startAt: wall(jan('10T09:00')) });
  expect([ringsAt, ...lines('09', 3)]).toEqual([
    jan('10T09:00'),
    '01-09T20:00 Walk',
    '01-10T09:00 Walk',
    '01-11T09:00 Walk',
  ]);
  expect(lines('20', 1)).toEqual(['01-20T09:00 Walk']);
});

test('the 28th, chosen in February for a task on the 31st, is the 28th', async () => {
  await world.add('Rent', jan('31T09:00'), { repeat: 'monthly' });
  await edit(
    world.refAt('2027-02-28T09:00'),
    'future',
    simpleSchedule(wall('2027-02-28T09:00'), 'monthly'),
  );
  expect(lines('31', 61)).toEqual(['01-31T09:00 Rent', '02-28T09:00 Rent', '03-28T09:00 Rent']);
});

describe('a daily course from 1 March, on 20 March', () => {
  beforeEach(async () => {
    await world.add('Pills', '2027-03-01T08:00', { repeat: 'daily' });
    world.jumpTo('2027-03-20T07:00');
    await world.planner.markDone(world.refAt('2027-03-12T08:00'));
  });
  const endOn = (date, from = '20') =>
    edit(world.refAt(`2027-03-${from}T08:00`), 'future', { repeatUntil: day(date) });

  test('ends on an earlier day, and keeps a later Done', async () => {
    expect((await endOn('2027-03-10')).ringsAt).toBeNull();
    expect(world.linesOn('2027-03-10', 30)).toEqual([
      '2027-03-10T08:00 Pills missed',
      '2027-03-12T08:00 Pills done',
    ]);
    expect(world.armedLines()).toEqual([]);
  });

  test('invents no misses when it is taken up again', async () => {
    await endOn('2027-03-10');
    await endOn('2027-03-21', '10');
    expect(world.linesOn('2027-03-13', 30).map((line) => line.slice(8, 10))).toEqual(['20', '21']);
  });

  test('cannot end before it began', async () => {
    await expect(endOn('2027-02-28')).rejects.toThrow('on or after the start date');
  });
});

describe('tablets at 08:00 and 20:30, six times', () => {
  const recurrence = { frequency: 'daily', interval: 1, times: [480, 1230], end: { count: 6 } };
  beforeEach(() => world.add('Tablets', jan('07T08:00'), { recurrence }));

  test('a new evening time leaves the mornings and the count, and carries a skip', async () => {
    await world.planner.dismiss(at('08T20:30'));
    const { schedule } = await edit('07T20:30', 'future', { startAt: wall(jan('07T21:00')) });
    expect(schedule.recurrence).toMatchObject({ times: [480, 1260], end: { count: 5 } });
    expect(lines('07', 9).map((line) => line.slice(3, 11))).toEqual([
      '07T08:00',
      '07T21:00',
      '08T08:00',
      '09T08:00',
      '09T21:00',
    ]);
  });

  test('has one overdue row, and each time is answered by itself', async () => {
    await world.runTo(jan('08T09:00'));
    expect(world.ringLines()).toHaveLength(3);
    await world.planner.markDone(at('07T20:30'));
    expect(world.agenda().overdue.map((row) => [world.describe(row), row.earlier])).toEqual([
      ['2027-01-08T08:00 Tablets overdue', 1],
    ]);
  });
});

describe('"Skip until…"', () => {
  let seriesId;
  const skipping = () => skippingUntil(world.state.taskIndex, seriesId, world.clock.now());
  beforeEach(async () => {
    seriesId = await world.add('Gym', jan('06T18:00'), { repeat: 'daily' });
    await world.planner.skipUntil(at('07T18:00'), day(jan('12')));
  });

  test('rings nothing and misses nothing up to the day, then goes on', async () => {
    expect(skipping()).toBe(day(jan('12')));
    await world.runTo(jan('13T19:00'));
    expect(world.ringLines()).toEqual(['2027-01-06T18:00 Gym', '2027-01-13T18:00 Gym']);
    expect([lines('07', 6), skipping()]).toEqual([[], null]);
  });

  test('taken back, it leaves the days that have passed skipped', async () => {
    await world.runTo(jan('09T12:00'));
    await world.planner.stopSkipping(at('13T18:00'));
    expect([lines('07', 4), skipping()]).toEqual([['01-09T18:00 Gym', '01-10T18:00 Gym'], null]);
  });

  test('holds through a new rule, and can be shortened', async () => {
    const recurrence = { frequency: 'daily', interval: 1, times: [420, 1080], end: null };
    expect((await edit('06T18:00', 'future', { recurrence })).droppedCount).toBe(0);
    expect(lines('07', 6)).toEqual([]);
    await world.planner.skipUntil(at('13T07:00'), day(jan('11')));
    expect(lines('07', 6)).toEqual(['01-12T07:00 Gym', '01-12T18:00 Gym']);
  });
});
