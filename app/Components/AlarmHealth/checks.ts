import { Platform } from 'react-native';

import type { PermissionState, SystemSetting } from '@Types/permissions';

import type { IconName } from '../ui/Icon';

export interface Check {
  setting: SystemSetting;
  icon: IconName;
  name: string;
  /** Null on a platform that has no such setting. */
  passes: (permission: PermissionState) => boolean | null;
  good: string;
  bad: string;
  reason: string;
  steps: string[];
  /** It can silence or delay the very next alarm, so Today shows a banner too. */
  isUrgent?: true;
}

const inSettings = (step: string) => ['Go to system settings.', step, 'Come back here.'];

export const NOTIFICATIONS: Check = {
  setting: 'notifications',
  icon: 'notifications-outline',
  name: 'Notification permission',
  passes: ({ notifications, canRing }) => notifications === 'granted' && canRing,
  good: 'Allowed',
  bad: 'Alarms are off',
  reason:
    'An alarm is a notification, so nothing can ring without them. Your tasks are still saved.',
  steps: [
    Platform.OS === 'web'
      ? 'Select the icon at the left of the address bar.'
      : 'Go to system settings.',
    'Allow notifications for Planner.',
    'Come back here. Your alarms are armed at once.',
  ],
};

export const FULL_SCREEN: Check = {
  setting: 'fullScreen',
  icon: 'phone-portrait-outline',
  name: 'Full-screen permission',
  passes: ({ fullScreen }) => fullScreen,
  good: 'Allowed',
  bad: 'Full-screen alerts show as notifications',
  reason: 'With it, a full-screen alert wakes the screen and shows over the lock.',
  steps: inSettings('Allow full-screen notifications.'),
};

export const SYSTEM_ALARMS: Check = {
  setting: 'notifications',
  icon: 'alarm-outline',
  name: 'Alarms through silent mode',
  passes: ({ systemAlarms }) => systemAlarms,
  good: 'Allowed',
  bad: 'The silent switch mutes full-screen alerts',
  reason: 'Without it, a full-screen alert is an ordinary notification, which silent mode mutes.',
  steps: inSettings('Turn on Alarms.'),
};

export const CHECKS: Check[] = [
  NOTIFICATIONS,
  {
    setting: 'channel',
    icon: 'megaphone-outline',
    name: 'Notification category',
    passes: ({ channelOpen }) => channelOpen,
    good: 'On',
    bad: 'Some alarms are blocked',
    reason:
      'One of Planner’s notification categories is off or silenced, so you may miss its alarms.',
    steps: inSettings('Turn the category on, with sound and pop-up.'),
    isUrgent: true,
  },
  {
    setting: 'exact',
    icon: 'timer-outline',
    name: 'Exact-alarm permission',
    // Where exact alarms need no permission, that is itself the answer.
    passes: ({ exact }) => exact ?? true,
    good: 'Alarms ring on the minute',
    bad: 'Alarms may be late',
    reason: 'Without exact alarms, the phone may hold a reminder back for an hour or more.',
    steps: inSettings('Allow Planner to set alarms and reminders.'),
    isUrgent: true,
  },
  FULL_SCREEN,
  SYSTEM_ALARMS,
  {
    setting: 'volume',
    icon: 'volume-medium-outline',
    name: 'Alarm volume',
    passes: ({ alarmVolumeOn }) => alarmVolumeOn,
    good: 'On',
    bad: 'Alarm volume is at zero',
    reason: 'Full-screen alerts play at the phone’s alarm volume, so they make no sound now.',
    steps: inSettings('Turn the alarm volume up.'),
    isUrgent: true,
  },
  {
    setting: 'doNotDisturb',
    icon: 'moon-outline',
    name: 'Do Not Disturb',
    passes: ({ alarmsBreakThrough }) => alarmsBreakThrough,
    good: 'Not blocking alarms',
    bad: 'Do Not Disturb blocks alarms',
    reason: 'Do Not Disturb is on and set to silence alarms, so no reminder makes a sound.',
    steps: inSettings('Allow alarms in Do Not Disturb, or turn it off.'),
    isUrgent: true,
  },
  {
    setting: 'notifications',
    icon: 'volume-medium-outline',
    name: 'Notification sounds',
    passes: ({ soundsAllowed }) => soundsAllowed,
    good: 'On',
    bad: 'Reminders make no sound',
    reason: 'Sounds are off for Planner, so a reminder is easy to miss.',
    steps: inSettings('Under Notifications, turn on Sounds.'),
    isUrgent: true,
  },
  {
    setting: 'notifications',
    icon: 'lock-closed-outline',
    name: 'Lock screen',
    passes: ({ showsOnLockScreen }) => showsOnLockScreen,
    good: 'Reminders show there',
    bad: 'Reminders are hidden while locked',
    reason: 'A reminder that arrives while the phone is locked does not show until you unlock it.',
    steps: inSettings('Under Notifications, select Lock Screen.'),
  },
  {
    setting: 'notifications',
    icon: 'moon-outline',
    name: 'Time Sensitive notifications',
    passes: ({ timeSensitive }) => timeSensitive,
    good: 'On',
    bad: 'A Focus can hold reminders back',
    reason: 'Without them, a Focus or the scheduled summary can delay or silence a reminder.',
    steps: inSettings('Under Notifications, turn on Time Sensitive Notifications.'),
  },
  {
    setting: 'battery',
    icon: 'battery-half-outline',
    name: 'Battery restriction',
    passes: ({ batteryUnrestricted }) => batteryUnrestricted,
    good: 'Not restricted',
    bad: 'The phone may hold alarms back',
    reason: 'A phone that restricts Planner in the background can delay or drop its alarms.',
    steps: inSettings('Set Planner’s battery use to Unrestricted.'),
  },
  {
    setting: 'hibernation',
    icon: 'pause-circle-outline',
    name: 'Pause when unused',
    passes: ({ exemptFromHibernation }) => exemptFromHibernation,
    good: 'Planner is never paused',
    bad: 'Alarms stop after months unused',
    reason: 'Android pauses an app that goes unused for a few months, and its alarms stop.',
    steps: inSettings('Turn off “Pause app activity if unused” or “Manage app if unused”.'),
  },
];

/** How a check stands, in words. Null on a platform that has no such setting. */
export function resultOf(check: Check, permission: PermissionState) {
  const passes = check.passes(permission);
  if (passes === null) return null;
  // While nothing can ring, no other check may promise anything or ask for anything.
  if (check !== NOTIFICATIONS && !permission.canRing) {
    return { state: 'waiting', words: 'Applies once notifications are allowed' } as const;
  }
  if (passes) return { state: 'passes', words: check.good } as const;
  return check === NOTIFICATIONS && permission.notifications === 'undetermined'
    ? ({ state: 'waiting', words: 'Not asked yet' } as const)
    : ({ state: 'fails', words: check.bad } as const);
}
