import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListUnderGrid } from '@Components/Days/useListUnderGrid';
import { type ListItem, OccurrenceList } from '@Components/Occurrences/OccurrenceList';
import { AppText } from '@Components/ui/AppText';
import { EmptyState } from '@Components/ui/EmptyState';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { Screen } from '@Components/ui/Screen';
import { Segments } from '@Components/ui/Segments';
import { useIsTabShown } from '@Hooks/useIsTabShown';
import { usePlanner } from '@Hooks/usePlanner';
import { useTaskQuery } from '@Hooks/useTaskQuery';
import { useFormats } from '@Hooks/useTheme';
import { byDueTime } from '@Planner/occurrences';
import { analyticsOf } from '@Planner/queries/analytics';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import { longDayWords } from '@Planner/text/wording';
import { useView } from '@Stores/view';
import type { Day, Moment } from '@Types/time';

import { ByColour } from './Components/ByColour';
import { ByDay } from './Components/ByDay';
import { ByTime } from './Components/ByTime';
import { Headlines } from './Components/Headlines';
import { MostMissed } from './Components/MostMissed';

const PERIODS = [7, 30] as const;
const FIRST_COLOURS = 5;

export function AnalyticsScreen() {
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const periodDays = useView((view) => view.periodDays);
  const analytics = useTaskQuery(
    useCallback(
      (taskIndex: TaskIndex, now: Moment) => analyticsOf(taskIndex, periodDays, now),
      [periodDays],
    ),
  );
  const [chosenDay, chooseDay] = useState<Day | null>(null);
  const { list, measureFrame, measureHeader, showFirstRow } = useListUnderGrid('tabs');
  // The first frame draws only what is on screen.
  const isShown = useIsTabShown();
  const isComplete = useDeferredValue(isShown, false) && isShown;
  const chosen = analytics?.days.find(({ day }) => day === chosenDay);
  const items = useMemo((): ListItem[] => {
    if (!chosen) return [];
    const rows = [...chosen.done, ...chosen.missed, ...chosen.open].sort(byDueTime);
    return [{ heading: longDayWords(chosen.day, today, formats), count: rows.length }, ...rows];
  }, [chosen, today, formats]);

  return (
    <Screen>
      <View style={[layout.spread, layout.gutters, styles.heading]}>
        <AppText role="heading" size="display">
          Analytics
        </AppText>
        <Segments
          name="Period"
          options={PERIODS}
          labelOf={(days) => `${days} days`}
          value={periodDays}
          onChange={(days) => useView.setState({ periodDays: days })}
        />
      </View>
      {analytics ? (
        <View style={layout.fill} onLayout={measureFrame}>
          <OccurrenceList
            ref={list}
            items={isShown ? items : []}
            firstDay={chosen?.day ?? today}
            top={480}
            header={
              <View style={[layout.stack, styles.heading]} onLayout={measureHeader}>
                <Headlines analytics={analytics} />
                <ByDay
                  analytics={analytics}
                  chosenDay={chosen?.day}
                  onChoose={(day) => {
                    chooseDay(day === chosenDay ? null : day);
                    if (day !== chosenDay) showFirstRow();
                  }}
                />
              </View>
            }
            footer={
              <View style={layout.stack}>
                <ByColour
                  colours={
                    isComplete ? analytics.colours : analytics.colours.slice(0, FIRST_COLOURS)
                  }
                />
                {isComplete && <ByTime days={analytics.days} />}
                {isComplete && <MostMissed series={analytics.mostMissed} />}
              </View>
            }
          />
        </View>
      ) : (
        <EmptyState
          picture={<Icon name="stats-chart" size={56} tone="accentText" />}
          title="Complete a task to see stats"
          hint="Your rate, streak and colours will show here."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: 10 } });
