// What `readQuickEntry` takes and gives.
import type { Recurrence } from '@Types/recurrence';
import type { Day, Moment } from '@Types/time';

export type DateOrder = 'dmy' | 'mdy';

export interface ReadOptions {
  /** When the words were typed. "Tomorrow" and "in 20 min" count from here. */
  typedAt: Moment;
  /** The day selected in Calendar. Weekdays and day numbers count from it, if it is later. */
  selectedDay?: Day | null;
  dateOrder?: DateOrder;
  /** The names that the person gave to colours, by `#RRGGBB`. */
  colourNames?: Readonly<Record<string, string>>;
  /** The text of removed chips and dismissed doubts. These words are not read or doubted. */
  keptInTitle?: readonly string[];
  /** The ids of the offers that were tapped, oldest first. One lapses when its words go. */
  accepted?: readonly string[];
}

export interface Length {
  months: number;
  days: number;
  minutes: number;
}

/** Null is what the words did not give. A repeat always has a day and a time: its first. */
export interface TypedValues {
  day: Day | null;
  /** The minute of the day. */
  time: number | null;
  /** No words gave `time`: it is 09:00 for a typed day, or the next full hour for a repeat. */
  isDefaultTime: boolean;
  anyTime: boolean;
  recurrence: Recurrence | null;
  /** "For 7 days". The recurrence has its end already; `lastDayOf` counts it from a new start. */
  repeatLength: Length | null;
  /** Minutes before the due time, ascending. */
  earlyAlerts: number[];
  colour: string | null;
}

/** `time` covers any time, and `until` every kind of end. */
export type TypedField = 'date' | 'time' | 'repeat' | 'until' | 'earlyAlerts' | 'colour';

export interface TypedChip {
  /** The words as typed that left the title. */
  text: string;
  /** Empty for words that only ask, such as "remind me to". */
  fields: TypedField[];
}

/** One likely reading of doubtful words. */
export interface Offer {
  /** Goes into `accepted` to apply it. */
  id: string;
  /** What it sets, and so what its label should name. */
  fields: TypedField[];
  /** The whole reading once it is applied. */
  values: TypedValues;
}

export interface Doubt {
  /**
   * - `unread`: the words look like a day, a time or a repeat, and stayed in the title.
   * - `rival`: the same, because other words were read instead.
   * - `unsupported`: a repeat or an early alert that the app cannot keep. The rest was read.
   * - `ambiguous`: "9:30" was read as this evening, and may be tomorrow morning.
   * - `suggestion`: nothing is wrong, but a birthday may be yearly.
   */
  kind: 'unread' | 'rival' | 'unsupported' | 'ambiguous' | 'suggestion';
  /** The words as typed. */
  text: string;
  /** May be empty. */
  offers: Offer[];
}

export interface TypedEntry extends TypedValues {
  /** The text less the words that were read, or "Reminder" when they were all read. */
  title: string;
  chips: TypedChip[];
  doubts: Doubt[];
}
