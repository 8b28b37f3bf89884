import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColourFilterButton } from '@Components/Colours/ColourFilter';
import { SearchButton } from '@Components/Search/SearchButton';
import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { Chip } from '@Components/ui/Chip';
import { Icon } from '@Components/ui/Icon';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { Segments } from '@Components/ui/Segments';
import { useFormats, useTints } from '@Hooks/useTheme';
import type { Span } from '@Planner/queries/calendar';
import { monthOf } from '@Planner/time';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';
import { capitalised } from '@Utils/text';

import { selectDay, turnPage } from '../days';
import { MonthSheet } from './MonthSheet';

const SPANS = ['month', 'week'] as const;

interface Props {
  day: Day;
  span: Span;
  /** Called when the heading has put other days on show. */
  onMoved: () => void;
}

export function CalendarHeading({ day, span, onMoved }: Props) {
  const formats = useFormats();
  const accent = useTints();
  const [isJumping, setJumping] = useState(false);
  const month = monthOf(day);
  const moving = (move: () => void) => () => {
    move();
    onMoved();
  };
  return (
    <View style={layout.gutters}>
      <View style={layout.tight}>
        <AppPressable
          aria-label={`${formats.month(month)}, jump to a month`}
          onPress={() => setJumping(true)}
          style={[layout.row, styles.month]}
        >
          <AppText
            size="display"
            maxScale={1.3}
            aria-live="polite"
            accessibilityLiveRegion="polite"
          >
            {formats.month(month)}
          </AppText>
          <Icon name="chevron-down" size={18} tone="muted" />
        </AppPressable>
        <IconButton
          icon="chevron-back"
          label={`Previous ${span}`}
          onPress={moving(() => turnPage(span, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={`Next ${span}`}
          onPress={moving(() => turnPage(span, 1))}
        />
      </View>
      <View style={layout.spread}>
        <Segments
          name="View"
          options={SPANS}
          labelOf={capitalised}
          value={span}
          onChange={(calendarSpan) => useView.setState({ calendarSpan })}
        />
        <View style={layout.tight}>
          <SearchButton />
          <ColourFilterButton />
          <Chip label="Today" resting={accent} onPress={moving(() => selectDay(null))} />
        </View>
      </View>
      {isJumping && (
        <MonthSheet
          month={month}
          onClose={() => setJumping(false)}
          onChoose={(chosen) => moving(() => turnPage('month', chosen - month))()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ month: { flex: 1, justifyContent: 'flex-start' } });
