import { Platform, useWindowDimensions } from 'react-native';

import { FRAME_WIDTH } from '@Constants/theme';

/** The width of the app, which in a wide browser window is less than the window's. */
export function useFrameWidth(): number {
  const { width } = useWindowDimensions();
  return Platform.OS === 'web' ? Math.min(width, FRAME_WIDTH) : width;
}
