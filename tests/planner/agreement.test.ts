import fc from 'fast-check';

import { isCleared, occurrencesByDay, statusOf, titleOf } from '@Planner/occurrences';
import { analyticsOf } from '@Planner/queries/analytics';
import { agendaOf, agendaTasks } from '@Planner/queries/today';
import { inColours } from '@Planner/tasks/TaskIndex';
import { wallText } from '@Planner/time/text';

import { play, recordsOf, RUNS, tangledHistories } from '../support/histories';
import { naiveModel } from './naiveModel';

const PERIODS = [7, 30];

const lineOf = ({ task, at, dueAt, title, status, earlier = 0 }) =>
  `${wallText(dueAt)} ${title} ${status} +${earlier} (${task.id} at ${at})`;
const linesOf = (entries) => entries.map(lineOf);
const sortedLines = (entries) => linesOf(entries).sort();
const byColour = (a, b) => a.colour.localeCompare(b.colour);

/** What each screen reads, in the way that it reads it, as the model's entries. */
function screensOf(world) {
  const { taskIndex } = world.state;
  const now = world.clock.now();
  const entryOf = (each) => ({
    ...each,
    at: each.occurrenceAt,
    title: titleOf(each),
    status: statusOf(each, now),
  });
  const entriesOf = (occurrences) => occurrences.map(entryOf);
  return {
    calendar(firstDay, dayCount, colours) {
      const taskHistories = inColours(taskIndex.near(firstDay, firstDay + dayCount - 1), colours);
      return occurrencesByDay(taskHistories, firstDay, dayCount).map(entriesOf);
    },
    agenda(colours) {
      const agenda = agendaOf(inColours(agendaTasks(taskIndex, now), colours), now);
      return {
        overdue: entriesOf(agenda.overdue),
        today: entriesOf(agenda.today),
        upcoming: agenda.upcoming.map(entriesOf),
      };
    },
    analytics(periodDays) {
      const analytics = analyticsOf(taskIndex, periodDays, now);
      if (!analytics) return null;
      return {
        ...analytics,
        days: analytics.days.map(({ day, done, missed, open }) => ({
          day,
          done: entriesOf(done),
          missed: entriesOf(missed),
          open: entriesOf(open),
        })),
        mostMissed: analytics.mostMissed.map((each) => ({ ...each, latest: entryOf(each.latest) })),
      };
    },
  };
}

const modelOf = (world) => naiveModel(recordsOf(world), world.clock.instant, world.clock.zone.id);

/** No filter, and a filter on every other colour in use. */
const filtersOf = (world) => [
  [],
  world.state.taskIndex
    .coloursInUse()
    .sort()
    .filter((_, index) => index % 2 === 0),
];

/** Runs `check` after every step, at the end, and on the records as a new launch reads them. */
const holdsThroughout = (check) =>
  fc.assert(
    fc.asyncProperty(tangledHistories(), async (history) => {
      const world = await play(history, { afterStep: check });
      check(world);
      await world.launch();
      check(world);
    }),
    { numRuns: RUNS },
  );

function checkCalendar(world, screens, model) {
  const { day } = world.clock.now();
  const windows = [
    [day - 50, 42],
    [day - 8, 42],
    [day + 34, 7],
    [day, 1],
  ];
  for (const colours of filtersOf(world)) {
    const pagesOf = (source) =>
      windows.map(([first, count]) => source.calendar(first, count, colours).map(linesOf));
    expect(pagesOf(screens)).toEqual(pagesOf(model));
  }
}

function checkToday(world, screens, model) {
  for (const colours of filtersOf(world)) {
    const sectionsOf = (source) => {
      const { overdue, today, upcoming } = source.agenda(colours);
      return [sortedLines(overdue), linesOf(today), ...upcoming.map(linesOf)];
    };
    expect(sectionsOf(screens)).toEqual(sectionsOf(model));
    const times = screens.agenda(colours).overdue.map(({ dueAt }) => dueAt);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
  }
}

const figuresOf = (analytics) =>
  analytics && {
    totals: [analytics.done, analytics.missed, analytics.before, analytics.streak],
    colours: analytics.colours.toSorted(byColour),
    days: analytics.days.map(({ day, done, missed, open }) => [
      day,
      ...[done, missed, open].map(sortedLines),
    ]),
  };

function checkAnalytics(screens, model) {
  const missesOf = (series) => series.map(({ count, latest }) => `${count} ${lineOf(latest)}`);
  const countsOf = (series) => series.map(({ count }) => count);
  for (const periodDays of PERIODS) {
    const shown = screens.analytics(periodDays);
    const expected = model.analytics(periodDays);
    expect(figuresOf(shown)).toEqual(figuresOf(expected));
    if (!shown) continue;
    const highest = countsOf(expected.missedSeries).sort((a, b) => b - a);
    expect(countsOf(shown.mostMissed)).toEqual(highest.slice(0, 3));
    expect(missesOf(expected.missedSeries)).toEqual(
      expect.arrayContaining(missesOf(shown.mostMissed)),
    );
  }
}

test('Calendar, Today and Analytics agree with a day-by-day model after every step', () =>
  holdsThroughout((world) => {
    const [screens, model] = [screensOf(world), modelOf(world)];
    checkCalendar(world, screens, model);
    checkToday(world, screens, model);
    checkAnalytics(screens, model);
  }));

test('Calendar, Today and Analytics agree with each other after every step', () =>
  holdsThroughout((world) => {
    const screens = screensOf(world);
    const { day } = world.clock.now();
    const having = (entries, ...statuses) => entries.filter((e) => statuses.includes(e.status));
    const calendar = (first, count) => screens.calendar(first, count, []).flat();
    const { overdue, today, upcoming } = screens.agenda([]);

    const rows = [...overdue, ...today, ...upcoming.flat()];
    expect(new Set(rows.map(({ task, at }) => `${task.id} ${at}`)).size).toBe(rows.length);
    const notLate = having(calendar(day, 8), 'upcoming', 'snoozed', 'done');
    const fromToday = [...today, ...upcoming.flat()].filter(({ dueAt }) => dueAt >= day * 1440);
    expect(linesOf(fromToday)).toEqual(linesOf(notLate));

    const everything = calendar(day - 300, 500);
    expect(overdue.reduce((sum, row) => sum + 1 + row.earlier, 0)).toBe(
      having(everything, 'overdue', 'missed').filter((each) => !isCleared(each)).length,
    );

    const [week, month] = PERIODS.map(screens.analytics);
    expect(month === null).toBe(having(everything, 'done', 'missed').length === 0);
    if (!month) return;
    const inMonth = (list) => sortedLines(month.days.flatMap((each) => each[list]));
    expect(inMonth('missed')).toEqual(sortedLines(having(calendar(day - 29, 30), 'missed')));
    expect(sortedLines(everything)).toEqual(expect.arrayContaining(inMonth('done')));
    expect(new Set(inMonth('done')).size).toBe(month.done);
    expect([figuresOf(week).days, week.streak]).toEqual([
      figuresOf(month).days.slice(-7),
      month.streak,
    ]);
  }));
