import { useCallback, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColourFilter } from '@Components/Colours/ColourFilter';
import { useListUnderGrid } from '@Components/Days/useListUnderGrid';
import { OccurrenceList } from '@Components/Occurrences/OccurrenceList';
import { layout } from '@Components/ui/layout';
import { Screen } from '@Components/ui/Screen';
import { GUTTER } from '@Constants/theme';
import { useIsTabShown } from '@Hooks/useIsTabShown';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';

import { CalendarHeading } from './Components/CalendarHeading';
import { NothingPlanned } from './Components/NothingPlanned';
import { Pager } from './Components/Pager';
import { dayItems } from './dayItems';
import { selectDay, turnPage, useNeighboursRead, usePage } from './days';

export function CalendarScreen() {
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const day = useView((view) => view.calendarDay) ?? today;
  const span = useView((view) => view.calendarSpan);
  const page = usePage(day, span);
  const isShown = useIsTabShown();
  useNeighboursRead(page, isShown);
  const latest = useMemo(
    () => ({ day, items: dayItems(page, day, span, today, formats) }),
    [page, day, span, today, formats],
  );
  // A new month shows its grid first, and its rows a frame later.
  const isTurned = useView((view) => view.calendarDate !== null);
  const earlier = useDeferredValue(latest);
  const listed = isTurned && earlier.day !== day ? earlier : latest;
  const { list, measureFrame, measureHeader, showTop, showFirstRow } = useListUnderGrid('tabs');
  const onSelect = useCallback(
    (tapped: Day) => {
      selectDay(tapped);
      if (span === 'week') showTop();
      else showFirstRow();
    },
    [span, showTop, showFirstRow],
  );
  const onTurn = useCallback(
    (steps: number, by = span) => {
      turnPage(by, steps);
      showTop();
    },
    [span, showTop],
  );
  const onToday = useCallback(() => {
    selectDay(null);
    showTop();
  }, [showTop]);
  const pager = { page, day, span, onSelect, onTurn };
  const isEmpty = isShown && listed.items.length === 1;
  const rows = {
    ref: list,
    testID: 'day-list',
    items: isShown ? listed.items : [],
    footer: isEmpty ? <NothingPlanned page={page} day={day} span={span} /> : null,
  };

  return (
    <Screen>
      <CalendarHeading day={day} span={span} onTurn={onTurn} onToday={onToday} />
      {isShown && <ColourFilter />}
      {span === 'week' ? (
        // The days stay in view, and a swipe anywhere turns the week.
        <Pager {...pager}>
          <OccurrenceList
            {...rows}
            firstDay={page.firstDay}
            lastDay={page.firstDay + 6}
            top={180}
            swipes={false}
          />
        </Pager>
      ) : (
        <View style={layout.fill} onLayout={measureFrame}>
          <OccurrenceList
            {...rows}
            firstDay={listed.day}
            top={400}
            header={
              <View style={styles.edgeToEdge} onLayout={measureHeader}>
                <Pager {...pager} />
              </View>
            }
          />
        </View>
      )}
    </Screen>
  );
}

// So that a day is as wide as the phone allows.
const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -GUTTER } });
