import type { ReactNode } from 'react';
import { type ColorValue, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, TAB_BAR_ROOM } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';

import { noteTouch } from './strayTaps';

/** A screen's ground, clear of the status bar. */
export function Screen({ children, ground }: { children: ReactNode; ground?: ColorValue }) {
  const { top } = useSafeAreaInsets();
  const { background } = useTheme();
  return (
    <View
      onTouchStart={noteTouch}
      style={{ flex: 1, paddingTop: top + GAP, backgroundColor: ground ?? background }}
    >
      {children}
    </View>
  );
}

/** Padding for scrolling content, so that its end clears the home bar and any tab bar. */
export function useContentPadding(under: 'tabs' | 'nothing') {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: GUTTER,
    paddingBottom: bottom + (under === 'tabs' ? TAB_BAR_ROOM : GUTTER),
  };
}
