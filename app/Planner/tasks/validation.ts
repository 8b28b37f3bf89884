import {
  ANY_TIME_MINUTE,
  EARLY_ALERT_LIMIT,
  FIRST_YEAR,
  LAST_YEAR,
  LONGEST_LEAD_MINUTES,
  NOTES_LIMIT,
  SHORTEST_LEAD_MINUTES,
  TITLE_LIMIT,
} from '@Constants/limits';
import type { TaskDraft } from '@Types/records';
import type { Schedule } from '@Types/recurrence';
import type { Day } from '@Types/time';
import { isBlank, isLongerThan } from '@Utils/text';

import { countAll, endDayOf, fitted, ruleProblem } from '../recurrence';
import { dayOf, firstDayOf, minuteOfDay, monthIn } from '../time';

export const FIRST_DAY: Day = firstDayOf(monthIn(FIRST_YEAR, 0));
export const LAST_DAY: Day = firstDayOf(monthIn(LAST_YEAR + 1, 0)) - 1;

export const END_BEFORE_START = 'End date must be on or after the start date';
const OUT_OF_RANGE = `Date must be between ${FIRST_YEAR} and ${LAST_YEAR}`;

type DraftField = 'title' | 'notes' | 'earlyAlerts' | 'startAt' | 'repeatUntil';

/** `repeatUntil` stands for the whole repeat. */
export type DraftProblems = Partial<Record<DraftField, string>>;

export class DraftError extends Error {
  constructor(
    readonly field: DraftField,
    message: string,
  ) {
    super(message);
  }
}

export const tidyDraft = (draft: TaskDraft): TaskDraft => ({
  ...draft,
  title: draft.title.trim(),
  notes: draft.notes?.trim() || null,
  anyTime: draft.anyTime && minuteOfDay(draft.startAt) === ANY_TIME_MINUTE,
  earlyAlerts: [...new Set(draft.earlyAlerts)].sort((a, b) => a - b),
});

const isLead = (minutes: number) =>
  Number.isInteger(minutes) && minutes >= SHORTEST_LEAD_MINUTES && minutes <= LONGEST_LEAD_MINUTES;

/** Those of everything but the schedule. */
export function textProblems({ title, notes, earlyAlerts }: TaskDraft): DraftProblems {
  const problems: DraftProblems = {};
  if (isBlank(title)) problems.title = 'Title is required';
  else if (isLongerThan(title, TITLE_LIMIT)) {
    problems.title = `Title must be ${TITLE_LIMIT} characters or fewer`;
  }
  if (isLongerThan(notes ?? '', NOTES_LIMIT)) {
    problems.notes = `Notes must be ${NOTES_LIMIT} characters or fewer`;
  }
  if (earlyAlerts.length > EARLY_ALERT_LIMIT || !earlyAlerts.every(isLead)) {
    problems.earlyAlerts = `A task can have ${EARLY_ALERT_LIMIT} early alerts, from 5 minutes to 4 weeks before`;
  }
  return problems;
}

const isInRange = (day: Day) => day >= FIRST_DAY && day <= LAST_DAY;

/** Throws `DraftError` for a schedule that cannot be saved. */
export function requireValid(schedule: Schedule, { mayEndEarlier = false } = {}): void {
  const problem = ruleProblem(schedule);
  if (problem) throw new DraftError('repeatUntil', problem);
  if (!isInRange(dayOf(fitted(schedule).startAt))) throw new DraftError('startAt', OUT_OF_RANGE);
  if (!mayEndEarlier && countAll(schedule) === 0)
    throw new DraftError('repeatUntil', END_BEFORE_START);
  if (!isInRange(endDayOf(schedule) ?? FIRST_DAY))
    throw new DraftError('repeatUntil', OUT_OF_RANGE);
}
