import type { ListItem } from '@Components/Occurrences/OccurrenceList';
import { UPCOMING_DAYS } from '@Constants/limits';
import type { Agenda } from '@Planner/queries/today';
import type { Formats } from '@Planner/text/formats';
import { dateWords, longDayWords } from '@Planner/text/wording';

/** The agenda as one flat list. A section with nothing in it has no heading. */
export function agendaItems({ day, overdue, today, upcoming }: Agenda, formats: Formats) {
  const parts: ListItem[][] = [];
  if (overdue.length > 0) {
    parts.push([{ heading: 'Overdue', count: overdue.length, tone: 'danger' }], overdue);
  }
  if (today.length > 0) parts.push([{ heading: 'Today', count: today.length }], today);
  const count = upcoming.reduce((sum, due) => sum + due.length, 0);
  if (count > 0) parts.push([{ heading: `Next ${UPCOMING_DAYS} days`, count }]);
  upcoming.forEach((due, index) => {
    if (due.length === 0) return;
    const heading =
      index === 0
        ? `Tomorrow, ${dateWords(day + 1, day, formats)}`
        : longDayWords(day + 1 + index, day, formats);
    parts.push([{ heading }], due);
  });
  return ([] as ListItem[]).concat(...parts);
}
