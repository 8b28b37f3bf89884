import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColourName } from '@Components/Colours/useColourName';
import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { layout } from '@Components/ui/layout';
import { useTheme } from '@Hooks/useTheme';
import { type ColourTally, rateOf, rateWords } from '@Planner/queries/analytics';
import { counted } from '@Utils/text';
import { tintsOf } from '@Utils/tints';

const BAR_HEIGHT = 10;

/** Each bar is filled as far as its colour's rate. */
export function ByColour({ colours }: { colours: ColourTally[] }) {
  const theme = useTheme();
  const nameOf = useColourName();
  if (colours.length === 0) return null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} strong>
        By colour
      </AppText>
      {colours.map((tally) => {
        const { colour, done, missed, taskCount } = tally;
        const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2, fill: tintsOf(colour, theme).dot };
        const rate = rateOf(tally);
        return (
          <View
            key={colour}
            accessible
            testID="colour-tally"
            style={[layout.spread, styles.colour]}
          >
            <AppText size="small">{`${nameOf(colour)} · ${counted(taskCount, 'task')}`}</AppText>
            <AppText size="small" tone="muted">
              {rate === null
                ? 'Still open'
                : `${done} of ${done + missed} done · ${rateWords(tally)}`}
            </AppText>
            <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
              <Rect {...bar} width="100%" opacity={0.25} />
              <Rect {...bar} width={`${rate ?? 0}%`} />
            </Svg>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, colour: { rowGap: 5 } });
