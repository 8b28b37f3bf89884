import { toast, toastFailure } from '@Components/Toasts/toast';
import type { EditTarget } from '@Planner/editing/taskCommands';
import { ringWords } from '@Planner/text/wording';
import { useAppearance } from '@Stores/appearance';
import { planner } from '@Stores/planner';
import { revealColour } from '@Stores/view';
import type { TaskDraft } from '@Types/records';
import type { Instant } from '@Types/time';

/** Promises an alarm only once the platform has taken it. */
function outcomeOf(firesAt: Instant | undefined): Parameters<typeof toast> {
  const { permission, armingFails, now } = planner().store.getState();
  if (firesAt === undefined) return ['Saved, with no alarm left to ring'];
  if (armingFails)
    return ['Saved, but its alarm is not armed yet. Planner will try again.', 'warning'];
  if (!permission?.canRing)
    return ['Saved. It cannot ring until you allow notifications.', 'warning'];
  const when = ringWords(firesAt, now, useAppearance.getState().formats);
  return permission.exact === false
    ? [`Saved. Due ${when}, but it may ring late.`, 'warning']
    : [`Saved. Rings ${when}`];
}

async function confirm(armed: Promise<unknown>, firesAt: Instant | undefined): Promise<void> {
  const { store, requestPermission, updateSettings } = planner();
  await armed;
  const outcome = outcomeOf(firesAt);
  toast(...outcome);

  const { settings, permission } = store.getState();
  // A backup can bring `onboardingDone` to a phone that has never been asked.
  const mustAsk = permission?.notifications === 'undetermined' && !permission.canRing;
  if (settings.onboardingDone && !mustAsk) return;
  await updateSettings({ onboardingDone: true });
  await requestPermission();
  const afterAsking = outcomeOf(firesAt);
  if (afterAsking[1] !== outcome[1]) toast(...afterAsking);
}

/** Throws if nothing was saved. The toast and the first save's permission request follow. */
export function saveTask(draft: TaskDraft, target: EditTarget | null): void {
  const { next, armed } = planner().save(draft, target);
  revealColour(draft.colour);
  confirm(armed, next?.fireAt).catch(toastFailure);
}
