import { earlyAlertWords } from '@Components/Alerts/alertWords';
import { AppText } from '@Components/ui/AppText';
import { Notice } from '@Components/ui/Notice';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import type { Occurrence } from '@Planner/occurrences';
import { endDayOf, isRepeating, repeatWords } from '@Planner/recurrence';
import { dueWords, nearDayWords, ringWords, shortDayWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import { quoted, shortened } from '@Utils/text';

import type { TaskForm } from '../useTaskForm';

const TITLE_SHOWN = 40;

const droppedWords = (count: number) =>
  count === 1
    ? '1 later occurrence was moved, renamed or skipped. That change will be lost.'
    : `${count} later occurrences were moved, renamed or skipped. Those changes will be lost.`;

/** The line above Save. All that it says is read from the change that Save would write. */
export function Summary({ form, occurrence }: { form: TaskForm; occurrence?: Occurrence }) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const areOff = usePlanner((state) => state.permission?.notifications === 'denied');
  const { draft, onlyThis } = form;
  const { problems, schedule, nextOccurrence, nextRing, droppedCount } = form.preview;
  const title = shortened(draft.title.trim(), TITLE_SHOWN);
  const name = title === '' ? 'This task' : quoted(title);

  const refusal = problems.repeatUntil ?? problems.earlyAlerts;
  if (refusal !== undefined) return <Notice text={refusal} />;
  if (problems.startAt !== undefined) return null;

  function whenWords(): string | null {
    if (nextRing !== null) {
      return `${areOff ? 'is due' : 'rings'} ${ringWords(nextRing, now, formats)}`;
    }
    if (nextOccurrence) {
      const day = nearDayWords(dayOf(nextOccurrence.dueAt), now.day, formats);
      return `is for ${day}, any time, and will not ring`;
    }
    const lastDay = onlyThis ? null : endDayOf(draft);
    if (occurrence && lastDay !== null && (lastDay < dayOf(draft.startAt) || !schedule)) {
      return `ends on ${shortDayWords(lastDay, now.day, formats)}`;
    }
    // Only a time that has just been set is warned about.
    if (occurrence?.dueAt !== draft.startAt) return null;
    const status = occurrence.state?.status;
    if (status === 'done' || status === 'skipped') return `is ${status}, so it will not ring`;
    return `was due ${dueWords(occurrence, -Infinity, now.day, formats)}`;
  }

  const when = whenWords();
  const repeat =
    schedule && isRepeating(schedule) ? ` · ${repeatWords(schedule, formats, now.day)}` : '';
  const leads = nextRing === null ? [] : draft.earlyAlerts;
  const toCome = leads.filter((lead) => repeat || !form.passedAlerts.includes(lead));
  const early = toCome.length > 0 ? ` · Alert ${earlyAlertWords(toCome)}` : '';
  return (
    <>
      {droppedCount > 0 && <Notice tone="warning" text={droppedWords(droppedCount)} />}
      {when === null ? (
        <Notice tone="warning" text={`${name} is already past, no alarm`} />
      ) : (
        <AppText size="small" tone="muted" centred maxScale={1.3}>
          {`${name} ${when}${repeat}${early}`}
        </AppText>
      )}
    </>
  );
}
