// The lists that screens show, kept up one series at a time so that a tap costs little.
import type { Moment } from '@Types/time';
import { insertSorted } from '@Utils/sorted';

import { type Book, inColours } from './Book';
import type { CalendarPage } from './calendar';
import { byDueTime, type Occurrence, occurrencesByDay } from './occurrences';
import { MS_PER_MINUTE } from './time';
import { type Agenda, agendaOf, agendaTasks } from './today';

/** The tasks of the series changed since `version`, and how to put their occurrences in a list. */
function changesSince(book: Book, version: number, colours: readonly string[]) {
  const seriesIds = book.seriesChangedSince(version);
  const logs = [...seriesIds].flatMap((id) => book.series(id));
  function relist<Item extends Occurrence>(list: Item[], fresh: Item[] = []): Item[] {
    const kept = list.filter(({ task }) => !seriesIds.has(task.seriesId));
    for (const each of fresh) insertSorted(kept, each, byDueTime);
    return kept;
  }
  return { logs: inColours(logs, colours), relist };
}

export function agendaReader(colours: readonly string[]) {
  let last: { book: Book; version: number; now: Moment; agenda: Agenda } | undefined;

  function read(book: Book, now: Moment): Agenda {
    if (last?.book !== book || !stillHolds(last.agenda, last.now, now)) {
      return agendaOf(inColours(agendaTasks(book, now), colours), now);
    }
    const { logs, relist } = changesSince(book, last.version, colours);
    const [old, fresh] = [last.agenda, agendaOf(logs, now)];
    return {
      day: now.day,
      overdue: relist(old.overdue, fresh.overdue),
      today: relist(old.today, fresh.today),
      upcoming: old.upcoming.map((due, index) => relist(due, fresh.upcoming[index])),
      noSnoozeEndsBefore: Math.min(old.noSnoozeEndsBefore, fresh.noSnoozeEndsBefore),
    };
  }

  return (book: Book, now: Moment): Agenda => {
    last = { book, version: book.version, now, agenda: read(book, now) };
    return last.agenda;
  };
}

/** Time alone changes an agenda only on the minute, or as a snooze ends. */
const stillHolds = (agenda: Agenda, asOf: Moment, now: Moment): boolean =>
  now.zone === asOf.zone &&
  now.wall === asOf.wall &&
  now.instant >= asOf.instant &&
  now.instant < Math.min(asOf.instant + MS_PER_MINUTE, agenda.noSnoozeEndsBefore);

export interface FilledPage extends CalendarPage {
  /** Each day's occurrences, in the colours on show. */
  days: Occurrence[][];
}

/** Reading one neighbour of the page on show keeps the other. */
const PAGES_KEPT_EITHER_SIDE = 2;

/** For pages of one span and one first day of the week. */
export function pageReader(book: Book, colours: readonly string[]) {
  const known = new Map<number, { version: number; page: FilledPage }>();

  function read(page: CalendarPage): FilledPage {
    const { index, firstDay, dayCount } = page;
    const last = known.get(index);
    if (!last) {
      const logs = inColours(book.near(firstDay, firstDay + dayCount - 1), colours);
      return { ...page, days: occurrencesByDay(logs, firstDay, dayCount) };
    }
    if (last.version === book.version) return last.page;
    const { logs, relist } = changesSince(book, last.version, colours);
    const fresh = occurrencesByDay(logs, firstDay, dayCount);
    return { ...page, days: last.page.days.map((due, offset) => relist(due, fresh[offset])) };
  }

  return (empty: CalendarPage): FilledPage => {
    const page = read(empty);
    known.set(page.index, { version: book.version, page });
    for (const index of known.keys()) {
      if (Math.abs(index - page.index) > PAGES_KEPT_EITHER_SIDE) known.delete(index);
    }
    return page;
  };
}
