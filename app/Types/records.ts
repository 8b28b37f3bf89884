import type { Schedule } from './recurrence';
import type { Instant, WallTime } from './time';

export const STORED_STATUSES = ['pending', 'snoozed', 'done', 'missed', 'skipped'] as const;
export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export const SNOOZE_CHOICES = [5, 10, 15, 30] as const;
export const WEEK_STARTS = ['mon', 'sun'] as const;

export type WeekStart = (typeof WEEK_STARTS)[number];

/** What a person fills in, apart from when it occurs. */
export interface TaskDetails {
  title: string;
  notes: string | null;
  /** `#RRGGBB` in upper case. */
  colour: string;
  fullScreen: boolean;
}

export interface TaskDraft extends TaskDetails, Schedule {}

/** What the app itself records about a task. */
export interface TaskMetadata {
  id: string;
  /** Shared by the parts of a repeat that "all future occurrences" has split. */
  seriesId: string;
  /** Where the task was made. It moves nothing. */
  timezone: string;
  /** A repeat's occurrences before this time are neither overdue nor missed. */
  activeFrom: WallTime;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export interface Task extends TaskDraft, TaskMetadata {}

/** An occurrence is its task and its original time, even when moved. */
export interface OccurrenceRef {
  taskId: string;
  occurrenceAt: WallTime;
}

export interface OccurrenceState extends OccurrenceRef {
  id: string;
  status: (typeof STORED_STATUSES)[number];
  snoozedUntil: Instant | null;
  completedAt: Instant | null;
  overrideTitle: string | null;
  overrideAt: WallTime | null;
}

/** One of the next 50 rings, as the store lists it. */
export interface ScheduledAlarm extends OccurrenceRef {
  id: string;
  fireAt: Instant;
  systemNotificationId: string;
}

export interface Settings {
  theme: (typeof THEME_CHOICES)[number];
  snoozeMinutes: (typeof SNOOZE_CHOICES)[number];
  defaultColour: string;
  weekStart: WeekStart;
  fullScreenDefault: boolean;
  sound: boolean;
  vibrate: boolean;
  /** The first save has asked for notification permission. */
  onboardingDone: boolean;
}

/** Records to write together, all or nothing. */
export interface Change {
  tasks?: readonly Task[];
  states?: readonly OccurrenceState[];
  /** Applied before `states`. */
  clearedStates?: readonly OccurrenceRef[];
}

/** Everything that a person has stored: what a backup holds. */
export interface Contents {
  tasks: readonly Task[];
  states: readonly OccurrenceState[];
  settings: Settings;
}
