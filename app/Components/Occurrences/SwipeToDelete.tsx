import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS } from '@Constants/theme';
import { themedStyles } from '@Hooks/useTheme';
import { ignoreClickAfterDrag } from '@Services/Display/dragClicks';

import { Icon } from '../ui/Icon';
import { useFadeIn } from '../ui/motion';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 96;

export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [isSwiping, setSwiping] = useState(false);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-START_DISTANCE)
        .failOffsetY([-START_DISTANCE, START_DISTANCE])
        .onStart(() => {
          scheduleOnRN(ignoreClickAfterDrag);
          scheduleOnRN(setSwiping, true);
        })
        .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
        .onEnd(({ translationX }, completed) => {
          if (completed && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
          offset.set(withTiming(0, { duration: 160 }, () => scheduleOnRN(setSwiping, false)));
        }),
    [offset, onDelete],
  );
  const shift = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {isSwiping && (
          <View style={styles.behind}>
            <Icon name="trash" tone="white" />
          </View>
        )}
        <Animated.View style={[shift, useFadeIn()]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { marginBottom: 10 },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    borderRadius: RADIUS + 1,
    backgroundColor: theme.alertFill,
  },
}));
