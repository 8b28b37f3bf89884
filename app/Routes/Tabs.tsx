import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FRAME_WIDTH } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { AnalyticsScreen } from '@Screens/Analytics';
import { CalendarScreen } from '@Screens/Calendar';
import { SettingsScreen } from '@Screens/Settings';
import { TodayScreen } from '@Screens/Today';

import { ADD_BUTTON_SIZE, AddButton } from './AddButton';
import { CurvedBar, unscaled } from './CurvedBar';
import { TabButton } from './TabButton';

const BAR_HEIGHT = 64;

/** A tab that is not showing is not mounted, so a change costs it nothing. */
function WhileSelected({ name, children }: { name: string; children: ReactNode }) {
  return useNavigationState(({ routes, index }) => routes[index]?.name === name) ? children : null;
}

export function Tabs() {
  const { tabBar, background } = useTheme();
  const window = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const width = Platform.OS === 'web' ? Math.min(window.width, FRAME_WIDTH) : window.width;
  return (
    <CurvedBar.Navigator
      // The bar reads its width only when it mounts.
      key={width}
      width={width}
      height={unscaled(BAR_HEIGHT)}
      circleWidth={unscaled(ADD_BUTTON_SIZE)}
      // Keeps the closed notch above the page, which a flattened view would not.
      style={{ zIndex: 0 }}
      bgColor={tabBar}
      borderTopLeftRight
      shadowStyle={{ borderBottomWidth: bottom, borderColor: tabBar, backgroundColor: background }}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <WhileSelected name={route.name}>{children}</WhileSelected>
      )}
      tabBar={({ routeName, selectedTab }) => (
        <TabButton name={routeName} selected={routeName === selectedTab} />
      )}
      renderCircle={({ selectedTab }) => <AddButton tab={selectedTab} />}
    >
      <CurvedBar.Screen name="Today" position="LEFT" component={TodayScreen} />
      <CurvedBar.Screen name="Calendar" position="LEFT" component={CalendarScreen} />
      <CurvedBar.Screen name="Analytics" position="RIGHT" component={AnalyticsScreen} />
      <CurvedBar.Screen name="Settings" position="RIGHT" component={SettingsScreen} />
    </CurvedBar.Navigator>
  );
}
