import { memo } from 'react';
import { Text } from 'react-native';

import { FONTS, type ThemeColour } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';

import glyphs from '../../../assets/fonts/icons.json';
import { styleCache } from './styleCache';

/** To use another of Ionicons' icons, name it and then run `npm run icon-font`. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: ThemeColour;
  colour?: string;
}

const styleFor = styleCache((fontSize: number, color: string) => ({
  fontFamily: FONTS.icons,
  fontSize,
  color,
  userSelect: 'none',
}));

/** Always decoration: the control around it has the name. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', colour }: Props) {
  const theme = useTheme();
  return (
    <Text aria-hidden allowFontScaling={false} style={styleFor(size, colour ?? theme[tone])}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});
