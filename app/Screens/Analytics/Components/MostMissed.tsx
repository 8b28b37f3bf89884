import { StyleSheet } from 'react-native';

import { Card } from '@Components/Card';
import { Dot } from '@Components/Dot';
import { Icon } from '@Components/Icon';
import { layout } from '@Components/layout';
import { Tap } from '@Components/Tap';
import { Words } from '@Components/Words';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useTheme } from '@Hooks/useTheme';
import type { MissedSeries } from '@Planner/analytics';
import { refOf } from '@Planner/occurrences';
import { tintsOf } from '@Utils/tints';

export function MostMissed({ series }: { series: MissedSeries[] }) {
  const theme = useTheme();
  const navigation = useStackNavigation();
  if (series.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Words role="heading" aria-level={2} strong>
        Most missed
      </Words>
      {series.map(({ latest, count }) => (
        <Tap
          key={latest.task.seriesId}
          onPress={() => navigation.navigate('TaskEditor', { ref: refOf(latest) })}
          style={layout.row}
        >
          <Dot colour={tintsOf(latest.task.colour, theme).text} />
          <Words numberOfLines={2} style={layout.fill}>
            {latest.task.title}
          </Words>
          <Words size="small" tone="muted">
            {count} missed
          </Words>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 4 } });
