import type { Change, TaskDraft } from '@Types/records';
import type { Schedule } from '@Types/recurrence';
import type { Instant, Moment, WallTime } from '@Types/time';

import { effectiveAt, findOccurrence, isAnyTime, type Occurrence } from '../occurrences';
import { comingUp } from '../occurrences/open';
import { isAnswered } from '../occurrences/states';
import { seriesEnd, startedFrom, withEnd } from '../recurrence';
import { isEmpty } from '../tasks/changes';
import { TaskIndex } from '../tasks/TaskIndex';
import { DraftError, type DraftProblems, textProblems, tidyDraft } from '../tasks/validation';
import { momentAt, toInstant } from '../time/zone';
import type { PlannedEdit } from './singleEdits';
import { type EditTarget, planSave } from './taskCommands';

const TIMES_SHOWN = 3;

/** What Save would do. Every fact is read from the tasks as `change` leaves them. */
export interface SavePreview {
  /** Save is refused while there are any. */
  problems: DraftProblems;
  change: Change;
  changesNothing: boolean;
  /** The rule from the first occurrence that the form describes, or null if it leaves none. */
  schedule: Schedule | null;
  /** The next that is still to come of the occurrences that the form describes. */
  nextOccurrence: Occurrence | null;
  /** When that rings. Null if there is none, or it is an any-time task. */
  nextRing: Instant | null;
  nextTimes: WallTime[];
  /** How many later moves, renames and skips cannot carry over. */
  droppedCount: number;
}

function describe(after: TaskIndex, subject: PlannedEdit['subject'], now: Moment) {
  if ('taskId' in subject) {
    const found = findOccurrence(after, subject);
    const isToCome =
      found && !isAnswered(found.state) && effectiveAt(found, now.zone) > now.instant;
    const schedule = found ? { startAt: found.dueAt, recurrence: null } : null;
    return { schedule, toCome: isToCome ? [found] : [] };
  }
  const { seriesId, from } = subject;
  const parts = after.series(seriesId);
  const tasks = parts.map(({ task }) => task);
  const asOf = momentAt(Math.max(now.instant, toInstant(from, now.zone) - 1), now.zone);
  const toCome = parts
    .flatMap((part) => comingUp(part, asOf, TIMES_SHOWN))
    .filter(({ occurrenceAt }) => occurrenceAt >= from)
    .sort((a, b) => effectiveAt(a, now.zone) - effectiveAt(b, now.zone));
  const first = tasks.map((task) => startedFrom(task, from)).find((rest) => rest !== null);
  return { schedule: first ? withEnd(first, seriesEnd(tasks, from)) : null, toCome };
}

/** Throws only if `target` is gone. A blank title is a problem, and the times are still worked out. */
export function previewSave(
  taskIndex: TaskIndex,
  typed: TaskDraft,
  target: EditTarget | null,
  now: Moment,
): SavePreview {
  const draft = tidyDraft(typed);
  const problems = textProblems(draft);
  let edit: PlannedEdit | undefined;
  try {
    edit = planSave(taskIndex, draft, target, now);
  } catch (error) {
    if (!(error instanceof DraftError)) throw error;
    problems[error.field] = error.message;
  }
  const change = edit?.change ?? {};
  // Only this series matters, and the editor asks at every keystroke.
  const seriesId = target && taskIndex.get(target.ref.taskId)?.task.seriesId;
  const after = new TaskIndex()
    .with(seriesId ? taskIndex.series(seriesId) : [])
    .preview(change, now.instant);
  const { schedule = null, toCome = [] } = edit ? describe(after, edit.subject, now) : {};
  const [next = null] = toCome;
  return {
    problems,
    change,
    changesNothing: edit !== undefined && isEmpty(change),
    schedule,
    nextOccurrence: next,
    nextRing: next && !isAnyTime(next) ? effectiveAt(next, now.zone) : null,
    nextTimes: toCome.slice(0, TIMES_SHOWN).map(({ dueAt }) => dueAt),
    droppedCount: edit?.droppedCount ?? 0,
  };
}
