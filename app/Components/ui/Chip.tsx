import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILL } from '@Constants/theme';
import { useTheme, useTints } from '@Hooks/useTheme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

interface Props extends AppPressableProps {
  label: string;
  /** A task's colour, for when it is selected. */
  colour?: string;
  /** Its fill and text while it is not selected. */
  resting?: { card: string; text: string };
  after?: ReactNode;
}

/** A pill, drawn smaller than the area that takes the tap. */
export function Chip({ label, colour, resting, after, selected, ...rest }: Props) {
  const theme = useTheme();
  const tints = useTints(colour);
  const { card, text } = selected ? { card: tints.fill, text: tints.onFill } : (resting ?? theme);
  return (
    <AppPressable selected={selected} style={styles.target} {...rest}>
      <View style={[styles.pill, { backgroundColor: card }]}>
        <AppText size="small" strong={selected} colour={text}>
          {label}
        </AppText>
        {after}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 4 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: PILL,
  },
});
