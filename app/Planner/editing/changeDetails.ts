import type { Change, OccurrenceState, TaskDetails } from '@Types/records';
import type { Moment } from '@Types/time';
import { newId } from '@Utils/newId';

import type { Occurrence } from '../occurrences';
import { NO_CHANGE, stateWith, writeState } from '../occurrences/statusChanges';
import { startedFrom } from '../recurrence';
import { mergeChanges } from '../tasks/changes';
import type { TaskHistory } from '../tasks/TaskHistory';
import { endPart, liesAfter, refiled } from './seriesParts';

/** Changes details from this occurrence on, and leaves every time and outcome alone. */
export function changeDetails(
  parts: readonly TaskHistory[],
  occurrence: Occurrence,
  title: string,
  details: Partial<TaskDetails>,
  now: Moment,
): Change {
  const cut = occurrence.occurrenceAt;
  const titled = (partTitle: string) =>
    stateWith(occurrence, { overrideTitle: title === partTitle ? null : title });
  if (Object.keys(details).length === 0) return writeState(titled(title));

  return mergeChanges(
    parts.map((history): Change => {
      const task = { ...history.task, ...details, updatedAt: now.instant };
      const isOwn = task.id === occurrence.task.id;
      if (liesAfter(history, cut))
        return { tasks: [task], ...(isOwn && writeState(titled(title))) };
      const rest = startedFrom(task, cut);
      // A part with nothing left to come keeps its details, so the occurrence takes the title alone.
      if (!rest) return isOwn ? writeState(titled(history.task.title)) : NO_CHANGE;
      const part = { ...task, ...rest, id: newId() };
      const moved = (state: OccurrenceState) =>
        refiled(
          isOwn && state.occurrenceAt === cut ? titled(title) : state,
          part.id,
          state.occurrenceAt,
        );
      return mergeChanges([
        endPart(history, cut, () => false, now),
        { tasks: [part] },
        ...history.statesFrom(cut).map(moved).map(writeState),
      ]);
    }),
  );
}
