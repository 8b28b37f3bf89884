import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { UNITS_PER_CHARACTER } from '@Constants/limits';

/** Counts characters as people see them: a flag or a family emoji is one. */
export const visibleLength = (text: string): number => countGraphemes(text);

export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > limit * UNITS_PER_CHARACTER || visibleLength(text) > limit);

/** The start of `text` that `isLongerThan` allows, ending in an ellipsis if any was cut. */
export function shortened(text: string, limit: number): string {
  if (!isLongerThan(text, limit)) return text;
  const characters = [...splitGraphemes(text.slice(0, (limit - 1) * UNITS_PER_CHARACTER))];
  return `${characters
    .slice(0, limit - 1)
    .join('')
    .replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Anything but spaces, control codes, accents, invisible characters and the blank Braille cell. */
const VISIBLE = /[^\s\p{Cc}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;

/** In quotation marks. Right-to-left text is isolated, so that it reorders nothing around it. */
export const quoted = (text: string): string =>
  RIGHT_TO_LEFT.test(text) ? `\u200E“\u2068${text}\u2069”` : `“${text}”`;

/** "1 task", "2 tasks" */
export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "Mon, Wed and Fri" */
export const listed = (items: readonly string[]): string =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
