import { ALARM_LIMIT } from '@Constants/limits';
import { CATCH_UP_MS } from '@Constants/ringing';
import { fireAtOf, ringKey } from '@Planner/reminders/rings';
import { MS_PER_MINUTE } from '@Planner/time';
import { toInstant } from '@Planner/time/zone';
import type { AlarmPlan, Ring } from '@Types/alarms';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order } from '@Utils/sorted';

import { visitRings } from '../shared/planRings';
import { TEST_TASK_ID } from '../shared/testAlarm';

/** An alarm as a notification carries it. */
export interface Slot extends Ring {
  seriesId: string;
}

/** `answered` is by a press that the app has yet to save. */
export type Standing = 'pending' | 'unarmed' | 'answered' | 'rung';

export interface Timed {
  id: string;
  fireAt: Instant;
  slot: Slot;
}

export interface SlotPlan {
  /** The earliest 50, and the test alarm besides. */
  ahead: Timed[];
  /** Fell due in the last 24 hours and never rang, earliest first. */
  overdue: Timed[];
  /** When the first alarm without a slot is due, or a plan has just run out. */
  askToOpenAt: Instant | null;
}

const earliestFirst: Order<Timed> = (a, b) => a.fireAt - b.fireAt || compareText(a.id, b.id);

/** Chooses, from the plans and the `loose` alarms, which of those still owed get a slot. */
export function planSlots(
  plans: Iterable<AlarmPlan>,
  loose: Slot[],
  standingOf: (slot: Slot) => Standing,
  now: Moment,
): SlotPlan {
  const earliest: Timed[] = [];
  const tests: Timed[] = [];
  const overdue: Timed[] = [];
  const seen = new Set<string>();
  const since = now.instant - CATCH_UP_MS;
  const horizon = () => earliest[ALARM_LIMIT]?.fireAt ?? Infinity;
  let dryAt = Infinity;

  /** Returns true once the ring is too far off to get a slot. */
  const consider = (slot: Slot, quietUntil: Instant): boolean => {
    const timed = { id: ringKey(slot), fireAt: fireAtOf(slot, now.zone), slot };
    const { id, fireAt } = timed;
    const isTest = slot.taskId === TEST_TASK_ID;
    if (fireAt > horizon() && !isTest) return true;
    const standing = standingOf(slot);
    // A pending request was still to come when it was made, whatever a flight has done since.
    const isQuiet = standing === 'unarmed' && fireAt <= Math.min(quietUntil, now.instant);
    const isOver = standing === 'rung' || standing === 'answered' || fireAt < since;
    if (isOver || isQuiet || seen.has(id)) return false;
    seen.add(id);
    if (fireAt <= now.instant) {
      overdue.push(timed);
    } else if (isTest) {
      tests.push(timed);
    } else {
      insertSorted(earliest, timed, earliestFirst);
      earliest.length = Math.min(earliest.length, ALARM_LIMIT + 1);
    }
    return false;
  };

  for (const plan of plans) {
    const { seriesId, quietUntil } = plan;
    const last = plan.continuesAfter ? plan.groups.at(-1)?.occurrences.at(-1) : undefined;
    if (last !== undefined) dryAt = Math.min(dryAt, toInstant(last, now.zone) + MS_PER_MINUTE);
    visitRings(plan, since, now.zone, (ring) => consider({ ...ring, seriesId }, quietUntil));
  }
  for (const slot of loose) consider(slot, -Infinity);

  const askAt = Math.min(dryAt, horizon());
  return {
    ahead: [...earliest.slice(0, ALARM_LIMIT), ...tests],
    overdue: overdue.sort(earliestFirst),
    askToOpenAt: askAt > now.instant && askAt < Infinity ? askAt : null,
  };
}
