// Works out a task from the editor's form. A pick wins over typed words, and those over defaults.
import { newDetails } from '@Constants/defaults';
import { ANY_TIME_MINUTE } from '@Constants/limits';
import type { Settings, TaskDetails, TaskDraft } from '@Types/records';
import type { Recurrence, Repeat, RepeatEnd, Schedule } from '@Types/recurrence';
import type { Day, Moment, WallTime } from '@Types/time';

import { lastDayOf, type TypedEntry, type TypedField } from '../quickEntry';
import { movedTo, nthTime, simpleSchedule, withEnd } from '../recurrence';
import { detailsOf } from '../tasks/drafts';
import { dayOf, minuteOfDay, nextFullHour, timeOn } from '../time';

/** What the person set with a chip, a picker or a row. */
export interface ManualOverrides extends Partial<Omit<TaskDetails, 'title' | 'anyTime'>> {
  date?: Day;
  /** The day on show when the time picker was used. It stays, unless a day is typed or picked. */
  keptDay?: Day;
  /** The minute of the day. */
  time?: number | 'any';
  /** Which of a repeat's several times of day `time` takes the place of. */
  replacedTime?: number;
  /** A chip's repeat takes its days from the start. A whole rule moves the start to fit it. */
  repeat?: Repeat | Recurrence;
  until?: RepeatEnd;
}

export interface FormInput {
  /** The task being edited or copied. */
  source: TaskDraft | null;
  /** What a new task's words say. */
  typed: TypedEntry | null;
  /** The day selected in Calendar. */
  selectedDay: Day | null;
  overrides: ManualOverrides;
}

export interface FormSchedule extends Schedule {
  anyTime: boolean;
  /** The start before it was moved to fit the rule. One occurrence alone needs no fit. */
  askedAt: WallTime;
  /** The rule does not fall on the day that was asked for, so it starts later. */
  isStartMoved: boolean;
  /** Nobody gave the time. */
  isDefaultTime: boolean;
}

/** Whether nothing that these typed words said is still in force. */
export const isOverruled = (fields: TypedField[], overrides: ManualOverrides): boolean =>
  fields.length > 0 &&
  fields.every(
    (field) =>
      overrides[field] !== undefined && (field !== 'time' || overrides.replacedTime === undefined),
  );

/** "Thursdays" becomes "Fridays" with a new first day. "The last working day" stays as it is. */
export function ruleForDay(rule: Recurrence, startAt: WallTime, day: Day): Recurrence {
  if (rule.frequency === 'monthly' && rule.on.kind !== 'date') return rule;
  const moved = movedTo({ startAt, recurrence: rule }, timeOn(day, minuteOfDay(startAt)));
  return { ...(moved.recurrence ?? rule), times: rule.times };
}

/** Null leaves it to the time: today if that is still to come, and otherwise tomorrow. */
function askedDay({ source, typed, selectedDay, overrides }: FormInput, today: Day): Day | null {
  const hasPickedTime = overrides.time !== undefined;
  if (source) {
    const day = dayOf(source.startAt);
    // An hour's chip on an overdue task asks to be reminded again.
    return overrides.date ?? overrides.keptDay ?? (day < today && hasPickedTime ? null : day);
  }
  // "Every day at 8" starts tomorrow only because of its hour.
  const followsTime =
    hasPickedTime &&
    typed?.recurrence?.frequency === 'daily' &&
    !typed.chips.some(({ fields }) => fields.includes('date'));
  const typedDay = followsTime ? null : typed?.day;
  return (
    overrides.date ?? typedDay ?? overrides.keptDay ?? (selectedDay === today ? null : selectedDay)
  );
}

function givenTime({ source, typed }: FormInput): number | 'any' | null {
  const minute = source ? minuteOfDay(source.startAt) : (typed?.time ?? null);
  return (source ?? typed)?.anyTime && minute === ANY_TIME_MINUTE ? 'any' : minute;
}

function startOf(day: Day | null, minute: number | null, now: Moment): WallTime {
  const nextHour = nextFullHour(now.wall);
  if (minute !== null) {
    const today = timeOn(now.day, minute);
    return timeOn(day ?? (today > now.wall ? now.day : now.day + 1), minute);
  }
  if (day === null) return nextHour;
  // In the day's last hour, "today" must not mean the midnight that has passed.
  if (day === now.day) return Math.min(nextHour, timeOn(day, ANY_TIME_MINUTE));
  return timeOn(day, minuteOfDay(nextHour));
}

