import * as z from 'zod/mini';

import { NOTES_LIMIT, TITLE_LIMIT } from '@Constants/limits';
import { clampedDay, dayOf, monthOf } from '@Planner/time';
import {
  REPEATS,
  SNOOZE_CHOICES,
  STORED_STATUSES,
  THEME_CHOICES,
  WEEK_STARTS,
} from '@Types/records';
import { isLongerThan } from '@Utils/text';

import { dayFrom, FILE_YEARS, instantFrom, wallFrom } from './fileTimes';

// Each message says what is wanted, and completes "<field> must be …".

/** Text that `read` turns into a value, or into null when it is not what is `wanted`. */
const textRead = <Value>(wanted: string, read: (text: string) => Value | null) =>
  z.transform((input: unknown, payload): Value => {
    const value = typeof input === 'string' ? read(input) : null;
    if (value !== null) return value;
    payload.issues.push({ code: 'custom', message: wanted, input });
    return z.NEVER;
  });

const trimmedText = (wanted: string, least: number, most: number) =>
  textRead(wanted, (text) => {
    const trimmed = text.trim();
    return trimmed.length < least || isLongerThan(trimmed, most) ? null : trimmed;
  });

const oneOf = <const Choice extends string | number>(choices: readonly Choice[]) =>
  z.literal(choices, `one of ${choices.join(', ')}`);

function colourFrom(text: string): string | null {
  if (!/^#(?:[0-9a-f]{3}){1,2}$/i.test(text)) return null;
  return (text.length === 4 ? text.replace(/\w/g, '$&$&') : text).toUpperCase();
}

const id = textRead('text that is not empty', (text) => text || null);
const flag = z.boolean('true or false');
const colour = textRead('a hex colour such as #FD4E43', colourFrom);
const day = textRead(`a real date from ${FILE_YEARS}, written as 2027-01-31`, dayFrom);
const wallTime = textRead(
  `a real date and time from ${FILE_YEARS} with no zone, written as 2027-01-31T09:00`,
  wallFrom,
);
const instant = textRead(
  `a real date and time from ${FILE_YEARS} with its zone, written as 2027-01-31T09:00:00Z`,
  instantFrom,
);

const RECORD = 'a record in { }';
const LIST = 'a list in [ ]';
const DAY_OF_MONTH = 'a day of the month from 1 to 31';

export const taskSchema = z
  .object(
    {
      id,
      title: trimmedText(`text of 1 to ${TITLE_LIMIT} characters`, 1, TITLE_LIMIT),
      notes: z.nullish(trimmedText(`text of up to ${NOTES_LIMIT} characters`, 0, NOTES_LIMIT)),
      startAt: wallTime,
      timezone: z.string('text such as Europe/London'),
      colour,
      repeat: oneOf(REPEATS),
      repeatUntil: z.nullish(day),
      fullScreen: flag,
      createdAt: instant,
      updatedAt: instant,
      deletedAt: z.nullish(instant),
      activeFrom: z.nullish(wallTime),
      seriesId: z.nullish(id),
      anchorDay: z.nullish(
        z.int(DAY_OF_MONTH).check(z.gte(1, DAY_OF_MONTH), z.lte(31, DAY_OF_MONTH)),
      ),
    },
    RECORD,
  )
  .check(
    z.refine(
      ({ repeat, repeatUntil, startAt }) =>
        repeat === 'none' || (repeatUntil ?? Infinity) >= dayOf(startAt),
      { path: ['repeatUntil'], error: 'on or after the day of "startAt"' },
    ),
    z.refine(
      ({ repeat, anchorDay, startAt }) =>
        repeat !== 'monthly' ||
        !anchorDay ||
        clampedDay(monthOf(dayOf(startAt)), anchorDay) === dayOf(startAt),
      { path: ['anchorDay'], error: 'left out, unless "startAt" is that day or its month’s last' },
    ),
  );

export const stateSchema = z.object(
  {
    id,
    taskId: id,
    occurrenceAt: wallTime,
    status: oneOf(STORED_STATUSES),
    snoozedUntil: z.nullish(instant),
    completedAt: z.nullish(instant),
    overrideTitle: z.nullish(
      trimmedText(`text of up to ${TITLE_LIMIT} characters`, 0, TITLE_LIMIT),
    ),
    overrideAt: z.nullish(wallTime),
  },
  RECORD,
);

export const settingsSchema = z.object(
  {
    theme: oneOf(THEME_CHOICES),
    snoozeMinutes: oneOf(SNOOZE_CHOICES),
    defaultColour: colour,
    weekStart: oneOf(WEEK_STARTS),
    fullScreenDefault: flag,
    sound: flag,
    vibrate: flag,
    onboardingDone: flag,
  },
  RECORD,
);

/** The records are checked one at a time, so that a long import can pause and show progress. */
export const outlineSchema = z.object({
  tasks: z.custom<unknown[]>(Array.isArray, LIST),
  occurrenceStates: z.custom<unknown[]>(Array.isArray, LIST),
  settings: z.looseObject({}, RECORD),
});

export type TaskRecord = z.output<typeof taskSchema>;
export type StateRecord = z.output<typeof stateSchema>;
