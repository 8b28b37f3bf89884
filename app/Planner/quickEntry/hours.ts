import type { DayPart, Meaning, NamedTime } from './types';

const USUAL_HOUR: Record<DayPart, number> = {
  morning: 9,
  lunchtime: 12,
  afternoon: 15,
  evening: 18,
  night: 20,
};
const LAST_AFTERNOON_HOUR = 6;
const LAST_SMALL_HOUR = 4;

/** An errand's "night" or "dinner" is its object, and says nothing of when: "book dinner". */
const ERRAND =
  /\b(?:buy|book|order|plan|shop|defrost|prep(?:are)?|cancel|confirm|reserve|email|pay|about|take .*out)\b/;

const occasion = (opening: string, closing: string): RegExp =>
  new RegExp(`^(?:${opening}) |\\b(?:${closing})(?:$| (?:with|at|out|party)\\b)`);

const MORNING_TITLE = occasion('morning', 'morning|breakfast|wake(?: me)? up|get up|wake');
const EVENING_TITLE = occasion(
  'evening|night(?= (?:shift|feed|out|meds|pills|tablets|walk|routine))',
  'tonight|night|evening|dinner|supper|bedtime|(?:^|to |before )bed',
);

/** Settles a bare hour by what the task is: "movie night at 8", "wake up at 6". */
function partOfTitle(title: string, hour: number): DayPart | undefined {
  if (ERRAND.test(title)) return undefined;
  if (EVENING_TITLE.test(title)) return 'evening';
  return hour >= LAST_SMALL_HOUR && MORNING_TITLE.test(title) ? 'morning' : undefined;
}

function bareHour(hour: number, part: DayPart | undefined): number {
  if (part === 'night' && hour % 12 <= LAST_SMALL_HOUR) return (hour % 12) + 24;
  if (hour === 12 || part === 'morning' || (part === 'lunchtime' && hour === 11)) return hour;
  return part || hour <= LAST_AFTERNOON_HOUR ? hour + 12 : hour;
}

function hourOf({ hour, form }: NamedTime, part: DayPart | undefined, title: () => string): number {
  if (form === 'bare') return bareHour(hour, part ?? partOfTitle(title(), hour));
  const endsNight = form === 'stated' && part === 'night' && hour < 12;
  return form === 'midnight' || endsNight ? hour + 24 : hour;
}

/** Minutes from the named day's start, so more than a day's for the small hours of its night. */
export function minutesOf({ time, part }: Meaning, foldedTitle: () => string): number | null {
  if (time) return hourOf(time, part, foldedTitle) * 60 + time.minute;
  return part ? USUAL_HOUR[part] * 60 : null;
}
