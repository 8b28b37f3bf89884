// What each of the editor's chips and pickers adds to the form's overrides.
import type { Recurrence } from '@Types/recurrence';
import type { Day, Moment, WallTime } from '@Types/time';

import { timeAfter, type TypedField, type TypedValues } from '../quickEntry';
import { dayOf, minuteOfDay, nextFullHour } from '../time';
import { type FormInput, type ManualOverrides, ruleForDay } from './capture';

/** The form, with the start that it shows and the rule of its whole series. */
export interface ShownForm extends FormInput {
  startAt: WallTime;
  recurrence: Recurrence | null;
}

/** A saved or hand-made rule follows the new day for good, so a 31st moved to the 27th is gone. */
export function pickDate({ source, overrides, startAt }: ShownForm, date: Day): ManualOverrides {
  const rule = overrides.repeat ?? source?.recurrence;
  if (!rule || typeof rule === 'string' || date === dayOf(startAt)) return { date };
  return { date, repeat: ruleForDay(rule, startAt, date) };
}

/** A chip's hour may be tomorrow's. The picker changes only what it shows, so it keeps the day. */
export function pickTime(form: ShownForm, time: number, by: 'chip' | 'picker'): ManualOverrides {
  const { typed, overrides, startAt, recurrence } = form;
  const hasSeveral = recurrence !== null && recurrence.times.length > 1;
  const hasTypedDay = typed?.chips.some(({ fields }) => fields.includes('date'));
  return {
    time,
    keptDay: by === 'picker' && !hasTypedDay ? (overrides.keptDay ?? dayOf(startAt)) : undefined,
    replacedTime: overrides.replacedTime ?? (hasSeveral ? minuteOfDay(startAt) : undefined),
  };
}

export function pickSoon(form: ShownForm, minutes: number, now: Moment): ManualOverrides {
  const time = timeAfter(minutes, now);
  return { ...pickDate(form, dayOf(time)), ...pickTime(form, minuteOfDay(time), 'chip') };
}

/** Turning "any time" off brings back the time that was typed or saved, if there was one. */
export function pickAnyTime(form: ShownForm, isOn: boolean, now: Moment): ManualOverrides {
  if (isOn) return { time: 'any', replacedTime: undefined };
  const hadNoTime = (form.source ?? form.typed)?.anyTime;
  return { time: hadNoTime ? minuteOfDay(nextFullHour(now.wall)) : undefined };
}

/** A whole rule, from the weekday boxes or the Custom sheet. Its end is set apart. */
export function pickRule(form: ShownForm, repeat: Recurrence): ManualOverrides {
  const [time, second] = repeat.times;
  if (second !== undefined) return { repeat, time: undefined, replacedTime: undefined };
  const keepsTime =
    time === undefined ||
    (time === minuteOfDay(form.startAt) && (form.recurrence?.times.length ?? 1) === 1);
  return keepsTime ? { repeat } : { repeat, time, replacedTime: undefined };
}

/** Words typed into a saved task's title, once their chip is tapped. */
export function pickTyped(
  form: ShownForm,
  { day, time, anyTime, recurrence, earlyAlerts, colour }: TypedValues,
  fields: TypedField[],
): ManualOverrides {
  const has = (field: TypedField) => fields.includes(field);
  const hasSeveral = recurrence !== null && recurrence.times.length > 1;
  return {
    ...(has('time') && time !== null && pickTime(form, time, 'chip')),
    ...(has('time') && anyTime && { time: 'any' }),
    ...((has('date') || has('repeat')) && day !== null && pickDate(form, day)),
    ...(has('repeat') && recurrence && { repeat: recurrence }),
    ...(hasSeveral && pickRule(form, recurrence)),
    ...(has('until') && recurrence && { until: recurrence.end }),
    ...(has('earlyAlerts') && { earlyAlerts }),
    ...(has('colour') && colour !== null && { colour }),
  };
}
