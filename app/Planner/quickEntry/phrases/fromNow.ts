import type { Recurrence } from '@Types/recurrence';
import type { Moment, WallTime } from '@Types/time';

import { nthTime } from '../../recurrence';
import { comingWeekday, dayOf, MS_PER_MINUTE, nextFullHour, timeOn } from '../../time';
import { toInstant, toWall } from '../../time/zone';
import { dayAfter, fixed, inWeekOf, WORKDAYS } from '../days';
import type { Length } from '../entry';
import { LENGTH, lengthNamed } from '../lengths';
import { type Family, found, rule, unclearDay } from '../scan';
import { statedTime } from '../times';
import type { Finding, Meaning, Needs, Reference } from '../types';
import { NUMBER, numberNamed, TODAY, TOMORROW, WEEKDAY, weekdayNamed } from '../words';

/**
 * What the clock reads when those minutes have gone by. A task cannot name the second pass of a
 * doubled hour, and the first may be over already, so it gets the end of that hour.
 */
export function timeAfter(
  minutes: number,
  { instant, zone }: Pick<Moment, 'instant' | 'zone'>,
): WallTime {
  const then = instant + minutes * MS_PER_MINUTE;
  const time = toWall(then, zone);
  return then - toInstant(time, zone) < MS_PER_MINUTE ? time : nextFullHour(time);
}

export function afterLength(length: Length, reference: Reference): Meaning {
  const days = dayAfter(reference.today, length) - reference.today;
  if (length.minutes === 0) return { day: fixed(reference.today + days) };
  const then = timeAfter(length.minutes, reference) + timeOn(days);
  return {
    day: fixed(dayOf(then)),
    times: [statedTime(then)],
  };
}

function fromNow(words: string, needs: Needs, reference: Reference): Finding | null {
  const length = lengthNamed(words);
  return length && found(afterLength(length, reference), needs);
}

const inLength = rule(
  `(?:in|after|within) (?:about |around |approx |roughly |another |~)?(${LENGTH})(?:'s?(?= time))?(?: time| from now)?`,
  ([, words = ''], reference) => {
    // "in 2m lengths", "in a day bag", "in 3d"
    const isPlain = /(?:s|min|hr|hour|half)$/.test(words);
    return words === '3d' ? null : fromNow(words, isPlain ? 'nothing' : 'closed', reference);
  },
);

const lengthFromNow = rule(
  `(${LENGTH})(?: from now|'? time)|\\+ ?(${LENGTH})|(?<=(?:alarm|reminder|timer) for )(${LENGTH})(?! before)|(?<=me |this |it )(${LENGTH}) later`,
  ([, plain, plus, alarm, later], reference) =>
    fromNow(plain ?? plus ?? alarm ?? later ?? '', alarm ? 'closed' : 'nothing', reference),
);

const inWorkdays = rule(
  `in (${NUMBER}) (?:working|business|work) days?`,
  ([, count = ''], { today }) => {
    const recurrence: Recurrence = {
      frequency: 'weekly',
      weekdays: WORKDAYS,
      interval: 1,
      times: [0],
      end: null,
    };
    const index = Math.max(0, numberNamed(count) - 1);
    return found({ day: fixed(dayOf(nthTime({ startAt: timeOn(today + 1), recurrence }, index))) });
  },
);

const inRoughly = rule(
  `in (?:a few|several|(\\d+)(?:-| to | or )\\d+) (minutes|mins|hours|days|weeks|months)`,
  ([, least = '3', unit], reference) => {
    const guess = fromNow(`${least} ${unit}`, 'nothing', reference);
    return guess && { ...unclearDay(), others: [guess.means] };
  },
);

const WEEKS = `((?:a|${NUMBER}) weeks?|(?:a )?fortnight)(?:'? time)?`;

const daysIn = (weeks: string): number => lengthNamed(weeks.replace(/^f/, 'a f'))?.days ?? 0;

// "a week on Saturday", "in 2 weeks on Friday"
const weeksFromDay = rule(
  `(in )?${WEEKS}(?: (from|on))? (?:${TODAY}|(${TOMORROW})|(${WEEKDAY}))`,
  ([, within, count = '', link, tomorrow, name], { today }) => {
    const days = daysIn(count);
    if (!name) return found({ day: fixed(today + (tomorrow ? 1 : 0) + days) });
    const weekday = weekdayNamed(name);
    const isInThatWeek = within && link !== 'from';
    const day = isInThatWeek
      ? inWeekOf(today + days, weekday)
      : comingWeekday(today, weekday) + days;
    return found({ day: fixed(day) });
  },
);

const dayInWeeks = rule(
  `(${WEEKDAY}),? (?:in ${WEEKS}(?: from now)?|${WEEKS} from (?:now|today))`,
  ([, name = '', within, count = within ?? ''], { today }) =>
    found({ day: fixed(inWeekOf(today + daysIn(count), weekdayNamed(name))) }),
);

export const FROM_NOW: Family[] = [
  { cue: /\b(?:in|after|within) /, rules: [inLength] },
  { cue: /from now| time|\+|(?:alarm|reminder|timer) for|later/, rules: [lengthFromNow] },
  { cue: /(?:working|business|work) day/, rules: [inWorkdays] },
  { cue: /in (?:a few|several|\d+(?:-| to | or ))/, rules: [inRoughly] },
  { cue: /week|fortnight/, rules: [weeksFromDay, dayInWeeks] },
];
