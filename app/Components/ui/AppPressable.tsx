import { type ReactNode, useId } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@Constants/theme';
import { touchOf } from '@Services/Display/touchOf';

import { pressUnlessStray } from './strayTaps';

export interface AppPressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** For one choice among several. */
  selected?: boolean;
  /**
   * What the control stands for. A quick second tap in one place counts only on the same identity.
   * Give it when one mounted control changes its meaning, or when several are one to the eye.
   */
  identity?: string | (() => string);
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Every control: large enough for a thumb, with a role, dimmed while pressed, and deaf to stray taps. */
export function AppPressable({
  role = 'button',
  selected,
  identity,
  style,
  onPress,
  disabled,
  ...rest
}: AppPressableProps) {
  const id = useId();
  const identityNow = () => (typeof identity === 'function' ? identity() : (identity ?? id));
  // React Native's types have neither of these, and only a browser reads them.
  const browserProps: object = {
    'aria-pressed': selected,
    onKeyDown(event: KeyboardEvent) {
      if (role === 'button' || event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={(event) => pressUnlessStray(touchOf(event), identityNow(), onPress)}
      // Without this, VoiceOver would press with a simulated touch.
      onAccessibilityTap={disabled ? undefined : () => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...browserProps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
