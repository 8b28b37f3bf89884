import { View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { repeatWords, timesPerDay } from '@Planner/recurrence';
import { shortDayWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import type { Schedule } from '@Types/recurrence';
import type { WallTime } from '@Types/time';

const unbroken = (text: string) => text.replaceAll(' ', '\u00A0');

/** A repeat in words, with its next dates. */
export function RuleSentence(props: { schedule: Schedule; nextTimes: WallTime[] }) {
  const { schedule, nextTimes } = props;
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const dates = nextTimes.map((time) => {
    const day = shortDayWords(dayOf(time), today, formats);
    return timesPerDay(schedule) > 1 ? `${day} ${formats.time(time)}` : day;
  });
  return (
    <View testID="repeat-sentence">
      <AppText size="small">{repeatWords(schedule, formats, today)}</AppText>
      <AppText size="small" tone="muted">
        {dates.length > 0 ? `Next: ${dates.map(unbroken).join(', ')}` : 'No more dates'}
      </AppText>
    </View>
  );
}