function ruleOf({ source, typed, overrides }: FormInput, askedAt: WallTime): Recurrence | null {
  const { repeat, date } = overrides;
  if (typeof repeat === 'string') return simpleSchedule(askedAt, repeat).recurrence;
  if (repeat || !typed?.recurrence) return repeat ?? source?.recurrence ?? null;
  const namesItsDays = typed.chips.some(
    ({ fields }) => fields.includes('repeat') && fields.includes('date'),
  );
  return date === undefined || namesItsDays
    ? typed.recurrence
    : ruleForDay(typed.recurrence, timeOn(typed.day ?? date), date);
}

function endFrom({ source, typed, overrides }: FormInput, start: Day): RepeatEnd {
  if (overrides.until !== undefined) return overrides.until;
  if (typed?.repeatLength) return { until: lastDayOf(start, typed.repeatLength) };
  return (source ?? typed)?.recurrence?.end ?? null;
}

export const sortedTimes = (times: number[]): number[] => [...new Set(times)].sort((a, b) => a - b);

/** A picked time takes the place of one of a rule's several. */
function severalTimes(rule: Recurrence, { time, replacedTime }: ManualOverrides): number[] {
  if (typeof time !== 'number') return rule.times;
  const replaced = replacedTime ?? rule.times[0];
  return sortedTimes([...rule.times.filter((each) => each !== replaced), time]);
}

export function scheduleFromForm(form: FormInput, now: Moment): FormSchedule {
  const { source, typed, overrides } = form;
  const day = askedDay(form, now.day);
  // A typed day's usual morning hour would be past once the day is changed to today.
  const given = typed?.isDefaultTime && overrides.date === now.day ? null : givenTime(form);
  const time = overrides.time ?? given;
  const anyTime = time === 'any';
  const askedAt = startOf(day, anyTime ? ANY_TIME_MINUTE : time, now);
  const rule = ruleOf(form, askedAt);
  const hasSeveral = rule !== null && rule.times.length > 1 && !anyTime;
  const isDefaultTime =
    overrides.time === undefined && !hasSeveral && (given === null || !!typed?.isDefaultTime);
  const asked = { startAt: askedAt, askedAt, anyTime, isDefaultTime, isStartMoved: false };
  if (!rule) return { ...asked, recurrence: null };

  const times = hasSeveral ? severalTimes(rule, overrides) : [minuteOfDay(askedAt)];
  const givenDay = source ? dayOf(source.startAt) : typed?.day;
  const startsAsGiven = day === givenDay && times.includes(minuteOfDay(askedAt));
  const firstOfDay = day === null || day === now.day ? now.wall + 1 : timeOn(day);
  const from = hasSeveral && !startsAsGiven ? firstOfDay : askedAt;
  // A saved occurrence that was moved off the rule's days stays there until its schedule is touched.
  const isUntouched = source && overrides.repeat === undefined && askedAt === source.startAt;
  // With an interval of 1, "every 2 weeks on Tuesday" starts on the very next Tuesday.
  const startAt = isUntouched
    ? askedAt
    : nthTime({ startAt: from, recurrence: { ...rule, times, interval: 1 } }, 0);
  return {
    ...asked,
    ...withEnd({ startAt, recurrence: { ...rule, times } }, endFrom(form, dayOf(startAt))),
    isStartMoved: day !== null && dayOf(startAt) !== day,
  };
}

/** Everything but the title and the time. A task that `isSaved` keeps how it rings again. */
export function detailsFromForm(
  { source, typed, overrides }: FormInput,
  settings: Settings,
  isSaved: boolean,
): TaskDetails {
  const given = source ? detailsOf(source) : newDetails(settings);
  const { fullScreen = given.fullScreen } = overrides;
  const usual = newDetails({ ...settings, fullScreenDefault: fullScreen }).ringAgain;
  const keepsRingAgain = isSaved || fullScreen === given.fullScreen;
  const {
    notes = given.notes,
    colour = typed?.colour ?? given.colour,
    earlyAlerts = typed?.earlyAlerts ?? given.earlyAlerts,
    ringAgain = keepsRingAgain ? given.ringAgain : (source?.ringAgain ?? usual),
  } = overrides;
  return { ...given, notes, colour, fullScreen, earlyAlerts, ringAgain };
}
