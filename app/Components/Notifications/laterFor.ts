import { findOccurrence } from '@Planner/occurrences';
import { planner } from '@Stores/planner';
import type { Alert } from '@Types/alarms';

import { openLater } from '../Occurrences/LaterSheet';

/** What an alert's Later button does. Undefined for the test alarm, which has no task. */
export function laterFor(alert: Alert): (() => void) | undefined {
  const find = () => findOccurrence(planner().store.getState().taskIndex, alert);
  const occurrence = find();
  return occurrence && (() => openLater(find() ?? occurrence));
}
