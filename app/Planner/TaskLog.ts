import type { OccurrenceState, Task } from '@Types/records';
import type { Day, Instant, WallTime } from '@Types/time';

import { sameTiming } from './repeats';
import { dueAtOf, isDisplaced, settlesOccurrence } from './states';
import { dayOf, MS_PER_DAY } from './time';

export const DAYS_PER_PAGE = 32;

/** A run of 32 days: the unit in which a task's history is stored and read. */
export type PageNumber = number;
/** States by `occurrenceAt`. */
export type Page = ReadonlyMap<WallTime, OccurrenceState>;

export const pageOf = (day: Day): PageNumber => Math.floor(day / DAYS_PER_PAGE);

const homePageOf = (state: OccurrenceState) => pageOf(dayOf(state.occurrenceAt));

/** A state is filed under its own day, its moved day and its tick's UTC day, so each finds it. */
function pagesOf(state: OccurrenceState): PageNumber[] {
  const pages = [homePageOf(state), pageOf(dayOf(dueAtOf(state)))];
  if (state.completedAt !== null) pages.push(pageOf(Math.floor(state.completedAt / MS_PER_DAY)));
  return pages;
}

/** What is known of a task without reading its history. */
export interface LogHead {
  task: Task;
  /** How many states pass `settlesOccurrence`, so that what is overdue is a subtraction. */
  settledCount: number;
  /** The states that pass `isDisplaced`. */
  displaced: readonly OccurrenceState[];
  changedAt: Instant;
  revision: string;
}

export interface LogEdit extends Pick<LogHead, 'task' | 'changedAt' | 'revision'> {
  /** By `occurrenceAt`; null clears the state. */
  states: ReadonlyMap<WallTime, OccurrenceState | null>;
}

export interface EditedLog {
  log: TaskLog;
  /** The pages that the edit touched; an empty one is gone. */
  changedPages: Map<PageNumber, Page>;
}

/** One task and its history, which is read a page at a time. A change makes a new log. */
export class TaskLog implements LogHead {
  readonly task: Task;
  readonly settledCount: number;
  readonly displaced: readonly OccurrenceState[];
  readonly changedAt: Instant;
  readonly revision: string;

  /** `pages` has every page that exists, as null until `readPage` has been asked for it. */
  constructor(
    head: LogHead,
    private readonly pages: Map<PageNumber, Page | null>,
    private readonly readPage: (taskId: string, page: PageNumber) => Page,
  ) {
    this.task = head.task;
    this.settledCount = head.settledCount;
    this.displaced = head.displaced;
    this.changedAt = head.changedAt;
    this.revision = head.revision;
  }

  get hasHistory(): boolean {
    return this.pages.size > 0;
  }

  get pageNumbers(): PageNumber[] {
    return [...this.pages.keys()];
  }

  page(number: PageNumber): Page | undefined {
    const known = this.pages.get(number);
    if (known !== null) return known;
    const page = this.readPage(this.task.id, number);
    this.pages.set(number, page);
    return page;
  }

  stateAt(occurrenceAt: WallTime): OccurrenceState | undefined {
    return this.page(pageOf(dayOf(occurrenceAt)))?.get(occurrenceAt);
  }

  /** Each state whose original time is `from` or later, once. */
  statesFrom(from: WallTime = -Infinity): OccurrenceState[] {
    const firstPage = pageOf(dayOf(from));
    const states: OccurrenceState[] = [];
    for (const number of this.pages.keys()) {
      if (number < firstPage) continue;
      this.page(number)?.forEach((state) => {
        if (state.occurrenceAt >= from && homePageOf(state) === number) states.push(state);
      });
    }
    return states;
  }

  edited(edit: LogEdit, recount = false): EditedLog {
    const changedPages = new Map<PageNumber, Map<WallTime, OccurrenceState>>();
    const draft = (number: PageNumber) => {
      const page = changedPages.get(number) ?? new Map(this.page(number));
      changedPages.set(number, page);
      return page;
    };
    edit.states.forEach((state, occurrenceAt) => {
      const old = this.stateAt(occurrenceAt);
      const numbers = state ? pagesOf(state) : [];
      for (const number of old ? pagesOf(old) : []) {
        if (!numbers.includes(number)) draft(number).delete(occurrenceAt);
      }
      if (state) for (const number of numbers) draft(number).set(occurrenceAt, state);
    });
    const head = this.headAfter(edit, recount);
    const pages = new Map(this.pages);
    changedPages.forEach((page, number) =>
      page.size > 0 ? pages.set(number, page) : pages.delete(number),
    );
    return { log: new TaskLog(head, pages, this.readPage), changedPages };
  }

  /** For when a page was lost: files again each state of which a copy is left, and counts anew. */
  mended(revision: string): EditedLog {
    const copies = this.pageNumbers.flatMap((number) => [...(this.page(number)?.values() ?? [])]);
    const states = new Map(
      [...copies, ...this.displaced].map((state) => [state.occurrenceAt, state]),
    );
    return this.edited({ task: this.task, changedAt: this.changedAt, revision, states }, true);
  }

  head(): LogHead {
    const { task, settledCount, displaced, changedAt, revision } = this;
    return { task, settledCount, displaced, changedAt, revision };
  }

  private headAfter({ task, states, changedAt, revision }: LogEdit, recount: boolean): LogHead {
    const untouched = (state: OccurrenceState) => !states.has(state.occurrenceAt);
    const written = [...states.values()].filter((state) => state !== null);
    let settledCount = 0;
    let displaced: OccurrenceState[] = [];
    let toCount = written;
    if (recount || !sameTiming(task, this.task) || task.activeFrom !== this.task.activeFrom) {
      toCount = this.statesFrom().filter(untouched).concat(written);
    } else {
      settledCount = this.settledCount;
      displaced = this.displaced.filter(untouched);
      for (const occurrenceAt of states.keys()) {
        const old = this.stateAt(occurrenceAt);
        if (old && settlesOccurrence(task, old)) settledCount -= 1;
      }
    }
    for (const state of toCount) {
      if (settlesOccurrence(task, state)) settledCount += 1;
      if (isDisplaced(task, state)) displaced.push(state);
    }
    return { task, settledCount, displaced, changedAt, revision };
  }
}
