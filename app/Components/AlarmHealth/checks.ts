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
}

const COME_BACK = 'Come back here. Your alarms are armed at once.';

export const NOTIFICATIONS: Check = {
  setting: 'notifications',
  icon: 'notifications-outline',
  name: 'Notification permission',
  passes: ({ notifications, canRing }) => notifications === 'granted' && canRing,
  good: 'Allowed',
  bad: 'Alarms are off',
  reason:
    'An alarm is a notification, so nothing can ring without them. Your tasks are still saved.',
  steps:
    Platform.OS === 'web'
      ? ['Select the icon at the left of the address bar.', 'Allow notifications.', COME_BACK]
      : ['Go to system settings.', 'Allow notifications for Planner.', COME_BACK],
};

export const CHANNEL: Check = {
  setting: 'channel',
  icon: 'megaphone-outline',
  name: 'Notification category',
  passes: ({ channelOpen }) => channelOpen,
  good: 'On',
  bad: 'Some alarms are blocked',
  reason:
    'One of Planner’s notification categories is off or silenced, so you may miss its alarms.',
  steps: ['Go to system settings.', 'Turn the category on, with sound and pop-up.', COME_BACK],
};

export const EXACT: Check = {
  setting: 'exact',
  icon: 'alarm-outline',
  name: 'Exact-alarm permission',
  passes: ({ exact }) => exact,
  good: 'Alarms ring on the minute',
  bad: 'Alarms may be late',
  reason: 'Without exact alarms, the phone may hold a reminder back for an hour or more.',
  steps: ['Go to system settings.', 'Allow Planner to set alarms and reminders.', COME_BACK],
};

export const FULL_SCREEN: Check = {
  setting: 'fullScreen',
  icon: 'phone-portrait-outline',
  name: 'Full-screen permission',
  passes: ({ fullScreen }) => fullScreen,
  good: 'Allowed',
  bad: 'Full-screen alerts show as notifications',
  reason: 'With it, a full-screen alert wakes the screen and shows over the lock.',
  steps: ['Go to system settings.', 'Allow full-screen notifications.', 'Come back here.'],
};

const BATTERY: Check = {
  setting: 'battery',
  icon: 'battery-half-outline',
  name: 'Battery restriction',
  passes: ({ batteryUnrestricted }) => batteryUnrestricted,
  good: 'Not restricted',
  bad: 'The phone may hold alarms back',
  reason: 'A phone that restricts Planner in the background can delay or drop its alarms.',
  steps: [
    'Go to system settings.',
    'Set Planner’s battery use to Unrestricted.',
    'Come back here.',
  ],
};

export const CHECKS = [NOTIFICATIONS, CHANNEL, EXACT, FULL_SCREEN, BATTERY];
