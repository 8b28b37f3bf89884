import type { GestureResponderEvent } from 'react-native';

import type { Touch } from './touchOf';

/** A click from a keyboard or a screen reader has a `detail` of 0. A mouse strays less than a finger. */
export function touchOf(event?: GestureResponderEvent): Touch | null {
  const { type, detail, pointerType, pageX, pageY } = (event?.nativeEvent ??
    {}) as Partial<PointerEvent>;
  if (pageX === undefined || pageY === undefined || (type === 'click' && detail === 0)) return null;
  return { x: pageX, y: pageY, radius: pointerType === 'touch' || type === 'touchend' ? 32 : 4 };
}
