import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@Components/CrashGuard';
import { ICON_FONT } from '@Components/Icon';
import { FONTS } from '@Constants/theme';
import { AppRoutes } from '@Routes/AppRoutes';
import { LockScreenRoutes } from '@Routes/LockScreenRoutes';
import { keepCurrent } from '@Stores/keepCurrent';

import regular from './assets/fonts/SpaceGrotesk-Medium.ttf';
import strong from './assets/fonts/SpaceGrotesk-SemiBold.ttf';

function WhenReady({ children }: { children: ReactNode }) {
  const [hasFonts, fontError] = useFonts({
    [FONTS.regular]: regular,
    [FONTS.strong]: strong,
    ...ICON_FONT,
  });
  // Before the first screen is drawn, so that it is in the chosen theme.
  useState(keepCurrent);
  return hasFonts || fontError ? children : null;
}

function Root({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <CrashGuard>
          <WhenReady>{children}</WhenReady>
        </CrashGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export const App = () => (
  <Root>
    <AppRoutes />
  </Root>
);

/** What Android shows over the lock screen. No other screen can be reached from it. */
export const LockScreenApp = () => (
  <Root>
    <LockScreenRoutes />
  </Root>
);
