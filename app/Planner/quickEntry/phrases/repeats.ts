import { INTERVAL_LIMIT, TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import type { Frequency } from '@Types/recurrence';

import { clampedDay, firstDayOf, MINUTES_PER_DAY, monthOf } from '../../time';
import { fixed, inWeekOf, MONDAY, SUNDAY } from '../days';
import { LENGTH, lengthNamed } from '../lengths';
import { every } from '../meaning';
import { type Family, found, rule, unsupported } from '../scan';
import type { Finding, Meaning, Needs } from '../types';
import {
  anyOf,
  ASKS_TO_SCHEDULE,
  EVERY,
  FULL_WEEKDAY,
  MONTH,
  NUMBER,
  numberNamed,
  ORDINAL,
  WEEKDAY,
} from '../words';
import { comingMonth, dateNamed } from './calendarDates';
import { DAY_PART, partNamed } from './partsOfDay';

const PERIOD = '(?:days?|weeks?|wks?|fortnights?|months?|mths?|quarters?|years?|yrs?)';

/** By a period's first letter. */
const PERIODS: Record<string, [Frequency, number]> = {
  w: ['weekly', 1],
  f: ['weekly', 2],
  m: ['monthly', 1],
  q: ['monthly', 3],
  y: ['yearly', 1],
  a: ['yearly', 1],
};

function everyPeriods(count: number, period: string, needs: Needs = 'nothing'): Finding {
  const [frequency, size] = PERIODS[period.charAt(0)] ?? ['daily', 1];
  const interval = count * size;
  if (interval < 1 || interval > INTERVAL_LIMIT) return unsupported();
  return found(
    frequency === 'daily' && interval === 7 ? every('weekly') : every(frequency, interval),
    needs,
  );
}

const HOW_MANY = `(?:(other|alternate|couple(?: of)?)|(${ORDINAL})|(${NUMBER})|single)`;

const everyPeriod = rule(
  `(?:(?:once )?${EVERY}|once (?:a|per)|(?:on )?(alternate))(?: ${HOW_MANY})?(?: |(?<=\\d))(?:(${PERIOD})(?: of the week)?|(${DAY_PART})s?)(?! of (?:the )?month)`,
  ([, alternate, other = alternate, ordinal, count = '1', period = 'day', part]) => {
    const interval = other ? 2 : ordinal ? (dateNamed(ordinal) ?? 0) : numberNamed(count);
    if (!part) return everyPeriods(interval, period);
    const repeat: Meaning = interval === 1 ? { implied: 'daily' } : every('daily', interval);
    return interval < 1 ? unsupported() : found({ ...repeat, parts: [partNamed(part)] });
  },
);

const ADVERB = 'daily|everyday|nightly|weekly|fortnightly|monthly|quarterly|yearly|annual(?:ly)?';

const adverb = rule(
  `(repeat(?:s|ing|ed)? |recurring |once |on an? (?=\\w+ basis))?(?:(bi|semi|half)[ -]?)?(${ADVERB}|(?:(\\d\\d?)[ -])?(hourly))(?: basis)?(?=( (?:reminder|alarm|alert|event|meeting|appointment|call|stand-?up|class))?)`,
  ({ input, 1: lead, 2: prefix, 3: word = '', 4: hours = '1', 5: hourly, 6: noun }) => {
    // "Weekly review" is a name, and "set a weekly reminder" a request.
    const isPlain =
      (lead && !lead.startsWith('recurring')) || (noun && ASKS_TO_SCHEDULE.test(input));
    const needs = isPlain ? 'nothing' : 'closed';
    if (hourly)
      return found({ withinDay: { stepMinutes: Math.max(1, Number(hours)) * 60 } }, needs);
    if (word === 'nightly') return found({ implied: 'daily', parts: [partNamed(word)] }, needs);
    if (!prefix) return everyPeriods(1, word, needs);
    if (/^[ya]/.test(word)) return everyPeriods(6, 'months', needs);
    return prefix === 'bi' ? everyPeriods(2, word, needs) : unsupported(needs);
  },
);

const partsOfDays = rule('(?:in the )?(mornings|afternoons|evenings|nights)', ([, part = '']) =>
  found({ implied: 'daily', parts: [partNamed(part)] }, 'neighbour'),
);

const everyAtTime = rule(
  `${EVERY}(?= (?:noon|midday|midnight|\\d\\d?(?::\\d\\d)? ?[ap]m)\\b)`,
  () => found({ implied: 'daily' }),
);

// "every 8 hours", "every half hour". Whether the steps fit a day is settled with the times.
const everyStep = rule(
  `(?:(?:once )?${EVERY}|once an?) (?:(other )?hour|(half[ -]hour)|(${LENGTH}))`,
  ([, other, half, words]) => {
    const {
      months = 1,
      days = 0,
      minutes = 0,
    } = (words ? lengthNamed(words) : { months: 0, minutes: half ? 30 : other ? 120 : 60 }) ?? {};
    if (minutes === 0) return null;
    if (months > 0 || days > 0) return unsupported();
    if (minutes % MINUTES_PER_DAY === 0) return everyPeriods(minutes / MINUTES_PER_DAY, 'days');
    return found({ withinDay: { stepMinutes: minutes } });
  },
);

const TIMES = `(?:(twice)|(thrice)|(${NUMBER}) ?(?:times|x))`;

const countNamed = (twice?: string, thrice?: string, count = ''): number =>
  twice ? 2 : thrice ? 3 : numberNamed(count);

const SPREAD_OVER_WEEK = [
  [1],
  [1, 4],
  [1, 3, 5],
  [1, 2, 4, 5],
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6],
];

