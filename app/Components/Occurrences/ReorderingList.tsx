import type { FlatListProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

const REORDER = LinearTransition.springify();

/** A FlatList whose rows spring into place when one comes, goes or moves. */
export function ReorderingList<Item>(props: Omit<FlatListProps<Item>, 'CellRendererComponent'>) {
  return <Animated.FlatList {...props} itemLayoutAnimation={REORDER} />;
}
