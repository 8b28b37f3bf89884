import { getCalendars } from 'expo-localization';
import {
  type NotificationRequest,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
} from 'expo-notifications';

import { fireAtOf, ringKey } from '@Planner/reminders/rings';
import { MS_PER_MINUTE } from '@Planner/time';
import { toWall } from '@Planner/time/zone';
import type { Instant, Moment, WallTime, Zone } from '@Types/time';
import { counted } from '@Utils/text';

import type { Slot } from './slots';

export const OPEN_APP_ID = 'open-app';

const CATEGORY = 'reminder';
/** A calendar trigger never fires if its time passes on the way to the system. */
const IMMINENT_MS = 5000;

/** The identifiers are the actions that AlarmResponder.swift journals. */
export const registerButtons = () =>
  setNotificationCategoryAsync(CATEGORY, [
    { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: false } },
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: false } },
  ]);

/** The snooze is a field of its own in the request, which Swift sets when Snooze is pressed. */
export function payloadOf(slot: Slot): string {
  const { taskId, seriesId, occurrenceAt, dueAt, title, colour, fullScreen } = slot;
  return JSON.stringify({ taskId, seriesId, occurrenceAt, dueAt, title, colour, fullScreen });
}

export const slotFrom = (payload: string, snoozedUntil: Instant | null): Slot => ({
  ...(JSON.parse(payload) as Omit<Slot, 'kind' | 'snoozedUntil'>),
  kind: snoozedUntil === null ? 'due' : 'snooze',
  snoozedUntil,
});

/** Undefined for a request that stands for no one alarm. */
export function slotOf({ identifier, content }: NotificationRequest): Slot | undefined {
  const { payload, snoozedUntil } = content.data ?? {};
  if (typeof payload !== 'string') return undefined;
  // Release 1.0.0 kept the snooze only at the end of the identifier.
  return slotFrom(payload, Number(snoozedUntil ?? identifier.split('|').at(-1)) || null);
}

export const isQuiet = ({ content }: NotificationRequest): boolean =>
  'interruptionLevel' in content && content.interruptionLevel === 'passive';

/**
 * Differs when a pending request must be made again. That includes a new zone: expo-notifications
 * attaches a calendar to the trigger, and Apple does not say that such a trigger follows the phone.
 */
export function fingerprintOf(slot: Slot, sound: boolean, zone: Zone): string {
  const trigger =
    slot.snoozedUntil === null ? `${toWall(fireAtOf(slot, zone), zone)} ${zone.id}` : '';
  return `${sound}|${trigger}|${payloadOf(slot)}`;
}

function timeText(time: WallTime): string {
  const uses24Hours = getCalendars()[0]?.uses24hourClock;
  return new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24Hours ? 'h23' : 'h12',
    timeZone: 'UTC',
  }).format(time * MS_PER_MINUTE);
}

/** A calendar trigger with no zone should follow the phone's; a countdown keeps a snooze its length. */
function triggerFor(fireAt: Instant, isWallTime: boolean, now: Moment): NotificationTriggerInput {
  const wait = fireAt - now.instant;
  if (wait <= 0) return null;
  if (!isWallTime || wait < IMMINENT_MS) {
    return { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: wait / 1000 };
  }
  const time = new Date(toWall(fireAt, now.zone) * MS_PER_MINUTE);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: time.getUTCFullYear(),
    month: time.getUTCMonth() + 1,
    day: time.getUTCDate(),
    hour: time.getUTCHours(),
    minute: time.getUTCMinutes(),
    second: 0,
  };
}

/** One whose time has passed is posted at once. A quiet one goes to the list with no banner. */
export function requestRing(slot: Slot, sound: boolean | 'quiet', now: Moment): Promise<string> {
  const fireAt = fireAtOf(slot, now.zone);
  return scheduleNotificationAsync({
    identifier: ringKey(slot),
    content: {
      title: slot.title,
      body: timeText(slot.dueAt),
      sound: sound === true,
      categoryIdentifier: CATEGORY,
      interruptionLevel: sound === 'quiet' ? 'passive' : 'timeSensitive',
      data: {
        payload: payloadOf(slot),
        snoozedUntil: slot.snoozedUntil ?? 0,
        snoozeIdPrefix: ringKey({ ...slot, snoozedUntil: null }),
        fingerprint: fingerprintOf(slot, sound === true, now.zone),
      },
    },
    trigger: sound === 'quiet' ? null : triggerFor(fireAt, slot.snoozedUntil === null, now),
  });
}

export const requestOpenApp = (at: Instant, sound: boolean, now: Moment): Promise<string> =>
  scheduleNotificationAsync({
    identifier: OPEN_APP_ID,
    content: {
      title: 'Keep your reminders coming',
      body: 'Open the app so that it can set your next alarms.',
      sound,
      interruptionLevel: 'timeSensitive',
    },
    trigger: triggerFor(at, at % MS_PER_MINUTE === 0, now),
  });

export const requestMore = (count: number): Promise<string> =>
  scheduleNotificationAsync({
    identifier: 'more',
    content: {
      title: counted(count, 'more reminder'),
      body: 'Open the app to see them all.',
      sound: false,
      interruptionLevel: 'passive',
    },
    trigger: null,
  });
