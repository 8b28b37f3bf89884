import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { Icon } from '@Components/ui/Icon';
import { type Analytics, rateOf } from '@Planner/queries/analytics';
import { counted } from '@Utils/text';

import { rateWords } from '../rateWords';

function trendWords(analytics: Analytics): string | null {
  const rate = rateOf(analytics);
  const before = rateOf(analytics.before);
  if (rate === null || before === null) return null;
  const period = `the ${analytics.days.length} days before`;
  if (rate === before) return `Same as ${period}`;
  return `${rate > before ? 'Up' : 'Down'} ${counted(Math.abs(rate - before), 'point')} on ${period}`;
}

export function Headlines({ analytics }: { analytics: Analytics }) {
  const { streak } = analytics;
  const trend = trendWords(analytics);
  return (
    <View style={styles.pair}>
      <Card accessible style={styles.card}>
        <Icon name="checkmark-circle" size={24} tone="success" />
        <AppText size="figure" strong maxScale={1.3} testID="stat-rate">
          {rateWords(analytics)}
        </AppText>
        <AppText size="small">Completion rate</AppText>
        {trend !== null && (
          <AppText size="caption" tone="muted">
            {trend}
          </AppText>
        )}
      </Card>
      <Card accessible style={styles.card}>
        <Icon name="flame" size={24} tone="warning" />
        <AppText size="figure" strong maxScale={1.3}>
          <AppText size="figure" strong maxScale={1.3} testID="stat-streak">
            {streak}
          </AppText>
          {streak === 1 ? ' day' : ' days'}
        </AppText>
        <AppText size="small">Current streak</AppText>
        <AppText size="caption" tone="muted">
          In a row with a task done and none missed
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 10 },
  card: { flex: 1, gap: 2 },
});
