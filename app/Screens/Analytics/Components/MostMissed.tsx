import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { Dot } from '@Components/ui/Dot';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useTheme } from '@Hooks/useTheme';
import type { MissedSeries } from '@Planner/queries/analytics';
import { tintsOf } from '@Utils/tints';

export function MostMissed({ series }: { series: MissedSeries[] }) {
  const theme = useTheme();
  const navigation = useStackNavigation();
  if (series.length === 0) return null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} strong>
        Most missed
      </AppText>
      {series.map(({ latest, count }) => (
        <AppPressable
          key={latest.task.seriesId}
          onPress={() => navigation.navigate('History', { seriesId: latest.task.seriesId })}
          style={layout.row}
        >
          <Dot colour={tintsOf(latest.task.colour, theme).text} />
          <View style={[layout.fill, layout.spread]}>
            <AppText numberOfLines={2}>{latest.task.title}</AppText>
            <AppText size="small" tone="muted">
              {count} missed
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </AppPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 4 } });
