import { ALL_WEEK, WEEKEND, WORKDAYS } from '../days';
import { every } from '../meaning';
import { type Family, found, rule, unclearDay } from '../scan';
import { matchesIn } from '../source';
import type { Meaning } from '../types';
import {
  AND,
  EVERY,
  FULL_WEEKDAY,
  NUMBER,
  numberNamed,
  WEEKDAY,
  WEEKDAY_CUE,
  weekdayNamed,
  WORKDAY,
} from '../words';
import { DAY_PART, partNamed } from './partsOfDay';

const TO = '(?: ?- ?| (?:to|through|thru|till?) )';
const GROUP = `(?:${WORKDAY}|week ?night|school night|weekend(?: day)?)`;
const ITEM = `(?:${GROUP}s?|${WEEKDAY}(?:'?s)?(?:${TO}${WEEKDAY}s?)?|m-f|m/?w/?f)`;
const LIST = `${ITEM}(?:(?:${AND}|-| )(?:on |${EVERY} )?${ITEM}){0,6}`;
const ITEMS = new RegExp(`(${GROUP}|m-f)|(m/?w/?f)|(${WEEKDAY})s?(?:${TO}(${WEEKDAY}))?`, 'g');

function weekdaysNamed(list: string): number[] {
  const named = matchesIn(list, ITEMS).flatMap(([, group, mwf, first = '', last]) => {
    if (group) return group.startsWith('weekend') ? WEEKEND : WORKDAYS;
    if (mwf) return [1, 3, 5];
    const from = weekdayNamed(first);
    // "Mon-wed-fri" is a list.
    if (last && /-\w+-/.test(list)) return [from, weekdayNamed(last)];
    const length = last ? ((weekdayNamed(last) - from + 7) % 7) + 1 : 1;
    return Array.from({ length }, (_, step) => (from + step) % 7);
  });
  return ALL_WEEK.filter((weekday) => named.includes(weekday));
}

function onWeekdays(list: string, part: string | undefined): Meaning {
  const partWords = part ?? (list.includes('night') ? 'night' : null);
  return { weekdays: weekdaysNamed(list), ...(partWords && { parts: [partNamed(partWords)] }) };
}

// "every Tuesday", "every other weekend", "every 3 Fridays", "alternate Mondays"
const everyWeekday = rule(
  `(?:${EVERY} (?:(other|alternate) |(${NUMBER}) )?|(?:on )?(alternat(?:e|ing)) )(${LIST})(?: (${DAY_PART})s?)?`,
  ([, other, count = '1', alternate, list = '', part]) => {
    const interval = other || alternate ? 2 : numberNamed(count);
    return found({ ...onWeekdays(list, part), ...(interval > 1 && every('weekly', interval)) });
  },
);

const PLURAL = /(?:day|end|night|ing|noon)s\b/;
const TWO_IN_FULL = new RegExp(`^${FULL_WEEKDAY}\\W+(?:\\w+ )?${FULL_WEEKDAY}$`);
const HAS_TIME = /\d ?[ap]\.?m|\d:\d|at \d|noon|midday/;
const NAMES_REPEAT = new RegExp(`${EVERY}|(?:week|dai|night)ly|a week|\\bweeks\\b`);

// "mon wed fri", "weekdays", "on Mondays", "Sunday evenings"
const bareWeekdays = rule(
  `(on |at )?(?:the )?(${LIST})(?: (${DAY_PART})s?)?(?: only)?`,
  ({ input, 0: words, 1: on, 2: list = '', 3: part }) => {
    const means = onWeekdays(list, part);
    const { weekdays = [] } = means;
    // "Mondays meeting" is a possessive without its apostrophe.
    if (PLURAL.test(words))
      return found(means, on || weekdays.length > 1 ? 'closedOrPreceded' : 'closed');
    if (weekdays.length < 2 || /^(?:week|work|school|bus)\w* ?\w*$|'s/.test(list)) return null;
    if (
      !TWO_IN_FULL.test(list) ||
      (weekdays.length === 5 && !input.includes('from')) ||
      NAMES_REPEAT.test(input)
    ) {
      return found(means, weekdays.length > 2 ? 'notDescribing' : 'closed');
    }
    // "Monday and Tuesday" may be this week's only.
    const once = { ...means, until: { kind: 'count', count: weekdays.length } } as const;
    if (HAS_TIME.test(input)) return { ...found(once, 'closed'), others: [means] };
    return { ...unclearDay(), others: [once, means] };
  },
);

const nextFew = rule(
  `(?:for )?(this ${WEEKDAY} and )?(?:the )?next (${NUMBER}) (${FULL_WEEKDAY}|${WORKDAY})s`,
  ([, andThis, count = '', list = '']) =>
    found({
      weekdays: weekdaysNamed(list),
      until: { kind: 'count', count: Math.max(1, numberNamed(count) + (andThis ? 1 : 0)) },
    }),
);

const except = rule(
  `(?:except(?: for)?|but(?: not)?|not|apart from|excluding)(?: on| at)?(?: the)? (${LIST})`,
  ([, list = '']) => found({ exceptWeekdays: weekdaysNamed(list) }, 'closed'),
);

export const WEEKDAY_SETS: Family[] = [
  { cue: /eve?ry|each|alternat/, rules: [everyWeekday] },
  {
    cue: new RegExp(
      `${WEEKDAY_CUE.source}.+${WEEKDAY_CUE.source}|(?:day|end|night|ing|noon|time)s|week|school|work|business|m-f|m/?w/?f`,
    ),
    rules: [bareWeekdays],
  },
  { cue: /next /, rules: [nextFew] },
  { cue: /except|but |not |apart|excluding/, rules: [except] },
];
