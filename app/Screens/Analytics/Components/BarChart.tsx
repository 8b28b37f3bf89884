import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';

import { useFormats, useTheme } from '@Hooks/useTheme';
import type { DayOutcomes } from '@Planner/queries/outcomes';
import type { Day } from '@Types/time';

import { chartLabel, useChartWidth } from '../charts';
import { Bars } from './Bars';

const TOP = 16;
const PLOT_HEIGHT = 130;
const BASE = TOP + PLOT_HEIGHT;
const HEIGHT = BASE + 24;
const DIGIT_WIDTH = 8;
const WEEK = 7;

interface Props {
  days: DayOutcomes[];
  chosenDay: Day | undefined;
  onChoose: (day: Day) => void;
}

/** The smallest round number that is at least half of `highest`: two of them reach the top. */
function gridStep(highest: number): number {
  const half = Math.max(Math.ceil(highest / 2), 1);
  const unit = half <= 20 ? 1 : 10 ** Math.floor(Math.log10(half)) / 2;
  return Math.ceil(half / unit) * unit;
}

/** A week's bars stand side by side. A month's are too thin for that, so missed stands on done. */
export function BarChart({ days, chosenDay, onChoose }: Props) {
  const theme = useTheme();
  const formats = useFormats();
  const width = useChartWidth();
  const stacks = days.length > WEEK;
  const heights = days.map(({ done, missed }) =>
    stacks ? done.length + missed.length : Math.max(done.length, missed.length),
  );
  const step = gridStep(Math.max(...heights));
  const left = String(2 * step).length * DIGIT_WIDTH + 6;
  const slot = (width - left) / days.length;
  const bar = stacks ? slot * 0.7 : Math.min(slot * 0.36, 16);
  const rise = (count: number) => (count * PLOT_HEIGHT) / (2 * step);
  const label = chartLabel(theme);

  const middleOf = (index: number) => left + (index + 0.5) * slot;
  const levels = [0, step, 2 * step];
  const chosenIndex = days.findIndex(({ day }) => day === chosenDay);

  const columns = days.map(({ done, missed }, index) => ({
    middle: middleOf(index),
    base: BASE,
    done: done.length,
    missed: missed.length,
  }));

  function dayLabel({ day }: DayOutcomes, index: number) {
    const daysAgo = days.length - 1 - index;
    if (stacks && daysAgo % WEEK !== 0) return null;
    const isAtEdge = stacks && daysAgo === 0;
    return (
      <Text
        key={day}
        {...label}
        x={isAtEdge ? width : middleOf(index)}
        y={HEIGHT - 4}
        textAnchor={isAtEdge ? 'end' : 'middle'}
      >
        {stacks ? formats.date(day) : formats.shortWeekday(day)}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Bar chart of done and missed tasks over ${days.length} days. The list has the same figures.`}
    >
      <Svg width={width} height={HEIGHT}>
        {chosenIndex >= 0 && (
          <Rect
            x={left + chosenIndex * slot}
            y={TOP - 6}
            width={slot}
            height={PLOT_HEIGHT + 10}
            rx={4}
            fill={theme.line}
          />
        )}
        <Bars
          columns={columns}
          barWidth={bar}
          rise={rise}
          stacks={stacks}
          lines={levels.map((count) => `M${left} ${BASE - rise(count)}H${width}`)}
        />
        {levels.map((count) => (
          <Text key={count} {...label} x={0} y={BASE - rise(count) + 4}>
            {count}
          </Text>
        ))}
        {days.map(dayLabel)}
      </Svg>
      <View aria-hidden style={[styles.columns, { left }]}>
        {days.map(({ day }) => (
          <Pressable
            key={day}
            testID="chart-bar"
            tabIndex={-1}
            onPress={() => onChoose(day)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  column: { flex: 1 },
});
