import { hideToast, toast, toastFailure } from '@Components/Toasts/toast';
import type { SavePreview } from '@Planner/editing/preview';
import type { EditTarget } from '@Planner/editing/taskCommands';
import { nearDayWords, ringWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import { useAppearance } from '@Stores/appearance';
import { planner } from '@Stores/planner';
import { revealColour } from '@Stores/view';
import type { TaskDraft } from '@Types/records';

let editorsOpened = 0;

/** The last task's toast must not cover the next editor, whether it is showing or still to come. */
export function noteEditorOpened(): void {
  editorsOpened += 1;
  hideToast();
}

/** Promises an alarm only once the platform has taken it. */
function outcomeOf({ nextRing, nextOccurrence }: SavePreview): Parameters<typeof toast> {
  const { permission, armingFails, now } = planner().store.getState();
  const { formats } = useAppearance.getState();
  if (!nextOccurrence) return ['Saved'];
  if (nextRing === null) {
    const day = nearDayWords(dayOf(nextOccurrence.dueAt), now.day, formats);
    return [`Saved for ${day}, any time. It will not ring.`];
  }
  if (armingFails)
    return ['Saved, but its alarm is not armed yet. Planner will try again.', 'warning'];
  if (!permission?.canRing)
    return ['Saved. It cannot ring until you allow notifications.', 'warning'];
  const when = ringWords(nextRing, now, formats);
  return permission.exact === false
    ? [`Saved. Due ${when}, but it may ring late.`, 'warning']
    : [`Saved. Rings ${when}`];
}

async function confirm(saved: SavePreview, armed: Promise<unknown>): Promise<void> {
  const { store, requestPermission, updateSettings } = planner();
  const openedBefore = editorsOpened;
  await armed;
  const outcome = outcomeOf(saved);
  const isWarning = outcome[1] !== undefined;
  if (isWarning || editorsOpened === openedBefore) toast(...outcome);

  const { settings, permission } = store.getState();
  // A backup can bring `onboardingDone` to a phone that has never been asked.
  const mustAsk = permission?.notifications === 'undetermined' && !permission.canRing;
  if (settings.onboardingDone && !mustAsk) return;
  await updateSettings({ onboardingDone: true });
  await requestPermission();
  const afterAsking = outcomeOf(saved);
  if (afterAsking[1] !== outcome[1]) toast(...afterAsking);
}

/** Throws if nothing was saved. The toast and the first save's permission request follow. */
export function saveTask(draft: TaskDraft, target: EditTarget | null): void {
  const saved = planner().save(draft, target);
  if (saved.changesNothing) return toast('Nothing was changed');
  revealColour(draft.colour);
  confirm(saved, saved.armed).catch(toastFailure);
}
