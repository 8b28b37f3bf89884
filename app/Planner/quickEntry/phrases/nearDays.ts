import { comingWeekday, weekdayOf } from '../../time';
import { dayAfter, fixed, FRIDAY, inWeekOf, SATURDAY, SUNDAY } from '../days';
import { type Family, found, rule, unclearDay } from '../scan';
import type { NamedDay } from '../types';
import { anyOf, FULL_WEEKDAY, TODAY, TOMORROW, WEEKDAY, WEEKDAY_CUE, weekdayNamed } from '../words';

const NEXT = '(?:(?:the )?(?:next|nxt)|the following)';
const OWNING = "(?:'s)?";
const ORDINARY_WORD = /^(?:sun|sat|wed)$/;

const todayOrTomorrow = rule(
  `(?:(?:later (?:on )?)?${TODAY}|((?:the )?day after )?(${TOMORROW}))(?:'?s)?|(tod)`,
  ([, dayAfterIt, tomorrow, short], { today }) =>
    found(
      { day: fixed(today + (tomorrow ? 1 : 0) + (dayAfterIt ? 1 : 0)) },
      short ? 'closed' : 'nothing',
    ),
);

const comingDay = rule(
  `(this (?:up)?coming |this |(?:the )?(?:up)?coming )?(${WEEKDAY})${OWNING}`,
  ([, which, name = '']) => {
    const day = {
      kind: 'weekday',
      weekday: weekdayNamed(name),
      mayBeToday: which === 'this ',
    } as const;
    if (which) return found({ day });
    return found({ day }, ORDINARY_WORD.test(name) ? 'closed' : 'closedOrPreceded');
  },
);

const dayOfNextWeek = rule(
  `${NEXT} (?:week,? (?:on )?)?(${WEEKDAY})(?:'?s)?|(${WEEKDAY}),? (?:of )?${NEXT} week`,
  ([words, after, name = after ?? ''], { today, baseDay }) =>
    found({
      day: fixed(inWeekOf((words.includes('week') ? today : baseDay) + 7, weekdayNamed(name))),
    }),
);

const dayOfThisWeek = rule(
  `this week,? (?:on )?(${WEEKDAY})|(${WEEKDAY}) this week`,
  ([, after, name = after ?? ''], { today }) => {
    const day = inWeekOf(today, weekdayNamed(name));
    return day < today ? unclearDay(fixed(day + 7)) : found({ day: fixed(day) });
  },
);

const nextWeekOrMonth = rule(`${NEXT} (?:(week|wk)|month)(?:'?s)?`, ([, week], { today }) => {
  const day = week ? today + 7 : dayAfter(today, { months: 1, days: 0 });
  return found({ day: fixed(day) }, 'closedOrPreceded');
});

const weekend = rule(
  `(?:this|(?:at|on|over) the|(${NEXT})) (?:weekend|wknd)`,
  ([, next], { today }) => {
    const coming = weekdayOf(today) === SUNDAY ? today : comingWeekday(today, SATURDAY);
    return found({ day: fixed(next ? inWeekOf(today + 7, SATURDAY) : coming) }, 'notDescribing');
  },
);

const endOfWeek = rule(`(?:the )?end of (?:the |this |(next) )?week|eow`, ([, next], { today }) =>
  found({ day: fixed(Math.max(today, inWeekOf(today + (next ? 7 : 0), FRIDAY))) }, 'closed'),
);

// "Friday week", "the Tuesday after next"
const weekLater = rule(
  `(?:the )?(?:(${WEEKDAY})|week) after next|(?:(${FULL_WEEKDAY})|(${TOMORROW})) week`,
  ([, afterNext, name = afterNext, tomorrow], { today }) => {
    if (!name) return found({ day: fixed(today + (tomorrow ? 8 : 14)) }, 'closed');
    const weekday = weekdayNamed(name);
    const weekOn = fixed(comingWeekday(today + 1, weekday) + 7);
    if (!afterNext) return found({ day: weekOn }, 'closed');
    return unclearDay(weekOn, fixed(inWeekOf(today + 14, weekday)));
  },
);

const vagueDay = rule('(?:later )?this week|(?:the )?(next day)', ([, nextDay], { today }) => ({
  ...unclearDay(fixed(today + 1), ...(nextDay ? [] : [fixed(comingWeekday(today, FRIDAY))])),
  needs: 'closed',
}));

/** Only worth a notice beside a time, which would otherwise ring today. */
const pastDay = rule(`(?:yesterday|last (?:night|week|month|year|${WEEKDAY}))${OWNING}`, () => ({
  ...unclearDay(),
  needs: 'neighbour',
}));

const HOLIDAYS: [name: string, month: number, date: number][] = [
  ['(?:christmas|xmas) eve', 12, 24],
  ['(?:christmas|xmas)(?: day)?', 12, 25],
  ['boxing day', 12, 26],
  ["new year'?s eve|nye", 12, 31],
  ["new year'?s(?: day)?", 1, 1],
  ["valentine'?s(?: day)?", 2, 14],
  ['halloween', 10, 31],
];

/** After "on" a holiday is when. Anywhere else it is as often what the task is about. */
const holiday = rule(
  `(?<=(?:on|every) )(?:${HOLIDAYS.map(([name]) => `(${name})`).join('|')})`,
  ([, ...names]) => {
    const [, month = 1, date = 1] = HOLIDAYS[names.findIndex(Boolean)] ?? [];
    const day: NamedDay = { kind: 'ofYear', monthOfYear: month - 1, date };
    return found({ day }, 'closed');
  },
);

/** Names with a day or an hour in them. They mean nothing, and keep other rules off their words. */
const nameWithDay = rule(
  `${anyOf('black blue casual good cyber ash shrove palm easter maundy pancake mothering happy freaky tgi mrs?')} ${FULL_WEEKDAY}s?` +
    `|sunday ${anyOf('roast school times papers? best league')}|usa today|high noon|1(?:-|[ -](?:to|on|2)[ -])1|[23] for [12]|24/7` +
    `|sun ${anyOf('cream screen lotion block hats? glasses')}|sat ?nav` +
    '|(?:(?:in|get|catch|avoid|enjoy|full|some|the) sun|get wed)(?! (?:at )?\\d)',
  // "On Easter Sunday" does say when, but its date is not known here.
  ({ input, index, 0: words }) =>
    words.endsWith('day') && input.endsWith(' on', index) ? unclearDay() : found({}),
);

export const NEAR_DAYS: Family[] = [
  { cue: /to[dm]|t[dm]|2[dm]/, rules: [todayOrTomorrow] },
  { cue: WEEKDAY_CUE, rules: [comingDay] },
  { cue: /yesterday|last /, rules: [pastDay] },
  { cue: /mas|boxing|year|nye|valentine|halloween/, rules: [holiday] },
  { cue: /day|sun|sat|wed|noon|1\D+1|for [12]|24\/7/, rules: [nameWithDay] },
  {
    cue: /week|wk|next|nxt|following|eow/,
    rules: [dayOfNextWeek, dayOfThisWeek, nextWeekOrMonth, weekend, endOfWeek, weekLater, vagueDay],
  },
];
