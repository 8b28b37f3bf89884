import { useMemo } from 'react';

import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import type { Moment } from '@Types/time';

import { usePlanner } from './usePlanner';

/** What `read` finds among the tasks. It runs again for a new revision, minute or `read`. */
export function useTaskQuery<Result>(read: (taskIndex: TaskIndex, now: Moment) => Result): Result {
  const taskIndex = usePlanner((state) => state.taskIndex);
  const now = usePlanner((state) => state.now);
  return useMemo(() => read(taskIndex, now), [read, taskIndex, now]);
}
