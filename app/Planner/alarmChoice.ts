import { ALARM_LIMIT, ALARMS_PER_TASK } from '@Constants/limits';
import type { Alarm, Ring } from '@Types/alarms';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order, removeSorted } from '@Utils/sorted';

import type { Book } from './Book';
import { effectiveAt, type Occurrence, titleOf } from './occurrences';
import { comingUp, silentUntil } from './openOccurrences';
import type { TaskLog } from './TaskLog';

export interface WantedAlarm {
  /** The occurrence and the time that it rings for. */
  id: string;
  fireAt: Instant;
  /** Differs when the same ring must look different. */
  look: string;
  alarm: Alarm;
}

export const ringOf = (occurrence: Occurrence): Ring => ({
  taskId: occurrence.task.id,
  occurrenceAt: occurrence.occurrenceAt,
  dueAt: occurrence.dueAt,
  snoozedUntil: occurrence.state?.snoozedUntil ?? null,
  title: titleOf(occurrence),
});

/** Names one ring: the same in every zone, and new for each move or snooze. */
export const ringKey = (ring: Omit<Ring, 'title'>): string =>
  `${ring.taskId}|${ring.occurrenceAt}|${ring.dueAt}|${ring.snoozedUntil ?? ''}`;

function wantedFor(log: TaskLog, now: Moment): WantedAlarm[] {
  const { colour, fullScreen } = log.task;
  return comingUp(log, now, ALARMS_PER_TASK).map((occurrence) => {
    const alarm = { ...ringOf(occurrence), colour, fullScreen };
    const look = `${colour}${fullScreen ? '!' : ' '}${alarm.title}`;
    return { id: ringKey(alarm), fireAt: effectiveAt(occurrence, now.zone), look, alarm };
  });
}

const earliestFirst: Order<WantedAlarm> = (a, b) => a.fireAt - b.fireAt || compareText(a.id, b.id);

/** Each task's next 2 alarms in firing order, kept up one task at a time. */
export class AlarmQueue {
  private readonly byTask = new Map<string, WantedAlarm[]>();
  private readonly queue: WantedAlarm[] = [];
  /** The tasks that have not yet come near the front of the queue, soonest last. */
  private readonly waiting: { taskId: string; until: Instant }[];

  constructor(
    private readonly book: Book,
    private asOf: Moment,
  ) {
    this.waiting = book
      .unfinished()
      .map((log) => ({ taskId: log.task.id, until: silentUntil(log, asOf) }))
      .filter(({ until }) => until < Infinity)
      .sort((a, b) => b.until - a.until);
  }

  /** False once the book, the zone or a clock set back calls for a new queue. */
  suits(book: Book, now: Moment): boolean {
    const { zone, instant } = this.asOf;
    return book === this.book && now.zone.id === zone.id && now.instant >= instant;
  }

  /** The earliest 50, after taking in the changed tasks and the alarms that have rung. */
  choose(changedTaskIds: Iterable<string>, now: Moment): WantedAlarm[] {
    this.asOf = now;
    for (const taskId of changedTaskIds) this.renew(taskId);
    while (this.queue[0] && this.queue[0].fireAt <= now.instant) {
      this.renew(this.queue[0].alarm.taskId);
    }
    for (let next = this.waiting.at(-1); next; next = this.waiting.at(-1)) {
      if (next.until > (this.queue[ALARM_LIMIT - 1]?.fireAt ?? Infinity)) break;
      this.renew(next.taskId);
      this.waiting.pop();
    }
    return this.queue.slice(0, ALARM_LIMIT);
  }

  private renew(taskId: string): void {
    for (const old of this.byTask.get(taskId) ?? []) removeSorted(this.queue, old, earliestFirst);
    const log = this.book.get(taskId);
    const wanted = log ? wantedFor(log, this.asOf) : [];
    for (const alarm of wanted) insertSorted(this.queue, alarm, earliestFirst);
    if (wanted.length > 0) this.byTask.set(taskId, wanted);
    else this.byTask.delete(taskId);
  }
}

/** The occurrence of these tasks that rings soonest. */
export function nextToRing(logs: readonly TaskLog[], now: Moment): WantedAlarm | undefined {
  return logs.flatMap((log) => wantedFor(log, now)).sort(earliestFirst)[0];
}
