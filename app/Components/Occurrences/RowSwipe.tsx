// One gesture and one animated value serve a whole list, so that its rows need neither.
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { isDone } from '@Planner/occurrences';
import { ignoreClickAfterDrag } from '@Services/Display/dragClicks';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { deleteRow } from './deleting';
import { openLater } from './LaterSheet';
import type { Row } from './listItems';
import { ROW_GAP } from './rowStyles';

/** Further than the calendar's pager needs, so that the pager wins inside a list's header. */
const START_DISTANCE = 16;
const ACTION_DISTANCE = 96;

/** Left deletes and right opens Later. Call `touch` with the row, or null, as each touch starts. */
export function useRowSwipe(isEnabled: boolean) {
  const offset = useSharedValue(0);
  const [swiped, setSwiped] = useState<Row | null>(null);

  const swipe = useMemo(() => {
    const touched: { row: Row | null } = { row: null };
    const start = () => {
      if (!touched.row) return;
      ignoreClickAfterDrag();
      setSwiped(touched.row);
    };
    const finish = () => setSwiped(null);
    const act = (distance: number) => {
      finish();
      if (!touched.row) return;
      if (distance < 0) deleteRow(touched.row);
      else if (!isDone(touched.row)) openLater(touched.row);
    };
    const gesture = Gesture.Pan()
      .enabled(isEnabled)
      .maxPointers(1)
      .activeOffsetX([-START_DISTANCE, START_DISTANCE])
      .failOffsetY([-START_DISTANCE, START_DISTANCE])
      .onStart(() => {
        offset.set(0);
        scheduleOnRN(start);
      })
      .onUpdate(({ translationX }) => offset.set(translationX))
      .onEnd(({ translationX }, completed) => {
        if (completed && Math.abs(translationX) > ACTION_DISTANCE) scheduleOnRN(act, translationX);
        else offset.set(withTiming(0, { duration: 160 }, () => scheduleOnRN(finish)));
      });
    return { gesture, touch: (row: Row | null) => void (touched.row = row) };
  }, [isEnabled, offset]);

  return { ...swipe, offset, swiped };
}

interface Props {
  offset: SharedValue<number>;
  canPostpone: boolean;
  children: ReactNode;
}

/** A copy of the row that follows the finger, over what letting go would do. */
export function SlidingRow({ offset, canPostpone, children }: Props) {
  const { accent, alertFill } = useTheme();
  const ground = useAnimatedStyle(() => ({
    backgroundColor: offset.get() > 0 ? accent : alertFill,
  }));
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: canPostpone ? offset.get() : Math.min(offset.get(), 0) }],
  }));
  return (
    <View aria-hidden style={styles.copy}>
      <Animated.View style={[styles.behind, ground]}>
        <View style={layout.row}>
          <Icon name="time-outline" tone="white" />
          <AppText size="small" strong tone="white">
            Later
          </AppText>
        </View>
        <Icon name="trash" tone="white" />
      </Animated.View>
      <Animated.View style={shift}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  behind: {
    ...StyleSheet.absoluteFill,
    bottom: ROW_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
    borderRadius: RADIUS + 1,
  },
});
