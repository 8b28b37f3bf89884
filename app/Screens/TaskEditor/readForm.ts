import { detailsFromForm, scheduleFromForm } from '@Planner/editing/capture';
import type { ShownForm } from '@Planner/editing/picks';
import { type DateOrder, readQuickEntry, type TypedEntry } from '@Planner/quickEntry';
import { momentAt } from '@Planner/time/zone';
import type { FormState } from '@Services/Storage/draftStore';
import type { Settings, TaskDraft } from '@Types/records';
import type { Moment } from '@Types/time';

/** Far past any title, so that a pasted essay is refused without being read. */
const LONGEST_TEXT_READ = 1000;

export interface FormContext {
  /** The task as it is stored, if one is being edited. */
  saved: TaskDraft | null;
  /** One occurrence has its own title, date and time. The rest is the series'. */
  onlyThis: boolean;
  settings: Settings;
  dateOrder: DateOrder;
  now: Moment;
}

/** The parser is loaded by its first use, so an untouched form must not call it. */
function readWords(state: FormState, context: FormContext, source: TaskDraft | null) {
  const { text, typedAt, selectedDay, keptInTitle, accepted } = state;
  if (text === (source?.title ?? '') || text.length > LONGEST_TEXT_READ) return null;
  const { dateOrder, settings, now } = context;
  const options = {
    typedAt: momentAt(typedAt, now.zone),
    selectedDay,
    dateOrder,
    colourNames: settings.colourNames,
  };
  // Words that were in the title already are never reinterpreted.
  const old = source && readQuickEntry(source.title, options);
  const oldWords = old ? [...old.chips, ...old.doubts].map((each) => each.text) : [];
  return readQuickEntry(text, { ...options, accepted, keptInTitle: [...keptInTitle, ...oldWords] });
}

/** Everything that the editor shows, from what was typed and picked. */
export function readForm(state: FormState, context: FormContext) {
  const { saved, onlyThis, settings, now } = context;
  const source = saved ?? state.copyOf;
  const words: TypedEntry | null = readWords(state, context, source);
  // In a task that has its time already, words are only offered.
  const typed = source ? null : words;
  const input = { source, typed, selectedDay: state.selectedDay, overrides: state.overrides };
  const { startAt, recurrence, anyTime, askedAt, ...notes } = scheduleFromForm(input, now);
  const title = typed?.title ?? state.text;
  const details = detailsFromForm(input, settings, saved !== null);
  const seriesDraft: TaskDraft = { ...details, title, anyTime, startAt, recurrence };
  const draft = saved && onlyThis ? { ...saved, title, anyTime, startAt: askedAt } : seriesDraft;
  const shown: ShownForm = { ...input, startAt: draft.startAt, recurrence };
  return {
    typed,
    offered: source ? words : null,
    shown,
    draft,
    seriesDraft,
    isDefaultTime: notes.isDefaultTime,
    isStartMoved: notes.isStartMoved && !onlyThis,
  };
}
