import fc from 'fast-check';

import { withColourName } from '@Planner/editing/colourNames';
import { clueOf, search, searchEntries } from '@Planner/queries/search';

import { play, RUNS, tangledHistories } from '../support/histories';
import { openWorld } from '../support/world';

const ORANGE = '#DF7805';
const GREEN = '#0AA804';
const NAMES = { [ORANGE]: 'École' };

const entriesOf = (world) => searchEntries(world.state.taskIndex, world.clock.now());
const titles = (world, query) =>
  search(entriesOf(world), query, NAMES).map(({ task }) => task.title);

test('with nothing typed: upcoming by date, repeating by title, then finished, latest first', async () => {
  const world = await openWorld('2027-01-01T06:00');
  await world.add('Forgotten', '2027-01-02T09:00');
  await world.add('Later', '2027-03-01T09:00');
  await world.add('Soon', '2027-01-07T09:00');
  await world.add('Walk', '2027-01-01T09:00', { repeat: 'daily' });
  await world.add('bins', '2027-01-01T20:00', { repeat: 'weekly' });
  await world.add('Course', '2027-01-01T08:00', { repeat: 'daily', repeatUntil: '2027-01-04' });
  await world.add('Jab', '2027-01-03T09:00');
  await world.planner.markDone(world.refAt('2027-01-03T09:00', 'Jab'));
  world.jumpTo('2027-01-06T10:20');
  expect(entriesOf(world).map(({ task, group }) => `${group} ${task.title}`)).toEqual([
    'upcoming Soon',
    'upcoming Later',
    'upcoming Forgotten',
    'repeating bins',
    'repeating Walk',
    'finished Course',
    'finished Jab',
  ]);
});

test.each([
  ['Café with Zoë', 'CAFE zoe'],
  ['Cafe', 'café'],
  ['Cafe\u0301', 'café'],
  ['Straße fegen', 'strasse'],
  ['Søren in Łódź', 'lodz soren'],
  ['İzmir', 'izmir'],
  ['Οδός', 'οδοσ'],
  ['Mum’s birthday', "mum's"],
  ['Pay £5 (a+b)', '(a+b'],
  ['買い物', '買'],
])('%s is found by %s', async (title, query) => {
  const world = await openWorld('2027-01-06T10:20');
  await world.add(title, '2027-01-07T09:00');
  await world.add('Other', '2027-01-07T09:00');
  expect(titles(world, query)).toEqual([title]);
});

test('titles come before notes, and a colour is found by the start of either name', async () => {
  const world = await openWorld('2027-01-06T10:20');
  await world.add('Shop', '2027-01-07T09:00', {
    notes: 'eggs and milk and a new\nwater filter',
    colour: GREEN,
  });
  await world.add('Filter', '2027-01-08T09:00', { colour: ORANGE });
  expect(titles(world, 'filter')).toEqual(['Filter', 'Shop']);
  expect(clueOf(entriesOf(world)[0], 'filter')).toEqual({ notes: '…a new water filter' });
  expect(
    ['eco', '#ecole', 'orange', 'ecole filt'].flatMap((query) => titles(world, query)),
  ).toEqual(Array(4).fill('Filter'));
  expect(titles(world, 'reen')).toEqual([]);
});

test('a split series is one result, found by any of its titles without reading its history', async () => {
  const world = await openWorld('2027-01-04T06:00');
  await world.add('Swim', '2027-01-04T07:00', { repeat: 'weekly' });
  await world.edit(world.refAt('2027-01-11T07:00'), 'occurrence', { title: 'Gala' });
  await world.edit(world.refAt('2027-01-25T07:00'), 'future', { title: 'Lengths' });
  world.jumpTo('2029-01-01T12:00');
  await world.launch();
  const read = jest.spyOn(world.keyValue, 'getString');
  expect(['', 'swim', 'gala', 'len'].flatMap((query) => titles(world, query))).toEqual(
    Array(4).fill('Lengths'),
  );
  expect(read).not.toHaveBeenCalled();
  expect(clueOf(entriesOf(world)[0], 'swim')).toEqual({ otherTitle: 'Swim' });
});

test(
  'after any history, every series is listed exactly once',
  () =>
    fc.assert(
      fc.asyncProperty(tangledHistories(), async (history) => {
        const world = await play(history);
        const series = new Set(world.state.taskIndex.all().map(({ task }) => task.seriesId));
        expect(
          entriesOf(world)
            .map(({ task }) => task.seriesId)
            .sort(),
        ).toEqual([...series].sort());
      }),
      { numRuns: RUNS / 4 },
    ),
  RUNS * 500,
);

test.each([
  [GREEN, '  #Side   jobs ', { names: { ...NAMES, [GREEN]: 'Side jobs' } }],
  [ORANGE, ' \u200B', { names: {} }],
  [ORANGE, 'ecole', { names: { [ORANGE]: 'ecole' } }],
  [GREEN, 'ecole', { problem: 'The orange swatch has that name' }],
  [GREEN, 'Red', { problem: 'The red swatch has that name' }],
  [GREEN, 'x'.repeat(21), { problem: 'A name can have up to 20 characters' }],
])('naming %s "%s" gives %j', (colour, text, expected) => {
  expect(withColourName(NAMES, colour, text)).toEqual(expected);
});
