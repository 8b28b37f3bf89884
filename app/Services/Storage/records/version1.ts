// The records of store schema 1 and backup version 1, and the step from them to version 2.
import * as v from 'valibot';

import { NOTES_LIMIT, TITLE_LIMIT } from '@Constants/limits';
import { isActiveAt } from '@Planner/occurrences/states';
import { simpleSchedule } from '@Planner/recurrence';
import { clampedDay, dayOf, monthOf } from '@Planner/time';
import { zoneNamed } from '@Planner/time/namedZone';
import { toWall } from '@Planner/time/zone';
import type { OccurrenceState, Task } from '@Types/records';
import type { Repeat } from '@Types/recurrence';
import { isBlank, shortened, visibleLength } from '@Utils/text';

import { STATE_FIELDS, TASK_FIELDS } from './fields';
import { asText, DAY, oneOf, optional, text, wholeNumber } from './fieldTypes';
import { FieldError } from './parse';

/** Version 1 allowed a title that shows nothing, and any number of accents on a character. */
const oldText = (least: 0 | 1, most: number) =>
  asText(text(least, most).wanted, v.string(), (typed) => {
    const trimmed = typed.trim();
    const isTooLong = trimmed.length > most && visibleLength(trimmed) > most;
    return trimmed.length < least || isTooLong ? null : trimmed;
  });

const { recurrence, ...unchanged } = TASK_FIELDS;

const taskFields = {
  ...unchanged,
  title: oldText(1, TITLE_LIMIT),
  notes: optional(oldText(0, NOTES_LIMIT)),
  repeat: oneOf(['none', 'daily', 'weekly', 'monthly']),
  repeatUntil: optional(DAY),
  anchorDay: optional({ ...wholeNumber(1, 31), wanted: 'a day of the month from 1 to 31' }),
};

interface OldTask {
  title: string;
  notes: string | null;
  startAt: number;
  repeat: Repeat;
  repeatUntil: number | null;
  anchorDay: number | null;
}

function upgradeTask({ repeat, repeatUntil, anchorDay, title, notes, ...task }: OldTask) {
  const day = dayOf(task.startAt);
  if (repeat !== 'none' && (repeatUntil ?? day) < day) {
    throw new FieldError(['repeatUntil'], 'on or after the day of "startAt"');
  }
  if (repeat === 'monthly' && anchorDay && clampedDay(monthOf(day), anchorDay) !== day) {
    const wanted = 'left out, unless "startAt" is that day or its month’s last';
    throw new FieldError(['anchorDay'], wanted);
  }
  return {
    ...task,
    ...simpleSchedule(task.startAt, repeat, { until: repeatUntil, date: anchorDay }),
    title: isBlank(title) ? 'Reminder' : shortened(title, TITLE_LIMIT),
    notes: notes && shortened(notes, NOTES_LIMIT),
  };
}

export type TaskFinder = (taskId: string) => Task | undefined;

function upgradeState(state: OccurrenceState, findTask: TaskFinder): OccurrenceState {
  const { completedAt, overrideTitle: title } = state;
  const task = findTask(state.taskId);
  // Version 1 never cleared a miss: with this status, one was still waiting for its answer.
  const isWaiting = state.status === 'missed' && task && isActiveAt(task, state.occurrenceAt);
  // Version 1 kept no local time for a tick, so it is taken to be from where the task was made.
  const zone = completedAt !== null && zoneNamed(task?.timezone ?? '');
  return {
    ...state,
    status: isWaiting ? 'pending' : state.status,
    completedLocal: zone ? toWall(completedAt, zone) : null,
    overrideTitle: title === null || isBlank(title) ? null : shortened(title, TITLE_LIMIT),
  };
}

export const VERSION_1 = {
  task: { fields: taskFields, upgrade: upgradeTask },
  state: {
    fields: { ...STATE_FIELDS, overrideTitle: optional(oldText(0, TITLE_LIMIT)) },
    upgrade: upgradeState,
  },
};
