import { statesByTask } from '@Services/Storage/contents';
import { SETTINGS_FIELDS, TASK_FIELDS } from '@Services/Storage/records/fields';
import { instantToText } from '@Services/Storage/records/fileTimes';
import { FORMAT_VERSION } from '@Services/Storage/records/migrations';
import { writerFor } from '@Services/Storage/records/parse';
import { packStates } from '@Services/Storage/records/stateColumns';
import type { Contents, Task } from '@Types/records';
import type { Moment } from '@Types/time';

import { DAMAGED_CHARACTER } from '../fileTypes';
import { BACKUP_FORMAT } from './format';

const writeTask = writerFor(TASK_FIELDS, 'file');
const writeSettings = writerFor(SETTINGS_FIELDS, 'file');

const taskLine = (task: Task) =>
  JSON.stringify({
    ...writeTask(task),
    seriesId: task.seriesId === task.id ? undefined : task.seriesId,
  });

function historyLines(contents: Contents): string[] {
  const lines: string[] = [];
  statesByTask(contents).forEach((states, taskId) => {
    states.sort((a, b) => a.occurrenceAt - b.occurrenceAt);
    if (states.length > 0) lines.push(JSON.stringify({ taskId, ...packStates(states) }));
  });
  return lines;
}

const listText = (lines: string[]) => (lines.length === 0 ? '[]' : `[\n${lines.join(',\n')}\n]`);

/** The text of a backup file, with one record to a line. */
export const writeBackup = (contents: Contents, now: Moment): string =>
  [
    '{',
    `"format": "${BACKUP_FORMAT}",`,
    `"version": ${FORMAT_VERSION},`,
    `"exportedAt": "${instantToText(now.instant)}",`,
    `"tasks": ${listText(contents.tasks.map(taskLine))},`,
    `"history": ${listText(historyLines(contents))},`,
    `"settings": ${JSON.stringify(writeSettings(contents.settings))}`,
    '}\n',
  ]
    .join('\n')
    // Escaped, since an import takes this character for a sign of damage.
    .replaceAll(DAMAGED_CHARACTER, '\\ufffd');
