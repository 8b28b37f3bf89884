// Reanimated has no springs for layout in a browser.
export { FlatList as ReorderingList } from 'react-native';
