import { StyleSheet } from 'react-native';

import { RADIUS, type Theme } from '@Constants/theme';
import { tintsOf } from '@Utils/tints';

import { textStyle } from '../ui/AppText';

export const ROW_GAP = 10;
/** Where a row's text starts, after its dot. */
export const ROW_INSET = 39;
const DOT = 12;

function build(colour: string, isDone: boolean, theme: Theme) {
  const tints = tintsOf(colour, theme);
  const iconColour = isDone ? theme.muted : tints.text;
  const styles = StyleSheet.create({
    // Only an open task is filled, so that a grey one cannot be taken for a finished one.
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginBottom: ROW_GAP,
      borderRadius: RADIUS,
      borderWidth: 1,
      borderColor: isDone ? theme.line : tints.card,
      backgroundColor: isDone ? theme.background : tints.card,
    },
    body: { flex: 1, minHeight: 64, gap: 3, paddingLeft: ROW_INSET, paddingVertical: 9 },
    dot: {
      position: 'absolute',
      left: 15,
      width: DOT,
      height: DOT,
      borderRadius: DOT / 2,
      backgroundColor: tints.text,
    },
    title: {
      ...textStyle('body'),
      color: isDone ? theme.muted : theme.text,
      textAlign: 'left',
      textDecorationLine: isDone ? 'line-through' : 'none',
    },
    detail: { ...textStyle('small'), color: iconColour, textAlign: 'left' },
    remark: { ...textStyle('small'), color: isDone ? theme.muted : theme.text, textAlign: 'left' },
    tick: { width: 57, alignItems: 'center' },
    box: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: 8,
      borderColor: tints.text,
      backgroundColor: isDone ? tints.text : undefined,
    },
  });
  return { styles, iconColour };
}

const built = new Map<string, ReturnType<typeof build>>();

/** Every style of a row, built once for each colour, since rows are mounted by the dozen. */
export function rowStyles(colour: string, isDone: boolean, theme: Theme) {
  const key = `${colour} ${isDone} ${theme.name}`;
  const variant = built.get(key) ?? build(colour, isDone, theme);
  built.set(key, variant);
  return variant;
}
