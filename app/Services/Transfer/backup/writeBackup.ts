import { SETTINGS_FIELDS, STATE_FIELDS, TASK_FIELDS } from '@Services/Storage/records/fields';
import { instantToText } from '@Services/Storage/records/fileTimes';
import { FORMAT_VERSION } from '@Services/Storage/records/migrations';
import { writerFor } from '@Services/Storage/records/parse';
import type { Contents, Task } from '@Types/records';
import type { Moment } from '@Types/time';

import { BACKUP_FORMAT, BACKUP_LIMIT_BYTES, BACKUP_LIMIT_MB, DAMAGED_CHARACTER } from './format';

const MOST_BYTES_PER_UNIT = 3;

const writeTask = writerFor(TASK_FIELDS);
const stateRecord = writerFor(STATE_FIELDS);
const settingsRecord = writerFor(SETTINGS_FIELDS);

const taskRecord = (task: Task) => ({
  ...writeTask(task),
  seriesId: task.seriesId === task.id ? undefined : task.seriesId,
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
    `"version": ${FORMAT_VERSION},`,
    `"exportedAt": "${instantToText(now.instant)}",`,
    `"tasks": ${listText(tasks, taskRecord)},`,
    `"occurrenceStates": ${listText(states, stateRecord)},`,
    `"settings": ${JSON.stringify(settingsRecord(settings))}`,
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
