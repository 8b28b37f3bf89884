import { DEFAULT_SETTINGS } from '@Constants/defaults';
import { refKey } from '@Planner/states';
import type { LogHead, Page } from '@Planner/TaskLog';
import {
  type OccurrenceState,
  REPEATS,
  type ScheduledAlarm,
  type Settings,
  SNOOZE_CHOICES,
  STORED_STATUSES,
  THEME_CHOICES,
  WEEK_STARTS,
} from '@Types/records';

/** History is most of the store, so a state is a list of values; a null id is the usual one. */
type StateRow = [
  occurrenceAt: number,
  status: number,
  completedAt?: number | null,
  id?: string | null,
  snoozedUntil?: number | null,
  overrideAt?: number | null,
  overrideTitle?: string | null,
];

const isText = (value: unknown) => typeof value === 'string';
const isFlag = (value: unknown) => typeof value === 'boolean';
const isColour = (value: unknown) => typeof value === 'string' && /^#[0-9A-F]{6}$/.test(value);
const { isInteger } = Number;

function check(isSound: boolean): void {
  if (!isSound) throw new Error('Not a stored record');
}

function toRow(state: OccurrenceState): StateRow {
  const row: StateRow = [
    state.occurrenceAt,
    STORED_STATUSES.indexOf(state.status),
    state.completedAt,
    state.id === refKey(state) ? null : state.id,
    state.snoozedUntil,
    state.overrideAt,
    state.overrideTitle,
  ];
  while (row.at(-1) === null) row.pop();
  return row;
}

function fromRow(taskId: string, row: StateRow): OccurrenceState {
  const state = {
    id: row[3] ?? `${taskId}@${row[0]}`,
    taskId,
    occurrenceAt: row[0],
    status: STORED_STATUSES[row[1]] as OccurrenceState['status'],
    snoozedUntil: row[4] ?? null,
    completedAt: row[2] ?? null,
    overrideTitle: row[6] ?? null,
    overrideAt: row[5] ?? null,
  };
  check(
    isInteger(state.occurrenceAt) &&
      state.status !== undefined &&
      typeof (state.completedAt ?? 0) === 'number' &&
      typeof (state.snoozedUntil ?? 0) === 'number' &&
      typeof (state.overrideAt ?? 0) === 'number' &&
      typeof (state.overrideTitle ?? '') === 'string',
  );
  return state;
}

export const encodePage = (page: Page): string => JSON.stringify([...page.values()].map(toRow));

export function decodePage(taskId: string, text: string): Page {
  const rows = JSON.parse(text) as StateRow[];
  const page = new Map<number, OccurrenceState>();
  rows.forEach((row) => page.set(row[0], fromRow(taskId, row)));
  return page;
}

export const encodeHead = (head: LogHead): string =>
  JSON.stringify({ ...head, displaced: head.displaced.map(toRow) });

export function decodeHead(text: string): LogHead {
  const head = JSON.parse(text) as Omit<LogHead, 'displaced'> & { displaced: StateRow[] };
  const { task } = head;
  check(
    isText(task.id) &&
      isText(task.seriesId) &&
      isText(task.title) &&
      isText(task.notes ?? '') &&
      isText(task.timezone) &&
      isFlag(task.fullScreen) &&
      isColour(task.colour) &&
      REPEATS.includes(task.repeat) &&
      isInteger(task.startAt) &&
      isInteger(task.activeFrom) &&
      isInteger(task.createdAt) &&
      isInteger(task.updatedAt) &&
      isInteger(head.settledCount) &&
      isInteger(head.changedAt) &&
      (task.repeatUntil === null || isInteger(task.repeatUntil)) &&
      (task.anchorDay === null || isInteger(task.anchorDay)) &&
      (task.deletedAt === null || isInteger(task.deletedAt)),
  );
  return { ...head, displaced: head.displaced.map((row) => fromRow(task.id, row)) };
}

export function decodeSettings(text: string): Settings {
  const stored = JSON.parse(text) as Partial<Settings>;
  const settings: Settings = { ...DEFAULT_SETTINGS, ...stored };
  check(
    isText(stored.theme) &&
      THEME_CHOICES.includes(settings.theme) &&
      SNOOZE_CHOICES.includes(settings.snoozeMinutes) &&
      WEEK_STARTS.includes(settings.weekStart) &&
      isColour(settings.defaultColour) &&
      [settings.fullScreenDefault, settings.sound, settings.vibrate, settings.onboardingDone].every(
        isFlag,
      ),
  );
  return settings;
}

export function decodeAlarmRow(text: string): ScheduledAlarm {
  const row = JSON.parse(text) as ScheduledAlarm;
  check(isText(row.id) && isText(row.systemNotificationId));
  return row;
}
