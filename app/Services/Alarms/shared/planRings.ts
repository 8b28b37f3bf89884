import { fireAtOf, ringIn, ringKey } from '@Planner/reminders/rings';
import { CLOCK_CHANGE_MINUTES, MS_PER_MINUTE } from '@Planner/time';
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
    const leadMs = shared.leadMinutes * MS_PER_MINUTE;
    const earliest = toWall(since + leadMs, zone) - CLOCK_CHANGE_MINUTES - movedBy;
    let index = shared.kind === 'snooze' ? 0 : partitionPoint(occurrences, (at) => at < earliest);
    // A time that a clock change skips can ring after the times that follow it.
    for (let until = Infinity; (occurrences[index] ?? Infinity) < until; index++) {
      const ring = ringIn(group, taskId, occurrences[index] as WallTime);
      const fireAt = fireAtOf(ring, zone);
      if (fireAt < since || !visit(ring)) continue;
      until = Math.min(until, toWall(fireAt + leadMs, zone) - movedBy);
    }
  }
}

/** The plan's due or snooze ring for an occurrence, or its early ring with that lead. */
export function ringFor(
  plan: AlarmPlan | undefined,
  { occurrenceAt }: OccurrenceRef,
  leadMinutes = 0,
): Ring | undefined {
  const group = plan?.groups.find(
    ({ shared, occurrences }) =>
      shared.leadMinutes === leadMinutes && occurrences.includes(occurrenceAt),
  );
  return plan && group && ringIn(group, plan.taskId, occurrenceAt);
}

/** The same ring among new plans: under its own task, or else another part of its series. */
export function findSameRing(ring: Ring, seriesId: string | undefined, plans: AlarmPlan[]) {
  const own = plans.filter(({ taskId }) => taskId === ring.taskId);
  return [...own, ...plans.filter((plan) => plan.seriesId === seriesId)]
    .map((plan) => ringFor(plan, ring, ring.leadMinutes))
    .find((found) => found && ringKey({ ...found, taskId: ring.taskId }) === ringKey(ring));
}
