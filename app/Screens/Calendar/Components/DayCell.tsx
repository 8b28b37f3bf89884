import { memo } from 'react';
import { Platform, Text, View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { textStyle } from '@Components/ui/AppText';
import { Dot } from '@Components/ui/Dot';
import { PILL } from '@Constants/theme';
import { themedStyles } from '@Hooks/useTheme';
import { dayOfMonth } from '@Planner/time';
import { dayText } from '@Planner/time/text';
import type { Day } from '@Types/time';

/** Follows the colour of a dot whose task is done. */
export const DONE_MARK = '✓';
const DATE_SCALE = 1.3;

/** Plain values and no hooks: a page has up to 42 cells, each drawn again only when it changes. */
interface Props {
  day: Day;
  spoken: string;
  /** Colours, with spaces between. */
  dots: string;
  more: number;
  isToday: boolean;
  isSelected: boolean;
  isOutside: boolean;
  styles: ReturnType<typeof useDayStyles>;
  onSelect: (day: Day) => void;
}

const Marks = memo(function Marks({ dots, more, styles }: Pick<Props, 'dots' | 'more' | 'styles'>) {
  return (
    <View aria-hidden style={styles.dots}>
      {dots.split(' ').map((dot, index) => (
        <Dot
          key={index}
          size={6}
          colour={dot.replace(DONE_MARK, '')}
          dimmed={dot.endsWith(DONE_MARK)}
        />
      ))}
      {more > 0 && (
        <Text allowFontScaling={false} style={styles.more}>
          {`+${more}`}
        </Text>
      )}
    </View>
  );
});

export const DayCell = memo(function DayCell(props: Props) {
  const { day, spoken, dots, more, isToday, isSelected, isOutside, styles, onSelect } = props;
  const plain = isOutside ? styles.outside : styles.inside;
  // On the web a button's own label must contain its text, and "+2" is not worth speaking.
  const speaksByContent = Platform.OS === 'web' && more > 0;
  return (
    <AppPressable
      testID={`day-${dayText(day)}`}
      aria-label={speaksByContent ? undefined : spoken}
      aria-current={isToday ? 'date' : undefined}
      selected={isSelected}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <Text
        {...(speaksByContent ? { role: 'img', 'aria-label': spoken } : { 'aria-hidden': true })}
        maxFontSizeMultiplier={DATE_SCALE}
        style={isSelected ? styles.selected : isToday ? styles.today : plain}
      >
        {dayOfMonth(day)}
      </Text>
      {dots !== '' && <Marks dots={dots} more={more} styles={styles} />}
    </AppPressable>
  );
});

export const useDayStyles = themedStyles((theme) => {
  const date = (color: string, strong = true) => ({
    ...textStyle('body', strong, DATE_SCALE),
    minWidth: 32,
    paddingVertical: 3.5,
    textAlign: 'center' as const,
    borderWidth: 1.5,
    borderRadius: PILL,
    borderColor: theme.background,
    color,
  });
  return {
    cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-start' },
    inside: date(theme.text),
    outside: date(theme.muted, false),
    today: { ...date(theme.accentText), borderColor: theme.accentText },
    selected: {
      ...date(theme.white),
      borderColor: theme.accent,
      backgroundColor: theme.accent,
      overflow: 'hidden',
    },
    dots: {
      minHeight: 15,
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'center',
      columnGap: 2,
    },
    more: { ...textStyle('caption', false, 1), color: theme.muted },
  };
});
