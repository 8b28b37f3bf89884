/**
 * What the screens must show, worked out the slow way from the stored records: every day is asked
 * whether each task falls on it. It imports nothing of the app's, so it shares no mistake with it.
 */
import { naiveTimes } from '../support/naiveRules';

const MINUTE = 60_000;
const DAY = 86_400_000;
const DAYS_AHEAD = 130;

const dayOf = (wall) => Math.floor(wall / 1440);
const span = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

function remembered(work) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, work(key)).get(key);
}

const clockIn = remembered((timeZone) => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const wallAt = remembered(
    (instant) => Date.parse(`${format.format(instant).replace(' ', 'T')}Z`) / MINUTE,
  );
  const offsetOn = (day) => wallAt(day * DAY) - day * 1440;
  // The first instant at which clocks show it; a skipped time comes later by the gap.
  const instantOf = remembered((wall) => {
    const guesses = [-2, 2].map((away) => (wall - offsetOn(dayOf(wall) + away)) * MINUTE);
    if (guesses[0] === guesses[1]) return guesses[0];
    return guesses.find((guess) => wallAt(guess) === wall) ?? guesses[0];
  });
  return { wallAt, instantOf };
});

function entryOf(task, at, state, { instant, clock }) {
  const dueAt = state?.overrideAt ?? at;
  const entry = {
    task,
    at,
    dueAt,
    day: dayOf(dueAt),
    title: state?.overrideTitle ?? task.title,
    tickDay: null,
  };
  if (state?.status === 'done') {
    const tickDay = dayOf(state.completedLocal);
    const isOffItsDay = tickDay < entry.day || state.completedLocal - dueAt > 1440;
    const countsOn = !task.recurrence && isOffItsDay ? tickDay : entry.day;
    return { ...entry, status: 'done', tickDay, countsOn };
  }
  if (state?.status === 'missed')
    return { ...entry, status: 'missed', isCleared: true, countsOn: entry.day };
  const lateBy = instant - (state?.snoozedUntil ?? clock.instantOf(dueAt));
  // Snoozing or moving an occurrence from before the task was made takes it on.
  const isUntouched = !state?.snoozedUntil && dueAt === at;
  let status = lateBy > DAY ? 'missed' : 'overdue';
  if (task.recurrence && at < task.activeFrom && isUntouched) status = 'inactive';
  if (lateBy < 0) status = state?.snoozedUntil ? 'snoozed' : 'upcoming';
  return { ...entry, status, countsOn: entry.day };
}

function entriesOf({ task, states }, now) {
  const first = dayOf(task.startAt);
  const byRule = naiveTimes(task, Math.max(first, now.today) + DAYS_AHEAD);
  const kept = states.filter(
    (state) => /done|missed/.test(state.status) || state.overrideAt !== null,
  );
  const stateAt = new Map(states.map((state) => [state.occurrenceAt, state]));
  return [...new Set([...byRule, ...kept.map((state) => state.occurrenceAt)])]
    .filter((at) => stateAt.get(at)?.status !== 'skipped')
    .map((at) => entryOf(task, at, stateAt.get(at), now));
}

const having = (entries, ...statuses) => entries.filter(({ status }) => statuses.includes(status));

const groupsOf = (entries, keyOf) =>
  [...new Set(entries.map(keyOf))].map((key) => entries.filter((entry) => keyOf(entry) === key));

const bySeries = (entries) => groupsOf(entries, ({ task }) => task.seriesId);

const tallyOf = (entries) => ({
  done: having(entries, 'done').length,
  missed: having(entries, 'missed').length,
});

function agendaOf(entries, today) {
  const overdue = having(entries, 'overdue', 'missed').filter(({ isCleared }) => !isCleared);
  const rest = having(entries, 'upcoming', 'snoozed', 'done');
  const isCarried = ({ day, status, tickDay }) =>
    day < today && (status === 'snoozed' || tickDay === today);
  return {
    overdue: bySeries(overdue).map((rows) => ({ ...rows.at(-1), earlier: rows.length - 1 })),
    today: rest.filter((entry) => entry.day === today || isCarried(entry)),
    upcoming: span(today + 1, today + 7).map((day) => rest.filter((entry) => entry.day === day)),
  };
}

function streakOf(entries, today) {
  let streak = 0;
  for (let day = today; ; day--) {
    const own = entries.filter(({ countsOn }) => countsOn === day);
    const { done, missed } = tallyOf(own);
    if (done > 0 && missed === 0) streak += 1;
    else if (missed > 0 || (day < today && own.length === 0)) return streak;
  }
}

function analyticsOf(entries, today, periodDays) {
  if (having(entries, 'done', 'missed').length === 0) return null;
  const counted = entries.filter(({ status }) => status !== 'inactive');
  const periodTo = (last) =>
    counted.filter(({ countsOn }) => countsOn > last - periodDays && countsOn <= last);
  const period = periodTo(today);
  return {
    ...tallyOf(period),
    before: tallyOf(periodTo(today - periodDays)),
    streak: streakOf(counted, today),
    days: span(today - periodDays + 1, today).map((day) => {
      const own = period.filter(({ countsOn }) => countsOn === day);
      const open = having(own, 'upcoming', 'snoozed', 'overdue');
      return { day, done: having(own, 'done'), missed: having(own, 'missed'), open };
    }),
    colours: groupsOf(period, ({ task }) => task.colour).map((own) => ({
      colour: own[0].task.colour,
      ...tallyOf(own),
      taskCount: bySeries(own).length,
    })),
    missedSeries: bySeries(having(period, 'missed')).map((own) => ({
      count: own.length,
      latest: own.at(-1),
    })),
  };
}

const inTimeOrder = (a, b) =>
  a.dueAt - b.dueAt ||
  a.task.createdAt - b.task.createdAt ||
  Number(a.task.id > b.task.id) - Number(a.task.id < b.task.id) ||
  a.at - b.at;

/** `records` is a list of `{ task, states }`. No `colours` means no filter. */
export function naiveModel(records, instant, zoneId) {
  const clock = clockIn(zoneId);
  const today = dayOf(clock.wallAt(instant));
  const entries = records
    .flatMap((record) => entriesOf(record, { instant, clock, today }))
    .sort(inTimeOrder);
  const shown = (colours) =>
    entries.filter(({ task }) => colours.length === 0 || colours.includes(task.colour));
  return {
    calendar(firstDay, dayCount, colours) {
      const all = shown(colours);
      return span(firstDay, firstDay + dayCount - 1).map((day) =>
        all.filter((entry) => entry.day === day),
      );
    },
    agenda: (colours) => agendaOf(shown(colours), today),
    analytics: (periodDays) => analyticsOf(entries, today, periodDays),
  };
}
