import { startTransition, useEffect, useState } from 'react';

/** False until the first frame has been drawn, so that what can wait does not hold it up. */
export function useIsPastFirstFrame(): boolean {
  const [isPast, setPast] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPast(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPast;
}
