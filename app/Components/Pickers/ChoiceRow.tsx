import { StyleSheet, View } from 'react-native';

import { PILL } from '@Constants/theme';
import { useTheme, useTints } from '@Hooks/useTheme';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

export interface Choice {
  label: string;
  /** Left out for a choice that acts once and never lights up. */
  selected?: boolean;
  onPress: () => void;
}

interface Props {
  name: string;
  colour?: string;
  choices: Choice[];
  /** Sets them out in a grid, for more than fit on one line. */
  columns?: number;
}

/** Chips that share the row's width, so that five fit on a small phone. */
export function ChoiceRow({ name, colour, choices, columns }: Props) {
  const cell = columns ? { minWidth: `${Math.floor(90 / columns)}%` as const } : null;
  const theme = useTheme();
  const tints = useTints(colour);
  return (
    <View role="group" aria-label={name} style={styles.row}>
      {choices.map(({ label, selected, onPress }) => (
        <AppPressable
          key={label}
          selected={selected}
          onPress={onPress}
          style={[styles.target, cell]}
        >
          <View style={[styles.pill, { backgroundColor: selected ? tints.fill : theme.card }]}>
            <AppText size="small" centred colour={selected ? tints.onFill : theme.text}>
              {label}
            </AppText>
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { flexGrow: 1, maxWidth: '100%', paddingVertical: 4 },
  pill: { minHeight: 38, justifyContent: 'center', paddingHorizontal: 6, borderRadius: PILL },
});
