import type { ViewProps } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 180,
};

/** A view that fades in as it mounts, unless motion is reduced. */
export function FadeIn({ style, ...rest }: ViewProps) {
  return <Animated.View style={[style, !useReducedMotion() && FADE_IN]} {...rest} />;
}
