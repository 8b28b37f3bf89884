import { StyleSheet } from 'react-native';

import { useCardStyles } from '@Components/ui/Card';
import { FONTS, GUTTER, type Theme, TYPE_SIZES } from '@Constants/theme';
import { useFrameWidth } from '@Hooks/useFrameWidth';

/** The room inside a card. Measuring it would leave the first frame without its chart. */
export function useChartWidth(): number {
  const { padding } = StyleSheet.flatten(useCardStyles().card);
  return useFrameWidth() - 2 * (GUTTER + padding);
}

export const chartLabel = (theme: Theme) => ({
  fill: theme.muted,
  fontSize: TYPE_SIZES.caption,
  fontFamily: FONTS.regular,
});
