import { useCallback } from 'react';

import { colourName } from '@Constants/swatches';
import { usePlanner } from '@Hooks/usePlanner';

/** Gives what a colour is called on screen: "School" if it was named so, or else "Orange". */
export function useColourName(): (colour: string) => string {
  const names = usePlanner((state) => state.settings.colourNames);
  return useCallback((colour) => colourName(colour, names), [names]);
}
