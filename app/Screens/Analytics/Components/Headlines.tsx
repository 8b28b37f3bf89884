import { StyleSheet, View } from 'react-native';

import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Words } from '@Components/Words';
import { type Analytics, rateOf } from '@Planner/analytics';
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
        <Words size="figure" strong maxScale={1.3} testID="stat-rate">
          {rateWords(analytics)}
        </Words>
        <Words size="small">Completion rate</Words>
        {trend !== null && (
          <Words size="caption" tone="muted">
            {trend}
          </Words>
        )}
      </Card>
      <Card accessible style={styles.card}>
        <Icon name="flame" size={24} tone="warning" />
        <Words size="figure" strong maxScale={1.3}>
          <Words size="figure" strong maxScale={1.3} testID="stat-streak">
            {streak}
          </Words>
          {streak === 1 ? ' day' : ' days'}
        </Words>
        <Words size="small">Current streak</Words>
        <Words size="caption" tone="muted">
          In a row with a task done and none missed
        </Words>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 10 },
  card: { flex: 1, gap: 2 },
});