const timesPerPeriod = rule(
  `(?:${TIMES}|(${NUMBER}) (?:days|nights)|x ?(\\d+))(?:(?: (?:an?|per|each|every) |/|(?<=x) (?=day))(${PERIOD}|hour)| (${ADVERB}))`,
  ([, twice, thrice, times, days, after, named, period = named ?? '']) => {
    const count = countNamed(twice, thrice, times ?? days ?? after);
    if (count === 7 && period.startsWith('w')) return found(every('daily'));
    if (count === 1 && period !== 'hour') return everyPeriods(1, period);
    if (/^[de]/.test(period) && count > 1 && count <= TIMES_PER_DAY_LIMIT)
      return found({ withinDay: { count } });
    if (/^[ya]/.test(period) && 12 % count === 0) return everyPeriods(12 / count, 'months');
    // "Three times a week" does not say on which days.
    const weekdays = period.startsWith('w') ? SPREAD_OVER_WEEK[count - 1] : undefined;
    return weekdays ? { ...unsupported('nothing', { weekdays }), doubt: 'unread' } : unsupported();
  },
);

const unsupportedPeriod = rule(
  `${EVERY} (?:(?:few|several|\\d+(?:[.-]| to | or )\\d+) (?:${PERIOD}|hours|minutes|mins)|(?:${NUMBER} )?sec(?:ond)?s?(?! ${WEEKDAY})|minute|` +
    `${anyOf('term spring summer autumn fall winter easter')})`,
  () => unsupported('closed'),
);

const forLength = rule(
  `(?:for|over) (?:(?:the next |up to )?(${LENGTH})|(?<=(?:eve?ry|each|ly|days?) .{0,30})the next (week|month|year))`,
  ([, counted, one, words = counted ?? `a ${one}`]) => {
    const length = lengthNamed(words);
    return length?.minutes === 0 ? found({ until: { kind: 'after', length } }, 'closed') : null;
  },
);

const forCount = rule(
  `(?:for |up to )?(?:${TIMES}|(${NUMBER}) (?:occurrences|sessions|doses|lessons)|x ?(\\d+))(?: only| in (?:all|total))?`,
  ([, twice, thrice, times, named, after]) => {
    const count = countNamed(twice, thrice, times ?? named ?? after);
    return count > 0 && count < 1000
      ? found({ until: { kind: 'count', count } }, 'neighbour')
      : null;
  },
);

// "every day next week", "every Monday in March"
const withinPeriod = rule(
  `(?<=(?:${EVERY} (?:day|weekday|${DAY_PART}|${WEEKDAY})|daily|everyday|weekdays|${FULL_WEEKDAY}s)(?: (?:at )?\\d[\\d:.]{0,4} ?(?:[ap]m)?)? )` +
    `(?:(?:for )?(this|next|the rest of the) (week|month)|(?:in|of|during|throughout) (${MONTH}))`,
  ([, which, period, name], { today }) => {
    const ahead = which === 'next' ? 1 : 0;
    const month = name ? comingMonth(name, today) : monthOf(today) + ahead;
    const [first, last] =
      period === 'week'
        ? [inWeekOf(today + ahead * 7, MONDAY), inWeekOf(today + ahead * 7, SUNDAY)]
        : [firstDayOf(month), clampedDay(month, 31)];
    const until = fixed(last);
    return found(first > today ? { firstDay: fixed(first), until } : { until }, 'closed');
  },
);

export const REPEATS: Family[] = [
  { cue: /for |over /, rules: [forLength] },
  {
    cue: /ice|times|x(?:\b|\d)|ences|sessions|doses|lessons|days|nights/,
    rules: [forCount, timesPerPeriod],
  },
  {
    cue: /(?:this|next|rest of the) (?:week|month)|(?:in|of|during|throughout) [adfjmnos]/,
    rules: [withinPeriod],
  },
  {
    cue: /eve?ry|each|once|alternate/,
    rules: [everyPeriod, everyAtTime, everyStep, unsupportedPeriod],
  },
  { cue: /ly\b|everyday|annual/, rules: [adverb] },
  { cue: /(?:ing|noon|night)s/, rules: [partsOfDays] },
];
