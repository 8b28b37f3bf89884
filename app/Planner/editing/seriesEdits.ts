import isEqual from 'fast-deep-equal';

import type { Change, OccurrenceState, Task, TaskDetails, TaskDraft } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { findOccurrence, type Occurrence, occurrenceOf, refOf, titleOf } from '../occurrences';
import { dueAtOf, isAnswered } from '../occurrences/states';
import { dismissedState } from '../occurrences/statusChanges';
import { endDayOf, endOf, isRepeating, isSameSchedule, withEnd } from '../recurrence';
import { mergeChanges } from '../tasks/changes';
import { detailsOf } from '../tasks/drafts';
import { PendingChange } from '../tasks/PendingChange';
import type { TaskIndex } from '../tasks/TaskIndex';
import { DraftError, END_BEFORE_START } from '../tasks/validation';
import { dayOf, timeOn } from '../time';
import { changeDetails } from './changeDetails';
import { cutOf, endAt, removeEnd } from './changeEnd';
import { changeRule, type RuleChange } from './changeRule';
import { deleted, endPart, isHistory } from './seriesParts';
import { type PlannedEdit, seriesDraftOf } from './singleEdits';
import { skipAgain } from './skipping';

const changedDetails = (before: TaskDraft, after: TaskDraft): Partial<TaskDetails> =>
  Object.fromEntries(
    Object.entries(detailsOf(after)).filter(
      ([field, value]) => !isEqual(value, before[field as keyof TaskDetails]),
    ),
  );

/**
 * Whatever `draft` has differently from the series at this occurrence applies from there on: first
 * its details, then its rule, then its end.
 */
export function editAllFuture(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  draft: TaskDraft,
  now: Moment,
): PlannedEdit {
  const { occurrenceAt, dueAt, task } = occurrence;
  const before = seriesDraftOf(taskIndex, occurrence);
  const series = new PendingChange(taskIndex, task.seriesId, now);
  const end = endOf(draft);
  const isNewEnd = !isEqual(end, endOf(before));
  const lastDay = endDayOf(draft) ?? Infinity;

  function endSeriesAt(cut: WallTime): void {
    // Only an end that the person has just chosen takes away days that have passed.
    const at = isNewEnd ? cut : Math.max(cut, timeOn(now.day));
    const isKept = (state: OccurrenceState) =>
      state.status === 'done' || (isHistory(state, now) && dueAtOf(state) < at);
    series.add(endAt(series.parts, at, end, isKept, now));
  }

  if (isNewEnd && lastDay < Math.min(dayOf(occurrenceAt), dayOf(draft.startAt))) {
    if (series.tasks.every((part) => dayOf(part.startAt) > lastDay)) {
      throw new DraftError('repeatUntil', END_BEFORE_START);
    }
    endSeriesAt(timeOn(lastDay + 1));
    return { change: series.net(), subject: { seriesId: task.seriesId, from: occurrenceAt } };
  }
  // An occurrence may have been moved past the end by itself. The series cannot follow it there.
  const isPastEnd = lastDay < dayOf(draft.startAt);
  if (isPastEnd && (isNewEnd || draft.startAt !== dueAt)) {
    throw new DraftError('repeatUntil', END_BEFORE_START);
  }

  const details = changedDetails(before, draft);
  if (draft.title !== titleOf(occurrence)) details.title = draft.title;
  series.add(changeDetails(series.parts, occurrence, draft.title, details, now));
  let rule: RuleChange | undefined;
  const keepsRule = isSameSchedule(withEnd(draft, null), withEnd(before, null));
  if (!isPastEnd && !(keepsRule && draft.startAt === dueAt)) {
    const own = [task, ...series.addedTasks]
      .map(({ id }) => findOccurrence(series.index, { ...refOf(occurrence), taskId: id }))
      .find((each) => each !== undefined) as Occurrence;
    rule = changeRule({ parts: series.parts, occurrence: own, before, after: draft, now });
    if (rule.startAt === null && dayOf(dueAt) >= now.day) {
      throw new DraftError(
        'startAt',
        'Choose a later date: days that have passed stay as they were',
      );
    }
    series.add(rule.change);
  }

  let cut = Infinity;
  if (isRepeating(draft) && (rule || isNewEnd)) {
    series.add(removeEnd(series.parts, now));
    cut = cutOf(
      series.tasks,
      end,
      (dayOf(occurrenceAt) >= now.day && rule?.startAt) || occurrenceAt,
    );
    endSeriesAt(cut);
    series.add(skipAgain(series.parts, now));
  }
  return {
    change: series.net(),
    subject: { seriesId: task.seriesId, from: rule?.startAt ?? Math.min(occurrenceAt, dueAt) },
    droppedCount: rule?.dropped.filter((state) => state.occurrenceAt < cut).length,
  };
}

/** Past days keep their outcomes. The chosen occurrence stops waiting for an answer too. */
export function deleteAllFuture(taskIndex: TaskIndex, occurrence: Occurrence, now: Moment): Change {
  const cut = Math.max(occurrence.occurrenceAt, timeOn(now.day));
  const parts = taskIndex.series(occurrence.task.seriesId);
  const endings = parts.map((part) => endPart(part, cut, (state) => isHistory(state, now), now));
  const movedAhead = parts.flatMap(({ task, summary }) =>
    summary.rescheduled
      .filter((state) => state.occurrenceAt >= occurrence.occurrenceAt && dueAtOf(state) >= cut)
      .map((state) => occurrenceOf(task, state.occurrenceAt, state)),
  );
  const states = [occurrence, ...movedAhead]
    .filter(({ occurrenceAt, state }) => occurrenceAt < cut || (state && isHistory(state, now)))
    .filter(({ state }) => !isAnswered(state))
    .map((each) => dismissedState(each, now));
  return mergeChanges([...endings, { states }]);
}

export const deleteSeries = (taskIndex: TaskIndex, task: Task, now: Moment): Change => ({
  tasks: taskIndex.series(task.seriesId).map((history) => deleted(history.task, now)),
});
