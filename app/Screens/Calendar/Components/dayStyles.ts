// These are for the Plain components, so they spell out what CSS needs.
import type { TextStyle, ViewStyle } from 'react-native';

import { textStyle } from '@Components/ui/AppText';
import { PILL, type Theme, TOUCH } from '@Constants/theme';
import { memoize } from '@Utils/memoize';

export const DATE_SCALE = 1.3;
const DONE_MARK = '✓';

export const dotKey = (colour: string, isDone: boolean): string =>
  isDone ? colour + DONE_MARK : colour;

export const dotStyle = memoize((key: string): ViewStyle => ({
  width: 6,
  height: 6,
  borderRadius: 3,
  backgroundColor: key.replace(DONE_MARK, ''),
  opacity: key.endsWith(DONE_MARK) ? 0.4 : 1,
}));

export type DayStyles = ReturnType<typeof dayStyles>;

export function dayStyles(theme: Theme, isRoomy: boolean) {
  const date = (color: string, strong = true): TextStyle => ({
    ...textStyle('body', strong, DATE_SCALE),
    boxSizing: 'border-box',
    minWidth: 32,
    padding: 3,
    textAlign: 'center',
    borderWidth: 2,
    borderStyle: 'solid',
    borderRadius: PILL,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
    color,
  });
  const cell: ViewStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: isRoomy ? TOUCH + 6 : TOUCH,
    alignItems: 'center',
    justifyContent: 'flex-start',
  };
  const dots: ViewStyle = {
    display: 'flex',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 2,
    minHeight: 15,
    width: '100%',
    marginTop: -2,
  };
  return {
    cell,
    inside: date(theme.text),
    outside: date(theme.muted, false),
    today: { ...date(theme.accentText), borderColor: theme.accentText },
    selected: { ...date(theme.white), borderColor: theme.accent, backgroundColor: theme.accent },
    dots,
    more: { ...textStyle('caption', false, 1), color: theme.muted },
  };
}
