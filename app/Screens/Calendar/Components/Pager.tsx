import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Weekdays } from '@Components/Days/WeekRows';
import { layout } from '@Components/ui/layout';
import { useFrameWidth } from '@Hooks/useFrameWidth';
import { dayAfterPaging, type FilledPage, type Span } from '@Planner/queries/calendar';
import { ignoreClickAfterDrag } from '@Services/Display/dragClicks';
import type { Day } from '@Types/time';

import { usePage } from '../days';
import { DayGrid } from './DayGrid';

const START_DISTANCE = 12;
/** The share of the width past which a drag turns the page. */
const TURNING_POINT = 0.2;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
/** How far off a page starts when an arrow or a jump brings it in. */
const NUDGE = 0.2;
const SETTLING = { duration: 180 };

interface SlideProps {
  isBeside?: boolean;
  index: number;
  position: SharedValue<number>;
  children: ReactNode;
}

function Slide({ isBeside, index, position, children }: SlideProps) {
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: `${clamp(index - position.get(), -1, 1) * 100}%` }],
  }));
  return <Animated.View style={[isBeside && styles.beside, shift]}>{children}</Animated.View>;
}

function Neighbour({ day, span, onSelect }: Pick<Props, 'day' | 'span' | 'onSelect'>) {
  return <DayGrid page={usePage(day, span)} selected={day} onSelect={onSelect} />;
}

interface Props {
  page: FilledPage;
  day: Day;
  span: Span;
  onSelect: (day: Day) => void;
  onTurn: (steps: number) => void;
  /** Fills the room under the grid, where a swipe turns the page too. */
  children?: ReactNode;
}

/** The grid, which follows the finger. Its neighbours are drawn only during a drag. */
export function Pager({ page, day, span, onSelect, onTurn, children }: Props) {
  const { index, firstDay } = page;
  /** In pages, so that a page stays where it is when it becomes the current one. */
  const position = useSharedValue(index);
  const width = useFrameWidth();
  const [isDragging, setDragging] = useState(false);

  useEffect(() => {
    position.set(clamp(position.get(), index - NUDGE, index + NUDGE));
    position.set(withTiming(index, SETTLING));
  }, [index, position]);

  const drag = useMemo(() => {
    const settle = (steps: number) => {
      setDragging(false);
      if (steps !== 0) onTurn(steps);
    };
    return Gesture.Pan()
      .activeOffsetX([-START_DISTANCE, START_DISTANCE])
      .failOffsetY([-START_DISTANCE, START_DISTANCE])
      .onStart(() => {
        scheduleOnRN(ignoreClickAfterDrag);
        scheduleOnRN(setDragging, true);
      })
      .onUpdate(({ translationX }) => position.set(index - translationX / width))
      .onEnd(({ translationX, velocityX }, completed) => {
        const share = -(translationX + velocityX * FLICK_SECONDS) / width;
        const steps = completed && Math.abs(share) > TURNING_POINT ? Math.sign(share) : 0;
        position.set(withTiming(index + steps, SETTLING, () => scheduleOnRN(settle, steps)));
      });
  }, [index, onTurn, position, width]);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={children ? layout.fill : undefined}>
        <Weekdays first={firstDay % 7} />
        <View style={styles.pages}>
          <Slide index={index} position={position}>
            <DayGrid page={page} selected={day} onSelect={onSelect} />
          </Slide>
          {isDragging &&
            [-1, 1].map((steps) => (
              <Slide key={steps} isBeside index={index + steps} position={position}>
                <Neighbour day={dayAfterPaging(day, span, steps)} span={span} onSelect={onSelect} />
              </Slide>
            ))}
        </View>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pages: { overflow: 'hidden' },
  beside: { position: 'absolute', top: 0, left: 0, right: 0 },
});
