import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { Sheet } from '@Components/ui/Sheet';
import { FIRST_YEAR, LAST_YEAR } from '@Constants/limits';
import { GAP } from '@Constants/theme';
import { useFormats } from '@Hooks/useTheme';
import { monthIn, yearOf } from '@Planner/time';
import type { Month } from '@Types/time';

interface Props {
  month: Month;
  onChoose: (month: Month) => void;
  onClose: () => void;
}

export function MonthSheet({ month, onChoose, onClose }: Props) {
  const formats = useFormats();
  const [year, setYear] = useState(yearOf(month));
  return (
    <Sheet title="Jump to a month" onClose={onClose}>
      <View style={layout.tight}>
        <IconButton
          icon="chevron-back"
          label="Previous year"
          disabled={year === FIRST_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <AppText
          size="display"
          centred
          aria-live="polite"
          accessibilityLiveRegion="polite"
          style={layout.fill}
        >
          {year}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next year"
          disabled={year === LAST_YEAR}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => monthIn(year, index)).map((each) => (
          <Button
            key={each}
            label={formats.shortMonth(each)}
            kind={each === month ? 'primary' : 'plain'}
            selected={each === month}
            style={styles.month}
            onPress={() => {
              onChoose(each);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 4 },
});
