import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { ask } from '@Components/ui/Questions';
import { useStackNavigation } from '@Hooks/useStackNavigation';

/** Back with changes asks first. `leaveAfter` leaves without asking, and only ever once. */
export function useLeaving(hasChanges: boolean) {
  const navigation = useStackNavigation();
  const hasLeft = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (hasLeft.current) return leave();
    ask({
      title: 'Discard your changes?',
      answers: [{ label: 'Discard', kind: 'danger', onPress: leave }],
      cancelLabel: 'Keep editing',
    });
  });

  /** Stays if `work` returns false. */
  return function leaveAfter(work: () => boolean, leave: () => void = navigation.goBack): void {
    if (hasLeft.current || !work()) return;
    hasLeft.current = true;
    leave();
  };
}
