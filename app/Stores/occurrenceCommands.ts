import { clearSeries, moveOneOffs, moveTo, snoozeEnd } from '@Planner/editing/later';
import { skipUntil, stopSkipping } from '@Planner/editing/skipping';
import { type DeleteScope, planDelete, requireOccurrence } from '@Planner/editing/taskCommands';
import { findOccurrence, type Occurrence, refOf, titleOf } from '@Planner/occurrences';
import { isAnswered, refKey } from '@Planner/occurrences/states';
import { dismissedState, markDone, markOpen, snooze } from '@Planner/occurrences/statusChanges';
import { isRepeating } from '@Planner/recurrence';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import type { Change, OccurrenceRef } from '@Types/records';
import type { Day, Moment, WallTime } from '@Types/time';

import type { PlannerCore } from './PlannerCore';
import type { UndoLabel, UndoList } from './UndoList';

type Work = (occurrence: Occurrence, now: Moment, taskIndex: TaskIndex) => Change;

interface Options {
  /** Offers Undo in a toast. */
  undoable?: boolean;
  /** Follows the title in that toast: "to tomorrow 09:00". */
  detail?: string;
}

/** The commands that answer, move or remove occurrences. Each resolves when alarms have topped up. */
export function occurrenceCommands(core: PlannerCore, undoList: UndoList) {
  type Label = (occurrence: Occurrence, change: Change) => UndoLabel;

  function run(ref: OccurrenceRef, work: Work, label?: Label | false): Promise<boolean> {
    const taskIndex = core.currentIndex();
    const occurrence = requireOccurrence(taskIndex, ref);
    const change = work(occurrence, core.clock.now(), taskIndex);
    if (label) return undoList.commit(change, label(occurrence, change));
    const topUp = core.commit(change);
    undoList.settleOccurrence(ref);
    return topUp;
  }

  const said =
    (verb: string, detail?: string): Label =>
    (occurrence) => ({ verb, title: titleOf(occurrence), detail });

  /** Clears a miss, which still counts, and skips anything else. */
  const dismiss = (ref: OccurrenceRef) =>
    run(
      ref,
      (each, now) => (isAnswered(each.state) ? {} : { states: [dismissedState(each, now)] }),
      (each, { states }) => ({
        verb: states?.[0]?.status === 'missed' ? 'cleared' : 'skipped',
        title: titleOf(each),
      }),
    );

  /** Clears what is overdue in the series, apart from this occurrence. */
  const clearEarlier = (ref: OccurrenceRef) =>
    run(
      ref,
      ({ task }, now, taskIndex) =>
        clearSeries(taskIndex, [task.seriesId], now, (each) => refKey(refOf(each)) === refKey(ref)),
      (_, { states }) => ({ verb: 'cleared', count: states?.length }),
    );

  return {
    markDone: (ref: OccurrenceRef, { undoable }: Options = {}) =>
      run(
        ref,
        (each, now) => markDone(each, now.instant, now.wall),
        undoable && said('ticked off'),
      ),

    /** Takes back a Done or a skip. */
    markOpen: (ref: OccurrenceRef) => run(ref, markOpen),

    snooze: (
      ref: OccurrenceRef,
      minutes: number = core.repository.settings.snoozeMinutes,
      { undoable, detail }: Options = {},
    ) =>
      run(
        ref,
        (each, now) => snooze(each, snoozeEnd(each, minutes, now)),
        undoable && said('snoozed', detail),
      ),

    /** `movedRef` is what now has that time: a new task, if the occurrence stays behind as a miss. */
    move(ref: OccurrenceRef, dueAt: WallTime, { detail }: Options = {}) {
      const taskIndex = core.currentIndex();
      const occurrence = requireOccurrence(taskIndex, ref);
      const change = moveTo(taskIndex, occurrence, dueAt, core.clock.now());
      const added = change.tasks?.[0];
      const movedRef = added ? { taskId: added.id, occurrenceAt: added.startAt } : ref;
      return { movedRef, armed: run(ref, () => change, said('moved', detail)) };
    },

    dismiss,
    clearEarlier,

    /** `rows` are the overdue rows on show. Only those that do not repeat can be moved. */
    clearOverdue(how: 'clear' | 'today' | 'tomorrow', rows: readonly OccurrenceRef[]) {
      const taskIndex = core.currentIndex();
      const now = core.clock.now();
      const found = rows.flatMap((ref) => findOccurrence(taskIndex, ref) ?? []);
      if (how === 'clear') {
        const change = clearSeries(
          taskIndex,
          found.map(({ task }) => task.seriesId),
          now,
        );
        return undoList.commit(change, { verb: 'cleared', count: change.states?.length });
      }
      const oneOffs = found.filter(({ task }) => !isRepeating(task));
      return undoList.commit(moveOneOffs(taskIndex, oneOffs, how, now), {
        verb: 'moved',
        count: oneOffs.length,
      });
    },

    skipUntil: (
      ref: OccurrenceRef,
      day: Day,
      { detail, firstDay }: Options & { firstDay?: Day } = {},
    ) =>
      run(
        ref,
        (each, now, taskIndex) => skipUntil(taskIndex, each, day, now, firstDay),
        said('skipping', detail),
      ),

    stopSkipping: (ref: OccurrenceRef) =>
      run(ref, (each, now, taskIndex) => stopSkipping(taskIndex, each, now)),

    remove: (ref: OccurrenceRef, scope: DeleteScope) =>
      run(
        ref,
        (each, now, taskIndex) => planDelete(taskIndex, each, scope, now),
        (each) => ({
          verb:
            scope === 'task' || !isRepeating(each.task)
              ? 'deleted'
              : scope === 'future'
                ? 'ended'
                : 'skipped',
          title: titleOf(each),
        }),
      ),
  };
}
