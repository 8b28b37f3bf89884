import type { Day, Instant, WallTime } from './time';

export const REPEATS = ['none', 'daily', 'weekly', 'monthly'] as const;
export const STORED_STATUSES = ['pending', 'snoozed', 'done', 'missed', 'skipped'] as const;
export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export const SNOOZE_CHOICES = [5, 10, 15, 30] as const;
export const WEEK_STARTS = ['mon', 'sun'] as const;

export type Repeat = (typeof REPEATS)[number];
export type WeekStart = (typeof WEEK_STARTS)[number];

/** What decides when a task occurs. */
export interface Timing {
  startAt: WallTime;
  repeat: Repeat;
  /** The last day on which it can occur. */
  repeatUntil: Day | null;
  /** A monthly task's day of the month, when `startAt` is clamped short of it. */
  anchorDay: number | null;
}

/** What a person fills in. */
export interface TaskDraft extends Timing {
  title: string;
  notes: string | null;
  /** `#RRGGBB` in upper case. */
  colour: string;
  fullScreen: boolean;
}

export interface Task extends TaskDraft {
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

export interface ScheduledAlarm extends OccurrenceRef {
  id: string;
  fireAt: Instant;
  systemNotificationId: string;
  /** The title, colour and style that it was armed with, to tell when it needs arming again. */
  look: string;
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

/** Everything that a person owns. */
export interface Contents {
  tasks: readonly Task[];
  states: readonly OccurrenceState[];
  settings: Settings;
}
