import { StyleSheet } from 'react-native';

import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

interface Props extends AppPressableProps {
  label: string;
  size?: 'small' | 'body' | 'title';
  maxScale?: number;
  kind?: 'primary' | 'plain' | 'danger';
  /** A task's colours, in place of those of `kind`. */
  colours?: { fill: string; onFill: string };
}

export function Button(props: Props) {
  const { label, size, maxScale, kind = 'primary', colours, style, ...rest } = props;
  const theme = useTheme();
  const { fill, onFill } =
    colours ??
    {
      primary: { fill: theme.accent, onFill: theme.white },
      plain: { fill: theme.card, onFill: theme.text },
      danger: { fill: theme.alertFill, onFill: theme.white },
    }[kind];
  return (
    <AppPressable style={[styles.button, { backgroundColor: fill }, style]} {...rest}>
      <AppText size={size} maxScale={maxScale} strong centred colour={onFill}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS, paddingHorizontal: 16, paddingVertical: 12 },
});
