import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, THEMES } from '@Constants/theme';
import { useAppearance } from '@Stores/appearance';
import { accentTints, type Tints, tintsOf } from '@Utils/tints';

/** A context, since every text reads it: that is cheaper than a store, and reaches hidden tabs. */
export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

export const useFormats = () => useAppearance((appearance) => appearance.formats);

/** The shades of a task's colour, or of the accent when there is none. */
export function useTints(colour?: string): Tints {
  const theme = useTheme();
  return colour ? tintsOf(colour, theme) : accentTints(theme);
}

/** A hook for styles that are built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built: Partial<Record<Theme['name'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (built[theme.name] ??= StyleSheet.create(build(theme)));
  };
}
