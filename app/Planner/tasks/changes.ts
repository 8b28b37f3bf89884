import type { Change, OccurrenceRef, OccurrenceState, Task } from '@Types/records';
import type { Instant, WallTime } from '@Types/time';

import { type EditedHistory, type LastChange, TaskHistory } from './TaskHistory';
import type { TaskIndex } from './TaskIndex';

/** The change that takes back `change`, which must not yet be in the index. */
export function inverseOf(taskIndex: TaskIndex, change: Change, at: Instant): Change {
  const tasks: Task[] = [];
  const states: OccurrenceState[] = [];
  const clearedStates: OccurrenceRef[] = [];
  for (const task of change.tasks ?? []) {
    const history = taskIndex.get(task.id);
    tasks.push(history?.task ?? { ...task, deletedAt: at });
    // Another browser tab may purge a deleted task while Undo is still on offer here.
    if (task.deletedAt !== null)
      for (const state of history?.statesFrom() ?? []) states.push(state);
  }
  for (const ref of [...(change.states ?? []), ...(change.clearedStates ?? [])]) {
    const old = taskIndex.get(ref.taskId)?.stateAt(ref.occurrenceAt);
    if (old) states.push(old);
    else clearedStates.push(ref);
  }
  return { tasks, states, clearedStates };
}

export const mergeChanges = (changes: readonly Change[]): Change => ({
  tasks: changes.flatMap((change) => change.tasks ?? []),
  states: changes.flatMap((change) => change.states ?? []),
  clearedStates: changes.flatMap((change) => change.clearedStates ?? []),
});

export const isEmpty = ({ tasks = [], states = [], clearedStates = [] }: Change): boolean =>
  tasks.length + states.length + clearedStates.length === 0;

export const deletedTaskIds = (change: Change): string[] =>
  (change.tasks ?? []).filter((task) => task.deletedAt !== null).map((task) => task.id);

interface TaskChange {
  task?: Task;
  states: Map<WallTime, OccurrenceState | null>;
}

/** A change sorted by task id; a null state is a cleared one. */
export function byTask({
  tasks = [],
  states = [],
  clearedStates = [],
}: Change): Map<string, TaskChange> {
  const changes = new Map<string, TaskChange>();
  const of = (taskId: string) => {
    const change: TaskChange = changes.get(taskId) ?? { states: new Map() };
    changes.set(taskId, change);
    return change;
  };
  for (const task of tasks) of(task.id).task = task;
  for (const ref of clearedStates) of(ref.taskId).states.set(ref.occurrenceAt, null);
  for (const state of states) of(state.taskId).states.set(state.occurrenceAt, state);
  return changes;
}

/** The new history of each task that `change` touches. States of an unknown task are ignored. */
export function editHistories(
  change: Change,
  find: (taskId: string) => TaskHistory | undefined,
  lastChange: LastChange,
): EditedHistory[] {
  return [...byTask(change)].flatMap(([taskId, { task, states }]) => {
    const old = find(taskId) ?? (task && TaskHistory.empty(task, lastChange));
    return old ? old.edited(task ?? old.task, states, lastChange) : [];
  });
}
