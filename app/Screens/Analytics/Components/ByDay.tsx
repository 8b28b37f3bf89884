import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@Components/Card';
import { Count } from '@Components/Count';
import { layout } from '@Components/layout';
import { Tap } from '@Components/Tap';
import { Words } from '@Components/Words';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import type { Analytics } from '@Planner/analytics';
import { shortDayWords } from '@Planner/wording';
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
        <Words role="heading" aria-level={2} strong>
          By day
        </Words>
        <View style={layout.legend}>
          <Count value={done} label="done" tone="accentText" testID="stat-done" />
          <Count value={missed} label="missed" tone="danger" hollow testID="stat-missed" />
        </View>
      </View>
      {isListed ? (
        <View>
          {days.map((each) => (
            <Tap
              key={each.day}
              selected={each.day === chosenDay}
              onPress={() => {
                onChoose(each.day);
                setListed(false);
              }}
            >
              <View style={layout.spread}>
                <Words size="small">{shortDayWords(each.day, today, formats)}</Words>
                <Words size="small" tone="muted">
                  {each.done.length} done, {each.missed.length} missed
                </Words>
              </View>
            </Tap>
          ))}
        </View>
      ) : (
        <BarChart days={days} chosenDay={chosenDay} onChoose={onChoose} />
      )}
      <View style={layout.spread}>
        <Words size="caption" tone="muted">
          Tap a day for its tasks
        </Words>
        <Tap onPress={() => setListed(!isListed)}>
          <Words size="small" strong tone="accentText">
            {isListed ? 'Show as a chart' : 'Show as a list'}
          </Words>
        </Tap>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 0 } });
