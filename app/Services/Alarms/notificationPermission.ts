import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionState } from '@Types/alarms';

export async function notificationPermission(): Promise<PermissionState['notifications']> {
  return (await getPermissionsAsync()).status;
}

export async function askToNotify(): Promise<void> {
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}
