import { joinedLists, joinedNeighbours } from './joins';
import { withLeadIns } from './leadIns';
import { isEmpty } from './meaning';
import { CALENDAR_DATES } from './phrases/calendarDates';
import { CLOCK_TIMES } from './phrases/clockTimes';
import { EARLY_ALERTS } from './phrases/earlyAlerts';
import { FROM_NOW } from './phrases/fromNow';
import { NEAR_DAYS } from './phrases/nearDays';
import { PARTS_OF_DAY } from './phrases/partsOfDay';
import { PARTS_OF_MONTH } from './phrases/partsOfMonth';
import { REPEATS } from './phrases/repeats';
import { WEEKDAY_SETS } from './phrases/weekdaySets';
import { scan } from './scan';
import type { Phrase, Reference } from './types';

/** When two rules match the same words, the earlier family wins. */
export const FAMILIES = [
  REPEATS,
  PARTS_OF_MONTH,
  CALENDAR_DATES,
  NEAR_DAYS,
  WEEKDAY_SETS,
  FROM_NOW,
  EARLY_ALERTS,
  CLOCK_TIMES,
  PARTS_OF_DAY,
].flat();

/** Everything in the text that could say when, in order, and the names that only look as if they do. */
export function findPhrases(folded: string, reference: Reference) {
  const scanned = scan(folded, FAMILIES, reference);
  const lists = joinedLists(
    scanned.filter(({ means }) => !isEmpty(means)),
    folded,
  );
  const candidates: Phrase[] = joinedNeighbours(
    withLeadIns(lists, folded, reference),
    folded,
    reference,
  );
  return { candidates, lookAlikes: scanned.filter(({ means }) => isEmpty(means)) };
}
