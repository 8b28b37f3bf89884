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

/** A kind of text: `read` gives its value, or null when it is not what is `wanted`. */
interface TextKind<Value> {
  wanted: string;
  read: (text: string) => Value | null;
}

function valueOf<Value>(
  kind: TextKind<Value>,
  input: unknown,
  payload: z.core.ParsePayload,
): Value {
  const value = typeof input === 'string' ? kind.read(input) : null;
  if (value !== null) return value;
  payload.issues.push({ code: 'custom', message: kind.wanted, input });
  return z.NEVER;
}

const required = <Value>(kind: TextKind<Value>) =>
  z.transform((input: unknown, payload) => valueOf(kind, input, payload));

/** Null when null or left out. One step rather than `z.nullish`'s three, as most fields are null. */
const optional = <Value>(kind: TextKind<Value>) =>
  z.transform((input: unknown, payload) =>
    input === null || input === undefined ? null : valueOf(kind, input, payload),
  );

const trimmedText = (least: 0 | 1, most: number): TextKind<string> => ({
  wanted: `text of ${least === 0 ? 'up' : least} to ${most} characters`,
  read(text) {
    const trimmed = text.trim();
    return trimmed.length < least || isLongerThan(trimmed, most) ? null : trimmed;
  },
});

const oneOf = <const Choice extends string | number>(choices: readonly Choice[]) =>
  z.literal(choices, `one of ${choices.join(', ')}`);

function colourFrom(text: string): string | null {
  if (!/^#(?:[0-9a-f]{3}){1,2}$/i.test(text)) return null;
  return (text.length === 4 ? text.replace(/\w/g, '$&$&') : text).toUpperCase();
}

const ID = { wanted: 'text that is not empty', read: (text: string) => text || null };
const COLOUR = { wanted: 'a hex colour such as #FD4E43', read: colourFrom };
const DAY = { wanted: `a real date from ${FILE_YEARS}, written as 2027-01-31`, read: dayFrom };
const WALL_TIME = {
  wanted: `a real date and time from ${FILE_YEARS} with no zone, written as 2027-01-31T09:00`,
  read: wallFrom,
};
const INSTANT = {
  wanted: `a real date and time from ${FILE_YEARS} with its zone, written as 2027-01-31T09:00:00Z`,
  read: instantFrom,
};
const flag = z.boolean('true or false');

const RECORD = 'a record in { }';
const LIST = 'a list in [ ]';
const DAY_OF_MONTH = 'a day of the month from 1 to 31';

export const taskSchema = z
  .object(
    {
      id: required(ID),
      title: required(trimmedText(1, TITLE_LIMIT)),
      notes: optional(trimmedText(0, NOTES_LIMIT)),
      startAt: required(WALL_TIME),
      timezone: z.string('text such as Europe/London'),
      colour: required(COLOUR),
      repeat: oneOf(REPEATS),
      repeatUntil: optional(DAY),
      fullScreen: flag,
      createdAt: required(INSTANT),
      updatedAt: required(INSTANT),
      deletedAt: optional(INSTANT),
      activeFrom: optional(WALL_TIME),
      seriesId: optional(ID),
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
    id: required(ID),
    taskId: required(ID),
    occurrenceAt: required(WALL_TIME),
    status: oneOf(STORED_STATUSES),
    snoozedUntil: optional(INSTANT),
    completedAt: optional(INSTANT),
    overrideTitle: optional(trimmedText(0, TITLE_LIMIT)),
    overrideAt: optional(WALL_TIME),
  },
  RECORD,
);

export const settingsSchema = z.object(
  {
    theme: oneOf(THEME_CHOICES),
    snoozeMinutes: oneOf(SNOOZE_CHOICES),
    defaultColour: required(COLOUR),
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
