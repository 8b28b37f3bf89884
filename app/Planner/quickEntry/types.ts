import type { Repeat } from '@Types/recurrence';
import type { Day, WallTime } from '@Types/time';

export type DateOrder = 'dmy' | 'mdy';

export type QuickEntryField = 'date' | 'time' | 'repeat' | 'until';

export interface QuickEntryChip {
  /** The words as typed that left the title. */
  text: string;
  /** Empty for words that only ask, such as "remind me to". */
  fields: QuickEntryField[];
}

/** A null field is one that the text did not give. */
export interface QuickEntry {
  /** The text less the words that were read. Empty when nothing else was typed. */
  title: string;
  date: string | null;
  time: string | null;
  /** For "in 8 hours", which a clock change puts at another time than `date` and `time`. */
  minutesFromNow: number | null;
  repeat: Repeat;
  until: string | null;
  /** The text asks for a repeat that the app cannot keep, so nothing was read. */
  unsupported: boolean;
  unsupportedText: string | null;
  /** 31 for "monthly on the 31st" when `date` falls in a shorter month. */
  anchorDay: number | null;
  chips: QuickEntryChip[];
}

export interface Setting {
  now: WallTime;
  today: Day;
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
  | { kind: 'ofMonth'; date: number; orLast?: boolean }
  | { kind: 'ofYear'; monthOfYear: number; date: number };

export interface NamedTime {
  hour: number;
  /** Negative for "ten to six". */
  minute: number;
  /** A bare hour could be morning or afternoon. One counted from now is beyond all doubt. */
  form: 'bare' | 'stated' | 'midnight' | 'counted';
}

export type DayPart = 'morning' | 'lunchtime' | 'afternoon' | 'evening' | 'night';

export interface Length {
  months: number;
  days: number;
  minutes: number;
}

/** Two phrases that give the same key cannot both be read. */
export interface Meaning {
  day?: NamedDay;
  firstDay?: NamedDay;
  time?: NamedTime;
  part?: DayPart;
  repeat?: Exclude<Repeat, 'none'> | 'unsupported';
  until?: NamedDay | { kind: 'after'; length: Length };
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
  means: Meaning;
  needs: Needs;
  /** Words such as "31 Feb" or "yesterday": they stay in the title, with the time beside them. */
  unusable?: boolean;
}

export interface Phrase extends Span, Finding {}
