// Each record's fields, listed once for the store and the backup.
import * as v from 'valibot';

import { NOTES_LIMIT, TITLE_LIMIT } from '@Constants/limits';
import {
  type OccurrenceState,
  type Settings,
  SNOOZE_CHOICES,
  STORED_STATUSES,
  type Task,
  THEME_CHOICES,
  WEEK_STARTS,
} from '@Types/records';

import {
  COLOUR,
  type FieldList,
  FLAG,
  ID,
  INSTANT,
  oneOf,
  optional,
  plain,
  text,
  WALL_TIME,
} from './fieldTypes';
import { RECURRENCE } from './recurrenceField';

export const TASK_FIELDS: FieldList<Task> = {
  id: ID,
  title: text(1, TITLE_LIMIT),
  notes: optional(text(0, NOTES_LIMIT)),
  startAt: WALL_TIME,
  recurrence: optional(RECURRENCE),
  timezone: plain('text such as Europe/London', v.string()),
  colour: COLOUR,
  fullScreen: FLAG,
  createdAt: INSTANT,
  updatedAt: INSTANT,
  deletedAt: optional(INSTANT),
  activeFrom: WALL_TIME,
  seriesId: ID,
};

/** The store keeps a state as a list of values in this order, so a new field goes last. */
export const STATE_FIELDS: FieldList<OccurrenceState> = {
  taskId: ID,
  occurrenceAt: WALL_TIME,
  status: oneOf(STORED_STATUSES),
  completedAt: optional(INSTANT),
  id: ID,
  snoozedUntil: optional(INSTANT),
  overrideAt: optional(WALL_TIME),
  overrideTitle: optional(text(0, TITLE_LIMIT)),
};

export const SETTINGS_FIELDS: FieldList<Settings> = {
  theme: oneOf(THEME_CHOICES),
  snoozeMinutes: oneOf(SNOOZE_CHOICES),
  defaultColour: COLOUR,
  weekStart: oneOf(WEEK_STARTS),
  fullScreenDefault: FLAG,
  sound: FLAG,
  vibrate: FLAG,
  onboardingDone: FLAG,
};
