import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { useReducedMotion } from 'react-native-reanimated';

import { NotificationCards } from '@Components/Notifications/NotificationCards';
import { Toasts } from '@Components/Toasts';
import { layout } from '@Components/ui/layout';
import { Questions } from '@Components/ui/Questions';
import { AdvancedSettingsScreen } from '@Screens/AdvancedSettings';
import { AlarmScreen } from '@Screens/Alarm';
import { ColourNamesScreen } from '@Screens/ColourNames';
import { SeriesHistoryScreen } from '@Screens/History';
import { SearchScreen } from '@Screens/Search';
import { TaskEditorScreen } from '@Screens/TaskEditor';
import type { StackRoutes } from '@Types/routes';

import { Stack, useNavigationTheme } from './Stack';
import { Tabs } from './Tabs';
import { useAlarmRoutes } from './useAlarmRoutes';

const PAGE_TITLE = { formatter: () => 'Planner' };

/** A module loads when it is first named. The editor's does while the person is reading Today. */
const loadEditor = () => TaskEditorScreen;
const LOAD_EDITOR_MS = 300;

export function AppRoutes() {
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setReady] = useState(false);
  useAlarmRoutes(navigation, isReady);

  return (
    <View style={layout.fill}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NotificationCards />
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={PAGE_TITLE}
        onReady={() => {
          setReady(true);
          void BootSplash.hide({ fade: true });
          setTimeout(loadEditor, LOAD_EDITOR_MS);
        }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          <Stack.Screen name="TaskEditor" getComponent={loadEditor} />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="History" getComponent={() => SeriesHistoryScreen} />
          <Stack.Screen name="ColourNames" getComponent={() => ColourNamesScreen} />
          <Stack.Screen name="AdvancedSettings" getComponent={() => AdvancedSettingsScreen} />
          <Stack.Screen
            name="Alarm"
            getComponent={() => AlarmScreen}
            options={{ animation: 'none', gestureEnabled: false }}
          />
        </Stack.Navigator>
      </NavigationContainer>
      <Toasts />
      <Questions />
    </View>
  );
}
