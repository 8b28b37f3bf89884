// Each record's fields, listed once for the store and the backup.
import * as v from 'valibot';

import {
  COLOUR_NAME_LIMIT,
  EARLY_ALERT_LIMIT,
  LONGEST_LEAD_MINUTES,
  NOTES_LIMIT,
  SHORTEST_LEAD_MINUTES,
  TITLE_LIMIT,
} from '@Constants/limits';
import {
  type OccurrenceState,
  RING_AGAIN_CHOICES,
  type Settings,
  SNOOZE_CHOICES,
  STORED_STATUSES,
  type Task,
  THEME_CHOICES,
  WEEK_STARTS,
} from '@Types/records';

import {
  COLOUR,
  DAY,
  type FieldList,
  FLAG,
  ID,
  INSTANT,
  oneOf,
  optional,
  plain,
  setOf,
  text,
  WALL_TIME,
  wholeNumber,
  withDefault,
} from './fieldTypes';
import { RECURRENCE } from './recurrenceField';

const RING_AGAIN = optional(oneOf(RING_AGAIN_CHOICES));
const LEADS = plain(
  `a list of up to ${EARLY_ALERT_LIMIT} numbers of minutes, from ${SHORTEST_LEAD_MINUTES} to ${LONGEST_LEAD_MINUTES}`,
  setOf(wholeNumber(SHORTEST_LEAD_MINUTES, LONGEST_LEAD_MINUTES).store, 0, EARLY_ALERT_LIMIT),
);
const COLOUR_NAMES = plain<Record<string, string>>(
  `a record such as {"#FD4E43": "School"}, with names of up to ${COLOUR_NAME_LIMIT} characters`,
  v.record(COLOUR.file as v.GenericSchema<string>, text(1, COLOUR_NAME_LIMIT).file),
);

export const TASK_FIELDS: FieldList<Task> = {
  id: ID,
  title: text(1, TITLE_LIMIT),
  notes: optional(text(0, NOTES_LIMIT)),
  startAt: WALL_TIME,
  recurrence: optional(RECURRENCE),
  timezone: plain('text such as Europe/London', v.string()),
  colour: COLOUR,
  fullScreen: FLAG,
  anyTime: withDefault(FLAG, false),
  earlyAlerts: withDefault(LEADS, []),
  ringAgain: RING_AGAIN,
  skipFrom: optional(WALL_TIME),
  skipUntil: optional(DAY),
  calendarUid: optional(ID),
  createdAt: INSTANT,
  updatedAt: INSTANT,
  deletedAt: optional(INSTANT),
  activeFrom: WALL_TIME,
  seriesId: ID,
};

/** Store schema 1 kept a state as a list of values in this order, so a new field goes last. */
export const STATE_FIELDS: FieldList<OccurrenceState> = {
  taskId: ID,
  occurrenceAt: WALL_TIME,
  status: oneOf(STORED_STATUSES),
  completedAt: optional(INSTANT),
  id: ID,
  snoozedUntil: optional(INSTANT),
  overrideAt: optional(WALL_TIME),
  overrideTitle: optional(text(0, TITLE_LIMIT)),
  completedLocal: optional(WALL_TIME),
  snoozeBeforeDone: optional(INSTANT),
};

export const SETTINGS_FIELDS: FieldList<Settings> = {
  theme: oneOf(THEME_CHOICES),
  snoozeMinutes: oneOf(SNOOZE_CHOICES),
  defaultColour: COLOUR,
  weekStart: oneOf(WEEK_STARTS),
  fullScreenDefault: FLAG,
  ringAgainDefault: RING_AGAIN,
  colourNames: withDefault(COLOUR_NAMES, {}),
  lastExportAt: optional(INSTANT),
  sound: FLAG,
  vibrate: FLAG,
  onboardingDone: FLAG,
};
