import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { PickerTile } from '@Components/Pickers/PickerTile';
import { AppText } from '@Components/ui/AppText';
import { layout } from '@Components/ui/layout';
import { COUNT_LIMIT } from '@Constants/limits';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { LAST_DAY } from '@Planner/tasks/validation';
import { shortDayWords } from '@Planner/text/wording';
import { clampedDay, dayOf, dayOfMonth, monthOf, timeOn } from '@Planner/time';
import type { Recurrence, RepeatEnd } from '@Types/recurrence';
import type { Day } from '@Types/time';

import { NumberField } from '../Components/NumberField';
import { Section } from '../Components/Section';

/** Where a new end date starts out, in months from the first day. */
const USUAL_MONTHS = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };
const USUAL_COUNT = 10;

interface Props {
  rule: Recurrence;
  start: Day;
  colour: string;
  onChange: (end: RepeatEnd) => void;
}

export const usualLastDay = ({ frequency, interval }: Recurrence, start: Day): Day =>
  Math.min(
    clampedDay(monthOf(start) + USUAL_MONTHS[frequency] * interval, dayOfMonth(start)),
    LAST_DAY,
  );

export function EndDateTile(
  props: Pick<Props, 'colour' | 'onChange'> & { label: string; day: Day },
) {
  const { label, day, colour, onChange } = props;
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  return (
    <PickerTile
      mode="date"
      label={label}
      text={`Until ${shortDayWords(day, today, formats)}`}
      value={timeOn(day)}
      colour={colour}
      onChange={(picked) => onChange({ until: dayOf(picked) })}
    />
  );
}

export function EndFields({ rule, start, colour, onChange }: Props) {
  const { end } = rule;
  const until = end && 'until' in end ? end.until : null;
  const count = end && 'count' in end ? end.count : null;
  const choices = [
    { label: 'Never', selected: end === null, onPress: () => onChange(null) },
    {
      label: 'On a date',
      selected: until !== null,
      onPress: () => onChange({ until: until ?? usualLastDay(rule, start) }),
    },
    {
      label: 'After a count',
      selected: count !== null,
      onPress: () => onChange({ count: count ?? USUAL_COUNT }),
    },
  ];
  return (
    <Section title="Ends">
      <ChoiceRow name="Ends" colour={colour} choices={choices} />
      {until !== null && (
        <View style={[layout.tight, styles.value]}>
          <EndDateTile label="Last day" day={until} colour={colour} onChange={onChange} />
        </View>
      )}
      {count !== null && (
        <View style={[layout.wrap, styles.value]}>
          <NumberField
            label="Number of times"
            value={count}
            most={COUNT_LIMIT}
            colour={colour}
            onChange={(value) => onChange({ count: value })}
          />
          <AppText>{count === 1 ? 'time' : 'times'}</AppText>
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ value: { marginTop: 4 } });
