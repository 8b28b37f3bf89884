import { MS_PER_HOUR, MS_PER_MINUTE } from '@Planner/time';
import { toInstant, toWall } from '@Planner/zone';
import type { Alarm, Reserve, Ring } from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';
import type { Instant, WallTime, Zone } from '@Types/time';
import { partitionPoint } from '@Utils/sorted';

/** No clock change is longer, so a search by wall-clock time this much early misses nothing. */
const CLOCK_CHANGE_MINUTES = 180;

/** What fell due longer ago than this is missed, and is not posted. */
export const CATCH_UP_MS = 24 * MS_PER_HOUR;
/** Long enough that no flight brings a forgotten ring back into the last 24 hours. */
export const REMEMBER_MS = 72 * MS_PER_HOUR;
/** Later than this, a full-screen alarm is an ordinary notification. */
export const ON_TIME_MS = 10 * MS_PER_MINUTE;

export const fireAtOf = (ring: Ring, zone: Zone): Instant =>
  ring.snoozedUntil ?? toInstant(ring.dueAt, zone);

const styled = ({ colour, fullScreen }: Reserve, ring: Ring): Alarm => ({
  ...ring,
  colour,
  fullScreen,
});

const alarmAt = (reserve: Reserve, time: WallTime): Alarm => ({
  taskId: reserve.taskId,
  occurrenceAt: time,
  dueAt: time,
  snoozedUntil: null,
  title: reserve.title,
  colour: reserve.colour,
  fullScreen: reserve.fullScreen,
});

/** Visits every exception from `since` on, then `times` in order until `visit` returns true. */
export function alarmsFrom(
  reserve: Reserve,
  since: Instant,
  zone: Zone,
  visit: (alarm: Alarm) => boolean,
): void {
  for (const ring of reserve.exceptions) {
    if (fireAtOf(ring, zone) >= since) visit(styled(reserve, ring));
  }
  const { times } = reserve;
  const earliest = toWall(since, zone) - CLOCK_CHANGE_MINUTES;
  for (
    let index = partitionPoint(times, (time) => time < earliest);
    index < times.length;
    index++
  ) {
    const alarm = alarmAt(reserve, times[index] as WallTime);
    if (fireAtOf(alarm, zone) >= since && visit(alarm)) return;
  }
}

/** The reserve's alarm for an occurrence; given a ring, only if it is for the same time. */
export function findAlarm(
  reserve: Reserve | undefined,
  wanted: OccurrenceRef | Ring,
): Alarm | undefined {
  if (!reserve) return undefined;
  const { occurrenceAt } = wanted;
  const exception = reserve.exceptions.find((ring) => ring.occurrenceAt === occurrenceAt);
  if (!exception && !reserve.times.includes(occurrenceAt)) return undefined;
  const alarm = exception ? styled(reserve, exception) : alarmAt(reserve, occurrenceAt);
  const differs =
    'dueAt' in wanted &&
    (wanted.dueAt !== alarm.dueAt || wanted.snoozedUntil !== alarm.snoozedUntil);
  return differs ? undefined : alarm;
}

/** The same ring among new reserves: under its own task, or else another part of its series. */
export function findHeir(
  ring: Ring,
  seriesId: string | undefined,
  reserves: Reserve[],
): Alarm | undefined {
  const own = reserves.filter(({ taskId }) => taskId === ring.taskId);
  const kin = reserves.filter((reserve) => reserve.seriesId === seriesId);
  return [...own, ...kin].map((reserve) => findAlarm(reserve, ring)).find(Boolean);
}
