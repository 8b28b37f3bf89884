import { toInstant } from '@Planner/time/zone';

import { naiveTimes } from '../../support/naiveRules';

const DAY = 1440;
const MINUTE_MS = 60_000;
const CATCH_UP_MS = 24 * 60 * MINUTE_MS;
const AGAIN_LIMIT = 12;

/** A title is its task's name, then a version that renaming changes. */
export const nameIn = (title) => title.split(' ')[0];

const dayOf = (time) => Math.floor(time / DAY);

/** "T7 20900 30096540 due", or for the others "early 30", "snooze <instant>" and "… again 2". */
function ringId(name, { occurrenceAt, dueAt, snoozedUntil, leadMinutes, againCount }) {
  const kind = snoozedUntil
    ? `snooze ${snoozedUntil}`
    : leadMinutes
      ? `early ${leadMinutes}`
      : 'due';
  return `${name} ${dayOf(occurrenceAt)} ${dueAt} ${kind}${againCount ? ` again ${againCount}` : ''}`;
}

/** What a person is owed, from their own actions alone: it reads nothing of the app's. */
export class Promises {
  /** By name: the task's settings, and its unanswered occurrences in their original order. */
  tasks = new Map();
  /** By ring: the instant at which it should have been heard. */
  due = new Map();
  /** Rings that need not sound again any more, though they may. */
  excused = new Set();

  constructor(lastDay) {
    this.lastDay = lastDay;
  }

  add(name, draft, now) {
    const times = draft.anyTime ? [] : naiveTimes(draft, this.lastDay);
    const task = { name, ...draft, ahead: [], rung: [] };
    task.ahead = times.map((at) => ({ task, occurrenceAt: at, snoozedUntil: null }));
    for (const occurrence of task.ahead) this.place(occurrence, occurrence.occurrenceAt, now);
    this.tasks.set(name, task);
  }

  /** Gives an occurrence its time, and the early alerts that have not passed. */
  place(occurrence, dueAt, now) {
    const minutesLeft = (toInstant(dueAt, now.zone) - now.instant) / MINUTE_MS;
    const leads = occurrence.task.earlyAlerts.filter((lead) => lead < minutesLeft);
    Object.assign(occurrence, { dueAt, leads });
  }

  /** The occurrence that an alert stands for. */
  find({ title, occurrenceAt, dueAt }) {
    const { ahead, rung } = this.tasks.get(nameIn(title));
    const isIt = (each) => each.dueAt === dueAt && dayOf(each.occurrenceAt) === dayOf(occurrenceAt);
    return rung.findLast(isIt) ?? ahead.find(isIt);
  }

  answer(occurrence) {
    const { task } = occurrence;
    task.ahead = task.ahead.filter((each) => each !== occurrence);
    task.rung = task.rung.filter((each) => each !== occurrence);
  }

  snooze(occurrence, snoozedUntil) {
    this.answer(occurrence);
    occurrence.task.ahead.unshift({ ...occurrence, snoozedUntil, leads: [], againAt: null });
  }

  retime({ task, occurrenceAt: from }, minute, now) {
    for (const each of task.ahead.filter(({ occurrenceAt }) => occurrenceAt >= from)) {
      const wasMoved = each.dueAt !== each.occurrenceAt;
      each.occurrenceAt += minute - (each.occurrenceAt % DAY);
      if (!wasMoved) this.place(each, each.occurrenceAt, now);
    }
  }

  /** What rings under a wrong clock can be taken for a task's next occurrence. */
  excuseRingingAgain() {
    for (const { name, rung } of this.tasks.values()) {
      for (const each of rung.filter(({ againAt }) => againAt)) {
        this.excused.add(ringId(name, { ...each, againCount: 0 }));
        each.againAt = null;
      }
    }
  }

  /** The phone has been on, in one zone, from `from` until `now`. */
  pass(from, now) {
    for (const task of this.tasks.values()) {
      for (let at = this.nextAt(task, now); at <= now.instant; at = this.nextAt(task, now)) {
        this.hear(task, Math.max(from, at), now);
      }
    }
  }

  nextRingAt(now) {
    return Math.min(...[...this.tasks.values()].map((task) => this.nextAt(task, now)));
  }

  /** No occurrence is moved back, so those near enough to ring come first. */
  *near(task, now) {
    const reach = now.wall + DAY + (task.earlyAlerts.at(-1) ?? 0);
    for (const each of task.ahead) {
      if (each.occurrenceAt > reach && !each.snoozedUntil) return;
      yield [each, each.snoozedUntil ?? toInstant(each.dueAt, now.zone)];
    }
  }

  nextAt(task, now) {
    let at = Infinity;
    for (const [{ leads }, fireAt] of this.near(task, now)) {
      at = Math.min(at, fireAt - (leads.at(-1) ?? 0) * MINUTE_MS);
    }
    for (const { againAt } of task.ringAgain ? task.rung : []) at = Math.min(at, againAt ?? at);
    return at;
  }

  /** Everything of the task's that is due by `at` is heard then. */
  hear(task, at, now) {
    const owe = (occurrence, fireAt, fields) => {
      const id = ringId(task.name, { ...occurrence, ...fields });
      if (at - fireAt <= CATCH_UP_MS && !this.due.has(id)) this.due.set(id, at);
    };
    const sound = (occurrence, fireAt, againCount) => {
      const goesOn = task.ringAgain && againCount < AGAIN_LIMIT && at - fireAt <= CATCH_UP_MS;
      const onTheMinute = at - ((at - fireAt) % MINUTE_MS);
      occurrence.againAt = goesOn ? onTheMinute + task.ringAgain * MINUTE_MS : null;
      occurrence.againCount = againCount;
      owe(occurrence, fireAt);
    };

    let latestDueAt = -Infinity;
    for (const [each, fireAt] of [...this.near(task, now)]) {
      if (fireAt <= at) {
        task.ahead.splice(task.ahead.indexOf(each), 1);
        task.rung.push(each);
        sound(each, fireAt, 0);
        if (!each.snoozedUntil) latestDueAt = Math.max(latestDueAt, each.dueAt);
        continue;
      }
      const lead = each.leads.find((minutes) => fireAt - minutes * MINUTE_MS <= at);
      if (lead === undefined) continue;
      each.leads = each.leads.filter((minutes) => minutes < lead);
      owe(each, fireAt - lead * MINUTE_MS, { leadMinutes: lead });
    }
    for (const each of task.rung) {
      if (each.dueAt < latestDueAt) each.againAt = null;
      if (each.againAt && each.againAt <= at) sound(each, each.againAt, each.againCount + 1);
    }
  }

  /** Each fault is a list of the rings that show it. A ring after an answer is `unasked`. */
  compare(heard) {
    const faults = { lost: new Set(this.due.keys()), twice: [], offTime: [], unasked: [] };
    for (const ring of heard) {
      const id = ringId(nameIn(ring.title), ring);
      if (!this.due.has(id)) {
        if (!this.excused.has(id.replace(/ again \d+/, ''))) faults.unasked.push(id);
      } else if (!faults.lost.delete(id)) faults.twice.push(id);
      else if (ring.at !== this.due.get(id)) faults.offTime.push(id);
    }
    return { ...faults, lost: [...faults.lost] };
  }
}
