import { ANY_TIME_MINUTE } from '@Constants/limits';
import { blankState } from '@Planner/occurrences/states';
import { newTask } from '@Planner/tasks/drafts';
import { FIRST_DAY, LAST_DAY } from '@Planner/tasks/validation';
import { dayOf, MS_PER_MINUTE, timeOn } from '@Planner/time';
import { toInstant, toWall } from '@Planner/time/zone';
import type { OccurrenceState, Task, TaskDetails } from '@Types/records';
import type { Schedule } from '@Types/recurrence';
import type { Day, Moment, WallTime } from '@Types/time';
import { newId } from '@Utils/newId';

import type { Item } from './items';
import type { Remark, RemarkKind } from './remarks';

export const isInRange = (time: WallTime): boolean =>
  dayOf(time) >= FIRST_DAY && dayOf(time) <= LAST_DAY;

/** The tasks and states that the items with one UID become. */
export class NewTasks {
  readonly tasks: Task[] = [];
  readonly remarks: Remark[] = [];
  private readonly statesByTime = new Map<WallTime, OccurrenceState>();
  private readonly doneOnce: OccurrenceState[] = [];

  constructor(
    private readonly uid: string,
    private readonly defaults: TaskDetails,
    readonly now: Moment,
  ) {}

  get states(): OccurrenceState[] {
    return [...this.statesByTime.values(), ...this.doneOnce];
  }

  remark({ details: { title } }: Item, kind: RemarkKind, exactUntil?: Day): void {
    const isSaid = this.remarks.some((each) => each.kind === kind && each.title === title);
    if (!isSaid) this.remarks.push({ kind, title, exactUntil });
  }

  add(item: Item, schedule: Schedule, details = item.details): Task {
    const draft = { ...this.defaults, ...details, ...schedule };
    const task = { ...newTask(draft, newId(), this.now), calendarUid: this.uid };
    this.tasks.push(task);
    for (const kind of item.remarks) this.remark(item, kind);
    return task;
  }

  /** For the one repeating task among them. Later fields go over earlier ones. */
  setState(task: Task, occurrenceAt: WallTime, fields: Partial<OccurrenceState>): void {
    this.statesByTime.set(occurrenceAt, {
      ...blankState({ taskId: task.id, occurrenceAt }),
      ...fields,
    });
  }

  /** A tick that the file does not date counts as made on time, and none is in the future. */
  doneFields({ completedAt: written }: Item, dueAt: WallTime): Partial<OccurrenceState> {
    const { instant, zone } = this.now;
    const isUsable = typeof written === 'number' && isInRange(written / MS_PER_MINUTE);
    const completedAt = Math.min(isUsable ? written : toInstant(dueAt, zone), instant);
    return { status: 'done', completedAt, completedLocal: toWall(completedAt, zone) };
  }

  /** Adds nothing for an event that is over, or a finished to-do with no date. */
  addOnce(item: Item, dueAt = item.start && item.dueFor(item.start.wall)): void {
    const isOpen = item.completedAt === null;
    if (dueAt === undefined) {
      if (isOpen) this.addForToday(item, 'undated');
    } else if (!item.isTodo && dueAt <= this.now.wall) {
      if (item.endsAt > this.now.wall) this.addForToday(item, 'underWay');
    } else if (!isInRange(dueAt)) {
      this.remark(item, 'outOfRange');
    } else {
      const { id } = this.add(item, { startAt: dueAt, recurrence: null });
      if (isOpen) return;
      const blank = blankState({ taskId: id, occurrenceAt: dueAt });
      this.doneOnce.push({ ...blank, ...this.doneFields(item, dueAt) });
    }
  }

  private addForToday(item: Item, why: RemarkKind): void {
    const schedule = { startAt: timeOn(this.now.day, ANY_TIME_MINUTE), recurrence: null };
    this.add(item, schedule, { ...item.details, anyTime: true, earlyAlerts: [] });
    this.remark(item, why);
  }
}
