import { StyleSheet, View } from 'react-native';

import { Weekdays, WeekRows } from '@Components/Days/WeekRows';
import { AppText } from '@Components/ui/AppText';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { countsOf, type SeriesDay } from '@Planner/queries/seriesDays';
import { monthOf } from '@Planner/time';
import type { Day, Month } from '@Types/time';

import { OutcomeCell } from './OutcomeCell';

interface Props {
  /** Whole weeks around `month`. */
  days: SeriesDay[];
  month: Month;
  selected: Day;
  colour: string;
  onSelect: (day: Day) => void;
  onTurn: (steps: number) => void;
}

export function OutcomeCalendar({ days, month, selected, colour, onSelect, onTurn }: Props) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const cells = days.map((each, offset) =>
    monthOf(each.day) === month ? (
      <OutcomeCell
        key={offset}
        day={each.day}
        {...countsOf(each, now)}
        colour={colour}
        isToday={each.day === now.day}
        isSelected={each.day === selected}
        onSelect={onSelect}
      />
    ) : (
      <View key={offset} style={styles.blank} />
    ),
  );
  return (
    <View>
      <View style={layout.tight}>
        <AppText
          size="heading"
          strong
          maxScale={1.3}
          aria-live="polite"
          accessibilityLiveRegion="polite"
          style={layout.fill}
        >
          {formats.month(month)}
        </AppText>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => onTurn(-1)} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => onTurn(1)} />
      </View>
      <View style={styles.grid}>
        <Weekdays first={(days[0]?.day ?? 0) % 7} />
        <WeekRows cells={cells} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As wide as a cell, whose border and padding count too.
  blank: { flex: 1, padding: 3 },
  // Brings the outer tiles into line with the cards.
  grid: { marginHorizontal: -5 },
});
