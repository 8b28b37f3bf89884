import type { Change } from '@Types/records';
import type { Day, Instant } from '@Types/time';

import { editHistories } from './changes';
import { chunkOf, type TaskHistory } from './TaskHistory';

/** Every task that is not deleted, at one revision. A change makes a new index. */
export class TaskIndex {
  private readonly histories: TaskHistory[];

  constructor(private readonly byId: ReadonlyMap<string, TaskHistory> = new Map()) {
    this.histories = [...byId.values()];
  }

  get size(): number {
    return this.byId.size;
  }

  get(taskId: string): TaskHistory | undefined {
    return this.byId.get(taskId);
  }

  all(): readonly TaskHistory[] {
    return this.histories;
  }

  /** The tasks that can have an unanswered occurrence. */
  unfinished(): TaskHistory[] {
    return this.histories.filter(
      ({ task, summary }) =>
        task.recurrence !== null || summary.settledCount === 0 || summary.rescheduled.length > 0,
    );
  }

  /** The tasks that can have an occurrence or a tick on these days. */
  near(firstDay: Day, lastDay: Day): TaskHistory[] {
    // A tick is filed under its UTC day, which can be a day off the local one.
    const [first, last] = [chunkOf(firstDay - 1), chunkOf(lastDay + 1)];
    return this.histories.filter(
      (each) => each.firstChunk <= last && (each.lastChunk >= first || each.task.recurrence),
    );
  }

  coloursInUse(): string[] {
    return [...new Set(this.histories.map(({ task }) => task.colour))];
  }

  /** The parts of a series, earliest first. */
  series(seriesId: string): TaskHistory[] {
    return this.histories
      .filter(({ task }) => task.seriesId === seriesId)
      .sort((a, b) => a.task.startAt - b.task.startAt);
  }

  /** With these histories in place of their tasks' earlier ones. Deleted tasks are left out. */
  with(histories: readonly TaskHistory[]): TaskIndex {
    const byId = new Map(this.byId);
    for (const history of histories) {
      if (history.task.deletedAt === null) byId.set(history.task.id, history);
      else byId.delete(history.task.id);
    }
    return new TaskIndex(byId);
  }

  /** What the tasks would be after `change`. Nothing is stored. */
  preview(change: Change, changedAt: Instant): TaskIndex {
    const edits = editHistories(change, (id) => this.get(id), { changedAt, revision: '' });
    return this.with(edits.map((edit) => edit.history));
  }
}

/** No colours means no filter. */
export const inColours = (histories: TaskHistory[], colours: readonly string[]): TaskHistory[] =>
  colours.length === 0 ? histories : histories.filter(({ task }) => colours.includes(task.colour));
