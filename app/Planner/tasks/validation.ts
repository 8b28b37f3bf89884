import { FIRST_YEAR, LAST_YEAR, NOTES_LIMIT, TITLE_LIMIT } from '@Constants/limits';
import type { TaskDraft } from '@Types/records';
import type { Day } from '@Types/time';
import { isBlank, isLongerThan } from '@Utils/text';

import { endDayOf } from '../recurrence';
import { dayOf, firstDayOf, monthIn } from '../time';

export const FIRST_DAY: Day = firstDayOf(monthIn(FIRST_YEAR, 0));
export const LAST_DAY: Day = firstDayOf(monthIn(LAST_YEAR + 1, 0)) - 1;

export type DraftProblems = Partial<Record<'title' | 'notes' | 'startAt' | 'repeatUntil', string>>;

export const tidyDraft = (draft: TaskDraft): TaskDraft => ({
  ...draft,
  title: draft.title.trim(),
  notes: draft.notes?.trim() || null,
});

function titleProblem(title: string): string | undefined {
  if (isBlank(title)) return 'Title is required';
  if (isLongerThan(title.trim(), TITLE_LIMIT)) {
    return `Title must be ${TITLE_LIMIT} characters or fewer`;
  }
  return undefined;
}

const dayProblem = (day: Day): string | undefined =>
  day < FIRST_DAY || day > LAST_DAY
    ? `Date must be between ${FIRST_YEAR} and ${LAST_YEAR}`
    : undefined;

/** Empty when the draft can be saved. */
export function draftProblems(draft: TaskDraft): DraftProblems {
  const { title, notes, startAt } = draft;
  const repeatUntil = endDayOf(draft);
  const problems: DraftProblems = {
    title: titleProblem(title),
    notes:
      notes !== null && isLongerThan(notes, NOTES_LIMIT)
        ? `Notes must be ${NOTES_LIMIT} characters or fewer`
        : undefined,
    startAt: dayProblem(dayOf(startAt)),
    repeatUntil:
      repeatUntil === null
        ? undefined
        : repeatUntil < dayOf(startAt)
          ? 'End date must be on or after the start date'
          : dayProblem(repeatUntil),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}
