import type { Heading, ListItem, Row } from '@Components/Occurrences/listItems';
import { UPCOMING_DAYS } from '@Constants/limits';
import { isDone, type Occurrence } from '@Planner/occurrences';
import { type Agenda, earlierThan, type OverdueRow, weekAhead } from '@Planner/queries/today';
import { repeatWords } from '@Planner/recurrence';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import type { Formats } from '@Planner/text/formats';
import { breakWords, dateWords, longDayWords } from '@Planner/text/wording';
import type { Moment } from '@Types/time';

import { askToClearOverdue } from './clearOverdue';

export interface Context {
  taskIndex: TaskIndex;
  now: Moment;
  formats: Formats;
  /** The sections whose Done rows show, and the series whose earlier days do. */
  unfolded: ReadonlySet<string>;
  onToggle: (name: string) => void;
}

function overdueItems(overdue: OverdueRow[], context: Context): ListItem[] {
  const { taskIndex, now, unfolded, onToggle } = context;
  if (overdue.length === 0) return [];
  const action = { label: 'Clear overdue', onPress: () => askToClearOverdue(overdue) };
  const rows = overdue.flatMap(({ earlier: count, ...latest }): Row[] => {
    if (count === 0) return [{ ...latest, isOverdueRow: true }];
    const isOpen = unfolded.has(latest.task.seriesId);
    const others = isOpen ? earlierThan(taskIndex, latest, now) : [];
    return [
      { ...latest, isOverdueRow: true, earlier: { count, isOpen, onToggle } },
      ...others.map((each) => ({ ...each, isOverdueRow: true, isEarlier: true })),
    ];
  });
  return [{ heading: 'Overdue', count: overdue.length, tone: 'danger', action }, ...rows];
}

/** A section with nothing in it has no heading. Its Done rows fold into one line at its end. */
function section(name: string, open: ListItem[], done: Row[], context: Context): ListItem[] {
  const count = open.filter((item) => 'task' in item).length + done.length;
  if (count === 0) return [];
  const isOpen = context.unfolded.has(name);
  const fold = { section: name, count: done.length, isOpen, onToggle: context.onToggle };
  return [
    { heading: name, count },
    ...open,
    ...(done.length > 0 ? [fold] : []),
    ...(isOpen ? done : []),
  ];
}

const under = (heading: string, rows: Row[]): (Heading | Row)[] =>
  rows.length > 0 ? [{ heading }, ...rows] : [];

function upcomingItems(agenda: Agenda, context: Context): ListItem[] {
  const { formats } = context;
  const { day } = agenda;
  const { days, routines, resting, done } = weekAhead(agenda);
  const breakOf = ({ task }: Occurrence) => {
    const found = agenda.skipping.find(({ next }) => next.task.seriesId === task.seriesId);
    return found && `Skipping ${breakWords(found.from, found.until, day, formats)}`;
  };
  const dated = (occurrence: Occurrence, remark?: string): Row => ({
    ...occurrence,
    namesDay: true,
    remark: breakOf(occurrence) ?? remark,
  });
  const withBreak = (occurrence: Occurrence): Row => ({
    ...occurrence,
    remark: breakOf(occurrence),
  });
  const dayName = (index: number) =>
    index === 0
      ? `Tomorrow, ${dateWords(day + 1, day, formats)}`
      : longDayWords(day + 1 + index, day, formats);
  const open = [
    ...days.flatMap((due, index) => under(dayName(index), due.map(withBreak))),
    ...under(
      'Most days',
      routines.map((each) => dated(each, repeatWords(each.task, formats, day))),
    ),
    ...under(
      'Taking a break',
      resting.map(({ next }) => dated(next)),
    ),
  ];
  return section(
    `Next ${UPCOMING_DAYS} days`,
    open,
    done.map((each) => dated(each)),
    context,
  );
}

/** The agenda as one flat list. */
export function agendaItems(agenda: Agenda, context: Context): ListItem[] {
  const open = agenda.today.filter((each) => !isDone(each));
  return [
    ...overdueItems(agenda.overdue, context),
    ...section('Today', open, agenda.today.filter(isDone), context),
    ...upcomingItems(agenda, context),
  ];
}
