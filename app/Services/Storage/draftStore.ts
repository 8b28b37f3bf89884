// The editor's unsaved new task, kept in case the app is killed. It is in no backup.
import { createMMKV } from 'react-native-mmkv';
import * as v from 'valibot';

import type { ManualOverrides } from '@Planner/editing/capture';
import { RING_AGAIN_CHOICES, type TaskDraft } from '@Types/records';
import { FREQUENCIES } from '@Types/recurrence';
import type { Day, Instant } from '@Types/time';

import { ignoreErrors } from './keyValue';
import { TASK_FIELDS } from './records/fields';
import { RECURRENCE } from './records/recurrenceField';

/** All that the editor needs to show the form again. */
export interface FormState {
  /** The title field, with any words that say when. */
  text: string;
  /** "Tomorrow" counts from here, however much later the task is saved. */
  typedAt: Instant;
  /** Typed words whose chip or warning was dismissed. */
  keptInTitle: string[];
  /** The ids of the offers that were tapped. */
  accepted: string[];
  overrides: ManualOverrides;
  selectedDay: Day | null;
  copyOf: TaskDraft | null;
}

const KEY = 'form';
const store = createMMKV({ id: 'editor-draft' });

function parse(json: string): FormState {
  const number = v.pipe(v.number(), v.integer());
  const details = {
    notes: v.nullable(v.string()),
    colour: TASK_FIELDS.colour.store,
    fullScreen: v.boolean(),
    earlyAlerts: v.array(number),
    ringAgain: v.nullable(v.picklist(RING_AGAIN_CHOICES)),
  };
  const overrides = v.object({
    ...details,
    date: number,
    keptDay: number,
    time: v.union([number, v.literal('any')]),
    replacedTime: number,
    repeat: v.union([v.picklist(['none', ...FREQUENCIES]), RECURRENCE.store]),
    until: v.nullable(v.union([v.object({ until: number }), v.object({ count: number })])),
  });
  const copy = v.object({
    ...details,
    title: v.string(),
    anyTime: v.boolean(),
    startAt: number,
    recurrence: v.nullable(RECURRENCE.store),
  });
  const form = v.object({
    text: v.string(),
    typedAt: number,
    keptInTitle: v.array(v.string()),
    accepted: v.array(v.string()),
    overrides: v.partial(overrides),
    selectedDay: v.nullable(number),
    copyOf: v.nullable(copy),
  });
  return v.parse(form, JSON.parse(json));
}

/** Null if there is none, or it is damaged. */
export function readDraft(): FormState | null {
  try {
    const json = store.getString(KEY);
    return json === undefined ? null : parse(json);
  } catch {
    return null;
  }
}

/** Unlike removing the key, this leaves no old text in the file. */
export const eraseDraft = (): void => ignoreErrors(() => store.clearAll());

/** A full store must not get in the way of typing: Save reports it. */
export const writeDraft = (form: FormState | null): void =>
  ignoreErrors(() => (form ? store.set(KEY, JSON.stringify(form)) : store.remove(KEY)));
