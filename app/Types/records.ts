import type { Schedule } from './recurrence';
import type { Day, Instant, WallTime } from './time';

export const STORED_STATUSES = ['pending', 'snoozed', 'done', 'missed', 'skipped'] as const;
export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export const SNOOZE_CHOICES = [5, 10, 15, 30] as const;
export const RING_AGAIN_CHOICES = [5, 10, 15, 30, 60] as const;
export const WEEK_STARTS = ['mon', 'sun'] as const;

/** Minutes between the rings of an unanswered occurrence. Null rings once. */
export type RingAgain = (typeof RING_AGAIN_CHOICES)[number] | null;
export type WeekStart = (typeof WEEK_STARTS)[number];

/** What a person fills in, apart from when it occurs. */
export interface TaskDetails {
  title: string;
  notes: string | null;
  /** `#RRGGBB` in upper case. */
  colour: string;
  fullScreen: boolean;
  /** It has a day and no hour. Its time is `ANY_TIME_MINUTE`, and it never rings. */
  anyTime: boolean;
  /** Minutes before the due time, ascending. */
  earlyAlerts: number[];
  ringAgain: RingAgain;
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
  /** The days that "Skip until…" last covered. The skips themselves are states. */
  skipFrom: WallTime | null;
  skipUntil: Day | null;
  /** The UID of the calendar item that it was imported from. */
  calendarUid: string | null;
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
  /** What the clock showed at the tick, so that no later zone moves it. */
  completedLocal: WallTime | null;
  /** The snooze that a tick ended, which unticking brings back. */
  snoozeBeforeDone: Instant | null;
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
  /** For new tasks. A new full-screen task rings again even when this is null. */
  ringAgainDefault: RingAgain;
  /** The names that the person gave to colours, by `#RRGGBB`. */
  colourNames: Record<string, string>;
  lastExportAt: Instant | null;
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
