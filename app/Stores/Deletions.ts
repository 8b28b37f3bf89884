import { UNDO_MS } from '@Constants/limits';
import { type DeleteScope, planDelete, requireOccurrence } from '@Planner/editing/taskCommands';
import { titleOf } from '@Planner/occurrences';
import { skipEarlier } from '@Planner/occurrences/statusChanges';
import { deletedTaskIds, inverseOf } from '@Planner/tasks/changes';
import type { Change, OccurrenceRef } from '@Types/records';
import type { Instant } from '@Types/time';
import { counted } from '@Utils/text';

import type { PlannerCore } from './PlannerCore';

interface Undoable {
  /** What the toast says happened. */
  summary: string;
  seriesId: string;
  inverse: Change;
  taskIdsToPurge: string[];
  at: Instant;
}

/** Deleting and skipping, which one Undo takes back until 5 s after the last of them. */
export class Deletions {
  private undoable: Undoable[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly core: PlannerCore) {}

  remove(ref: OccurrenceRef, scope: DeleteScope): Promise<boolean> {
    const taskIndex = this.core.currentIndex();
    const occurrence = requireOccurrence(taskIndex, ref);
    const change = planDelete(taskIndex, occurrence, scope, this.core.clock.now());
    return this.apply(change, occurrence.task.seriesId, `Deleted “${titleOf(occurrence)}”`);
  }

  skipEarlier(ref: OccurrenceRef): Promise<boolean> {
    const taskIndex = this.core.currentIndex();
    const occurrence = requireOccurrence(taskIndex, ref);
    const change = skipEarlier(taskIndex, occurrence, this.core.clock.now());
    const skipped = counted(change.states?.length ?? 0, 'earlier occurrence');
    return this.apply(change, occurrence.task.seriesId, `Skipped ${skipped}`);
  }

  undo(): Promise<unknown> {
    this.core.currentIndex();
    const topUps: Promise<boolean>[] = [];
    try {
      for (let last = this.undoable.at(-1); last; last = this.undoable.at(-1)) {
        // Dated to the deletion, so that an alarm which fell due meanwhile still rings.
        topUps.push(this.core.commit(last.inverse, { at: last.at, evenIfFull: true }));
        this.undoable.pop();
      }
    } finally {
      this.show();
    }
    return Promise.all(topUps);
  }

  /** Makes deletions final: all of them, or those of a series that is being edited again. */
  settle(seriesId?: string): void {
    const isFinal = (each: Undoable) => seriesId === undefined || each.seriesId === seriesId;
    const final = this.undoable.filter(isFinal);
    if (final.length === 0) return;
    this.core.currentIndex();
    this.core.repository.purge(final.flatMap((each) => each.taskIdsToPurge));
    this.undoable = this.undoable.filter((each) => !isFinal(each));
    this.show();
  }

  private apply(change: Change, seriesId: string, summary: string): Promise<boolean> {
    const inverse = inverseOf(this.core.repository.taskIndex, change);
    const at = this.core.clock.now().instant;
    const topUp = this.core.commit(change, { at, evenIfFull: true });
    this.undoable.push({ summary, seriesId, inverse, taskIdsToPurge: deletedTaskIds(change), at });
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.settle(), UNDO_MS);
    this.show();
    return topUp;
  }

  private show(): void {
    if (this.undoable.length === 0) clearTimeout(this.timer);
    this.core.store.setState({ undoable: this.undoable.map((each) => each.summary) });
  }
}
