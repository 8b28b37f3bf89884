import { fireAtOf, ringIn, ringKey } from '@Planner/reminders/rings';
import { CLOCK_CHANGE_MINUTES } from '@Planner/time';
import { toWall } from '@Planner/time/zone';
import type { AlarmPlan, Ring } from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';
import type { Instant, WallTime, Zone } from '@Types/time';
import { partitionPoint } from '@Utils/sorted';

/** Visits each group's rings from `since` on, in order, until `visit` returns true for one. */
export function visitRings(
  { taskId, groups }: AlarmPlan,
  since: Instant,
  zone: Zone,
  visit: (ring: Ring) => boolean,
): void {
  for (const group of groups) {
    const { shared, occurrences, movedBy } = group;
    const earliest = toWall(since, zone) - CLOCK_CHANGE_MINUTES - movedBy;
    let index = shared.kind === 'snooze' ? 0 : partitionPoint(occurrences, (at) => at < earliest);
    // A time that a clock change skips can ring after the times that follow it.
    for (let until = Infinity; (occurrences[index] ?? Infinity) < until; index++) {
      const ring = ringIn(group, taskId, occurrences[index] as WallTime);
      const fireAt = fireAtOf(ring, zone);
      if (fireAt < since || !visit(ring)) continue;
      until = Math.min(until, toWall(fireAt, zone) - movedBy);
    }
  }
}

/** The plan's ring for an occurrence. */
export function ringFor(plan: AlarmPlan | undefined, { occurrenceAt }: OccurrenceRef) {
  const group = plan?.groups.find(({ occurrences }) => occurrences.includes(occurrenceAt));
  return plan && group && ringIn(group, plan.taskId, occurrenceAt);
}

/** The same ring among new plans: under its own task, or else another part of its series. */
export function findSameRing(ring: Ring, seriesId: string | undefined, plans: AlarmPlan[]) {
  const own = plans.filter(({ taskId }) => taskId === ring.taskId);
  return [...own, ...plans.filter((plan) => plan.seriesId === seriesId)]
    .map((plan) => ringFor(plan, ring))
    .find((found) => found && ringKey({ ...found, taskId: ring.taskId }) === ringKey(ring));
}
