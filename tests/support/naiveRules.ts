// A schedule's times, found by asking every day in turn. It imports nothing from the app.
const DAY_MS = 86_400_000;

function dateOf(day) {
  const date = new Date(day * DAY_MS);
  const months = date.getUTCFullYear() * 12 + date.getUTCMonth();
  return { months, date: date.getUTCDate(), weekday: date.getUTCDay() };
}

const isWorkday = (day) => dateOf(day).weekday % 6 !== 0;
const inSameMonth = (a, b) => dateOf(a).months === dateOf(b).months;
const isDate = (day, date) =>
  dateOf(day).date === date || (dateOf(day).date < date && !inSameMonth(day, day + 1));
const isEdgeWorkday = (day, step) =>
  isWorkday(day) &&
  ![1, 2, 3].some((n) => inSameMonth(day, day + n * step) && isWorkday(day + n * step));

const MONTHLY = {
  date: (day, { date }) => isDate(day, date),
  weekday: (day, { nth, weekday }) =>
    dateOf(day).weekday === weekday &&
    (nth < 0 ? !inSameMonth(day, day + 7) : Math.ceil(dateOf(day).date / 7) === nth),
  lastDay: (day) => !inSameMonth(day, day + 1),
  firstWorkday: (day) => isEdgeWorkday(day, -1),
  lastWorkday: (day) => isEdgeWorkday(day, 1),
};

function fallsOn(rule, first, day) {
  const { frequency, interval = 1 } = rule;
  if (frequency === 'daily') return (day - first) % interval === 0;
  if (frequency === 'weekly') {
    // Day 4 is a Monday.
    const weeks = Math.floor((day - 4) / 7) - Math.floor((first - 4) / 7);
    return weeks % interval === 0 && rule.weekdays.includes(dateOf(day).weekday);
  }
  const months = dateOf(day).months - dateOf(first).months;
  if (frequency === 'yearly') return months % (12 * interval) === 0 && isDate(day, rule.date);
  return months % interval === 0 && MONTHLY[rule.on.kind](day, rule.on);
}

/** Every occurrence up to the end of `lastDay`, in wall-clock minutes. */
export function naiveTimes({ startAt, recurrence: rule }, lastDay) {
  if (!rule) return [startAt];
  const first = Math.floor(startAt / 1440);
  const times = [];
  for (let day = first; day <= Math.min(lastDay, rule.end?.until ?? Infinity); day++) {
    if (fallsOn(rule, first, day)) times.push(...rule.times.map((minute) => day * 1440 + minute));
  }
  return times.filter((time) => time >= startAt).slice(0, rule.end?.count);
}
