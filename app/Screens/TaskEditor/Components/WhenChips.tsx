import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Choice, ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { AppText } from '@Components/ui/AppText';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { pickAnyTime, pickDate, pickSoon, pickTime } from '@Planner/editing/picks';
import { shortDayWords } from '@Planner/text/wording';
import { comingWeekday, dayOf, minuteOfDay } from '@Planner/time';
import type { WallTime } from '@Types/time';

import type { OnPick } from '../useTaskForm';

const SATURDAY = 6;
const MONDAY = 1;
const SOON_MINUTES = 15;
const USUAL_TIMES = [9, 12, 18, 20].map((hour) => hour * 60);

interface Props {
  startAt: WallTime;
  anyTime: boolean;
  offersAnyTime: boolean;
  isDefaultTime: boolean;
  isStartMoved: boolean;
  colour: string;
  onPick: OnPick;
}

export const WhenChips = memo(function WhenChips(props: Props) {
  const { startAt, anyTime, offersAnyTime, isDefaultTime, isStartMoved, colour, onPick } = props;
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const day = dayOf(startAt);
  const dayText = shortDayWords(day, today, formats);
  // Counted from the day after tomorrow, so that no two chips name one day.
  const later = Math.min(comingWeekday(today + 2, SATURDAY), comingWeekday(today + 2, MONDAY));

  const days: Choice[] = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: today + 1 },
    { label: formats.weekday(later), date: later },
  ].map(({ label, date }) => ({
    label,
    selected: date === day,
    onPress: () => onPick((form) => pickDate(form, date)),
  }));
  days.unshift({
    label: `In ${SOON_MINUTES} min`,
    onPress: () => onPick((form, now) => pickSoon(form, SOON_MINUTES, now)),
  });
  const times: Choice[] = USUAL_TIMES.map((time) => ({
    label: formats.hour(time),
    selected: time === minuteOfDay(startAt) && !isDefaultTime,
    onPress: () => onPick((form) => pickTime(form, time, 'chip')),
  }));
  if (offersAnyTime) {
    times.push({
      label: 'Any time',
      selected: anyTime,
      onPress: () => onPick((form, now) => pickAnyTime(form, !anyTime, now)),
    });
  }

  return (
    <View style={styles.chips}>
      <ChoiceRow name="Usual days" colour={colour} choices={days} />
      <ChoiceRow name="Usual hours" colour={colour} choices={times} />
      {isStartMoved && (
        <AppText size="small" tone="muted">
          Starts on {dayText}, the first day that fits the repeat
        </AppText>
      )}
    </View>
  );
});

// A chip's target is taller than it is drawn.
const styles = StyleSheet.create({ chips: { marginTop: -4 } });
