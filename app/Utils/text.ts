import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as people see them: a flag or a family emoji is one. */
export const visibleLength = (text: string): number => countGraphemes(text);

export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && visibleLength(text) > limit;

/** "1 task", "2 tasks" */
export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
