import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useSheetCount } from '@Components/ui/Sheet';
import { noteInterruption } from '@Components/ui/strayTaps';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { planner } from '@Stores/planner';
import type { OccurrenceRef } from '@Types/records';
import type { EditorSubject, StackRoutes } from '@Types/routes';

type Navigation = NavigationContainerRef<StackRoutes>;

/** Two editors on one task would overwrite each other, so an open one is shown in place of a new one. */
function openEditor(navigation: Navigation, ref: OccurrenceRef): void {
  const { taskIndex } = planner().store.getState();
  const seriesOf = ({ taskId }: OccurrenceRef) => taskIndex.get(taskId)?.task.seriesId ?? taskId;
  const routes = navigation.getRootState()?.routes ?? [];
  const position = routes.findIndex(({ name, params }) => {
    const subject = params as EditorSubject;
    return name === 'TaskEditor' && 'ref' in subject && seriesOf(subject.ref) === seriesOf(ref);
  });
  if (position >= 0) {
    const above = routes.length - 1 - position;
    if (above > 0) navigation.dispatch(StackActions.pop(above));
    return;
  }
  if (routes.length === 1) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
  navigation.dispatch(StackActions.push('TaskEditor', { ref }));
}

/**
 * Keeps the Alarm screen on top while one rings, and opens the occurrence that a notification
 * asks for. Both go over what is open, so nothing half-typed is lost.
 */
export function useAlarmRoutes(navigation: Navigation, isReady: boolean) {
  const ringing = usePlanner(isRinging);
  const openRequest = usePlanner((state) => state.openRequest);
  // A request closes the sheets that can be closed, and waits for any other.
  const waitsForSheet = useSheetCount((count) => count > 0 && openRequest !== null);

  useEffect(() => {
    if (!isReady) return;
    const showsAlarm = navigation.getCurrentRoute()?.name === 'Alarm';
    if (ringing) {
      if (showsAlarm) return;
      noteInterruption();
      Keyboard.dismiss();
      navigation.dispatch(StackActions.push('Alarm'));
      return;
    }
    if (showsAlarm) navigation.dispatch(StackActions.pop());
    if (!openRequest || waitsForSheet) return;
    planner().store.setState({ openRequest: null });
    openEditor(navigation, openRequest);
  }, [navigation, isReady, ringing, openRequest, waitsForSheet]);
}
