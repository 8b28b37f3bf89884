import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Choice, ChoiceRow } from '@Components/Pickers/ChoiceRow';
import { PickerTile } from '@Components/Pickers/PickerTile';
import { AppText } from '@Components/ui/AppText';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { GAP } from '@Constants/theme';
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
  problem: string | undefined;
  onPick: OnPick;
}

export const WhenFields = memo(function WhenFields(props: Props) {
  const { startAt, anyTime, offersAnyTime, isDefaultTime, isStartMoved } = props;
  const { colour, problem, onPick } = props;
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
    <View>
      <View style={styles.tiles}>
        <PickerTile
          mode="date"
          label="Date"
          text={dayText}
          value={startAt}
          colour={colour}
          onChange={(picked) => onPick((form) => pickDate(form, dayOf(picked)))}
        />
        {anyTime ? (
          <View style={[layout.row, styles.silent]}>
            <Icon name="notifications-off-outline" tone="muted" />
            <AppText tone="muted">Will not ring</AppText>
          </View>
        ) : (
          <PickerTile
            mode="time"
            label="Time"
            text={formats.time(startAt)}
            hint={isDefaultTime ? 'default' : undefined}
            value={startAt}
            colour={colour}
            onChange={(picked) => onPick((form) => pickTime(form, minuteOfDay(picked), 'picker'))}
          />
        )}
      </View>
      {problem !== undefined && <Notice text={problem} />}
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

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, marginBottom: 4 },
  silent: { flexGrow: 1, flexBasis: 140, justifyContent: 'center' },
});
