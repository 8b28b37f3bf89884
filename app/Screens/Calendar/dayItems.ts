import type { ListItem } from '@Components/Occurrences/OccurrenceList';
import type { FilledPage, Span } from '@Planner/queries/calendar';
import type { Formats } from '@Planner/text/formats';
import { longDayWords } from '@Planner/text/wording';
import type { Day } from '@Types/time';

/** A month lists the selected day. A week goes on to its end, and then lists the days before. */
export function dayItems(
  { firstDay, days }: FilledPage,
  selected: Day,
  span: Span,
  today: Day,
  formats: Formats,
): ListItem[] {
  const all = days.map((due, offset) => ({ day: firstDay + offset, due }));
  const heading = (day: Day) => longDayWords(day, today, formats);
  const onward = all
    .filter(
      ({ day, due }) => day === selected || (span === 'week' && day > selected && due.length > 0),
    )
    .flatMap(({ day, due }) => [{ heading: heading(day), count: due.length }, ...due]);
  const earlier =
    span === 'week' ? all.filter(({ day, due }) => day < selected && due.length > 0) : [];
  if (earlier.length === 0) return onward;
  return [
    ...onward,
    { heading: 'Earlier in the week', count: earlier.flatMap(({ due }) => due).length },
    ...earlier.flatMap(({ day, due }) => [{ heading: heading(day) }, ...due]),
  ];
}
