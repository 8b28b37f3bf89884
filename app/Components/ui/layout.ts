import { StyleSheet } from 'react-native';

import { GAP, GUTTER } from '@Constants/theme';

/** The arrangements that every screen uses. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  /** Two ends of a line, which wrap when large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  tight: { flexDirection: 'row', alignItems: 'center' },
  stack: { gap: 10 },
  gutters: { paddingHorizontal: GUTTER },
});
