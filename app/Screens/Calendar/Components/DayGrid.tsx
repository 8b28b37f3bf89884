import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import type { FilledPage } from '@Planner/queries/calendar';
import { monthOf } from '@Planner/time';
import type { Day } from '@Types/time';

import { DayCell, marksOf } from './DayCell';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export const Weekdays = memo(function Weekdays({ first }: { first: Day }) {
  const formats = useFormats();
  return (
    <View aria-hidden style={[styles.week, styles.weekdays]}>
      {WEEK.map((offset) => (
        <AppText
          key={offset}
          size="caption"
          tone="muted"
          centred
          maxScale={1.3}
          style={styles.weekday}
        >
          {formats.shortWeekday(first + offset)}
        </AppText>
      ))}
    </View>
  );
});

export function DayGrid({ page, selected }: { page: FilledPage; selected: Day }) {
  const { firstDay, dayCount, days } = page;
  const today = usePlanner((state) => state.now.day);
  const marks = useMemo(() => days.map(marksOf), [days]);
  const cells = marks.map((mark, offset) => {
    const day = firstDay + offset;
    return (
      <DayCell
        key={offset}
        day={day}
        {...mark}
        isToday={day === today}
        isSelected={day === selected}
        isOutside={dayCount > WEEK.length && monthOf(day) !== monthOf(selected)}
      />
    );
  });
  return Array.from({ length: dayCount / WEEK.length }, (_, row) => (
    <View key={row} style={styles.week}>
      {cells.slice(row * WEEK.length, (row + 1) * WEEK.length)}
    </View>
  ));
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', paddingHorizontal: 2 },
  weekdays: { paddingTop: 10, paddingBottom: 4 },
  weekday: { flex: 1 },
});
