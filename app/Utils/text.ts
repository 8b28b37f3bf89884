import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as people see them: a flag or a family emoji is one. */
export const visibleLength = (text: string): number => countGraphemes(text);

export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && visibleLength(text) > limit;

export const shortened = (text: string, limit: number): string =>
  isLongerThan(text, limit) ? `${[...splitGraphemes(text)].slice(0, limit).join('')}…` : text;

const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;

/** In quotation marks. Right-to-left text is isolated, so that it reorders nothing around it. */
export const quoted = (text: string): string =>
  RIGHT_TO_LEFT.test(text) ? `\u200E“\u2068${text}\u2069”` : `“${text}”`;

/** "1 task", "2 tasks" */
export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
