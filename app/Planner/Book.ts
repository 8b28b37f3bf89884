import type { Day } from '@Types/time';
import { Groups } from '@Utils/groups';

import { type PageNumber, pageOf, type TaskLog } from './TaskLog';
import { dayOf } from './time';

const pagesReached = (log: TaskLog): PageNumber[] => [
  pageOf(dayOf(log.task.startAt)),
  ...log.pageNumbers,
];

/** Every task that is not deleted, indexed so that finished one-offs cost nothing. */
export class Book {
  private readonly byId = new Map<string, TaskLog>();
  private readonly bySeries = new Groups<string, TaskLog>();
  private readonly oneOffsByPage = new Groups<PageNumber, TaskLog>();
  private readonly byColour = new Groups<string, TaskLog>();
  private readonly repeats = new Set<TaskLog>();
  private readonly openOneOffs = new Set<TaskLog>();
  private readonly seriesPut: string[] = [];

  constructor(logs: Iterable<TaskLog> = []) {
    for (const log of logs) this.put(log);
  }

  get size(): number {
    return this.byId.size;
  }

  /** Grows with every change. */
  get version(): number {
    return this.seriesPut.length;
  }

  seriesChangedSince(version: number): Set<string> {
    return new Set(this.seriesPut.slice(version));
  }

  get(taskId: string): TaskLog | undefined {
    return this.byId.get(taskId);
  }

  all(): TaskLog[] {
    return [...this.byId.values()];
  }

  /** The tasks that can have an unanswered occurrence. */
  unfinished(): TaskLog[] {
    return [...this.repeats, ...this.openOneOffs];
  }

  /** The tasks that can have an occurrence or a tick on these days. */
  near(firstDay: Day, lastDay: Day): TaskLog[] {
    const oneOffs = new Set<TaskLog>();
    // A tick is filed under its UTC day, which can be a day off the local one.
    for (let page = pageOf(firstDay - 1); page <= pageOf(lastDay + 1); page++) {
      for (const log of this.oneOffsByPage.get(page)) oneOffs.add(log);
    }
    return [...this.repeats, ...oneOffs];
  }

  coloursInUse(): string[] {
    return [...this.byColour.entries()].map(([colour]) => colour);
  }

  /** The parts of a series, earliest first. */
  series(seriesId: string): TaskLog[] {
    return [...this.bySeries.get(seriesId)].sort((a, b) => a.task.startAt - b.task.startAt);
  }

  /** Replaces the task's earlier log; a deleted task leaves the book. */
  put(log: TaskLog): void {
    const { id, seriesId, repeat, deletedAt } = log.task;
    this.remove(id);
    this.seriesPut.push(seriesId);
    if (deletedAt !== null) return;
    this.byId.set(id, log);
    this.bySeries.add(seriesId, log);
    this.byColour.add(log.task.colour, log);
    if (repeat !== 'none') {
      this.repeats.add(log);
      return;
    }
    for (const page of pagesReached(log)) this.oneOffsByPage.add(page, log);
    if (log.settledCount === 0 || log.displaced.length > 0) this.openOneOffs.add(log);
  }

  private remove(taskId: string): void {
    const log = this.byId.get(taskId);
    if (!log) return;
    this.byId.delete(taskId);
    this.bySeries.delete(log.task.seriesId, log);
    this.byColour.delete(log.task.colour, log);
    if (this.repeats.delete(log)) return;
    this.openOneOffs.delete(log);
    for (const page of pagesReached(log)) this.oneOffsByPage.delete(page, log);
  }
}

/** No colours means no filter. */
export const inColours = (logs: TaskLog[], colours: readonly string[]): TaskLog[] =>
  colours.length === 0 ? logs : logs.filter((log) => colours.includes(log.task.colour));
