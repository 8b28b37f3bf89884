import { FIRST_DAY, LAST_DAY } from '@Planner/tasks/validation';
import { timeOn } from '@Planner/time';
import { toWall } from '@Planner/time/zone';
import type { OccurrenceState, Task } from '@Types/records';
import type { Instant, WallTime, Zone } from '@Types/time';
import { newId } from '@Utils/newId';

import { TEST_TASK_ID } from '../../Alarms/shared/testAlarm';

/** What a storage key and native code can carry: no control character, no half of a pair. */
const PORTABLE_ID = /^[^\0-\x1F\uD800-\uDFFF]{1,200}$/u;

/** Ids are opaque, so one that cannot be used as it stands gets another, the same each time. */
export function usableIds(): (id: string) => string {
  const replacements = new Map<string, string>();
  return (id) => {
    if (id !== TEST_TASK_ID && PORTABLE_ID.test(id)) return id;
    const replacement = replacements.get(id) ?? newId();
    replacements.set(id, replacement);
    return replacement;
  };
}

const wallInRange = (instant: Instant, zone: Zone) =>
  Math.min(Math.max(toWall(instant, zone), timeOn(FIRST_DAY)), timeOn(LAST_DAY + 1));

/** A file may leave these two out. */
type TaskRecord = Omit<Task, 'seriesId' | 'activeFrom'> & {
  seriesId: string | null;
  activeFrom: WallTime | null;
};

export const taskFrom = (record: TaskRecord, usable: (id: string) => string, zone: Zone): Task => ({
  ...record,
  id: usable(record.id),
  seriesId: usable(record.seriesId ?? record.id),
  notes: record.notes || null,
  activeFrom: record.activeFrom ?? wallInRange(record.createdAt, zone),
});

/**
 * The status decides: a time left over from another status would ring or count by mistake. The
 * record is changed in place, since a backup can hold a million.
 */
export function tidyState(state: OccurrenceState, taskId: string): OccurrenceState {
  state.taskId = taskId;
  state.overrideTitle ||= null;
  if (state.status !== 'snoozed') state.snoozedUntil = null;
  else if (state.snoozedUntil === null) state.status = 'pending';
  if (state.status !== 'done') {
    state.completedAt = state.completedLocal = state.snoozeBeforeDone = null;
  }
  return state;
}
