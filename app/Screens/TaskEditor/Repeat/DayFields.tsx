import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { AppText } from '@Components/ui/AppText';
import { layout } from '@Components/ui/layout';
import { useFormats } from '@Hooks/useTheme';
import { monthlyDayWords, weekdayOfMonth } from '@Planner/recurrence';
import { dayOfMonth, firstDayOf, monthIn, monthOf, yearOf } from '@Planner/time';
import { type DayPattern, MONTH_EDGES, type MonthlyDay, WEEKS_OF_MONTH } from '@Types/recurrence';
import type { Day } from '@Types/time';
import { capitalised } from '@Utils/text';

import { NumberField } from '../Components/NumberField';
import { toggled, WeekdayBoxes } from './WeekdayBoxes';

const NTH_LABELS = { 1: 'First', 2: 'Second', 3: 'Third', 4: 'Fourth', [-1]: 'Last' };
const LONGEST_MONTH = 31;
const FEBRUARY = 1;
/** In a year that has a 29 February. */
const LEAP_FEBRUARY = monthIn(2000, FEBRUARY);

interface Props<Value> {
  value: Value;
  start: Day;
  colour: string;
  onChange: (value: Value) => void;
}

function MonthlyFields({ value: on, start, colour, onChange }: Props<MonthlyDay>) {
  const formats = useFormats();
  const kinds: [string, MonthlyDay][] = [
    ['Day of the month', { kind: 'date', date: dayOfMonth(start) }],
    ['Day of the week', weekdayOfMonth(start)],
    ...MONTH_EDGES.map((kind): [string, MonthlyDay] => [
      capitalised(monthlyDayWords({ kind }, formats)),
      { kind },
    ]),
  ];
  const choices = kinds.map(([label, first]) => ({
    label,
    selected: first.kind === on.kind,
    onPress: () => first.kind !== on.kind && onChange(first),
  }));
  return (
    <View>
      <ChoiceRow name="Which day of the month" colour={colour} choices={choices} />
      {on.kind === 'date' && (
        <View style={[layout.wrap, styles.detail]}>
          <AppText>On day</AppText>
          <NumberField
            label="Day number"
            value={on.date}
            most={LONGEST_MONTH}
            colour={colour}
            onChange={(date) => onChange({ ...on, date })}
          />
        </View>
      )}
      {on.kind === 'weekday' && (
        <View style={styles.detail}>
          <ChoiceRow
            name="Which week"
            colour={colour}
            choices={WEEKS_OF_MONTH.map((nth) => ({
              label: NTH_LABELS[nth],
              selected: nth === on.nth,
              onPress: () => onChange({ ...on, nth }),
            }))}
          />
          <WeekdayBoxes
            weekdays={[on.weekday]}
            colour={colour}
            onPress={(weekday) => onChange({ ...on, weekday })}
          />
        </View>
      )}
      {(on.kind === 'firstWorkday' || on.kind === 'lastWorkday') && (
        <AppText size="small" tone="muted">
          Monday to Friday. Planner does not know public holidays.
        </AppText>
      )}
    </View>
  );
}

/** Which days the rule falls on. A yearly one has a choice only at the end of February. */
export function DayFields({ value: pattern, start, colour, onChange }: Props<DayPattern>) {
  const formats = useFormats();
  switch (pattern.frequency) {
    case 'daily':
      return null;
    case 'weekly':
      return (
        <WeekdayBoxes
          weekdays={pattern.weekdays}
          colour={colour}
          onPress={(day) => onChange({ ...pattern, weekdays: toggled(pattern.weekdays, day) })}
        />
      );
    case 'monthly':
      return (
        <MonthlyFields
          value={pattern.on}
          start={start}
          colour={colour}
          onChange={(on) => onChange({ ...pattern, on })}
        />
      );
    case 'yearly': {
      const february = monthIn(yearOf(monthOf(start)), FEBRUARY);
      if (start !== firstDayOf(february + 1) - 1 || dayOfMonth(start) !== 28) return null;
      const choices = [28, 29].map((date) => ({
        label: formats.longDate(firstDayOf(LEAP_FEBRUARY) + date - 1),
        selected: date === pattern.date,
        onPress: () => onChange({ ...pattern, date }),
      }));
      return <ChoiceRow name="Which day in a leap year" colour={colour} choices={choices} />;
    }
  }
}

const styles = StyleSheet.create({ detail: { marginTop: 8 } });
