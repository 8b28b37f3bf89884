// Tasks and their history as writes to the store.
import { type EditedHistory, type LastChange, TaskHistory } from '@Planner/tasks/TaskHistory';
import type { Contents, OccurrenceState } from '@Types/records';

import { encodeChunk, encodeSummary } from './codec';
import { chunkKey, taskKey } from './keys';
import type { Write } from './keyValue';

export function statesByTask({ tasks, states }: Contents): Map<string, OccurrenceState[]> {
  const byTask = new Map(tasks.map(({ id }) => [id, [] as OccurrenceState[]]));
  states.forEach((state) => byTask.get(state.taskId)?.push(state));
  return byTask;
}

export function writesFor(snapshot: number, { history, changedChunks }: EditedHistory): Write[] {
  const { id } = history.task;
  const writes: Write[] = [];
  changedChunks.forEach((chunk, number) =>
    writes.push([chunkKey(snapshot, id, number), chunk.size > 0 ? encodeChunk(chunk) : null]),
  );
  writes.push([taskKey(snapshot, id), encodeSummary(history.summary)]);
  return writes;
}

/** One task at a time, so that a large import is not in memory twice. */
export function* writesByTask(snapshot: number, contents: Contents, change: LastChange) {
  const statesOf = statesByTask(contents);
  for (const task of contents.tasks) {
    const states = new Map<number, OccurrenceState>();
    statesOf.get(task.id)?.forEach((state) => states.set(state.occurrenceAt, state));
    yield writesFor(snapshot, TaskHistory.empty(task, change).edited(task, states, change));
  }
}
