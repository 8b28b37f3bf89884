import { LinkRow } from '@Components/ui/LinkRow';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { isRepeating } from '@Planner/recurrence';

import { DetailFields } from '../Details/DetailFields';
import { RepeatFields } from '../Repeat/RepeatFields';
import { SeriesCard } from '../Repeat/SeriesCard';
import { SkipUntilRow } from '../Repeat/SkipUntilRow';
import type { Edited } from '../useEdited';
import type { TaskForm } from '../useTaskForm';
import { WhenChips } from './WhenChips';

interface Props {
  form: TaskForm;
  edited: Edited | null;
  onSkipped: () => void;
}

/** Everything under the date and time. */
export function LowerFields({ form, edited, onSkipped }: Props) {
  const navigation = useStackNavigation();
  const { draft, preview, pick } = form;
  const task = edited?.occurrence.task;
  return (
    <>
      <WhenChips
        startAt={draft.startAt}
        anyTime={draft.anyTime}
        offersAnyTime={!form.onlyThis || form.saved?.anyTime === true}
        isDefaultTime={form.isDefaultTime}
        isStartMoved={form.isStartMoved}
        colour={draft.colour}
        onPick={pick}
      />
      {edited && form.onlyThis ? (
        <SeriesCard edited={edited} onEdit={() => form.setScope('future')} />
      ) : (
        <>
          <RepeatFields
            startAt={draft.startAt}
            recurrence={draft.recurrence}
            anyTime={draft.anyTime}
            nextTimes={preview.nextTimes}
            colour={draft.colour}
            problem={preview.problems.repeatUntil}
            onPick={pick}
          />
          <DetailFields
            colour={draft.colour}
            anyTime={draft.anyTime}
            fullScreen={draft.fullScreen}
            earlyAlerts={draft.earlyAlerts}
            passedAlerts={form.passedAlerts}
            ringAgain={draft.ringAgain}
            notes={draft.notes}
            notesProblem={preview.problems.notes}
            onPick={pick}
          />
        </>
      )}
      {edited && isRepeating(edited.occurrence.task) && (
        <SkipUntilRow edited={edited} onSkipped={onSkipped} />
      )}
      {task && (
        <LinkRow
          icon="stats-chart-outline"
          label="History"
          onPress={() => navigation.push('History', { seriesId: task.seriesId })}
        />
      )}
    </>
  );
}
