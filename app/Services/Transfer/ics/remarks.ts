import type { Day } from '@Types/time';

/** What the preview says about an item that does not arrive exactly as the file has it. */
export const REMARKS = {
  datesOnly: 'Planner has no such repeat, so the coming dates are added as separate tasks',
  otherClock: 'Its zone changes clocks on other days than yours, so some times were moved to match',
  unknownZone: 'Its time zone is not known, so its time is taken as yours',
  undated: 'It has no date, so it is added for today',
  underWay: 'It has already begun, so it is added for today',
  shortTitle: 'The title was shortened',
  shortNotes: 'The notes were shortened',
  damagedText: 'Some characters were not UTF-8 text, and show as \uFFFD',
  fewerAlerts: 'Some alerts were left out. A task has up to 3, from 5 minutes to 4 weeks before',
  tooFrequent: 'Left out: it repeats more than 24 times a day',
  tooComplex: 'Left out: its repeat takes too long to work out',
  noDates: 'Left out: its repeat never falls on a real date',
  outOfRange: 'Left out: its date is not between 1900 and 2200',
  cancelled: 'Left out: it was cancelled',
  notATask: 'Left out: it is a journal entry',
  unreadable: 'Left out: its date or repeat cannot be read',
};

export type RemarkKind = keyof typeof REMARKS;

export interface Remark {
  kind: RemarkKind;
  title: string;
  /** The last day that matches the file, when the file goes on after it. */
  exactUntil?: Day;
}

/** Thrown to leave one item out. The rest of the file is still read. */
export class LeftOut extends Error {
  constructor(readonly kind: RemarkKind) {
    super(REMARKS[kind]);
  }
}
