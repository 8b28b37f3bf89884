import { attempt } from '@Components/Toasts/toast';
import { ask } from '@Components/ui/Questions';
import { refOf } from '@Planner/occurrences';
import type { OverdueRow } from '@Planner/queries/today';
import { isRepeating } from '@Planner/recurrence';
import { planner } from '@Stores/planner';
import { counted } from '@Utils/text';

/** Offers to clear the overdue rows on show, or to move those that do not repeat. */
export function askToClearOverdue(rows: readonly OverdueRow[]): void {
  const total = rows.reduce((sum, row) => sum + 1 + row.earlier, 0);
  const oneOffs = rows.filter((row) => !isRepeating(row.task)).length;
  const run = (how: 'clear' | 'today' | 'tomorrow') => () =>
    attempt(() => planner().clearOverdue(how, rows.map(refOf)));
  const moves = (['today', 'tomorrow'] as const).map((day) => ({
    label: `Move ${counted(oneOffs, 'one-off')} to ${day}`,
    kind: 'plain' as const,
    onPress: run(day),
  }));
  ask({
    title: `${counted(total, 'reminder')} overdue`,
    detail: 'Clearing takes them off Today. Those missed by more than a day still count as missed.',
    answers: [
      { label: 'Clear all', kind: 'primary', onPress: run('clear') },
      ...(oneOffs > 0 ? moves : []),
    ],
  });
}
