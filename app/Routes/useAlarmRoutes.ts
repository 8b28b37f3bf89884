import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { planner } from '@Stores/planner';
import type { StackRoutes } from '@Types/routes';

/**
 * Keeps the Alarm screen on top while one rings, and opens the occurrence that a notification
 * asks for. Both go over what is open, so nothing half-typed is lost.
 */
export function useAlarmRoutes(navigation: NavigationContainerRef<StackRoutes>, isReady: boolean) {
  const ringing = usePlanner(isRinging);
  const openRequest = usePlanner((state) => state.openRequest);

  useEffect(() => {
    if (!isReady) return;
    const showsAlarm = navigation.getCurrentRoute()?.name === 'Alarm';
    if (ringing) {
      Keyboard.dismiss();
      if (!showsAlarm) navigation.dispatch(StackActions.push('Alarm'));
      return;
    }
    if (showsAlarm) navigation.dispatch(StackActions.pop());
    if (!openRequest) return;
    planner().store.setState({ openRequest: null });
    if (navigation.getRootState()?.index === 0) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    }
    navigation.dispatch(StackActions.push('TaskEditor', { ref: openRequest }));
  }, [navigation, isReady, ringing, openRequest]);
}
