import type { GestureResponderEvent } from 'react-native';

export interface Touch {
  x: number;
  y: number;
  /** How far from this point the second half of a double tap can land. */
  radius: number;
}

/** Where a press landed. Null for a keyboard or a screen reader, whose presses have no place. */
export function touchOf(event?: GestureResponderEvent): Touch | null {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX === undefined || pageY === undefined ? null : { x: pageX, y: pageY, radius: 32 };
}
