import { toInstant } from '@Planner/time/zone';

const DAY = 1440;
const CATCH_UP_MS = 24 * 3_600_000;

/** Month ends are worked out here with Date, apart from the planner's rules. */
function nthTime(startAt, repeat, index) {
  if (repeat !== 'monthly') return startAt + index * (repeat === 'weekly' ? 7 : 1) * DAY;
  const start = new Date(startAt * 60_000);
  const onDay = (months, date) =>
    Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months, date) / 60_000;
  return Math.min(onDay(index, start.getUTCDate()), onDay(index + 1, 0)) + (startAt % DAY);
}

/** A title is its task's name, then a version that renaming changes. */
export const nameIn = (title) => title.split(' ')[0];

const ringId = (name, { occurrenceAt, dueAt, snoozedUntil }) =>
  `${name} ${Math.floor(occurrenceAt / DAY)} ${dueAt} ${snoozedUntil}`;

/** What a person is owed, from their own actions alone: it reads nothing of the app's. */
export class Promises {
  /** By task name: the rings still to come, in the order of their original days. */
  owed = new Map();
  /** By ring: the instant at which it should have been heard. */
  due = new Map();

  constructor(lastTime) {
    this.lastTime = lastTime;
  }

  add(name, startAt, repeat) {
    const rings = [];
    for (let at = startAt; at <= this.lastTime; at = nthTime(startAt, repeat, rings.length)) {
      rings.push({ occurrenceAt: at, dueAt: at, snoozedUntil: null });
      if (repeat === 'none') break;
    }
    this.owed.set(name, rings);
  }

  snooze({ title, occurrenceAt, dueAt }, snoozedUntil) {
    this.owed.get(nameIn(title)).unshift({ occurrenceAt, dueAt, snoozedUntil });
  }

  answer(name, ring) {
    const others = this.owed.get(name).filter((each) => each !== ring);
    this.owed.set(name, others);
  }

  retime(name, from, minute) {
    for (const ring of this.owed.get(name).filter((each) => each.occurrenceAt >= from)) {
      const wasMoved = ring.dueAt !== ring.occurrenceAt;
      ring.occurrenceAt += minute - (ring.occurrenceAt % DAY);
      if (!wasMoved) ring.dueAt = ring.occurrenceAt;
    }
  }

  /** The phone has been on, in one zone, from `from` until `now`. */
  pass(from, now) {
    for (const [name, rings] of this.owed) {
      // No occurrence is moved by more than three days.
      for (let index = 0; rings[index]?.occurrenceAt < now.wall + 4 * DAY;) {
        const ring = rings[index];
        const fireAt = ring.snoozedUntil ?? toInstant(ring.dueAt, now.zone);
        if (fireAt > now.instant) {
          index += 1;
          continue;
        }
        rings.splice(index, 1);
        if (from - fireAt <= CATCH_UP_MS) this.due.set(ringId(name, ring), Math.max(from, fireAt));
      }
    }
  }

  /** Each fault is a list of the rings that show it. */
  compare(heard) {
    const faults = { lost: new Set(this.due.keys()), twice: [], offTime: [], unasked: [] };
    for (const ring of heard) {
      const id = ringId(nameIn(ring.title), ring);
      if (!this.due.has(id)) faults.unasked.push(id);
      else if (!faults.lost.delete(id)) faults.twice.push(id);
      else if (ring.at !== this.due.get(id)) faults.offTime.push(id);
    }
    return { ...faults, lost: [...faults.lost] };
  }
}
