import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONTS, type ThemeColour, TYPE_SIZES } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { fontSize } from '@Services/Display/fontSize';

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

/** All text, in the app's typeface and scale. */
export function Words(props: Props) {
  const { size = 'body', tone = 'text', colour, strong, centred, maxScale, style, ...rest } = props;
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        centred ? styles.centred : styles.start,
        { ...textStyle(size, strong, maxScale), color: colour ?? theme[tone] },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  start: { textAlign: 'left', flexShrink: 1 },
  centred: { textAlign: 'center', flexShrink: 1 },
});
