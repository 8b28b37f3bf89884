import { memo } from 'react';
import { Platform } from 'react-native';

import { PlainButton, PlainText, PlainView } from '@Components/ui/Plain';
import { dayOfMonth } from '@Planner/time';
import { dayText } from '@Planner/time/text';
import type { Day } from '@Types/time';

import { DATE_SCALE, type DayStyles, dotStyle } from './dayStyles';

/** Plain values and no hooks: a page has up to 42 cells, each drawn again only when it changes. */
interface Props {
  day: Day;
  spoken: string;
  /** Each one's `dotKey`, with spaces between. */
  dots: string;
  more: number;
  isToday: boolean;
  isSelected: boolean;
  isOutside: boolean;
  styles: DayStyles;
  onSelect: (day: Day) => void;
}

export const DayCell = memo(function DayCell(props: Props) {
  const { day, spoken, dots, more, isToday, isSelected, isOutside, styles, onSelect } = props;
  const plain = isOutside ? styles.outside : styles.inside;
  // On the web a button's own label must contain its text, and "+2" is not worth speaking.
  const speaksByContent = Platform.OS === 'web' && more > 0;
  return (
    <PlainButton
      testID={`day-${dayText(day)}`}
      aria-label={speaksByContent ? undefined : spoken}
      aria-current={isToday ? 'date' : undefined}
      selected={isSelected}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <PlainText
        {...(speaksByContent ? { role: 'img', 'aria-label': spoken } : { 'aria-hidden': true })}
        maxFontSizeMultiplier={DATE_SCALE}
        style={isSelected ? styles.selected : isToday ? styles.today : plain}
      >
        {dayOfMonth(day)}
      </PlainText>
      {dots !== '' && (
        <PlainView aria-hidden style={styles.dots}>
          {dots.split(' ').map((key, index) => (
            <PlainView key={index} testID="dot" style={dotStyle(key)} />
          ))}
          {more > 0 && (
            <PlainText maxFontSizeMultiplier={1} style={styles.more}>{`+${more}`}</PlainText>
          )}
        </PlainView>
      )}
    </PlainButton>
  );
});
