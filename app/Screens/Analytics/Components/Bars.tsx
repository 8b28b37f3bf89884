import { Path } from 'react-native-svg';

import { useTheme } from '@Hooks/useTheme';
import type { Tally } from '@Planner/queries/analytics';

/** A miss is hollow, so that it does not depend on colour. */
const OUTLINE = 1.5;

interface Props {
  columns: (Tally & { middle: number; base: number })[];
  barWidth: number;
  /** The height of a count. */
  rise: (count: number) => number;
  /** Missed stands on done, not beside it. */
  stacks?: boolean;
  /** Path data for the lines behind. */
  lines: string[];
}

/** The outline of a bar with a rounded top. */
function barPath(x: number, base: number, width: number, height: number): string {
  const r = Math.min(width / 4, height);
  return `M${x} ${base}v${r - height}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - r}z`;
}

/** Done against missed, in three paths however many columns there are. */
export function Bars({ columns, barWidth, rise, stacks, lines }: Props) {
  const theme = useTheme();
  let doneBars = '';
  let missedBars = '';
  for (const { middle, base, done, missed } of columns) {
    const x = middle - barWidth / 2;
    const apart = !stacks && done > 0 && missed > 0 ? barWidth / 2 + 1 : 0;
    const below = stacks && done > 0 ? rise(done) + 1 : 0;
    if (done > 0) doneBars += barPath(x - apart, base, barWidth, rise(done));
    if (missed > 0) {
      const height = Math.max(rise(missed) - OUTLINE - Math.sign(below), 1);
      missedBars += barPath(
        x + apart + OUTLINE / 2,
        base - below - OUTLINE / 2,
        barWidth - OUTLINE,
        height,
      );
    }
  }
  return (
    <>
      <Path d={lines.join('')} stroke={theme.line} />
      <Path d={doneBars} fill={theme.accentText} />
      <Path d={missedBars} fill={theme.card} stroke={theme.danger} strokeWidth={OUTLINE} />
    </>
  );
}
