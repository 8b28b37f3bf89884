import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { FONTS, TYPE_SIZES } from '@Constants/theme';
import { useFormats, useTheme } from '@Hooks/useTheme';
import type { DayOutcomes } from '@Planner/queries/outcomes';
import type { Day } from '@Types/time';

const TOP = 16;
const PLOT_HEIGHT = 130;
const BASE = TOP + PLOT_HEIGHT;
const HEIGHT = BASE + 24;
const OUTLINE = 1.5;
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
  const [width, setWidth] = useState(0);
  const stacks = days.length > WEEK;
  const heights = days.map(({ done, missed }) =>
    stacks ? done.length + missed.length : Math.max(done.length, missed.length),
  );
  const step = gridStep(Math.max(...heights));
  const left = String(2 * step).length * DIGIT_WIDTH + 6;
  const slot = (width - left) / days.length;
  const bar = stacks ? slot * 0.7 : Math.min(slot * 0.36, 16);
  const rise = (count: number) => (count * PLOT_HEIGHT) / (2 * step);
  const label = { fill: theme.muted, fontSize: TYPE_SIZES.caption, fontFamily: FONTS.regular };

  function column({ day, done, missed }: DayOutcomes, index: number) {
    const middle = left + (index + 0.5) * slot;
    const apart = !stacks && done.length > 0 && missed.length > 0 ? bar / 2 + 1 : 0;
    const below = stacks ? rise(done.length) : 0;
    const isLast = index === days.length - 1;
    return (
      <G key={day}>
        {day === chosenDay && (
          <Rect
            x={middle - slot / 2}
            y={TOP - 6}
            width={slot}
            height={PLOT_HEIGHT + 10}
            rx={4}
            fill={theme.line}
          />
        )}
        {done.length > 0 && (
          <Rect
            x={middle - bar / 2 - apart}
            y={BASE - rise(done.length)}
            width={bar}
            height={rise(done.length)}
            rx={bar / 4}
            fill={theme.accentText}
          />
        )}
        {missed.length > 0 && (
          <Rect
            x={middle - bar / 2 + apart + OUTLINE / 2}
            y={BASE - below - rise(missed.length) + OUTLINE / 2}
            width={bar - OUTLINE}
            height={Math.max(rise(missed.length) - OUTLINE - (below > 0 ? 1 : 0), 1)}
            rx={bar / 4}
            fill={theme.card}
            stroke={theme.danger}
            strokeWidth={OUTLINE}
          />
        )}
        {(!stacks || (days.length - 1 - index) % WEEK === 0) && (
          <Text
            {...label}
            x={stacks && isLast ? width : middle}
            y={HEIGHT - 4}
            textAnchor={stacks && isLast ? 'end' : 'middle'}
          >
            {stacks ? formats.date(day) : formats.shortWeekday(day)}
          </Text>
        )}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Bar chart of done and missed tasks over ${days.length} days. The list has the same figures.`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {[0, step, 2 * step].map((count) => (
            <G key={count}>
              <Line
                x1={left}
                x2={width}
                y1={BASE - rise(count)}
                y2={BASE - rise(count)}
                stroke={theme.line}
              />
              <Text {...label} x={0} y={BASE - rise(count) + 4}>
                {count}
              </Text>
            </G>
          ))}
          {days.map(column)}
        </Svg>
      )}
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
  chart: { height: HEIGHT },
  columns: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  column: { flex: 1 },
});
