import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { layout } from '@Components/ui/layout';
import { colourName } from '@Constants/swatches';
import { useTheme } from '@Hooks/useTheme';
import type { ColourTally } from '@Planner/queries/analytics';
import { counted } from '@Utils/text';
import { tintsOf } from '@Utils/tints';

import { rateWords } from '../rateWords';

const BAR_HEIGHT = 10;

/** Each bar is as long as the colour's outcomes, and solid for those that were done. */
export function ByColour({ colours }: { colours: ColourTally[] }) {
  const theme = useTheme();
  if (colours.length === 0) return null;
  const longest = Math.max(1, ...colours.map(({ done, missed }) => done + missed));
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} strong>
        By colour
      </AppText>
      {colours.map((tally) => {
        const { colour, done, missed, taskCount } = tally;
        const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2, fill: tintsOf(colour, theme).dot };
        const share = (count: number) => `${(100 * count) / longest}%`;
        return (
          <View key={colour} accessible testID="colour-tally" style={styles.colour}>
            <View style={layout.spread}>
              <AppText size="small">
                {colourName(colour)}
                <AppText size="small" tone="muted">
                  {` · ${counted(taskCount, 'task')}`}
                </AppText>
              </AppText>
              <AppText size="small" tone="muted">
                {done + missed > 0 ? `${done} of ${done + missed} done · ` : 'Still open · '}
                <AppText size="small">{rateWords(tally)}</AppText>
              </AppText>
            </View>
            <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
              <Rect {...bar} width={share(Math.max(done + missed, longest / 30))} opacity={0.3} />
              <Rect {...bar} width={share(done)} />
            </Svg>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, colour: { gap: 5 } });
