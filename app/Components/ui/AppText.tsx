import { Text, type TextProps, type TextStyle } from 'react-native';

import { FONTS, type ThemeColour, TYPE_SIZES } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { fontSize } from '@Services/Display/fontSize';

import { styleCache } from './styleCache';

type Size = keyof typeof TYPE_SIZES;

interface Props extends TextProps {
  size?: Size;
  tone?: ThemeColour;
  /** A task's tint, in place of `tone`. */
  colour?: string;
  strong?: boolean;
  centred?: boolean;
  /** For text in a space that cannot grow with the person's text size. */
  maxScale?: number;
}

export const textStyle = (size: Size, strong = false, maxScale?: number): TextStyle => ({
  fontFamily: strong ? FONTS.strong : FONTS.regular,
  fontSize: fontSize(TYPE_SIZES[size], maxScale),
});

const styleFor = styleCache(
  (size: Size, color: string, strong?: boolean, centred?: boolean, maxScale?: number) => ({
    ...textStyle(size, strong, maxScale),
    color,
    textAlign: centred ? 'center' : 'left',
    flexShrink: 1,
  }),
);

/** All text, in the app's typeface and scale. */
export function AppText(props: Props) {
  const { size = 'body', tone = 'text', colour, strong, centred, maxScale, style, ...rest } = props;
  const theme = useTheme();
  const base = styleFor(size, colour ?? theme[tone], strong, centred, maxScale);
  return <Text maxFontSizeMultiplier={maxScale} style={style ? [base, style] : base} {...rest} />;
}
