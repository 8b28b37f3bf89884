import { useFonts } from 'expo-font';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@Components/ui/CrashGuard';
import { ICON_FONT } from '@Components/ui/Icon';
import { FONTS } from '@Constants/theme';
import { AppRoutes } from '@Routes/AppRoutes';
import { keepCurrent } from '@Stores/keepCurrent';

import regular from './assets/fonts/SpaceGrotesk-Medium.ttf';
import strong from './assets/fonts/SpaceGrotesk-SemiBold.ttf';

function WhenReady({ children }: { children: ReactNode }) {
  const [hasFonts, fontError] = useFonts({
    [FONTS.regular]: regular,
    [FONTS.strong]: strong,
    ...ICON_FONT,
  });
  // Opening the store can write to it, so it is not done while drawing.
  const [isOpen, setOpen] = useState(false);
  useLayoutEffect(() => {
    keepCurrent();
    setOpen(true);
  }, []);
  return isOpen && (hasFonts || fontError) ? children : null;
}

export const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <CrashGuard>
        <WhenReady>
          <AppRoutes />
        </WhenReady>
      </CrashGuard>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
