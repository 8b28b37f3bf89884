import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';

import type { ThemeColour } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';

import { styleCache } from './styleCache';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ThemeColour;
  colour?: string;
}

export const ICON_FONT = Ionicons.font;

const styleFor = styleCache((fontSize: number, color: string) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  color,
  userSelect: 'none',
}));

/**
 * Always decoration: the control around it has the name. App.tsx loads the font first, so this is
 * plain text, without the check for the font that the library's component makes at each mount.
 */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', colour }: Props) {
  const theme = useTheme();
  return (
    <Text aria-hidden allowFontScaling={false} style={styleFor(size, colour ?? theme[tone])}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
