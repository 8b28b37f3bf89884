import type { Ring, RingGroup } from '@Types/alarms';
import type { Instant, WallTime, Zone } from '@Types/time';
import { compareText, type Order } from '@Utils/sorted';

import { isAnyTime, type Occurrence, titleOf } from '../occurrences';
import { MS_PER_MINUTE } from '../time';
import { toInstant } from '../time/zone';

/** An any-time occurrence rings only if it was snoozed. */
export const hasRings = (occurrence: Occurrence): boolean =>
  !isAnyTime(occurrence) || Boolean(occurrence.state?.snoozedUntil);

/** The ring at an occurrence's due time, or at the end of its snooze. */
export function ringOf(occurrence: Occurrence): Ring {
  const { task, occurrenceAt, dueAt, state } = occurrence;
  const snoozedUntil = state?.snoozedUntil ?? null;
  return {
    taskId: task.id,
    occurrenceAt,
    dueAt,
    kind: snoozedUntil === null ? 'due' : 'snooze',
    leadMinutes: 0,
    snoozedUntil,
    title: titleOf(occurrence),
    notes: task.notes,
    colour: task.colour,
    fullScreen: task.fullScreen,
    againMinutes: task.ringAgain,
    createdAt: task.createdAt,
  };
}

/** `ringOf`, then the early alerts, which a snoozed occurrence no longer has. */
export function ringsOf(occurrence: Occurrence): Ring[] {
  if (!hasRings(occurrence)) return [];
  const ring = ringOf(occurrence);
  const leads = ring.kind === 'due' ? occurrence.task.earlyAlerts : [];
  const early: Ring = { ...ring, kind: 'early', fullScreen: false, againMinutes: null };
  return [ring, ...leads.map((leadMinutes) => ({ ...early, leadMinutes }))];
}

/** Names one ring: the same in every zone, and new for each move or snooze. Nothing parses it. */
export const ringKey = (ring: Ring): string =>
  `${ring.taskId}|${ring.occurrenceAt}|${ring.dueAt}|${ring.snoozedUntil ?? ''}` +
  (ring.kind === 'early' ? `|${ring.leadMinutes}` : '');

export const fireAtOf = (ring: Ring, zone: Zone): Instant =>
  ring.snoozedUntil ?? toInstant(ring.dueAt, zone) - ring.leadMinutes * MS_PER_MINUTE;

/** The order in which Today lists their occurrences. */
export const inTodayOrder: Order<Ring> = (a, b) =>
  a.dueAt - b.dueAt ||
  a.createdAt - b.createdAt ||
  compareText(a.taskId, b.taskId) ||
  a.occurrenceAt - b.occurrenceAt;

/** `ring`, repeated for each of `occurrences`. */
export function groupOf(ring: Ring, occurrences = [ring.occurrenceAt]): RingGroup {
  const { taskId, occurrenceAt, dueAt, ...shared } = ring;
  return { shared, occurrences, movedBy: dueAt - occurrenceAt };
}

export const ringIn = (group: RingGroup, taskId: string, occurrenceAt: WallTime): Ring => ({
  taskId,
  occurrenceAt,
  dueAt: occurrenceAt + group.movedBy,
  ...group.shared,
});
