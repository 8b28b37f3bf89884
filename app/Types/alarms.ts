import type { PermissionState, SystemSetting } from './permissions';
import type { OccurrenceRef, Settings } from './records';
import type { Instant, WallTime } from './time';

/** One time at which one occurrence rings, and what it shows. */
export interface Ring extends OccurrenceRef {
  /** `due` sounds at `dueAt`, `early` sounds `leadMinutes` before, and `snooze` at `snoozedUntil`. */
  kind: 'early' | 'due' | 'snooze';
  dueAt: WallTime;
  /** 0 unless the ring is early. */
  leadMinutes: number;
  snoozedUntil: Instant | null;
  title: string;
  notes: string | null;
  colour: string;
  fullScreen: boolean;
  /** It sounds again this often while unanswered. Null rings once. */
  againMinutes: number | null;
  /** When its task was made, which orders the rings of one minute as Today does. */
  createdAt: Instant;
}

export interface TimedRing {
  id: string;
  fireAt: Instant;
  ring: Ring;
}

/** Rings that differ only in their occurrence, so that a year of them stays small. */
export interface RingGroup {
  shared: Omit<Ring, keyof OccurrenceRef | 'dueAt'>;
  /** Each ring's `occurrenceAt`, ascending. */
  occurrences: WallTime[];
  /** Minutes from `occurrenceAt` to `dueAt`. */
  movedBy: number;
}

/** Every ring of a task's unanswered occurrences, from a few days ago to a year ahead. */
export interface AlarmPlan {
  taskId: string;
  /** A shown alert follows its occurrence to another part of the same series. */
  seriesId: string;
  /** Differs whenever the content does. */
  version: string;
  groups: RingGroup[];
  /** When the task last changed. A ring that was already due then never sounds. */
  quietUntil: Instant;
  /** Earlier occurrences are left out, so a clock set back before this needs the app. */
  coversFrom: WallTime;
  /** The task has occurrences after the plan's last. */
  continuesAfter: boolean;
}

/** A ring that has sounded and awaits an answer. */
export interface Alert extends Ring {
  /** A full-screen alarm that has the screen, or is waiting for its turn. */
  takesScreen: boolean;
  /** Set for the one alarm that has the screen and is sounding. */
  turnStartedAt: Instant | null;
  /** When it last rang. */
  shownAt: Instant;
  /** How many times it has rung again. */
  againCount: number;
}

interface Tap extends OccurrenceRef {
  at: Instant;
  /** What the clock showed at the tap. An entry that release 1.0.0 wrote has none. */
  localAt?: WallTime;
}

export type AlarmAction = Tap &
  ({ action: 'done' | 'open' } | { action: 'snooze'; snoozedUntil: Instant });

export type AlarmPreferences = Pick<Settings, 'snoozeMinutes' | 'sound' | 'vibrate'>;

/** The next 50 rings, as rows. It is a view of the plans, from which the platform rings. */
export interface AlarmScheduler {
  /** Resolves to the ring's id, or to null when alarms are off or 50 are listed. */
  schedule(alarm: TimedRing): Promise<string | null>;
  cancel(systemNotificationId: string): Promise<void>;
  /** Forgets everything: rows, plans, shown alerts and the journal. */
  cancelAll(): Promise<void>;
  permissionState(): Promise<PermissionState>;
  /** An action is acknowledged when `handler` resolves, and delivered again if it rejects. */
  onAction(handler: (action: AlarmAction) => Promise<void>): () => void;
}

/** A platform. It arms, shows and sounds the rings of the plans, and journals the answers. */
export interface AlarmDevice extends Omit<AlarmScheduler, 'schedule' | 'cancel'> {
  /** How far ahead its plans must reach, if less than a year will do. */
  readonly planDays?: number;
  /** The version of each plan that it holds, by task id. */
  planVersions(): Promise<Record<string, string>>;
  replacePlans(plans: AlarmPlan[], droppedTaskIds: string[]): Promise<void>;
  /** The journal: the actions that the app has not yet saved, oldest first. */
  unsavedActions(): Promise<AlarmAction[]>;
  requestPermission(): Promise<void>;
  configure(preferences: AlarmPreferences): Promise<void>;
  /** Posts what is due, arms the next and delivers the journal to `onAction`. */
  catchUp(): Promise<void>;
  /** Makes again everything that it has asked of the system, trusting no record of it. */
  rearm(): Promise<void>;
  /** Reports the alerts that the app itself should show, at once and on each change. */
  onAlerts(listener: (alerts: Alert[]) => void): () => void;
  /** The same as pressing the notification's button or body. A snooze can give its own length. */
  answer(alert: OccurrenceRef, action: AlarmAction['action'], minutes?: number): Promise<void>;
  /** Stops the sound and leaves an ordinary notification. */
  silence(alert: OccurrenceRef): Promise<void>;
  /** The same as swiping the notification away. It answers nothing, so it may ring again. */
  dismiss(alert: OccurrenceRef): Promise<void>;
  /** Rings a full-screen alarm of no task in 10 s. Its answers never reach `onAction`. */
  sendTest(): Promise<void>;
  /** Null where the app cannot open the system's settings. */
  openSystemSetting: ((setting: SystemSetting) => Promise<void>) | null;
}
