// Everything here works from the tasks' summaries, so a search reads no history from the store.
import { colourName } from '@Constants/swatches';
import type { Settings, Task } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';
import { memoize } from '@Utils/memoize';
import { compareText } from '@Utils/sorted';

import { type Occurrence, occurrenceOf, titleOf } from '../occurrences';
import { rescheduledOf } from '../occurrences/open';
import { isRepeating, nextTime, previousTime } from '../recurrence';
import type { TaskHistory } from '../tasks/TaskHistory';
import type { TaskIndex } from '../tasks/TaskIndex';
import { folded } from '../text/folding';
import { MINUTES_PER_DAY } from '../time';

export const SEARCH_GROUPS = ['upcoming', 'repeating', 'finished'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

/** One task as a person thinks of it: a series, however often it was split. */
export interface SearchEntry {
  parts: TaskHistory[];
  /** The part in force, whose title and colour stand for the series. */
  task: Task;
  group: SearchGroup;
  /** Its place in the group, lowest first. Equal ones go by title. */
  order: number;
  /** Folded, like `text`. */
  title: string;
  /** Every title and note that the series has had. */
  text: string;
}

/** Puts one-offs that were missed after all that are still to do. */
const MISSED_ORDER = 1e12;

/** Where a series stands. `since` is the earliest time at which something is not yet missed. */
function placeOf(
  parts: TaskHistory[],
  since: WallTime,
): Pick<SearchEntry, 'task' | 'group' | 'order'> {
  const running = parts.find(({ task }) => isRepeating(task) && nextTime(task, since) !== null);
  if (running) return { task: running.task, group: 'repeating', order: 0 };
  for (const part of parts) {
    const { task, summary } = part;
    const isWaiting = !isRepeating(task) && summary.settledCount === 0;
    const dueAt = isWaiting ? task.startAt : rescheduledOf(part)[0]?.dueAt;
    if (dueAt === undefined) continue;
    return { task, group: 'upcoming', order: dueAt >= since ? dueAt : MISSED_ORDER - dueAt };
  }
  const { task } = parts.at(-1) as TaskHistory;
  return { task, group: 'finished', order: -(previousTime(task, Infinity) ?? task.startAt) };
}

function entryOf(parts: TaskHistory[], since: WallTime): SearchEntry {
  parts.sort((a, b) => a.task.startAt - b.task.startAt);
  const { task, group, order } = placeOf(parts, since);
  const title = folded(task.title);
  let text = title;
  for (const part of parts) {
    if (part.task !== task) text += `\n${folded(part.task.title)}`;
    if (part.task.notes) text += `\n${folded(part.task.notes)}`;
    for (const { overrideTitle } of part.renamed) text += `\n${folded(overrideTitle ?? '')}`;
  }
  return { parts, task, group, order, title, text };
}

/** Every task once: upcoming by date, repeating by title, then finished, latest first. */
export function searchEntries(taskIndex: TaskIndex, now: Moment): SearchEntry[] {
  const bySeries = new Map<string, TaskHistory[]>();
  for (const history of taskIndex.all()) {
    const parts = bySeries.get(history.task.seriesId);
    if (parts) parts.push(history);
    else bySeries.set(history.task.seriesId, [history]);
  }
  const entries = [...bySeries.values()].map((parts) => entryOf(parts, now.wall - MINUTES_PER_DAY));
  return SEARCH_GROUPS.flatMap((group) =>
    entries
      .filter((entry) => entry.group === group)
      .sort((a, b) => a.order - b.order || compareText(a.title, b.title)),
  );
}

const wordsOf = (query: string) =>
  folded(query)
    .split(/[\s#]+/)
    .filter(Boolean);

function hasAll(text: string, words: string[]): boolean {
  // An indexed loop, as this runs for every task at every keystroke.
  for (let index = 0; index < words.length; index++) {
    if (!text.includes(words[index] as string)) return false;
  }
  return true;
}

/** The entries that have every word, those with all of them in the title first. */
export function search(
  entries: SearchEntry[],
  query: string,
  colourNames: Settings['colourNames'],
): SearchEntry[] {
  const words = wordsOf(query);
  if (words.length === 0) return entries;
  // Only the start of a colour's name counts, or "re" would find all that is green or grey.
  const wordsLeftBy = memoize((colour: string) => {
    const names = folded(` ${colourName(colour, colourNames)} ${colourName(colour, {})}`);
    return words.filter((word) => !names.includes(` ${word}`));
  });
  const byTitle: SearchEntry[] = [];
  const others: SearchEntry[] = [];
  entries.forEach((entry) => {
    if (!hasAll(entry.text, wordsLeftBy(entry.task.colour))) return;
    (hasAll(entry.title, words) ? byTitle : others).push(entry);
  });
  return byTitle.concat(others);
}

/** Where a result has a word that its title lacks. */
export type Clue = { renamed: Occurrence } | { otherTitle: string } | { notes: string };

/** How much of a long note is kept before the word that was found. */
const LEAD_IN_WORDS = 3;

export function clueOf({ parts, title }: SearchEntry, query: string): Clue | null {
  const words = wordsOf(query).filter((word) => !title.includes(word));
  if (words.length === 0) return null;
  const hasWord = (text: string) => words.some((word) => folded(text).includes(word));
  for (const { task, renamed: states } of parts) {
    const noteWords = task.notes?.split(/\s+/) ?? [];
    const found = noteWords.findIndex(hasWord);
    if (found >= 0) {
      const start = Math.max(found - LEAD_IN_WORDS, 0);
      return { notes: (start > 0 ? '…' : '') + noteWords.slice(start).join(' ') };
    }
    const renamed = states
      .map((state) => occurrenceOf(task, state.occurrenceAt, state))
      .find((each) => hasWord(titleOf(each)));
    if (renamed) return { renamed };
    if (hasWord(task.title)) return { otherTitle: task.title };
  }
  return null;
}
