import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme } from '@Hooks/useTheme';
import { dayPartsOf } from '@Planner/queries/analytics';
import { startOfWeek } from '@Planner/queries/calendar';
import type { DayOutcomes } from '@Planner/queries/outcomes';
import { weekdayOf } from '@Planner/time';

import { chartLabel, useChartWidth } from '../charts';
import { Bars } from './Bars';

const NAMES_WIDTH = 64;
const ROW_HEIGHT = 38;
const TALLEST = 30;
const SHORTEST = 5;
const BAR_WIDTH = 10;

/** A small bar chart of the week for each part of the day, all on one scale. */
export function ByTime({ days }: { days: DayOutcomes[] }) {
  const theme = useTheme();
  const formats = useFormats();
  const width = useChartWidth();
  const firstDay = usePlanner(({ now, settings }) => startOfWeek(now.day, settings.weekStart));
  const parts = dayPartsOf(days);
  if (parts.length === 0) return null;

  const week = Array.from({ length: 7 }, (_, column) => ({
    day: firstDay + column,
    middle: NAMES_WIDTH + ((column + 0.5) * (width - NAMES_WIDTH)) / 7,
  }));
  const baseOf = (row: number) => (row + 1) * ROW_HEIGHT;
  const height = parts.length * ROW_HEIGHT + 20;
  const cells = parts.flatMap(({ part, weekdays }, row) =>
    week.map(({ day, middle }) => {
      const { done = 0, missed = 0 } = weekdays[weekdayOf(day)] ?? {};
      const name = `${formats.weekday(day)} ${part === 'Any time' ? 'at any time' : part.toLowerCase()}`;
      return { name, middle, base: baseOf(row), done, missed };
    }),
  );
  const most = Math.max(...cells.flatMap(({ done, missed }) => [done, missed]));

  const summary = (['done', 'missed'] as const).flatMap((outcome) => {
    const [first, second] = [...cells].sort((a, b) => b[outcome] - a[outcome]);
    return first && second && first[outcome] > second[outcome]
      ? `Most ${outcome}: ${first.name}`
      : [];
  });
  const spoken = cells
    .filter(({ done, missed }) => done + missed > 0)
    .map(({ name, done, missed }) => `${name}: ${done} done, ${missed} missed.`);

  return (
    <Card>
      <AppText role="heading" aria-level={2} strong>
        By time of day
      </AppText>
      <View accessible role="img" aria-label={spoken.join(' ')} testID="time-chart">
        <Svg width={width} height={height}>
          <Bars
            columns={cells}
            barWidth={BAR_WIDTH}
            rise={(count) => Math.max((TALLEST * count) / most, SHORTEST)}
            lines={parts.map((_, row) => `M${NAMES_WIDTH} ${baseOf(row)}H${width}`)}
          />
          {parts.map(({ part }, row) => (
            <Text key={part} {...chartLabel(theme)} x={0} y={baseOf(row) - 4}>
              {part}
            </Text>
          ))}
          {week.map(({ day, middle }) => (
            <Text key={day} {...chartLabel(theme)} x={middle} y={height - 4} textAnchor="middle">
              {formats.shortWeekday(day)}
            </Text>
          ))}
        </Svg>
      </View>
      {summary.length > 0 && <AppText size="small">{summary.join('\n')}</AppText>}
      <AppText size="caption" tone="muted">
        By when tasks were due. A hollow bar is missed.
      </AppText>
    </Card>
  );
}
