import type { Contents, OccurrenceState, Task } from '@Types/records';
import type { Moment } from '@Types/time';

import { dayToText, instantToText, wallToText } from './fileTimes';
import {
  BACKUP_FORMAT,
  BACKUP_LIMIT_BYTES,
  BACKUP_LIMIT_MB,
  BACKUP_VERSION,
  DAMAGED_CHARACTER,
} from './format';

const MOST_BYTES_PER_UNIT = 3;

const taskRecord = (task: Task) => ({
  id: task.id,
  title: task.title,
  notes: task.notes,
  startAt: wallToText(task.startAt),
  timezone: task.timezone,
  colour: task.colour,
  repeat: task.repeat,
  repeatUntil: task.repeatUntil === null ? null : dayToText(task.repeatUntil),
  fullScreen: task.fullScreen,
  createdAt: instantToText(task.createdAt),
  updatedAt: instantToText(task.updatedAt),
  deletedAt: task.deletedAt === null ? null : instantToText(task.deletedAt),
  activeFrom: wallToText(task.activeFrom),
  seriesId: task.seriesId === task.id ? undefined : task.seriesId,
  anchorDay: task.anchorDay ?? undefined,
});

const stateRecord = (state: OccurrenceState) => ({
  id: state.id,
  taskId: state.taskId,
  occurrenceAt: wallToText(state.occurrenceAt),
  status: state.status,
  snoozedUntil: state.snoozedUntil === null ? null : instantToText(state.snoozedUntil),
  completedAt: state.completedAt === null ? null : instantToText(state.completedAt),
  overrideTitle: state.overrideTitle,
  overrideAt: state.overrideAt === null ? null : wallToText(state.overrideAt),
});

/** One record to a line: readable in an editor, at two thirds the size of full indentation. */
function listText<Item>(items: readonly Item[], toRecord: (item: Item) => object): string {
  if (items.length === 0) return '[]';
  return `[\n${items.map((item) => JSON.stringify(toRecord(item))).join(',\n')}\n]`;
}

const fitsLimit = (text: string) =>
  text.length * MOST_BYTES_PER_UNIT <= BACKUP_LIMIT_BYTES ||
  new TextEncoder().encode(text).length <= BACKUP_LIMIT_BYTES;

/** The text of a backup file. Throws rather than make one that an import would refuse. */
export function writeBackup({ tasks, states, settings }: Contents, now: Moment): string {
  const text = [
    '{',
    `"format": "${BACKUP_FORMAT}",`,
    `"version": ${BACKUP_VERSION},`,
    `"exportedAt": "${instantToText(now.instant)}",`,
    `"tasks": ${listText(tasks, taskRecord)},`,
    `"occurrenceStates": ${listText(states, stateRecord)},`,
    `"settings": ${JSON.stringify(settings)}`,
    '}\n',
  ]
    .join('\n')
    .replaceAll(DAMAGED_CHARACTER, '\\ufffd');
  if (!fitsLimit(text)) {
    throw new Error(
      `Your data is over the ${BACKUP_LIMIT_MB} MB that a backup can hold. Delete some old tasks, then export again.`,
    );
  }
  return text;
}
