import { type DeleteScope, deleteWarning } from '@Planner/editing/taskCommands';
import { type Occurrence, refOf, titleOf } from '@Planner/occurrences';
import { isRepeating } from '@Planner/recurrence';
import { planner } from '@Stores/planner';
import { quoted } from '@Utils/text';

import { attempt } from '../Toasts/toast';
import { ask } from '../ui/Questions';

const REPEAT_SCOPES: [DeleteScope, string][] = [
  ['occurrence', 'This occurrence'],
  ['future', 'All future occurrences'],
  ['task', 'Whole task and its history'],
];

const deleteNow = (occurrence: Occurrence, scope: DeleteScope = 'task'): boolean =>
  attempt(() => planner().remove(refOf(occurrence), scope));

/** Asks first; for a repeat, also how far the deletion reaches. */
export function askToDelete(occurrence: Occurrence, onDeleted?: () => void): void {
  const repeats = isRepeating(occurrence.task);
  const scopes: typeof REPEAT_SCOPES = repeats ? REPEAT_SCOPES : [['task', 'Delete task']];
  ask({
    title: `Delete ${quoted(titleOf(occurrence))}?`,
    detail: deleteWarning(occurrence, planner().store.getState().now),
    answers: scopes.map(([scope, label]) => ({
      label,
      kind: scope === 'task' ? 'danger' : 'plain',
      onPress: () => deleteNow(occurrence, scope) && onDeleted?.(),
    })),
  });
}

/** A one-off goes at once, with Undo. */
export function deleteRow(occurrence: Occurrence): void {
  if (isRepeating(occurrence.task)) askToDelete(occurrence);
  else deleteNow(occurrence);
}
