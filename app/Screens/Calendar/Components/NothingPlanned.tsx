import { useCallback } from 'react';

import { Button } from '@Components/ui/Button';
import { EmptyState } from '@Components/ui/EmptyState';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useTaskQuery } from '@Hooks/useTaskQuery';
import { type CalendarPage, filledPage, type Span } from '@Planner/queries/calendar';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import { clearColourFilter } from '@Stores/view';
import type { Day } from '@Types/time';
import { counted } from '@Utils/text';

/** Under an empty list. It blames the colour filter only when that hides something. */
export function NothingPlanned({ page, day, span }: { page: CalendarPage; day: Day; span: Span }) {
  const navigation = useStackNavigation();
  const hiddenCount = useTaskQuery(
    useCallback(
      (taskIndex: TaskIndex) => {
        const listed = span === 'week' ? page : { ...page, firstDay: day, dayCount: 1 };
        return filledPage(listed, taskIndex, []).days.flat().length;
      },
      [page, day, span],
    ),
  );
  return hiddenCount > 0 ? (
    <EmptyState
      title="Nothing in these colours"
      hint={`The filter hides ${counted(hiddenCount, 'task')}.`}
    >
      <Button label="Show all colours" kind="plain" onPress={clearColourFilter} />
    </EmptyState>
  ) : (
    <EmptyState title="Nothing planned" hint={`This ${span === 'week' ? 'week' : 'day'} is free.`}>
      <Button
        label="Add a task"
        kind="plain"
        onPress={() => navigation.navigate('TaskEditor', { day })}
      />
    </EmptyState>
  );
}
