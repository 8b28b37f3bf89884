import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@Components/ui/CrashGuard';
import { FONTS } from '@Constants/theme';
import { ThemeContext } from '@Hooks/useTheme';
import { AppRoutes } from '@Routes/AppRoutes';
import { useAppearance } from '@Stores/appearance';
import { catchUpNow, keepCurrent } from '@Stores/keepCurrent';

import icons from './assets/fonts/Icons.ttf';
import regular from './assets/fonts/SpaceGrotesk-Medium.ttf';
import strong from './assets/fonts/SpaceGrotesk-SemiBold.ttf';

function WhenReady({ children }: { children: ReactNode }) {
  const [hasFonts, fontError] = useFonts({
    [FONTS.regular]: regular,
    [FONTS.strong]: strong,
    [FONTS.icons]: icons,
  });
  // Opening the store can write to it, so it is not done while drawing.
  const [isOpen, setOpen] = useState(false);
  useLayoutEffect(() => {
    keepCurrent();
    setOpen(true);
  }, []);
  const isReady = isOpen && (hasFonts || fontError !== null);
  // The first screen is drawn before the first top-up.
  useEffect(() => {
    if (isReady) setTimeout(catchUpNow);
  }, [isReady]);
  return isReady ? children : null;
}

function WithTheme({ children }: { children: ReactNode }) {
  return <ThemeContext value={useAppearance(({ theme }) => theme)}>{children}</ThemeContext>;
}

export const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <WithTheme>
        <CrashGuard>
          <WhenReady>
            <AppRoutes />
          </WhenReady>
        </CrashGuard>
      </WithTheme>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
