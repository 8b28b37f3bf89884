import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColourFilterButton } from '@Components/Colours/ColourFilter';
import { AppText } from '@Components/ui/AppText';
import { Count } from '@Components/ui/Count';
import { layout } from '@Components/ui/layout';
import { useFormats } from '@Hooks/useTheme';
import { longDayWords } from '@Planner/text/wording';
import type { Day } from '@Types/time';

import { ThemeSwitch } from './ThemeSwitch';

interface Props {
  day: Day;
  toDo: number;
  done: number;
}

export const TodayHeading = memo(function TodayHeading({ day, toDo, done }: Props) {
  const formats = useFormats();
  return (
    <View style={[layout.gutters, styles.heading]}>
      <View style={layout.tight}>
        <AppText size="heading" tone="muted" maxScale={1.4} style={styles.word}>
          Today
        </AppText>
        <ColourFilterButton />
        <ThemeSwitch />
      </View>
      <View style={layout.spread}>
        <AppText role="heading" size="display" maxScale={1.4}>
          {longDayWords(day, day, formats)}
        </AppText>
        {toDo + done > 0 && (
          <View style={layout.legend}>
            <Count value={toDo} label="to do" tone="accentText" />
            <Count value={done} label="done" tone="success" />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingBottom: 8 },
  word: { flex: 1, alignSelf: 'flex-end' },
});
