import { StyleSheet, View } from 'react-native';

/** Lies over what is being dragged, since a browser would take the release for a click. */
export const DragShield = () => <View style={StyleSheet.absoluteFill} />;
