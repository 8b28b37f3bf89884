import { useCallback, useMemo, useState } from 'react';

import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { type ByHand, byHandOf, timingOf } from '@Planner/capture';
import { draftOf, isRepeating } from '@Planner/edits';
import type { Occurrence } from '@Planner/occurrences';
import { type EditScope, problemsWith } from '@Planner/plans';
import { readQuickEntry } from '@Planner/quickEntry';
import { wallText } from '@Planner/timeText';
import { planner } from '@Stores/planner';
import type { TaskDraft } from '@Types/records';
import type { EditorSubject } from '@Types/routes';

/** Far past any title, so that a pasted essay is refused without being read. */
const LONGEST_TEXT_READ = 1000;

export interface FormFields {
  text: string;
  /** Typed words whose chip was removed. */
  keptInTitle: string[];
  byHand: ByHand;
  notes: string;
  colour: string;
  fullScreen: boolean;
}

function startingFields(source: TaskDraft | null): FormFields {
  const { settings } = planner().store.getState();
  return {
    text: source?.title ?? '',
    keptInTitle: [],
    byHand: source ? byHandOf(source) : {},
    notes: source?.notes ?? '',
    colour: source?.colour ?? settings.defaultColour,
    fullScreen: source?.fullScreen ?? settings.fullScreenDefault,
  };
}

/** One occurrence has its own title, date and time. The rest is the series'. */
const limitedToOccurrence = (fields: FormFields, start: FormFields): FormFields => ({
  ...start,
  text: fields.text,
  byHand: { ...fields.byHand, repeat: start.byHand.repeat, until: start.byHand.until },
});

export type TaskForm = ReturnType<typeof useTaskForm>;

export function useTaskForm(subject: EditorSubject, edited: Occurrence | undefined) {
  const now = usePlanner((state) => state.now);
  const { dateOrder } = useFormats();
  const [before] = useState(() =>
    edited ? draftOf(planner().store.getState().book, edited) : null,
  );
  const [start] = useState(() => startingFields('copyOf' in subject ? subject.copyOf : before));
  const [entered, setEntered] = useState(start);
  const [scope, setScope] = useState<EditScope>('occurrence');

  const onlyThis = edited !== undefined && isRepeating(edited.task) && scope === 'occurrence';
  const fields = onlyThis ? limitedToOccurrence(entered, start) : entered;
  const { text, keptInTitle, byHand, notes, colour, fullScreen } = fields;

  // Only a new task's words are read: an existing title is never reinterpreted.
  const isNew = 'day' in subject;
  const typed = useMemo(
    () =>
      isNew && text !== '' && text.length <= LONGEST_TEXT_READ
        ? readQuickEntry(text, wallText(now.wall), dateOrder, keptInTitle)
        : null,
    [isNew, text, now.wall, dateOrder, keptInTitle],
  );
  const timing = timingOf(byHand, typed, isNew ? subject.day : null, now);
  const draft: TaskDraft = { ...timing, title: typed?.title ?? text, notes, colour, fullScreen };

  const set = useCallback(
    (changed: Partial<FormFields>) => setEntered((old) => ({ ...old, ...changed })),
    [],
  );
  const setByHand = useCallback(
    (changed: ByHand) =>
      setEntered((old) => {
        const movesDay = changed.date !== undefined && changed.date !== old.byHand.date;
        return {
          ...old,
          byHand: { ...old.byHand, ...changed, ...(movesDay && { anchorDay: null }) },
        };
      }),
    [],
  );

  return {
    fields,
    typed,
    draft,
    scope,
    onlyThis,
    problems: problemsWith(draft, before, onlyThis),
    hasChanges: JSON.stringify(entered) !== JSON.stringify(start),
    set,
    setByHand,
    setScope,
  };
}
