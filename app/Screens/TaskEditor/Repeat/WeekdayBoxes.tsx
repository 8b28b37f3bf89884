import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme, useTints } from '@Hooks/useTheme';
import { comingWeekday } from '@Planner/time';

/** The order in which a rule lists its weekdays. */
const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const FROM_SUNDAY = [0, 1, 2, 3, 4, 5, 6];

/** A week needs a day, so the last one cannot be taken out. */
export function toggled(weekdays: number[], weekday: number): number[] {
  const next = FROM_MONDAY.filter((each) => weekdays.includes(each) !== (each === weekday));
  return next.length > 0 ? next : weekdays;
}

interface Props {
  weekdays: number[];
  colour: string;
  onPress: (weekday: number) => void;
}

export function WeekdayBoxes({ weekdays, colour, onPress }: Props) {
  const theme = useTheme();
  const tints = useTints(colour);
  const formats = useFormats();
  const weekStart = usePlanner((state) => state.settings.weekStart);
  return (
    <View role="group" aria-label="Days of the week" style={styles.row}>
      {(weekStart === 'mon' ? FROM_MONDAY : FROM_SUNDAY).map((weekday) => {
        const isOn = weekdays.includes(weekday);
        const day = comingWeekday(0, weekday);
        const look = isOn
          ? { backgroundColor: tints.fill, borderColor: tints.fill }
          : { borderColor: theme.line };
        return (
          <AppPressable
            key={weekday}
            role="checkbox"
            aria-checked={isOn}
            aria-label={formats.weekday(day)}
            onPress={() => onPress(weekday)}
            style={styles.target}
          >
            <View style={[styles.box, look]}>
              <AppText size="small" maxScale={1.2} colour={isOn ? tints.onFill : theme.text}>
                {formats.shortWeekday(day)}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven targets of 48 dp need the gutters too on a 360 dp phone. On a narrower one they shrink.
  row: { flexDirection: 'row', marginHorizontal: -4 },
  target: { flex: 1, minWidth: 0, paddingHorizontal: 3 },
  box: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 10,
  },
});
