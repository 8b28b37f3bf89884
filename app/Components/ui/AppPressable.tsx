import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@Constants/theme';

export interface AppPressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** For one choice among several. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Every control: large enough for a thumb, with a role, and dimmed while pressed. */
export function AppPressable({
  role = 'button',
  selected,
  style,
  onPress,
  disabled,
  ...rest
}: AppPressableProps) {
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
      onPress={() => onPress()}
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
