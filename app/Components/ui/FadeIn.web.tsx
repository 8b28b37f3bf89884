import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Plain CSS. Loading Reanimated's view for this doubled the time of the first tick. */
export function FadeIn({ style, ...rest }: ViewProps) {
  return <View style={[style, !useReducedMotion() && styles.fadeIn]} {...rest} />;
}

const styles = StyleSheet.create({
  fadeIn: {
    animationKeyframes: [{ from: { opacity: 0 } }],
    animationDuration: '180ms',
  } as ViewStyle,
});
