import type { GestureResponderEvent } from 'react-native';

import type { Touch } from './touchOf';

/** A click from a keyboard or a screen reader has a `detail` of 0. A mouse strays less than a finger. */
export function touchOf(event?: GestureResponderEvent): Touch | null {
  const click = event?.nativeEvent as PointerEvent | undefined;
  if (click?.type !== 'click' || click.detail === 0) return null;
  return { x: click.clientX, y: click.clientY, radius: click.pointerType === 'touch' ? 32 : 4 };
}
