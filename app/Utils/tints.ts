import Color from 'color';

import { swatchOf } from '@Constants/swatches';
import type { Theme } from '@Constants/theme';

const READABLE_CONTRAST = 4.5;

export interface Tints {
  fill: string;
  onFill: string;
  card: string;
  /** For a small mark with no text on it: the colour itself, unless that would not show. */
  dot: string;
  /** Readable on `card`, on a plain card and on the background. */
  text: string;
}

/** Moves `colour` toward `pole` until it can be read on every ground. */
function readable(colour: string, pole: string, grounds: string[]): string {
  for (let share = 0; share < 1; share += 0.05) {
    const tint = Color(colour).mix(Color(pole), share).hex();
    const contrasts = grounds.map((ground) => Color(tint).contrast(Color(ground)));
    if (Math.min(...contrasts) >= READABLE_CONTRAST) return tint;
  }
  return pole;
}

function mixTints(colour: string, theme: Theme): Tints {
  const card = Color(theme.background).mix(Color(colour), theme.tintShare).hex();
  const grounds = [card, theme.card, theme.background];
  const text = readable(swatchOf(colour)?.[theme.name] ?? colour, theme.text, grounds);
  return {
    // A few mid greys carry neither white nor ink text until they are lightened.
    ...(Color(theme.white).contrast(Color(colour)) >= READABLE_CONTRAST
      ? { fill: colour, onFill: theme.white }
      : { fill: readable(colour, theme.white, [theme.ink]), onFill: theme.ink }),
    card,
    dot: swatchOf(colour) ? colour : text,
    text,
  };
}

const known = new Map<string, Tints>();

/** The shades of a task's colour. Any colour that a backup brings in stays readable. */
export function tintsOf(colour: string, theme: Theme): Tints {
  const key = theme.name + colour;
  const tints = known.get(key) ?? mixTints(colour, theme);
  known.set(key, tints);
  return tints;
}

export const accentTints = (theme: Theme): Tints => ({
  fill: theme.accent,
  onFill: theme.white,
  card: theme.card,
  dot: theme.accent,
  text: theme.accentText,
});
