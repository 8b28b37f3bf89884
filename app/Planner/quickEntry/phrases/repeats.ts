import { clampedDay, firstDayOf, monthOf } from '../../time';
import { fixed, inWeekOf, LAST_OF_MONTH, MONDAY, SUNDAY } from '../days';
import { type Family, found, rule } from '../scan';
import type { Meaning } from '../types';
import {
  AND,
  anyOf,
  EVERY,
  FULL_WEEKDAY,
  MONTH,
  NUMBER_WORD,
  ORDINAL,
  ORDINAL_DIGITS,
  WEEKDAY,
  weekdayNamed,
} from '../words';
import { comingMonth, dateNamed } from './calendarDates';
import { DAY_PART, partNamed } from './partsOfDay';

const periodNamed = (word: string): Meaning['repeat'] =>
  /^(?:w|7)/.test(word) ? 'weekly' : word.startsWith('m') ? 'monthly' : 'daily';

const everyPeriod = rule(
  `(?:${EVERY} (?:single |1 |one )?|once (?:a|per|every) )(day(?: of the week)?|week|wk|month|mth)|${EVERY} (7 days|24 ?(?:hours|hrs|h))`,
  ([, period, length]) => found({ repeat: periodNamed(period ?? length ?? '') }),
);

const adverb = rule(
  '(repeat(?:s|ing)? |recurring |once )?(daily|everyday|nightly|weekly|monthly)',
  ([, lead, word = '']) => {
    const repeat = periodNamed(word);
    const isPlain = lead && !lead.startsWith('recurring');
    return found(
      word === 'nightly' ? { repeat, part: 'night' } : { repeat },
      isPlain ? 'nothing' : 'closed',
    );
  },
);

const everyPartOfDay = rule(`${EVERY} (${DAY_PART})|(mornings|evenings)`, ([, part, plural]) =>
  found({ repeat: 'daily', part: partNamed(part ?? plural ?? '') }, part ? 'nothing' : 'neighbour'),
);

const everyAtTime = rule(
  `${EVERY}(?= (?:noon|midday|midnight|\\d\\d?(?::\\d\\d)? ?[ap]m)\\b)`,
  () => found({ repeat: 'daily' }),
);

const everyWeekday = rule(
  `(?:${EVERY}|(?:weekly|${EVERY} week) on) (${WEEKDAY})s?|(on )?(${FULL_WEEKDAY})(?:s| (${DAY_PART})s)`,
  ([, name, on, plural, part]) => {
    const weekday = weekdayNamed(name ?? plural ?? '');
    const means: Meaning = {
      repeat: 'weekly',
      day: { kind: 'weekday', weekday, mayBeToday: true },
    };
    if (part) means.part = partNamed(part);
    // "Mondays meeting" is a possessive without its apostrophe.
    return found(means, name || on ? 'nothing' : 'closed');
  },
);

const OF_THE_MONTH = ' of (?:the )?month';

const everyDayOfMonth = rule(
  `(?:on )?(?:the )?(?:(${ORDINAL}|\\d\\d?)(?: day)?|last day|(?:at the )?end|(?:at the )?(start|beginning)) of ${EVERY} month` +
    `|${EVERY} (?:(${ORDINAL_DIGITS})|(${ORDINAL})(?: day)?(?=${OF_THE_MONTH})|last day(?=${OF_THE_MONTH}))(${OF_THE_MONTH})?` +
    `|(?:monthly|${EVERY} month) on (?:the last day|(?:the |day )?(\\d\\d?)(?! ${MONTH}))`,
  ([, before, start, digits, word, ofMonth, after]) => {
    const ordinal = before ?? digits ?? word ?? after ?? (start && '1');
    if (!ordinal) return found({ repeat: 'monthly', day: LAST_OF_MONTH });
    const date = dateNamed(ordinal);
    if (date === null) return null;
    const needs = digits && !ofMonth ? 'closed' : 'nothing';
    return found({ repeat: 'monthly', day: { kind: 'ofMonth', date } }, needs);
  },
);

