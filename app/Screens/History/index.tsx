import type { RouteProp } from '@react-navigation/native';
import { useMemo } from 'react';

import { EmptyState } from '@Components/ui/EmptyState';
import { Screen } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';
import { usePlanner } from '@Hooks/usePlanner';
import type { StackRoutes } from '@Types/routes';

import { SeriesHistory } from './Components/SeriesHistory';

export function SeriesHistoryScreen({ route }: { route: RouteProp<StackRoutes, 'History'> }) {
  const { seriesId } = route.params;
  const taskIndex = usePlanner((state) => state.taskIndex);
  const parts = useMemo(() => taskIndex.series(seriesId), [taskIndex, seriesId]);
  return (
    <Screen>
      {parts.length > 0 ? (
        <SeriesHistory key={seriesId} parts={parts} />
      ) : (
        <>
          <ScreenBar title="History" />
          <EmptyState title="This task was deleted" hint="Its history went with it." />
        </>
      )}
    </Screen>
  );
}
