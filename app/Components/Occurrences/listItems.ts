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
  /** It is one of those that the row above stands for. */
  isEarlier?: boolean;
  /** A line about its series, in place of the notes: "Every day". */
  remark?: string;
  /** Its time names its day, even under a heading that does. */
  namesDay?: boolean;
}

export type ListItem = Heading | DoneFold | Row;

export const isRow = (item: ListItem): item is Row => 'task' in item;

export const rowKey = (row: Occurrence): string => refKey(refOf(row));

function nameOf(item: ListItem): string {
  if (isRow(item)) return rowKey(item);
  return 'heading' in item ? item.heading : `done in ${item.section}`;
}

/**
 * Gives keys in order of first appearance. With a new one for each day, the day refills the rows
 * that are already mounted, which takes under half the time of mounting its own.
 */
export function newKeyExtractor(): (item: ListItem) => string {
  const keys = new Map<string, string>();
  return (item) => {
    const name = nameOf(item);
    const key = keys.get(name) ?? String(keys.size);
    keys.set(name, key);
    return key;
  };
}
