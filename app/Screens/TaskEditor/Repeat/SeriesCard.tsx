import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { earlyAlertWords, ringAgainWords } from '@Components/Alerts/alertWords';
import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { usePlanner } from '@Hooks/usePlanner';
import { useTints } from '@Hooks/useTheme';
import { seriesDraftOf } from '@Planner/editing/singleEdits';
import { comingUp } from '@Planner/occurrences/open';

import { TextButton } from '../Components/Section';
import type { Edited } from '../useEdited';
import { RuleSentence } from './RuleSentence';

const DATES_SHOWN = 3;

/** What belongs to the whole series, read-only while one occurrence is being edited. */
export function SeriesCard({ edited, onEdit }: { edited: Edited; onEdit: () => void }) {
  const { taskIndex, occurrence } = edited;
  const now = usePlanner((state) => state.now);
  const series = useMemo(() => seriesDraftOf(taskIndex, occurrence), [taskIndex, occurrence]);
  const nextTimes = useMemo(
    () =>
      taskIndex
        .series(occurrence.task.seriesId)
        .flatMap((part) => comingUp(part, now, DATES_SHOWN).map(({ dueAt }) => dueAt))
        .sort((a, b) => a - b)
        .slice(0, DATES_SHOWN),
    [taskIndex, occurrence, now],
  );
  const { colour, notes, anyTime, fullScreen, earlyAlerts, ringAgain } = series;
  const tints = useTints(colour);
  const alerts = [
    fullScreen && 'Full-screen alert',
    earlyAlerts.length > 0 && `Alert ${earlyAlertWords(earlyAlerts)}`,
    ringAgain !== null && `Rings again ${ringAgainWords(ringAgain)}`,
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Icon name="repeat" colour={tints.text} />
        <View style={layout.fill}>
          <RuleSentence schedule={series} nextTimes={nextTimes} />
        </View>
      </View>
      {alerts.length > 0 && !anyTime && <AppText size="small">{alerts.join(' · ')}</AppText>}
      {notes !== null && <AppText selectable>{notes}</AppText>}
      <TextButton label="Edit repeat, colour, alerts and notes" colour={colour} onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0, gap: 4 } });
