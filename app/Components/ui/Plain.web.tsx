// Bare elements, without the hooks and style compiling of react-native-web's View, Text and
// Pressable. A style must be one plain object that is also valid CSS.
import { type ComponentProps, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { touchOf } from '@Services/Display/touchOf';

import { pressUnlessStray } from './strayTaps';

type ViewProps = ComponentProps<'div'> & { testID?: string; maxFontSizeMultiplier?: number };

export function PlainView({ testID, maxFontSizeMultiplier, ...rest }: ViewProps) {
  return <div data-testid={testID} {...rest} />;
}

export const PlainText = PlainView;

type ButtonProps = ComponentProps<'button'> & {
  testID?: string;
  selected?: boolean;
  onPress: () => void;
};

/** public/index.html styles the class. */
export function PlainButton({ testID, selected, onPress, ...rest }: ButtonProps) {
  const id = useId();
  return (
    <button
      type="button"
      className="plain-button"
      data-testid={testID}
      aria-pressed={selected}
      onClick={(event) =>
        pressUnlessStray(touchOf(event as unknown as GestureResponderEvent), id, onPress)
      }
      {...rest}
    />
  );
}
