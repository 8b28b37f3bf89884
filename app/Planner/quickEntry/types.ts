// What the steps of reading pass to each other. The input and the result are in `entry.ts`.
import type { Frequency, MonthlyDay } from '@Types/recurrence';
import type { Day, Instant, WallTime, Zone } from '@Types/time';

import type { DateOrder, Length } from './entry';

/** What typed days and times are counted from. */
export interface Reference {
  now: WallTime;
  today: Day;
  /** Where weekdays and day numbers count from: today, or a later day selected in Calendar. */
  baseDay: Day;
  instant: Instant;
  zone: Zone;
  dateOrder: DateOrder;
}

export interface Source {
  typed: string;
  /** Lower case with plain punctuation, character for character with `typed`. */
  folded: string;
}

export interface Span {
  start: number;
  end: number;
}

/** Most days are named in a way that recurs, and are settled once the time is known. */
export type NamedDay =
  | { kind: 'fixed'; day: Day }
  | { kind: 'weekday'; weekday: number; mayBeToday: boolean }
  | { kind: 'ofMonth'; date: number }
  | { kind: 'inMonth'; on: MonthlyDay }
  | { kind: 'ofYear'; monthOfYear: number; date: number };

export interface NamedTime {
  hour: number;
  /** Negative for "ten to six". */
  minute: number;
  /** A bare hour could be morning or afternoon. */
  form: 'bare' | 'stated' | 'midnight';
}

export interface DayPart {
  name: 'morning' | 'midday' | 'afternoon' | 'evening' | 'night';
  /** When it rings if no clock time is given, as a minute of the day. */
  usual: number;
}

/** Minutes before the due time, or a time of its own. */
export type Alert = number | (Pick<Meaning, 'day' | 'times' | 'parts'> & { daysBefore?: number });

/** Two phrases that give one key different values cannot both be read. Alerts add up. */
export interface Meaning {
  day?: NamedDay;
  firstDay?: NamedDay;
  times?: NamedTime[];
  /** The 5 of "from 9 to 5". */
  lastTime?: NamedTime;
  parts?: DayPart[];
  anyTime?: true;
  /** A period that the words state: "every 2 weeks". */
  every?: { frequency: Frequency; interval: number };
  /** A period that holds unless one is stated: "every morning" is daily. */
  implied?: Frequency;
  weekdays?: number[];
  exceptWeekdays?: number[];
  /** "Twice a day", or "every 8 hours". */
  withinDay?: { count: number } | { stepMinutes: number };
  until?: NamedDay | { kind: 'after'; length: Length } | { kind: 'count'; count: number };
  alerts?: Alert[];
  colour?: string;
}

/**
 * What must stand around a phrase before it is believed. A phrase is "closed" when no noun can
 * follow it: the text ends, or punctuation, a joining word, a verb or another phrase comes next.
 */
export type Needs =
  | 'nothing' // "tomorrow"
  | 'closed' // "weekly", but not "weekly review"
  | 'closedOrPreceded' // "at 3", but not "at 3 flats"
  | 'notDescribing' // "4 July", but not "buy 4 July flags"
  | 'neighbour' // "15th 9am", but not "came 15th"
  | 'preceded'; // "tomorrow 9", but not "room 9"

export interface Finding {
  /** Empty for words that only look like a day, such as "Black Friday". */
  means: Meaning;
  needs: Needs;
  /** Other likely readings, which are offered. */
  others?: Meaning[];
  /** The words stay in the title with a notice: "31 Feb" is unread, "every 5 hours" unsupported. */
  doubt?: 'unread' | 'unsupported';
}

export interface Phrase extends Span, Finding {
  /** It describes a noun, as in "tomorrow's viewing", so any other phrase comes first. */
  describes?: boolean;
  /** It is read, and its words still belong to the title: "birthday". */
  staysInTitle?: boolean;
}
