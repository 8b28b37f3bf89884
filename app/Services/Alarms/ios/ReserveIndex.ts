import type { Reserve } from '@Types/alarms';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order, removeSorted } from '@Utils/sorted';

interface Entry {
  reserve: Reserve;
  /** Nothing in the reserve needs a slot before this. */
  notBefore: Instant;
}

/** The soonest come last, where an array is cheap to change. */
const latestFirst: Order<Entry> = (a, b) =>
  b.notBefore - a.notBefore || compareText(a.reserve.taskId, b.reserve.taskId);

/** The reserves in the order that they need slots, so that filling 50 reads about 50. */
export class ReserveIndex {
  private readonly byTask = new Map<string, Entry>();
  private queue: Entry[] = [];
  private asOf: Moment | undefined;

  get(taskId: string): Reserve | undefined {
    return this.byTask.get(taskId)?.reserve;
  }

  all(): Reserve[] {
    return this.queue.map(({ reserve }) => reserve);
  }

  set(reserve: Reserve): void {
    this.delete(reserve.taskId);
    const entry = { reserve, notBefore: -Infinity };
    this.byTask.set(reserve.taskId, entry);
    insertSorted(this.queue, entry, latestFirst);
  }

  delete(taskId: string): void {
    const entry = this.byTask.get(taskId);
    if (entry) removeSorted(this.queue, entry, latestFirst);
    this.byTask.delete(taskId);
  }

  clear(): void {
    this.byTask.clear();
    this.queue = [];
  }

  /** Visits each reserve that may matter by `horizon()`. `visit` returns when it next does. */
  scan(now: Moment, horizon: () => Instant, visit: (reserve: Reserve) => Instant): void {
    const { asOf } = this;
    this.asOf = now;
    if (asOf && (asOf.zone.id !== now.zone.id || now.instant < asOf.instant)) {
      for (const entry of this.queue) entry.notBefore = -Infinity;
      this.queue.sort(latestFirst);
    }
    const visited: Entry[] = [];
    for (let next = this.queue.at(-1); next; next = this.queue.at(-1)) {
      if (next.notBefore > horizon() || next.notBefore === Infinity) break;
      next.notBefore = visit(next.reserve);
      visited.push(next);
      this.queue.pop();
    }
    for (const entry of visited.sort(latestFirst)) insertSorted(this.queue, entry, latestFirst);
  }
}
