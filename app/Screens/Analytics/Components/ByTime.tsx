import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme } from '@Hooks/useTheme';
import { dayPartsOf } from '@Planner/queries/analytics';
import { startOfWeek } from '@Planner/queries/calendar';
import type { DayOutcomes } from '@Planner/queries/outcomes';
import { weekdayOf } from '@Planner/time';

import { chartLabel, OUTLINE, useChartWidth } from '../charts';

const NAMES_WIDTH = 64;
const TOP = 18;
const ROW_HEIGHT = 32;
const SMALLEST_RADIUS = 4;
/** Keeps a single miss among many Dones in sight. */
const RING_GAP = 2.5;

const circlePath = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** A grid of weekdays and parts of the day. A disc's area is what was done, and a ring adds the misses. */
export function ByTime({ days }: { days: DayOutcomes[] }) {
  const theme = useTheme();
  const formats = useFormats();
  const width = useChartWidth();
  const firstDay = usePlanner(({ now, settings }) => startOfWeek(now.day, settings.weekStart));
  const parts = dayPartsOf(days);
  if (parts.length === 0) return null;

  const slot = (width - NAMES_WIDTH) / 7;
  const week = Array.from({ length: 7 }, (_, column) => ({
    day: firstDay + column,
    x: NAMES_WIDTH + (column + 0.5) * slot,
  }));
  const middleOf = (row: number) => TOP + (row + 0.5) * ROW_HEIGHT;
  const cells = parts.flatMap(({ part, weekdays }, row) =>
    week.map(({ day, x }) => {
      const { done = 0, missed = 0 } = weekdays[weekdayOf(day)] ?? {};
      const name = `${formats.weekday(day)} ${part === 'Any time' ? 'at any time' : part.toLowerCase()}`;
      return { name, x, y: middleOf(row), done, missed };
    }),
  );

  const most = Math.max(...cells.map(({ done, missed }) => done + missed));
  const largest = Math.min(slot, ROW_HEIGHT) / 2 - 2;
  const radiusOf = (count: number) => Math.max(largest * Math.sqrt(count / most), SMALLEST_RADIUS);
  const paths = { done: '', missed: '', empty: '' };
  for (const { x, y, done, missed } of cells) {
    const outer = radiusOf(done + missed);
    if (done > 0)
      paths.done += circlePath(
        x,
        y,
        missed > 0 ? Math.min(radiusOf(done), outer - RING_GAP) : outer,
      );
    if (missed > 0) paths.missed += circlePath(x, y, outer);
    if (done + missed === 0) paths.empty += circlePath(x, y, 1.5);
  }

  const summary = (['done', 'missed'] as const).flatMap((outcome) => {
    const [first, second] = [...cells].sort((a, b) => b[outcome] - a[outcome]);
    return first && second && first[outcome] > second[outcome]
      ? `Most ${outcome} on ${first.name}.`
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
        <Svg width={width} height={TOP + parts.length * ROW_HEIGHT}>
          {week.map(({ day, x }) => (
            <Text key={day} {...chartLabel(theme)} x={x} y={12} textAnchor="middle">
              {formats.shortWeekday(day)}
            </Text>
          ))}
          {parts.map(({ part }, row) => (
            <Text key={part} {...chartLabel(theme)} x={0} y={middleOf(row) + 4}>
              {part}
            </Text>
          ))}
          <Path d={paths.empty} fill={theme.line} />
          <Path d={paths.done} fill={theme.accentText} />
          <Path d={paths.missed} fill="none" stroke={theme.danger} strokeWidth={OUTLINE} />
        </Svg>
      </View>
      {summary.length > 0 && <AppText size="small">{summary.join(' ')}</AppText>}
      <AppText size="caption" tone="muted">
        By when tasks were due. Solid is done, and a ring has misses.
      </AppText>
    </Card>
  );
}
