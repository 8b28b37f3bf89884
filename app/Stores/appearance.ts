import { Appearance } from 'react-native';
import { create } from 'zustand';

import { type Theme, THEMES } from '@Constants/theme';
import { createFormats, type Formats, type Locale } from '@Planner/text/formats';
import { deviceLocale } from '@Services/Display/deviceLocale';
import { announceThemeChoice, paintBehindApp } from '@Services/Display/systemChrome';
import type { Settings } from '@Types/records';

interface AppearanceState {
  choice: Settings['theme'];
  theme: Theme;
  locale: Locale;
  formats: Formats;
}

const themeFor = (choice: Settings['theme']): Theme =>
  (choice === 'system' ? Appearance.getColorScheme() : choice) === 'dark'
    ? THEMES.dark
    : THEMES.light;

const wordsFor = (locale: Locale) => ({ locale, formats: createFormats(locale) });

/** The theme and the date formats in force. */
export const useAppearance = create<AppearanceState>(() => ({
  choice: 'system',
  theme: themeFor('system'),
  ...wordsFor(deviceLocale()),
}));

export function applyTheme(choice: Settings['theme'] = useAppearance.getState().choice): void {
  if (choice !== useAppearance.getState().choice) announceThemeChoice(choice);
  const theme = themeFor(choice);
  useAppearance.setState({ choice, theme });
  paintBehindApp(theme);
}

export function followLocale(): void {
  const locale = deviceLocale();
  const { tag, uses24Hours } = useAppearance.getState().locale;
  if (locale.tag !== tag || locale.uses24Hours !== uses24Hours)
    useAppearance.setState(wordsFor(locale));
}
