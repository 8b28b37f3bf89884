import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Theme } from '@Constants/theme';
import type { Settings } from '@Types/records';

/** Has the system's own pickers and keyboard follow the choice. */
export const announceThemeChoice = (choice: Settings['theme']): void =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);

export function paintBehindApp(theme: Theme): void {
  setBackgroundColorAsync(theme.background).catch(console.warn);
}
