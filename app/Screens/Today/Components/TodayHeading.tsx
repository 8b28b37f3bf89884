import { StyleSheet, View } from 'react-native';

import { ColourFilterButton } from '@Components/Colours/ColourFilter';
import { SearchButton } from '@Components/Search/SearchButton';
import { AppText } from '@Components/ui/AppText';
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

// One element, so that a tick does not draw the buttons again.
const BUTTONS = (
  <>
    <SearchButton />
    <ColourFilterButton />
    <ThemeSwitch />
  </>
);

export function TodayHeading({ day, toDo, done }: Props) {
  const formats = useFormats();
  return (
    <View style={[layout.gutters, styles.heading]}>
      <View style={layout.tight}>
        <AppText size="small" tone="muted" maxScale={1.1} numberOfLines={1} style={styles.counts}>
          {toDo + done > 0 ? `${toDo} to do · ${done} done` : 'Nothing to do'}
        </AppText>
        {BUTTONS}
      </View>
      <AppText role="heading" size="display" maxScale={1.15} numberOfLines={1}>
        {longDayWords(day, day, formats)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 4 },
  counts: { flex: 1, alignSelf: 'flex-end', paddingBottom: 2 },
});
