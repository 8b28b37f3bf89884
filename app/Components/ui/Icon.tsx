import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import type { ThemeColour } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ThemeColour;
  colour?: string;
}

export const ICON_FONT = Ionicons.font;

/** Always decoration: the control around it has the name. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', colour }: Props) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? theme[tone]} />;
});
