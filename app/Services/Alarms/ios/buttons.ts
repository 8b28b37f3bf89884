import { setNotificationCategoryAsync } from 'expo-notifications';

/** By `Request.Category` in Phone.swift: each button's identifier and title. */
const BUTTONS = {
  reminder: { done: 'Done', snooze: 'Snooze', hour: '1 hour' },
  early: { done: 'Done' },
  notice: { refill: 'Set next alarms' },
};

export async function registerButtons(): Promise<void> {
  for (const [category, titles] of Object.entries(BUTTONS)) {
    const buttons = Object.entries(titles).map(([identifier, buttonTitle]) => ({
      identifier,
      buttonTitle,
      options: { opensAppToForeground: false },
    }));
    // With this, clearing a notification also wakes the Swift, which arms the next rings.
    await setNotificationCategoryAsync(category, buttons, { customDismissAction: true });
  }
}
