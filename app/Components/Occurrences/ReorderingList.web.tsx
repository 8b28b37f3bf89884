import { FlatList, type ViewStyle } from 'react-native';

import type { ReorderingListProps } from './ReorderingList';

// A browser would otherwise take a sideways swipe for scrolling, and cancel the gesture.
const SCROLLS_UP_AND_DOWN = { touchAction: 'pan-y' } as ViewStyle;

/** Reanimated has no springs for layout in a browser. */
export function ReorderingList<Item>(props: ReorderingListProps<Item>) {
  return <FlatList {...props} style={SCROLLS_UP_AND_DOWN} />;
}
