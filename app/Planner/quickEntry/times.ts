// Settles the times of day. Minutes count from the named day's start, so the small hours of its
// night are more than a day's.
import { TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import type { WallTime } from '@Types/time';

import { minuteOfDay, MINUTES_PER_DAY } from '../time';
import { namesDay, repeats } from './meaning';
import type { DayPart, Meaning, NamedTime } from './types';
import { FULL_WEEKDAY } from './words';

type PartName = DayPart['name'];

export const HALF_DAY = 12 * 60;
const LAST_AFTERNOON_HOUR = 6;
const LAST_SMALL_HOUR = 4;

/** An errand's "night" or "dinner" is its object, and says nothing of when: "book dinner". */
const ERRAND =
  /\b(?:buy|book|order|plan|shop|defrost|prep(?:are)?|cancel|confirm|reserve|email|pay|about|take .*out)\b/;

/** The "night" of an unread "Saturday night" is that day's, and no part of the title. */
const occasion = (opening: string, closing: string): RegExp =>
  new RegExp(
    `^(?:${opening})(?: |$)|(?<!${FULL_WEEKDAY} |morrow )\\b(?:${closing})(?:$| (?:with|at|out|party)\\b)`,
  );

const MORNING_TITLE = occasion('morning', 'morning|breakfast|wake(?: me)?(?: up)?|get(?: me)? up');
const EVENING_TITLE = occasion(
  'evening|dinner|supper|concert|gig|drinks|pub|night(?= (?:shift|feed|out|meds|pills|tablets|walk|routine))',
  'tonight|night|evening|dinner|supper|bedtime|(?:^|to |before )bed',
);

/** Settles a bare hour by what the task is: "movie night at 8", "wake up at 6". */
function partOfTitle(title: string, hour: number, hasDay: boolean): PartName | undefined {
  if (ERRAND.test(title)) return undefined;
  if (EVENING_TITLE.test(title)) return 'evening';
  const isWaking = MORNING_TITLE.test(title) || (hasDay && /\balarm\b/.test(title));
  return hour >= LAST_SMALL_HOUR && isWaking ? 'morning' : undefined;
}

function bareHour(hour: number, part: PartName | undefined): number {
  if (part === 'night' && hour % 12 < LAST_SMALL_HOUR) return (hour % 12) + 24;
  if (hour === 12 || part === 'morning' || (part === 'midday' && hour === 11)) return hour;
  return part || hour <= LAST_AFTERNOON_HOUR ? hour + 12 : hour;
}

export const statedTime = (time: WallTime): NamedTime => ({
  hour: Math.floor(minuteOfDay(time) / 60),
  minute: time % 60,
  form: 'stated',
});

export interface Times {
  minutes: number[];
  /** Nothing says which half of the day the one hour is in. */
  isEitherHalf: boolean;
}

/** Where a bare hour first comes after that minute. */
export function minuteAfter({ hour, minute, form }: NamedTime, after: number): number {
  const step = form === 'bare' ? HALF_DAY : MINUTES_PER_DAY;
  const named = hour * 60 + minute;
  return named + (Math.floor((after - named) / step) + 1) * step;
}

export function timesOf(means: Meaning, foldedTitle: () => string): Times {
  const { times = [], parts = [] } = means;
  const [first, ...more] = times;
  if (!first) return { minutes: parts.map(({ usual }) => usual), isEitherHalf: false };

  const { hour, minute, form } = first;
  const part =
    parts[0]?.name ??
    (form === 'bare'
      ? partOfTitle(foldedTitle(), hour, namesDay(means) || repeats(means))
      : undefined);
  const endsNight = form === 'midnight' || (part === 'night' && hour <= LAST_SMALL_HOUR + 2);
  const settled = form === 'bare' ? bareHour(hour, part) : endsNight ? hour + 24 : hour;
  let last = settled * 60 + minute;
  // In "6 and 6" the list runs through the day.
  const spillsOver = more[0] && minuteAfter(more[0], last) >= MINUTES_PER_DAY;
  if (spillsOver && form === 'bare' && !part && last > HALF_DAY) last -= HALF_DAY;
  const minutes = [last, ...more.map((time) => (last = minuteAfter(time, last)))];
  return { minutes, isEitherHalf: form === 'bare' && !part && more.length === 0 };
}

/** Every time of "twice a day" or "every 8 hours". Null when the steps do not fit each day alike. */
export function spreadOverDay(
  { withinDay, lastTime }: Meaning,
  minutes: number[],
): number[] | null {
  const [first = 0] = minutes;
  if (!withinDay || minutes.length > 1) return minutes;
  const span = lastTime ? minuteAfter(lastTime, first) - first : null;
  let step: number;
  let count: number;
  if ('count' in withinDay) {
    count = withinDay.count;
    step = Math.floor((span ?? HALF_DAY) / (count - 1));
  } else {
    step = withinDay.stepMinutes;
    count = span === null ? MINUTES_PER_DAY / step : Math.floor(span / step) + 1;
  }
  if (!Number.isInteger(count) || count > TIMES_PER_DAY_LIMIT) return null;
  return Array.from({ length: count }, (_, index) => first + index * step);
}
