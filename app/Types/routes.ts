import type { OccurrenceRef, TaskDraft } from './records';
import type { Day } from './time';

export type TabName = 'Today' | 'Calendar' | 'Analytics' | 'Settings';

/** What the editor opens on: an occurrence, a copy of a task, or a new task on a day. */
export type EditorSubject = { ref: OccurrenceRef } | { copyOf: TaskDraft } | { day: Day | null };

export type StackRoutes = {
  Tabs: { screen: TabName } | undefined;
  TaskEditor: EditorSubject;
  Search: undefined;
  History: { seriesId: string };
  ColourNames: undefined;
  AdvancedSettings: undefined;
  Alarm: undefined;
};
