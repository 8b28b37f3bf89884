import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerTile } from '@Components/Pickers/PickerTile';
import { AppText } from '@Components/ui/AppText';
import { Chip } from '@Components/ui/Chip';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { GAP } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { type ManualOverrides, timeAfter } from '@Planner/editing/capture';
import { shortDayWords } from '@Planner/text/wording';
import { comingWeekday, dayOf, minuteOfDay } from '@Planner/time';
import type { WallTime } from '@Types/time';

const SATURDAY = 6;
const MONDAY = 1;
const SOON_MINUTES = 15;
const USUAL_TIMES = [9, 12, 18, 20].map((hour) => hour * 60);

interface Props {
  startAt: WallTime;
  colour: string;
  problem: string | undefined;
  onChange: (overrides: ManualOverrides) => void;
}

export const WhenFields = memo(function WhenFields({ startAt, colour, problem, onChange }: Props) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const day = dayOf(startAt);
  const soon = timeAfter(SOON_MINUTES, now);
  const comingDays = [SATURDAY, MONDAY].map((weekday) => comingWeekday(now.day + 1, weekday));
  const days = [
    { label: 'Today', date: now.day },
    { label: 'Tomorrow', date: now.day + 1 },
    ...comingDays.sort((a, b) => a - b).map((date) => ({ label: formats.weekday(date), date })),
  ];

  return (
    <View>
      <AppText role="heading" aria-level={2} strong>
        When
      </AppText>
      <View role="group" aria-label="Usual days" style={layout.wrap}>
        {days.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            colour={colour}
            selected={date === day}
            onPress={() => onChange({ date })}
          />
        ))}
      </View>
      <View role="group" aria-label="Usual hours" style={layout.wrap}>
        <Chip
          label={`In ${SOON_MINUTES} min`}
          colour={colour}
          selected={startAt === soon}
          onPress={() => onChange({ date: dayOf(soon), time: minuteOfDay(soon) })}
        />
        {USUAL_TIMES.map((time) => (
          <Chip
            key={time}
            label={formats.hour(time)}
            colour={colour}
            selected={time === minuteOfDay(startAt)}
            onPress={() => onChange({ time })}
          />
        ))}
      </View>
      <View style={styles.tiles}>
        <PickerTile
          mode="date"
          label="Date"
          text={shortDayWords(day, now.day, formats)}
          value={startAt}
          colour={colour}
          onChange={(picked) => onChange({ date: dayOf(picked) })}
        />
        <PickerTile
          mode="time"
          label="Time"
          text={formats.time(startAt)}
          value={startAt}
          colour={colour}
          // The date beside it is kept too, so that a picker changes only what it shows.
          onChange={(picked) => onChange({ date: day, time: minuteOfDay(picked) })}
        />
      </View>
      {problem !== undefined && <Notice text={problem} />}
    </View>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, marginVertical: 4 },
});
