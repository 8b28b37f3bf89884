import type { Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

const REORDER = LinearTransition.springify();

export type ReorderingListProps<Item> = Omit<FlatListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<FlatList<Item>>;
};

/** A FlatList whose rows spring into place when one comes, goes or moves. */
export function ReorderingList<Item>(props: ReorderingListProps<Item>) {
  return <Animated.FlatList {...props} itemLayoutAnimation={REORDER} />;
}
