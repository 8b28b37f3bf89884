import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { useFormats, useTheme, useTints } from '@Hooks/useTheme';
import type { DayCounts } from '@Planner/queries/seriesDays';
import { dayOfMonth } from '@Planner/time';
import { dayText } from '@Planner/time/text';
import type { Day } from '@Types/time';

interface Props extends DayCounts {
  day: Day;
  colour: string;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (day: Day) => void;
}

/** A day of one task. A tick, a cross or "1/2" says how it went, so colour is never the only sign. */
export const OutcomeCell = memo(function OutcomeCell(props: Props) {
  const { day, done, missed, open, skipped, colour, isToday, isSelected, onSelect } = props;
  const theme = useTheme();
  const tints = useTints(colour);
  const formats = useFormats();
  const total = done + missed + open;
  const outcomes = Object.entries({ done, missed, 'to do': open, skipped })
    .filter(([, count]) => count > 0)
    .map(([word, count]) => (total + skipped > 1 ? `${count} ${word}` : word));

  const isAllDone = done > 0 && done === total;
  const ink = isAllDone
    ? tints.onFill
    : missed > 0
      ? theme.danger
      : total > 0
        ? tints.text
        : theme.muted;
  const tile = {
    backgroundColor: isAllDone ? tints.fill : missed === 0 && total > 0 ? tints.card : undefined,
    borderColor: missed > 0 ? theme.danger : 'transparent',
  };
  const icon = isAllDone
    ? 'checkmark'
    : missed > 0
      ? 'close'
      : total === 0 && skipped > 0
        ? 'remove'
        : null;

  return (
    <AppPressable
      testID={`outcome-${dayText(day)}`}
      aria-current={isToday ? 'date' : undefined}
      selected={isSelected}
      onPress={() => onSelect(day)}
      style={[styles.cell, isSelected && { borderColor: theme.text }]}
    >
      <View
        role="img"
        aria-label={`${formats.weekday(day)} ${formats.longDate(day)}, ${outcomes.join(', ') || 'not due'}`}
        style={[layout.centre, styles.tile, tile]}
      >
        <AppText
          size="small"
          colour={ink}
          strong={isToday}
          maxScale={1.1}
          style={isToday && styles.today}
        >
          {dayOfMonth(day)}
        </AppText>
        {done > 0 && !isAllDone ? (
          <AppText size="caption" colour={ink} maxScale={1}>{`${done}/${total}`}</AppText>
        ) : (
          icon && <Icon name={icon} size={13} colour={ink} />
        )}
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    padding: 1.5,
    borderWidth: 1.5,
    borderRadius: 13,
    borderColor: 'transparent',
  },
  tile: { flexGrow: 1, borderWidth: 1.5, borderRadius: 10 },
  today: { textDecorationLine: 'underline' },
});
