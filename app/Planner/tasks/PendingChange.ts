import isEqual from 'fast-deep-equal';

import type { Change, OccurrenceRef, OccurrenceState, Task } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { byTask } from './changes';
import type { TaskHistory } from './TaskHistory';
import { TaskIndex } from './TaskIndex';

const isSameTask = (a: Task, b: Task) => isEqual({ ...a, updatedAt: 0 }, { ...b, updatedAt: 0 });

/** A change to one series that is built in steps, each of which sees what the earlier ones did. */
export class PendingChange {
  /** The series as the steps so far have left it. */
  index: TaskIndex;

  private readonly stored: TaskIndex;
  /** By task id, the original times of the states that a step wrote or cleared. */
  private readonly touched = new Map<string, Set<WallTime>>();

  constructor(
    taskIndex: TaskIndex,
    private readonly seriesId: string,
    private readonly now: Moment,
  ) {
    this.index = this.stored = new TaskIndex().with(taskIndex.series(seriesId));
  }

  get parts(): TaskHistory[] {
    return this.index.series(this.seriesId);
  }

  get tasks(): Task[] {
    return this.parts.map(({ task }) => task);
  }

  get addedTasks(): Task[] {
    return this.tasks.filter(({ id }) => !this.stored.get(id));
  }

  add(step: Change): void {
    this.index = this.index.preview(step, this.now.instant);
    byTask(step).forEach(({ states }, taskId) =>
      this.touched.set(taskId, new Set([...(this.touched.get(taskId) ?? []), ...states.keys()])),
    );
  }

  /** Only the records that end up different. */
  net(): Change {
    const tasks: Task[] = [];
    const states: OccurrenceState[] = [];
    const clearedStates: OccurrenceRef[] = [];
    this.touched.forEach((times, taskId) => {
      const [old, next] = [this.stored.get(taskId), this.index.get(taskId)];
      if (old && !next) tasks.push({ ...old.task, deletedAt: this.now.instant });
      if (!next) return;
      if (!old || !isSameTask(old.task, next.task)) tasks.push(next.task);
      for (const occurrenceAt of times) {
        const state = next.stateAt(occurrenceAt);
        if (isEqual(state, old?.stateAt(occurrenceAt))) continue;
        if (state) states.push(state);
        else clearedStates.push({ taskId, occurrenceAt });
      }
    });
    return { tasks, states, clearedStates };
  }
}
