import { comingWeekday, weekdayOf } from '../../time';
import { dayAfter, fixed, inWeekOf, SATURDAY, SUNDAY } from '../days';
import { type Family, found, rule, UNUSABLE_DAY } from '../scan';
import {
  anyOf,
  FULL_WEEKDAY,
  MONTH,
  ORDINAL,
  TODAY,
  TOMORROW,
  WEEKDAY,
  weekdayNamed,
} from '../words';

const NEXT = '(?:next|nxt)';
const HOLIDAY = "(?:christmas|xmas|easter|new year'?s?|boxing|valentine'?s?)";
const ORDINARY_WORD = /^(?:sun|sat|wed)$/;

const todayOrTomorrow = rule(
  `(?:later (?:on )?)?${TODAY}|((?:the )?day after )?(${TOMORROW})`,
  ([, dayAfterIt, tomorrow], { today }) =>
    found({ day: fixed(today + (tomorrow ? 1 : 0) + (dayAfterIt ? 1 : 0)) }),
);

const comingDay = rule(`(this coming |this |coming )?(${WEEKDAY})`, ([, which, name = '']) => {
  const day = {
    kind: 'weekday',
    weekday: weekdayNamed(name),
    mayBeToday: which === 'this ',
  } as const;
  if (which) return found({ day });
  return found({ day }, ORDINARY_WORD.test(name) ? 'closed' : 'closedOrPreceded');
});

const dayOfNextWeek = rule(
  `${NEXT} (?:week,? (?:on )?)?(${WEEKDAY})|(${WEEKDAY}),? (?:of )?${NEXT} week`,
  ([, after, name = after ?? ''], { today }) =>
    found({ day: fixed(inWeekOf(today + 7, weekdayNamed(name))) }),
);

const dayOfThisWeek = rule(
  `this week,? (?:on )?(${WEEKDAY})|(${WEEKDAY}) this week`,
  ([, after, name = after ?? ''], { today }) => {
    const day = inWeekOf(today, weekdayNamed(name));
    return day < today ? UNUSABLE_DAY : found({ day: fixed(day) });
  },
);

const nextWeekOrMonth = rule(`${NEXT} (?:(week|wk)|month)`, ([, week], { today }) => {
  const day = week ? today + 7 : dayAfter(today, { months: 1, days: 0, minutes: 0 });
  return found({ day: fixed(day) }, 'closedOrPreceded');
});

const weekend = rule(
  `(?:this|(?:at|on|over) the|(${NEXT})) (?:weekend|wknd)`,
  ([, next], { today }) => {
    const coming = weekdayOf(today) === SUNDAY ? today : comingWeekday(today, SATURDAY);
    return found({ day: fixed(next ? inWeekOf(today + 7, SATURDAY) : coming) }, 'notDescribing');
  },
);

/** Days that are past or open to two readings. A time beside them must not ring today. */
const unclearDay = rule(
  [
    `yesterday|last (?:night|week|${WEEKDAY})`,
    `(?:${ORDINAL}|last) ${WEEKDAY} (?:of|in) (?:${MONTH}|next month)`,
    `(?:${WEEKDAY}|week) after next|(?:${FULL_WEEKDAY}|${TOMORROW}) week`,
    `${WEEKDAY}(?: ?[/&+-] ?| (?:and|or|to) |,? )${WEEKDAY}`,
    `${HOLIDAY} (?:day|eve)|(?<=on )${HOLIDAY}|halloween`,
    `the ${ORDINAL} in ${MONTH}|in ${MONTH},? on the ${ORDINAL}`,
    `(?:in|mid|early|late|next)[ -]${MONTH}(?! ?(?:the )?\\d\\d?(?:st|nd|rd|th)?\\b(?![:.]\\d| ?[ap]m))`,
    `(?:this|end of(?: the)?) week|${NEXT} (?:year|day)`,
    'in (?:(?:a few|several|\\d+(?:-| to | or )\\d+) (?:days|weeks|months)|\\w+ (?:working|business) days?)',
  ].join('|'),
  () => UNUSABLE_DAY,
);

/** Names with a day or an hour in them. They mean nothing, and keep other rules off their words. */
const nameWithDay = rule(
  `${anyOf('black blue casual good cyber ash shrove palm easter maundy pancake mothering happy freaky tgi mrs?')} ${FULL_WEEKDAY}s?` +
    `|sunday ${anyOf('roast school times papers? best league')}|usa today|high noon|1(?:-|[ -](?:to|on|2)[ -])1|[23] for [12]` +
    '|(?:(?:in|get|catch|avoid|enjoy|full) sun|get wed)(?! (?:at )?\\d)',
  () => found({}),
);

export const NEAR_DAYS: Family = {
  rules: [
    todayOrTomorrow,
    comingDay,
    dayOfNextWeek,
    dayOfThisWeek,
    nextWeekOrMonth,
    weekend,
    unclearDay,
    nameWithDay,
  ],
};
