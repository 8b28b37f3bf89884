import { View, type ViewProps } from 'react-native';

import { GAP, RADIUS } from '@Constants/theme';
import { themedStyles } from '@Hooks/useTheme';

export const useCardStyles = themedStyles((theme) => ({
  card: { gap: GAP, padding: 14, borderRadius: RADIUS, backgroundColor: theme.card },
  /** A card of one line, which is a control. */
  line: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: GAP,
    borderRadius: RADIUS,
    backgroundColor: theme.card,
  },
}));

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useCardStyles().card, style]} {...rest} />;
}
