import { memo } from 'react';
import { Platform, View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { Dot } from '@Components/ui/Dot';
import { PILL } from '@Constants/theme';
import { themedStyles, useFormats, useTheme } from '@Hooks/useTheme';
import { isDone, type Occurrence } from '@Planner/occurrences';
import { dayOfMonth } from '@Planner/time';
import { dayText } from '@Planner/time/text';
import type { Day } from '@Types/time';
import { counted } from '@Utils/text';
import { tintsOf } from '@Utils/tints';

import { selectDay } from '../days';

const DOT_LIMIT = 3;
const DONE_MARK = '✓';

/** Plain values, so that a cell is drawn again only when it would look different. */
export function marksOf(due: Occurrence[]) {
  const dots = due
    .slice(0, DOT_LIMIT)
    .map((each) => each.task.colour + (isDone(each) ? DONE_MARK : ''))
    .join(' ');
  return { dots, count: due.length, doneCount: due.filter(isDone).length };
}

const Marks = memo(function Marks({ dots, more }: { dots: string; more: number }) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dots}>
      {dots !== '' &&
        dots
          .split(' ')
          .map((dot, index) => (
            <Dot
              key={index}
              size={6}
              colour={tintsOf(dot.replace(DONE_MARK, ''), theme).dot}
              dimmed={dot.endsWith(DONE_MARK)}
            />
          ))}
      {more > 0 && (
        <AppText size="caption" tone="muted" maxScale={1} numberOfLines={1} style={styles.more}>
          +{more}
        </AppText>
      )}
    </View>
  );
});

interface Props extends ReturnType<typeof marksOf> {
  day: Day;
  isToday: boolean;
  isSelected: boolean;
  isOutside: boolean;
}

export const DayCell = memo(function DayCell(props: Props) {
  const { day, dots, count, doneCount, isToday, isSelected, isOutside } = props;
  const styles = useStyles();
  const formats = useFormats();
  const spoken = [
    `${formats.weekday(day)} ${formats.longDate(day)}`,
    count > 0 ? counted(count, 'task') : 'no tasks',
    doneCount > 0 && `${doneCount} done`,
  ]
    .filter(Boolean)
    .join(', ');
  // On the web a button's own label must contain its text, and "+2" is not worth speaking.
  const speaksByContent = Platform.OS === 'web' && count > DOT_LIMIT;
  return (
    <AppPressable
      testID={`day-${dayText(day)}`}
      aria-label={speaksByContent ? undefined : spoken}
      aria-current={isToday ? 'date' : undefined}
      selected={isSelected}
      onPress={() => selectDay(day)}
      style={styles.cell}
    >
      <View
        {...(speaksByContent ? { role: 'img', 'aria-label': spoken } : { 'aria-hidden': true })}
        style={[styles.date, isToday && styles.today, isSelected && styles.selected]}
      >
        <AppText
          strong={!isOutside}
          maxScale={1.4}
          tone={isSelected ? 'white' : isToday ? 'accentText' : isOutside ? 'muted' : 'text'}
        >
          {dayOfMonth(day)}
        </AppText>
      </View>
      <Marks dots={dots} more={Math.max(count - DOT_LIMIT, 0)} />
    </AppPressable>
  );
});

const useStyles = themedStyles((theme) => ({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-start', paddingTop: 2 },
  date: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: PILL,
    borderColor: theme.background,
  },
  today: { borderColor: theme.accentText },
  selected: { backgroundColor: theme.accent },
  dots: {
    minHeight: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 2,
    maxWidth: '100%',
  },
  more: { flexShrink: 0 },
}));
