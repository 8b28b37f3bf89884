import { useCallback, useMemo } from 'react';

import { ColourFilter } from '@Components/Colours/ColourFilter';
import { OccurrenceList } from '@Components/Occurrences/OccurrenceList';
import { Button } from '@Components/ui/Button';
import { EmptyState } from '@Components/ui/EmptyState';
import { Screen } from '@Components/ui/Screen';
import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useFormats } from '@Hooks/useTheme';
import { dayAfterPaging } from '@Planner/queries/calendar';
import { longDayWords } from '@Planner/text/wording';
import { useView } from '@Stores/view';

import { CalendarHeading } from './Components/CalendarHeading';
import { Pager } from './Components/Pager';
import { selectDay, usePage } from './days';

export function CalendarScreen() {
  const navigation = useStackNavigation();
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const day = useView((view) => view.calendarDay) ?? today;
  const span = useView((view) => view.calendarSpan);
  const isFiltered = useView((view) => view.colours.length > 0);
  const page = usePage(day, span);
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
    <Screen>
      <CalendarHeading day={day} span={span} onTurn={turn} />
      <ColourFilter />
      <OccurrenceList
        testID="day-list"
        items={items}
        firstDay={day}
        top={span === 'month' ? 400 : 190}
        header={<Pager key={span} page={page} day={day} span={span} onTurn={turn} />}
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
    </Screen>
  );
}
