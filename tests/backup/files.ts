import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup } from '@Services/Transfer/backup/readBackup';

import { moment } from '../support/time';

export const NOW = moment('2027-01-06T10:20');

export const fixture = (name) => readFileSync(join(__dirname, '../fixtures', name), 'utf8');

export const read = (text) => readBackup(text, NOW);

/** The smallest documented file, with `task`, `state`, `settings` and top-level fields changed. */
export function fileWith({ task, state, settings, ...top } = {}) {
  const file = JSON.parse(fixture('backup-minimal.json'));
  Object.assign(file.tasks[0], task);
  Object.assign(file.occurrenceStates[0], state);
  Object.assign(file.settings, settings);
  return JSON.stringify({ ...file, ...top });
}

export const TASK = JSON.parse(fileWith()).tasks[0];
export const STATE = JSON.parse(fileWith()).occurrenceStates[0];
