import { StyleSheet } from 'react-native';

import { RADIUS, type Theme } from '@Constants/theme';
import { tintsOf } from '@Utils/tints';

import { textStyle } from '../ui/AppText';

export const ROW_GAP = 10;
/** Where a row's text starts, after its dot. */
export const ROW_INSET = 39;
const DOT = 12;

const shapes = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: ROW_GAP,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  body: { flex: 1, minHeight: 64, gap: 3, paddingLeft: ROW_INSET, paddingVertical: 9 },
  dot: { position: 'absolute', left: 15, width: DOT, height: DOT, borderRadius: DOT / 2 },
  title: { ...textStyle('body'), textAlign: 'left' },
  struck: { textDecorationLine: 'line-through' },
  small: { ...textStyle('small'), textAlign: 'left' },
  tick: { width: 57, alignItems: 'center' },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
  },
});

/** Colours stay out of the style sheet: in a browser, each new rule restyles the whole page. */
export function rowStyles(colour: string, isDone: boolean, theme: Theme) {
  const tints = tintsOf(colour, theme);
  const iconColour = isDone ? theme.muted : tints.text;
  const text = { color: isDone ? theme.muted : theme.text };
  const styles = {
    // Only an open task is filled, so that a grey one cannot be taken for a finished one.
    card: [
      shapes.card,
      {
        borderColor: isDone ? theme.line : tints.card,
        backgroundColor: isDone ? theme.background : tints.card,
      },
    ],
    body: shapes.body,
    dot: [shapes.dot, { backgroundColor: tints.text }],
    title: [shapes.title, isDone && shapes.struck, text],
    detail: [shapes.small, { color: iconColour }],
    remark: [shapes.small, text],
    tick: shapes.tick,
    box: [shapes.box, { borderColor: tints.text }, isDone && { backgroundColor: tints.text }],
  };
  return { styles, iconColour };
}
