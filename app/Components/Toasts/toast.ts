import { Keyboard } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';

import { messageOf } from '@Utils/text';

const DURATIONS_MS = { success: 4000, warning: 6000, danger: 8000 };

export type ToastKind = keyof typeof DURATIONS_MS;

export const toast = (message: string, kind: ToastKind = 'success'): void =>
  showMessage({ message, type: kind, duration: DURATIONS_MS[kind] });

/** Takes down the last message, which would otherwise cover a screen that it is not about. */
export const hideToast = (): void => hideMessage();

export function toastFailure(error: unknown): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  toast(messageOf(error), 'danger');
}

/** Runs a command, and says why if it fails. False when it failed at once. */
export function attempt(command: () => unknown): boolean {
  try {
    Promise.resolve(command()).catch(toastFailure);
    return true;
  } catch (error) {
    toastFailure(error);
    return false;
  }
}
