import { useCallback, useMemo } from 'react';

import { Button } from '@Components/Button';
import { ColourFilter } from '@Components/ColourFilter';
import { EmptyState } from '@Components/EmptyState';
import { OccurrenceList } from '@Components/Occurrences/OccurrenceList';
import { Page } from '@Components/Page';
import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useFormats } from '@Hooks/useTheme';
import { dayAfterPaging } from '@Planner/calendar';
import { longDayWords } from '@Planner/wording';
import { useView } from '@Stores/view';

import { CalendarHeading } from './Components/CalendarHeading';
import { Pager } from './Components/Pager';
import { selectDay, useNeighboursReady, usePages } from './days';

export function CalendarScreen() {
  const navigation = useStackNavigation();
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const day = useView((view) => view.calendarDay) ?? today;
  const span = useView((view) => view.calendarSpan);
  const isFiltered = useView((view) => view.colours.length > 0);
  const pageAt = usePages(span);
  const page = pageAt(day);
  useNeighboursReady(page, span, pageAt);
  const due = page.days[day - page.firstDay];
  const items = useMemo(
    () => [{ heading: longDayWords(day, today, formats), count: due?.length }, ...(due ?? [])],
    [day, today, formats, due],
  );
  const turn = useCallback(
    (steps: number) => selectDay(dayAfterPaging(day, span, steps)),
    [day, span],
  );

  return (
    <Page>
      <CalendarHeading day={day} span={span} onTurn={turn} />
      <ColourFilter />
      <OccurrenceList
        testID="day-list"
        items={items}
        firstDay={day}
        top={span === 'month' ? 400 : 190}
        header={<Pager key={span} pageAt={pageAt} day={day} span={span} onTurn={turn} />}
        footer={
          items.length > 1 ? null : (
            <EmptyState
              title={isFiltered ? 'Nothing in these colours' : 'Nothing planned'}
              hint={isFiltered ? 'Clear the filter to see the whole day.' : 'This day is free.'}
            >
              <Button
                label="Add a task"
                kind="plain"
                onPress={() => navigation.navigate('TaskEditor', { day })}
              />
            </EmptyState>
          )
        }
      />
    </Page>
  );
}
