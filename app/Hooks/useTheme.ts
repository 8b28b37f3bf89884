import { StyleSheet } from 'react-native';

import type { Theme } from '@Constants/theme';
import { useAppearance } from '@Stores/appearance';
import { accentTints, type Tints, tintsOf } from '@Utils/tints';

// Declared once, since a new selector costs every text on the screen an effect at each render.
const selectTheme = ({ theme }: { theme: Theme }) => theme;

export const useTheme = (): Theme => useAppearance(selectTheme);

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
