import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { KeyValue } from '@Services/Storage/keyValue';
import type { PermissionState } from '@Types/permissions';

const ASKED_KEY = 'askedToNotify';

export class NotificationPermission {
  constructor(private readonly store: KeyValue) {}

  /** Android 13 reports a permission that was never asked for as denied, so we keep our own note. */
  async state(): Promise<PermissionState['notifications']> {
    const { status, canAskAgain } = await getPermissionsAsync();
    const neverAsked = canAskAgain && this.store.getString(ASKED_KEY) === undefined;
    return status === 'denied' && neverAsked ? 'undetermined' : status;
  }

  async request(): Promise<void> {
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    this.store.set(ASKED_KEY, 'yes');
  }
}
