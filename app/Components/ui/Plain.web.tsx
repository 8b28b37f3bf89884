import type { ComponentProps } from 'react';

type Props = ComponentProps<'div'> & { testID?: string; maxFontSizeMultiplier?: number };

/**
 * A bare element, without the hooks and style compiling of react-native-web's View and Text.
 * Its style must be one plain object that is also valid CSS.
 */
export function PlainView({ testID, maxFontSizeMultiplier, ...rest }: Props) {
  return <div data-testid={testID} {...rest} />;
}

export const PlainText = PlainView;