// "every day next week", "every Monday in March"
const withinPeriod = rule(
  `(?<=(?:${EVERY} (?:day|${DAY_PART}|${WEEKDAY})|daily)(?: (?:at )?\\d[\\d:.]{0,4} ?(?:[ap]m)?)? )` +
    `(?:(this|next) (week|month)|(?:in|during|throughout) (${MONTH}))`,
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

const PERIOD = anyOf(`seconds? secs? minutes? mins? hours? hrs? days? nights? mornings? evenings?
  weeks? wks? weekends? fortnights? months? mths? quarters? years? yrs?`);
const SEVERAL = `(?:\\d+(?:[.-]\\d+)?|${NUMBER_WORD}|other|alternate|few|several|couple(?: of)?|half(?: an?)?|${ORDINAL})`;
const A_DAY = `${WEEKDAY}s?`;
const MORE_DAYS = `(?:(?:${AND}| or | )(?:every )?${A_DAY})`;
const WHICH = `(?:${ORDINAL}|last)`;
const WORKDAY = '(?:week ?day|work(?:ing)? ?day|business day|week ?night|school (?:day|night))';
const OF_MONTH = '(?:of|in) (?:the|every|each) month';
const MONTHLY = `(?:monthly|${EVERY} month)`;
const DAILY = `(?:daily|${EVERY} (?:day|${DAY_PART})|everyday)`;

const unsupportedEvery = rule(
  `${EVERY} (?:${[
    `${WHICH}(?:${AND}${WHICH})? (?:${WEEKDAY}|${WORKDAY})(?: ${OF_MONTH})?`,
    `(?!(?:1|one) (?:day|week|month)|7 days|24 ?h|${ORDINAL} day${OF_THE_MONTH})${SEVERAL} ?(?:${PERIOD}|${A_DAY}|[mhdw])`,
    `${A_DAY}(?:${MORE_DAYS}+|(?: ?- ?| (?:to|through|thru) )${A_DAY})`,
    `${DAY_PART}${AND}(?:every )?${DAY_PART}`,
    `${ORDINAL_DIGITS}(?:${AND}${ORDINAL_DIGITS})+`,
    `(?:(?:${ORDINAL}|\\d\\d?)(?: of)? )?${MONTH}`,
    `${WORKDAY}s?|mwf`,
    anyOf(`minute hour weekend fortnight quarter year yr term spring summer autumn fall winter
      christmas easter`),
  ].join('|')})`,
  () => found({ repeat: 'unsupported' }),
);

const unsupportedPattern = rule(
  [
    `(?:twice|thrice|(?:\\d+|${NUMBER_WORD}) ?(?:times|x))(?:(?: (?:an?|per|each|every) |/)${PERIOD}| daily| weekly| monthly)`,
    `(?:[2-6]|two|three|four|five|six) (?:days|nights) (?:a|per) week`,
    'once (?:a|an|per) (?:hour|fortnight|quarter|year)',
    `${WHICH}(?:${AND}${WHICH})? (?:${WEEKDAY}|${WORKDAY}|weekend) ${OF_MONTH}`,
    `${MONTHLY},? (?:on )?(?:the )?(?:${WHICH} (?:${WEEKDAY}|${WORKDAY})|${ORDINAL}${AND}(?:the )?${ORDINAL})`,
    `${ORDINAL}${AND}(?:the )?${ORDINAL} (?:${OF_MONTH}|${MONTHLY})`,
    `(?:weekly|${EVERY} week),? (?:on )?${A_DAY}${MORE_DAYS}+`,
    `${A_DAY}${MORE_DAYS}+ (?:weekly|${EVERY} week)`,
    `${DAILY},? (?:except|but not|but(?= ${WEEKDAY})|apart from|excluding)(?: on)?(?: ${A_DAY}| weekends?)?`,
    `(?:on )?(?:alternate (?:days|weeks|months|${A_DAY})|${FULL_WEEKDAY}s${MORE_DAYS}+)`,
    `${WEEKDAY}${MORE_DAYS}{2,6}`,
    `${DAY_PART}${AND}${DAY_PART},? ${DAILY}|${DAILY},? ${DAY_PART}${AND}${DAY_PART}`,
    `(?:on|at) (?:${WORKDAY}|weekend)s`,
  ].join('|'),
  () => found({ repeat: 'unsupported' }),
);

/** These also describe nouns: "quarterly report". */
const unsupportedAdverb = rule(
  `(?:(?:bi|semi|half)[ -]?(?:weekly|monthly|yearly|annually)|hourly|fortnightly|quarterly|yearly|annually` +
    `|${WORKDAY}s|weekday ${DAY_PART}s|weekends|m-f|mon(?:day)?(?: ?- ?| (?:to|through|thru) )fri(?:day)?)`,
  () => found({ repeat: 'unsupported' }, 'closed'),
);

export const REPEATS: Family = {
  cue: new RegExp(
    `eve?ry|each|ly\\b|once|ice |times|x|alternate|month|m-f|(?:day|end|ing|noon|night)s|${WEEKDAY}.+${WEEKDAY}`,
  ),
  rules: [
    unsupportedEvery,
    unsupportedPattern,
    unsupportedAdverb,
    everyPeriod,
    adverb,
    everyPartOfDay,
    everyAtTime,
    everyWeekday,
    everyDayOfMonth,
    withinPeriod,
  ],
};
