import type { MonthlyDay, Recurrence, Schedule } from '@Types/recurrence';
import type { Day } from '@Types/time';
import { capitalised, counted, listed } from '@Utils/text';

import type { Formats } from '../text/formats';
import { dateWords } from '../text/wording';
import { clampedDay, comingWeekday, dayOf, monthIn, monthOf } from '../time';

const SHORTEST_MONTH = 28;
const LEAP_YEAR = 2000;
const TIMES_LISTED = 3;
const NTH_WORDS = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last' };
const EDGE_WORDS = {
  lastDay: 'last day',
  firstWorkday: 'first working day',
  lastWorkday: 'last working day',
};
const NAMED_SETS: Record<string, string> = { '1,2,3,4,5': 'weekday', '1,2,3,4,5,6,0': 'day' };

function ordinal(date: number): string {
  const isTeen = date >= 11 && date <= 13;
  return `${date}${(!isTeen && ['th', 'st', 'nd', 'rd'][date % 10]) || 'th'}`;
}

/** "31st", "second Tuesday", "last working day" */
export function monthlyDayWords(on: MonthlyDay, formats: Formats): string {
  if (on.kind === 'date') return ordinal(on.date);
  if (on.kind !== 'weekday') return EDGE_WORDS[on.kind];
  return `${NTH_WORDS[on.nth]} ${capitalised(formats.weekday(comingWeekday(0, on.weekday)))}`;
}

function daysWords(rule: Recurrence, start: Day, formats: Formats): string {
  const every = (unit: string) =>
    `Every ${rule.interval > 1 ? counted(rule.interval, unit) : unit}`;
  switch (rule.frequency) {
    case 'daily':
      return every('day');
    case 'weekly': {
      const name = rule.interval === 1 && rule.weekdays.length === 1 ? 'weekday' : 'shortWeekday';
      const days = listed(
        rule.weekdays.map((each) => capitalised(formats[name](comingWeekday(0, each)))),
      );
      if (rule.interval > 1) return `${every('week')} on ${days}`;
      return `Every ${NAMED_SETS[rule.weekdays.join()] ?? days}`;
    }
    case 'monthly': {
      const day = `the ${monthlyDayWords(rule.on, formats)}`;
      const clamp =
        rule.on.kind === 'date' && rule.on.date > SHORTEST_MONTH ? ", or the month's last day" : '';
      if (rule.interval > 1) return `${every('month')} on ${day}${clamp}`;
      return `On ${day}${clamp || ' of each month'}`;
    }
    case 'yearly': {
      const month = monthIn(LEAP_YEAR, ((monthOf(start) % 12) + 12) % 12);
      const isLeapDay = month === monthIn(LEAP_YEAR, 1) && rule.date > SHORTEST_MONTH;
      const date = formats.date(clampedDay(month, rule.date));
      return `${every('year')} on ${date}${isLeapDay ? ' (the 28th in other years)' : ''}`;
    }
  }
}

/** Nothing for one time a day, which is shown beside the rule anyway. */
function timesWords({ times }: Recurrence, formats: Formats): string {
  const [first = 0, second] = times;
  if (second === undefined) return '';
  const gap = second - first;
  const isEven = gap % 60 === 0 && times.every((time, index) => time === first + index * gap);
  if (times.length <= TIMES_LISTED || !isEven) return ` at ${listed(times.map(formats.time))}`;
  const step = gap === 60 ? 'hour' : `${gap / 60} hours`;
  return `, every ${step} from ${formats.time(first)} to ${formats.time(times.at(-1) ?? first)}`;
}

/** "Every 2 weeks on Tue, until 26 Mar" */
export function repeatWords(
  { startAt, recurrence: rule }: Schedule,
  formats: Formats,
  today: Day = dayOf(startAt),
): string {
  if (!rule) return 'Once';
  const { end } = rule;
  const words = daysWords(rule, dayOf(startAt), formats) + timesWords(rule, formats);
  if (!end) return words;
  if ('until' in end) return `${words}, until ${dateWords(end.until, today, formats)}`;
  return `${words}, ${end.count === 1 ? 'once' : `${end.count} times`}`;
}
