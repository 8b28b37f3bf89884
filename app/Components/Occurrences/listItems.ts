import type { ThemeColour } from '@Constants/theme';
import { type Occurrence, refOf } from '@Planner/occurrences';
import { refKey } from '@Planner/occurrences/states';

export interface Heading {
  heading: string;
  /** A heading with neither a count nor a note is a small one, inside a section. */
  count?: number;
  /** Shown in place of the count. */
  note?: string;
  tone?: ThemeColour;
  /** A button at the end of the line. */
  action?: { label: string; onPress: () => void };
}

/** One line that stands for a section's Done rows, and shows or hides them. */
export interface DoneFold {
  section: string;
  count: number;
  isOpen: boolean;
  onToggle: (section: string) => void;
}

/** The other overdue occurrences of a row's series. */
export interface Earlier {
  count: number;
  isOpen: boolean;
  onToggle: (seriesId: string) => void;
}

export interface Row extends Occurrence {
  /** It is in Today's Overdue section, which a tick or Clear takes it out of. */
  isOverdueRow?: boolean;
  earlier?: Earlier;
  /** A line about its series, in place of the notes: "Every day". */
  remark?: string;
  /** Its time names its day, even under a heading that does. */
  namesDay?: boolean;
}

export type ListItem = Heading | DoneFold | Row;

export const isRow = (item: ListItem): item is Row => 'task' in item;

export const rowKey = (row: Occurrence): string => refKey(refOf(row));

export function keyOf(item: ListItem): string {
  if (isRow(item)) return rowKey(item);
  return 'heading' in item ? item.heading : `done in ${item.section}`;
}
