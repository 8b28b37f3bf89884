import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Chip';
import { ColourFilterButton } from '@Components/ColourFilter';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { layout } from '@Components/layout';
import { Segments } from '@Components/Segments';
import { Tap } from '@Components/Tap';
import { Words } from '@Components/Words';
import { useFormats, useTints } from '@Hooks/useTheme';
import { dayAfterPaging, type Span } from '@Planner/calendar';
import { monthOf } from '@Planner/time';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';
import { capitalised } from '@Utils/text';

import { selectDay } from '../days';
import { MonthSheet } from './MonthSheet';

const SPANS = ['month', 'week'] as const;

interface Props {
  day: Day;
  span: Span;
  onTurn: (steps: number) => void;
}

export function CalendarHeading({ day, span, onTurn }: Props) {
  const formats = useFormats();
  const accent = useTints();
  const [isJumping, setJumping] = useState(false);
  const month = monthOf(day);
  return (
    <View style={layout.gutters}>
      <View style={layout.tight}>
        <Tap
          aria-label={`${formats.month(month)}, jump to a month`}
          onPress={() => setJumping(true)}
          style={[layout.row, styles.month]}
        >
          <Words size="display" maxScale={1.3} aria-live="polite" accessibilityLiveRegion="polite">
            {formats.month(month)}
          </Words>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Tap>
        <IconButton icon="chevron-back" label={`Previous ${span}`} onPress={() => onTurn(-1)} />
        <IconButton icon="chevron-forward" label={`Next ${span}`} onPress={() => onTurn(1)} />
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
          <ColourFilterButton />
          <Chip
            label="Today"
            resting={accent}
            onPress={() => useView.setState({ calendarDay: null })}
          />
        </View>
      </View>
      {isJumping && (
        <MonthSheet
          month={month}
          onClose={() => setJumping(false)}
          onChoose={(chosen) => selectDay(dayAfterPaging(day, 'month', chosen - month))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ month: { flex: 1, justifyContent: 'flex-start' } });
