import { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 180,
};

export const useFadeIn = () => (useReducedMotion() ? undefined : FADE_IN);
