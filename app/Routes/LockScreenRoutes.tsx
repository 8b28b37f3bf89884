import { NavigationContainer } from '@react-navigation/native';

import { AlarmScreen } from '@Screens/Alarm';

import { Stack, useNavigationTheme } from './Stack';

export function LockScreenRoutes() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Alarm" component={AlarmScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
