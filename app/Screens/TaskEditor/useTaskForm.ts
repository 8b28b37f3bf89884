import isEqual from 'fast-deep-equal';
import { useCallback, useMemo, useState } from 'react';

import { usePlanner } from '@Hooks/usePlanner';
import { useSettings } from '@Hooks/useSettings';
import { useFormats } from '@Hooks/useTheme';
import type { ManualOverrides } from '@Planner/editing/capture';
import type { ShownForm } from '@Planner/editing/picks';
import { previewSave } from '@Planner/editing/preview';
import { draftOf } from '@Planner/editing/singleEdits';
import type { EditScope } from '@Planner/editing/taskCommands';
import { refOf } from '@Planner/occurrences';
import { isRepeating } from '@Planner/recurrence';
import type { FormState } from '@Services/Storage/draftStore';
import type { EditorSubject } from '@Types/routes';
import type { Moment } from '@Types/time';

import { readForm } from './readForm';
import type { Edited } from './useEdited';

/** Sets fields by hand. A function is given the form as it stands. */
export type OnPick = (
  picked: ManualOverrides | ((form: ShownForm, now: Moment) => ManualOverrides),
) => void;

export type TaskForm = ReturnType<typeof useTaskForm>;

export function useTaskForm(subject: EditorSubject, edited: Edited | null) {
  const now = usePlanner((state) => state.now);
  const currentIndex = usePlanner((state) => state.taskIndex);
  const settings = useSettings();
  const { dateOrder } = useFormats();
  const saved = useMemo(() => edited && draftOf(edited.taskIndex, edited.occurrence), [edited]);
  const [scope, setScope] = useState<EditScope>('occurrence');
  const [state, setState] = useState<FormState>(() => {
    const copyOf = 'copyOf' in subject ? subject.copyOf : null;
    return {
      text: (saved ?? copyOf)?.title ?? '',
      typedAt: now.instant,
      keptInTitle: [],
      accepted: [],
      overrides: {},
      selectedDay: 'day' in subject ? subject.day : null,
      copyOf,
    };
  });

  const onlyThis = edited !== null && isRepeating(edited.occurrence.task) && scope === 'occurrence';
  const context = useMemo(
    () => ({ saved, onlyThis, settings, dateOrder, now }),
    [saved, onlyThis, settings, dateOrder, now],
  );
  const view = useMemo(() => readForm(state, context), [state, context]);
  const target = useMemo(() => edited && { ref: refOf(edited.occurrence), scope }, [edited, scope]);
  const taskIndex = edited?.taskIndex ?? currentIndex;
  const preview = useMemo(
    () => previewSave(taskIndex, view.draft, target, now),
    [taskIndex, view.draft, target, now],
  );

  const update = (changed: Partial<FormState>) => setState((old) => ({ ...old, ...changed }));
  const pick = useCallback<OnPick>(
    (picked) =>
      setState((old) => {
        const added =
          typeof picked === 'function' ? picked(readForm(old, context).shown, context.now) : picked;
        return { ...old, overrides: { ...old.overrides, ...added } };
      }),
    [context],
  );

  function setText(text: string) {
    // "Tomorrow", typed before midnight, keeps its day while the rest of the title is corrected.
    const keepsItsDay = (view.typed ?? view.offered)?.chips.some(
      ({ text: words, fields }) => fields.includes('date') && text.includes(words),
    );
    update(keepsItsDay ? { text } : { text, typedAt: now.instant });
  }

  const hasPicks = Object.keys(state.overrides).length > 0;
  const hasChanges = saved
    ? state.text !== saved.title || (hasPicks && !isEqual(view.seriesDraft, saved))
    : state.copyOf !== null || state.text !== '' || hasPicks;

  const minutesLeft = (preview.nextOccurrence?.dueAt ?? Infinity) - now.wall;

  return {
    ...view,
    /** The early alerts that are too late for the next occurrence. */
    passedAlerts: view.draft.earlyAlerts.filter((lead) => lead >= minutesLeft),
    state,
    saved,
    scope,
    onlyThis,
    target,
    preview,
    hasChanges,
    setScope,
    setText,
    update,
    pick,
  };
}
