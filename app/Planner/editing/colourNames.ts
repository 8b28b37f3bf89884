import { COLOUR_NAME_LIMIT } from '@Constants/limits';
import { colourName, SWATCHES } from '@Constants/swatches';
import type { Settings } from '@Types/records';
import { isBlank, isLongerThan } from '@Utils/text';

import { folded } from '../text/folding';

type Names = Settings['colourNames'];

/** The names with `text` for this colour, or why that cannot be. Blank text takes its name away. */
export function withColourName(
  names: Names,
  colour: string,
  text: string,
): { names: Names } | { problem: string } {
  const { [colour]: _old, ...others } = names;
  const name = text
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (isBlank(name)) return { names: others };
  if (isLongerThan(name, COLOUR_NAME_LIMIT)) {
    return { problem: `A name can have up to ${COLOUR_NAME_LIMIT} characters` };
  }
  // A typed "#name" has to mean one colour, and a swatch's own name always works there.
  const taken = [
    ...Object.entries(others),
    ...SWATCHES.map((each) => [each.colour, each.name] as const),
  ].find(([other, itsName]) => other !== colour && folded(itsName) === folded(name));
  if (taken)
    return { problem: `The ${colourName(taken[0], {}).toLowerCase()} swatch has that name` };
  return { names: { ...others, [colour]: name } };
}
