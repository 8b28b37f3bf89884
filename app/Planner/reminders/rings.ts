import type { Ring, RingGroup } from '@Types/alarms';
import type { Instant, WallTime, Zone } from '@Types/time';

import { type Occurrence, titleOf } from '../occurrences';
import { toInstant } from '../time/zone';

/** The ring at an occurrence's due time, or at the end of its snooze. */
export function ringOf(occurrence: Occurrence): Ring {
  const { task, occurrenceAt, dueAt, state } = occurrence;
  const snoozedUntil = state?.snoozedUntil ?? null;
  return {
    taskId: task.id,
    occurrenceAt,
    dueAt,
    kind: snoozedUntil === null ? 'due' : 'snooze',
    snoozedUntil,
    title: titleOf(occurrence),
    colour: task.colour,
    fullScreen: task.fullScreen,
  };
}

/** Names one ring: the same in every zone, and new for each move or snooze. Nothing parses it. */
export const ringKey = (ring: Ring): string =>
  `${ring.taskId}|${ring.occurrenceAt}|${ring.dueAt}|${ring.snoozedUntil ?? ''}`;

export const fireAtOf = (ring: Ring, zone: Zone): Instant =>
  ring.snoozedUntil ?? toInstant(ring.dueAt, zone);

/** `ring`, repeated for each of `occurrences`. */
export function groupOf(ring: Ring, occurrences = [ring.occurrenceAt]): RingGroup {
  const { taskId, occurrenceAt, dueAt, ...shared } = ring;
  return { shared, occurrences, movedBy: dueAt - occurrenceAt };
}

export const ringIn = (group: RingGroup, taskId: string, occurrenceAt: WallTime): Ring => ({
  ...group.shared,
  taskId,
  occurrenceAt,
  dueAt: occurrenceAt + group.movedBy,
});
