import { StyleSheet, View } from 'react-native';

import { type Analytics, rateOf, rateWords } from '@Planner/queries/analytics';
import { counted } from '@Utils/text';

import { StatCard } from './StatCard';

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
  return (
    <View style={styles.pair}>
      <StatCard
        icon="checkmark-circle"
        tone="success"
        value={rateWords(analytics)}
        testID="stat-rate"
        label="Completion rate"
        detail={trendWords(analytics)}
      />
      <StatCard
        icon="flame"
        tone="flame"
        value={streak}
        unit={streak === 1 ? 'day' : 'days'}
        testID="stat-streak"
        label="Current streak"
        detail="In a row with a task done and none missed"
      />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 10 } });
