import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '@Hooks/useTheme';
import type { Day } from '@Types/time';

import { AppText } from '../ui/AppText';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** The names above a grid's columns, starting with the weekday of `first`. */
export const Weekdays = memo(function Weekdays({ first }: { first: Day }) {
  const formats = useFormats();
  return (
    <View aria-hidden style={styles.weekdays}>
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

/** Lays out one cell for each day, seven to a row. */
export function WeekRows({ cells }: { cells: ReactNode[] }) {
  return Array.from({ length: cells.length / WEEK.length }, (_, row) => (
    <View key={row} style={styles.week}>
      {cells.slice(row * WEEK.length, (row + 1) * WEEK.length)}
    </View>
  ));
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', paddingHorizontal: 2 },
  weekdays: { flexDirection: 'row', paddingHorizontal: 2, paddingTop: 6, paddingBottom: 2 },
  weekday: { flex: 1 },
});
