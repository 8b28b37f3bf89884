import type { Day, Month, WallTime } from '@Types/time';

import type { DateOrder } from '../quickEntry/entry';
import { firstDayOf, minuteOfDay, MS_PER_DAY, MS_PER_MINUTE } from '../time';

export interface Locale {
  tag: string;
  /** Null leaves it to the locale. */
  uses24Hours: boolean | null;
}

export type Formats = ReturnType<typeof createFormats>;

/** Dates and times as the device shows them. Each is formatted once, as Intl is slow on phones. */
export function createFormats({ tag, uses24Hours }: Locale) {
  // A wall-clock time is formatted as UTC, which no change of zone can disturb.
  const intl = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC', calendar: 'gregory' });

  function formatter(options: Intl.DateTimeFormatOptions, unitMs = MS_PER_DAY) {
    let format: Intl.DateTimeFormat | undefined;
    const known = new Map<number, string>();
    return (value: number): string => {
      const text = known.get(value) ?? (format ??= intl(options)).format(value * unitMs);
      known.set(value, text);
      return text;
    };
  }

  const is24Hour = uses24Hours ?? !intl({ hour: 'numeric' }).resolvedOptions().hour12;
  const minute = formatter(
    is24Hour
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    MS_PER_MINUTE,
  );
  const wholeHour = formatter({ hour: 'numeric', hourCycle: 'h12' }, MS_PER_MINUTE);
  const monthYear = formatter({ month: 'long', year: 'numeric' });
  const monthName = formatter({ month: 'short' });
  const weekday = formatter({ weekday: 'long' });
  const shortWeekday = formatter({ weekday: 'short' });
  const numeric = intl({ day: 'numeric', month: 'numeric', numberingSystem: 'latn' });
  const endOfYear = numeric.format(-MS_PER_DAY);

  return {
    is24Hour,
    dateOrder: (endOfYear.indexOf('12') < endOfYear.indexOf('31') ? 'mdy' : 'dmy') as DateOrder,
    /** "09:00" */
    time: (time: WallTime) => minute(minuteOfDay(time)),
    /** "09:00" or "9 AM", for a minute of the day that is on the hour. */
    hour: is24Hour ? minute : wholeHour,
    /** "Thursday" */
    weekday: (day: Day) => weekday(day % 7),
    /** "Thu" */
    shortWeekday: (day: Day) => shortWeekday(day % 7),
    /** "7 Jan" */
    date: formatter({ day: 'numeric', month: 'short' }),
    /** "7 January" */
    longDate: formatter({ day: 'numeric', month: 'long' }),
    /** "7 Jan 2028" */
    dateWithYear: formatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** "January 2027" */
    month: (month: Month) => monthYear(firstDayOf(month)),
    /** "Jan" */
    shortMonth: (month: Month) => monthName(firstDayOf(month)),
  };
}
