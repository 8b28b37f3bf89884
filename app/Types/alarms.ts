import type { OccurrenceRef, Settings } from './records';
import type { Instant, WallTime } from './time';

/** One ring of one occurrence. */
export interface Ring extends OccurrenceRef {
  /** The time that it shows, and rings at unless snoozed. */
  dueAt: WallTime;
  snoozedUntil: Instant | null;
  title: string;
}

export interface Alarm extends Ring {
  colour: string;
  fullScreen: boolean;
}

/** A task's unanswered occurrences, from the recent past to a year ahead. */
export interface Reserve {
  taskId: string;
  /** A shown alert follows its occurrence to another part of the same series. */
  seriesId: string;
  /** Differs whenever the content does. */
  stamp: string;
  title: string;
  colour: string;
  fullScreen: boolean;
  /** Occurrences that ring at their own time under the task's title, ascending. */
  times: WallTime[];
  /** Occurrences that were moved, snoozed or renamed. */
  exceptions: Ring[];
  /** What was due by now when the task last changed stays quiet. */
  quietUntil: Instant;
  /** The task goes on after the last of `times`. */
  runsDry: boolean;
}

/** An alarm that has rung and awaits an answer. */
export interface Alert extends Alarm {
  /** A full-screen alarm that rang on time and has not been put aside. */
  takesScreen: boolean;
  shownAt: Instant;
}

export type AlarmAction = OccurrenceRef & { at: Instant } & (
    { action: 'done' | 'open' } | { action: 'snooze'; snoozedUntil: Instant }
  );

export interface PermissionState {
  notifications: 'granted' | 'denied' | 'undetermined';
  /** False while alarms are off: denied, or not yet asked on a platform that must ask first. */
  canRing: boolean;
  /** The rest are null on a platform that has no such thing. */
  exact: boolean | null;
  channelOpen: boolean | null;
  fullScreen: boolean | null;
  batteryUnrestricted: boolean | null;
  /** The platform's last failure to arm or post. */
  lastFailure: { at: Instant; message: string } | null;
}

export type SystemPage = 'notifications' | 'channel' | 'exact' | 'fullScreen' | 'battery';

export type AlarmPreferences = Pick<Settings, 'snoozeMinutes' | 'sound' | 'vibrate'>;

export interface AlarmScheduler {
  /** Resolves to the system's id, or to null when alarms are off or 50 are armed. */
  schedule(alarm: Alarm): Promise<string | null>;
  cancel(systemNotificationId: string): Promise<void>;
  /** Forgets everything: alarms, reserves, shown alerts and the journal. */
  cancelAll(): Promise<void>;
  permissionState(): Promise<PermissionState>;
  /** An action is acknowledged when `handler` resolves, and delivered again if it rejects. */
  onAction(handler: (action: AlarmAction) => Promise<void>): () => void;
  reserve: {
    /** The stamp of each task's reserve. */
    held(): Promise<Record<string, string>>;
    replace(reserves: Reserve[], droppedTaskIds: string[]): Promise<void>;
  };
}

/** The scheduler, and what the screens need from the platform around it. */
export interface AlarmDevice extends AlarmScheduler {
  requestPermission(): Promise<void>;
  configure(preferences: AlarmPreferences): Promise<void>;
  /** Posts what is due, arms the next and delivers the journal to `onAction`. */
  catchUp(): Promise<void>;
  /** Reports the alerts that the app itself should show, at once and on each change. */
  onAlerts(listener: (alerts: Alert[]) => void): () => void;
  /** The same as pressing the notification's button or body. */
  answer(alert: OccurrenceRef, action: AlarmAction['action']): Promise<void>;
  /** Stops the sound and leaves an ordinary notification. */
  silence(alert: OccurrenceRef): Promise<void>;
  /** The same as swiping the notification away: neither Done nor skip. */
  dismiss(alert: OccurrenceRef): Promise<void>;
  /** Rings a full-screen alarm of no task in 10 s. Its answers never reach `onAction`. */
  sendTest(): Promise<void>;
  /** Null where the app cannot open the system's settings. */
  openSystemPage: ((page: SystemPage) => Promise<void>) | null;
}
