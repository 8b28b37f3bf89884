import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { Count } from '@Components/ui/Count';
import { layout } from '@Components/ui/layout';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import type { Analytics } from '@Planner/queries/analytics';
import { shortDayWords } from '@Planner/text/wording';
import type { Day } from '@Types/time';

import { BarChart } from './BarChart';

interface Props {
  analytics: Analytics;
  chosenDay: Day | undefined;
  onChoose: (day: Day) => void;
}

/** Done against missed, as a chart or as the same figures in words. */
export function ByDay({ analytics, chosenDay, onChoose }: Props) {
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const [isListed, setListed] = useState(false);
  const { days, done, missed } = analytics;
  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <AppText role="heading" aria-level={2} strong>
          By day
        </AppText>
        <View style={[layout.legend, styles.legend]}>
          <Count value={done} label="done" tone="accentText" testID="stat-done" />
          <Count value={missed} label="missed" tone="danger" hollow testID="stat-missed" />
        </View>
      </View>
      {isListed ? (
        <View>
          {[...days].reverse().map((each) => (
            <AppPressable
              key={each.day}
              selected={each.day === chosenDay}
              onPress={() => {
                onChoose(each.day);
                setListed(false);
              }}
            >
              <View style={layout.spread}>
                <AppText size="small">{shortDayWords(each.day, today, formats)}</AppText>
                <AppText size="small" tone="muted">
                  {each.done.length} done, {each.missed.length} missed
                </AppText>
              </View>
            </AppPressable>
          ))}
        </View>
      ) : (
        <BarChart days={days} chosenDay={chosenDay} onChoose={onChoose} />
      )}
      <View style={layout.spread}>
        <AppText size="caption" tone="muted">
          Tap a day for its tasks
        </AppText>
        <AppPressable onPress={() => setListed(!isListed)}>
          <AppText size="small" strong tone="accentText">
            {isListed ? 'Show as a chart' : 'Show as a list'}
          </AppText>
        </AppPressable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  legend: { maxWidth: '100%' },
});
