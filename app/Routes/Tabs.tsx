import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFrameWidth } from '@Hooks/useFrameWidth';
import { useTheme } from '@Hooks/useTheme';
import { AnalyticsScreen } from '@Screens/Analytics';
import { CalendarScreen } from '@Screens/Calendar';
import { SettingsScreen } from '@Screens/Settings';
import { TodayScreen } from '@Screens/Today';

import { ADD_BUTTON_SIZE, AddButton } from './AddButton';
import { CurvedBar, unscaled } from './CurvedBar';
import { BAR_HEIGHT, TabButton } from './TabButton';
import { TabContent } from './TabContent';

export function Tabs() {
  const { tabBar, background } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const width = useFrameWidth();
  return (
    <CurvedBar.Navigator
      // The bar reads its width only when it mounts.
      key={width}
      width={width}
      height={unscaled(BAR_HEIGHT)}
      circleWidth={unscaled(ADD_BUTTON_SIZE)}
      bgColor={tabBar}
      borderTopLeftRight
      shadowStyle={{ borderBottomWidth: bottom, borderColor: tabBar, backgroundColor: background }}
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => <TabContent name={route.name}>{children}</TabContent>}
      tabBar={({ routeName, selectedTab, navigate }) => (
        <TabButton
          name={routeName}
          selected={routeName === selectedTab}
          onPress={() => navigate(routeName)}
        />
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
