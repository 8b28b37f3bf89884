import { UNDO_MS } from '@Constants/limits';
import { refKey } from '@Planner/occurrences/states';
import { deletedTaskIds, inverseOf, isEmpty } from '@Planner/tasks/changes';
import type { Change, OccurrenceRef } from '@Types/records';
import type { Instant } from '@Types/time';
import { capitalised, counted, quoted } from '@Utils/text';

import type { PlannerCore } from './PlannerCore';

/** What a change did, for the toast: "Skipped “Bins”", or with no title "Cleared 5 reminders". */
export interface UndoLabel {
  verb: string;
  title?: string;
  count?: number;
  /** Follows the title: "until 20 Jan". */
  detail?: string;
}

interface Undoable {
  label: UndoLabel;
  seriesIds: Set<string | undefined>;
  change: Change;
  inverse: Change;
  at: Instant;
}

function messageFor(labels: UndoLabel[]): string | null {
  const [first] = labels;
  if (!first) return null;
  if (labels.length === 1 && first.title !== undefined) {
    return [capitalised(first.verb), quoted(first.title), first.detail ?? []].flat().join(' ');
  }
  const counts = new Map<string, number>();
  for (const { verb, count = 1 } of labels) counts.set(verb, (counts.get(verb) ?? 0) + count);
  return capitalised(
    [...counts].map(([verb, count]) => `${verb} ${counted(count, 'reminder')}`).join(', '),
  );
}

/** The changes that one Undo takes back, until it has been on show for 5 s after the last of them. */
export class UndoList {
  private entries: Undoable[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly core: PlannerCore) {
    core.store.subscribe((state, before) => {
      const isRinging = ({ alerts }: typeof state) => alerts.some((alert) => alert.takesScreen);
      if (isRinging(state) !== isRinging(before)) this.restartTimer();
    });
  }

  /** A full store takes these too, so that the person can always make room. */
  commit(change: Change, label: UndoLabel): Promise<boolean> {
    if (isEmpty(change)) return this.core.topUp();
    const { taskIndex } = this.core.repository;
    const at = this.core.clock.now().instant;
    const inverse = inverseOf(taskIndex, change, at);
    const taskIds = [
      ...(inverse.tasks ?? []).map(({ id }) => id),
      ...refsIn(change).map(({ taskId }) => taskId),
    ];
    const seriesIds = new Set(taskIds.map((id) => taskIndex.get(id)?.task.seriesId));
    const topUp = this.core.commit(change, { at, evenIfFull: true });
    this.entries.push({ label, seriesIds, change, inverse, at });
    this.show();
    this.restartTimer();
    return topUp;
  }

  undo(): Promise<unknown> {
    this.core.currentIndex();
    const topUps: Promise<boolean>[] = [];
    try {
      for (let last = this.entries.at(-1); last; last = this.entries.at(-1)) {
        // Dated to the change, so that an alarm which fell due meanwhile still rings.
        topUps.push(this.core.commit(last.inverse, { at: last.at, evenIfFull: true }));
        this.core.repository.purge(deletedTaskIds(last.inverse));
        this.entries.pop();
      }
    } finally {
      this.show();
    }
    return Promise.all(topUps);
  }

  /** Undo must not overwrite a later edit of the series. */
  settleSeries(seriesId: string | undefined): void {
    this.settle((entry) => entry.seriesIds.has(seriesId));
  }

  /** Nor a later answer to the occurrence. */
  settleOccurrence(ref: OccurrenceRef): void {
    const isOwn = (other: OccurrenceRef) => refKey(other) === refKey(ref);
    this.settle(
      ({ change }) =>
        refsIn(change).some(isOwn) || (change.tasks ?? []).some(({ id }) => id === ref.taskId),
    );
  }

  /** Makes changes final, which removes deleted tasks for good. */
  settle(isFinal: (entry: Undoable) => boolean = () => true): void {
    const final = this.entries.filter(isFinal);
    if (final.length === 0) return;
    this.core.currentIndex();
    this.core.repository.purge(final.flatMap(({ change }) => deletedTaskIds(change)));
    this.entries = this.entries.filter((entry) => !final.includes(entry));
    this.show();
  }

  /** The Alarm screen hides the toast, so the time starts again when that has gone. */
  private restartTimer(): void {
    clearTimeout(this.timer);
    const isHidden = this.core.store.getState().alerts.some((alert) => alert.takesScreen);
    if (this.entries.length > 0 && !isHidden) this.timer = setTimeout(() => this.settle(), UNDO_MS);
  }

  private show(): void {
    if (this.entries.length === 0) clearTimeout(this.timer);
    const undoMessage = messageFor(this.entries.map(({ label }) => label));
    this.core.store.setState({ undoMessage });
  }
}

const refsIn = ({ states = [], clearedStates = [] }: Change) => [...states, ...clearedStates];
