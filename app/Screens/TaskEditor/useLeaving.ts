import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { ask } from '@Components/ui/Questions';
import { useStackNavigation } from '@Hooks/useStackNavigation';

/** Back with changes asks first. `leaveAfter` leaves without asking, and only ever once. */
export function useLeaving(hasChanges: boolean, onLeave: () => void) {
  const navigation = useStackNavigation();
  const hasLeft = useRef(false);

  function leave(go: () => void) {
    hasLeft.current = true;
    onLeave();
    go();
  }

  usePreventRemove(hasChanges, ({ data }) => {
    const go = () => navigation.dispatch(data.action);
    if (hasLeft.current) return go();
    ask({
      title: 'Discard your changes?',
      answers: [{ label: 'Discard', kind: 'danger', onPress: () => leave(go) }],
      cancelLabel: 'Keep editing',
    });
  });

  /** Stays if `work` returns false. */
  return function leaveAfter(work = () => true, go: () => void = navigation.goBack): void {
    if (!hasLeft.current && work()) leave(go);
  };
}
