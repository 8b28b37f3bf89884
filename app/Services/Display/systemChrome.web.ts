import type { Theme } from '@Constants/theme';
import { ignoreErrors } from '@Services/Storage/keyValue';
import type { Settings } from '@Types/records';

/** A browser's own controls follow `color-scheme`, which `paintBehindApp` sets. */
export const announceThemeChoice: (choice: Settings['theme']) => void = () => {};

export function paintBehindApp(theme: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = theme.name;
  style.setProperty('--ground', theme.background);
  // public/index.html reads this before the app has loaded.
  ignoreErrors(() => localStorage.setItem('planner-ground', theme.background));
}
