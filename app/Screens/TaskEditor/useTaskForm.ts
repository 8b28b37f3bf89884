import { useCallback, useMemo, useState } from 'react';

import { newDetails } from '@Constants/defaults';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { type ManualOverrides, overridesOf, scheduleFromForm } from '@Planner/editing/capture';
import { draftOf } from '@Planner/editing/singleEdits';
import { type EditScope, problemsWith } from '@Planner/editing/taskCommands';
import type { Occurrence } from '@Planner/occurrences';
import { readQuickEntry } from '@Planner/quickEntry';
import { isRepeating, movedTo } from '@Planner/recurrence';
import { detailsOf } from '@Planner/tasks/drafts';
import { minuteOfDay, timeOn } from '@Planner/time';
import { wallText } from '@Planner/time/text';
import { planner } from '@Stores/planner';
import type { TaskDetails, TaskDraft } from '@Types/records';
import type { EditorSubject } from '@Types/routes';

/** Far past any title, so that a pasted essay is refused without being read. */
const LONGEST_TEXT_READ = 1000;

export interface FormFields extends TaskDetails {
  /** Typed words whose chip was removed. */
  keptInTitle: string[];
  overrides: ManualOverrides;
}

const startingFields = (source: TaskDraft | null): FormFields => ({
  ...(source ? detailsOf(source) : newDetails(planner().store.getState().settings)),
  keptInTitle: [],
  overrides: source ? overridesOf(source) : {},
});

/** One occurrence has its own title, date and time. The rest is the series'. */
const limitedToOccurrence = (fields: FormFields, start: FormFields): FormFields => ({
  ...start,
  title: fields.title,
  overrides: { ...fields.overrides, repeat: start.overrides.repeat, until: start.overrides.until },
});

export type TaskForm = ReturnType<typeof useTaskForm>;

export function useTaskForm(subject: EditorSubject, edited: Occurrence | undefined) {
  const now = usePlanner((state) => state.now);
  const { dateOrder } = useFormats();
  const [before] = useState(() =>
    edited ? draftOf(planner().store.getState().taskIndex, edited) : null,
  );
  const [start] = useState(() => startingFields('copyOf' in subject ? subject.copyOf : before));
  const [entered, setEntered] = useState(start);
  const [scope, setScope] = useState<EditScope>('occurrence');

  const onlyThis = edited !== undefined && isRepeating(edited.task) && scope === 'occurrence';
  const fields = onlyThis ? limitedToOccurrence(entered, start) : entered;
  const { title: text, keptInTitle, overrides, ...details } = fields;

  // Only a new task's words are read: an existing title is never reinterpreted.
  const isNew = 'day' in subject;
  const typed = useMemo(
    () =>
      isNew && text !== '' && text.length <= LONGEST_TEXT_READ
        ? readQuickEntry(text, wallText(now.wall), dateOrder, keptInTitle)
        : null,
    [isNew, text, now.wall, dateOrder, keptInTitle],
  );
  const schedule = scheduleFromForm(overrides, typed, isNew ? subject.day : null, now);
  const draft: TaskDraft = { ...details, ...schedule, title: typed?.title ?? text };

  const set = useCallback(
    (changed: Partial<FormFields>) => setEntered((old) => ({ ...old, ...changed })),
    [],
  );
  const setOverrides = useCallback(
    (changed: ManualOverrides) =>
      setEntered((old) => {
        const overrides = { ...old.overrides, ...changed };
        const { saved, date } = overrides;
        if (saved && date !== undefined) {
          overrides.saved = movedTo(saved, timeOn(date, minuteOfDay(saved.startAt)));
        }
        return { ...old, overrides };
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
    setOverrides,
    setScope,
  };
}
