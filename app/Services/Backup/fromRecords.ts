import { timeOn } from '@Planner/time';
import { FIRST_DAY, LAST_DAY } from '@Planner/validation';
import { toWall } from '@Planner/zone';
import type { OccurrenceState, Task } from '@Types/records';
import type { Instant, Zone } from '@Types/time';
import { newId } from '@Utils/newId';

import { TEST_TASK_ID } from '../Alarms/testAlarm';
import type { StateRecord, TaskRecord } from './schemas';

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

export const taskFrom = (record: TaskRecord, usable: (id: string) => string, zone: Zone): Task => ({
  id: usable(record.id),
  seriesId: usable(record.seriesId ?? record.id),
  title: record.title,
  notes: record.notes || null,
  startAt: record.startAt,
  timezone: record.timezone,
  colour: record.colour,
  repeat: record.repeat,
  repeatUntil: record.repeat === 'none' ? null : record.repeatUntil,
  anchorDay: record.anchorDay ?? null,
  fullScreen: record.fullScreen,
  activeFrom: record.activeFrom ?? wallInRange(record.createdAt, zone),
  createdAt: record.createdAt,
  updatedAt: record.updatedAt,
  deletedAt: record.deletedAt,
});

/** The status decides: a time left over from another status would ring or count by mistake. */
export function stateFrom(record: StateRecord, taskId: string): OccurrenceState {
  const { status } = record;
  const snoozedUntil = status === 'snoozed' ? record.snoozedUntil : null;
  return {
    id: record.id,
    taskId,
    occurrenceAt: record.occurrenceAt,
    status: status === 'snoozed' && snoozedUntil === null ? 'pending' : status,
    snoozedUntil,
    completedAt: status === 'done' ? record.completedAt : null,
    overrideTitle: record.overrideTitle || null,
    overrideAt: record.overrideAt,
  };
}
