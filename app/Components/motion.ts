import { Platform } from 'react-native';
import {
  type CSSAnimationProperties,
  LinearTransition,
  useReducedMotion,
} from 'react-native-reanimated';

const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 180,
};

export const useFadeIn = () => (useReducedMotion() ? undefined : FADE_IN);

/** Reanimated has no springs for layout in a browser. */
export const REORDER = Platform.OS === 'web' ? undefined : LinearTransition.springify();
