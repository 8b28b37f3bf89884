import { memo, useState } from 'react';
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

import { MonthSheet } from './MonthSheet';

const SPANS = ['month', 'week'] as const;

interface Props {
  day: Day;
  span: Span;
  onTurn: (steps: number, span?: Span) => void;
  onToday: () => void;
}

const Arrows = memo(function Arrows({ span, onTurn }: Pick<Props, 'span' | 'onTurn'>) {
  return (
    <>
      <IconButton icon="chevron-back" label={`Previous ${span}`} onPress={() => onTurn(-1)} />
      <IconButton icon="chevron-forward" label={`Next ${span}`} onPress={() => onTurn(1)} />
    </>
  );
});

const ViewControls = memo(function ViewControls({
  span,
  onToday,
}: Pick<Props, 'span' | 'onToday'>) {
  const accent = useTints();
  return (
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
        <Chip label="Today" resting={accent} onPress={onToday} />
      </View>
    </View>
  );
});

export function CalendarHeading({ day, span, onTurn, onToday }: Props) {
  const formats = useFormats();
  const [isJumping, setJumping] = useState(false);
  const month = monthOf(day);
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
        <Arrows span={span} onTurn={onTurn} />
      </View>
      <ViewControls span={span} onToday={onToday} />
      {isJumping && (
        <MonthSheet
          month={month}
          onClose={() => setJumping(false)}
          onChoose={(chosen) => onTurn(chosen - month, 'month')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ month: { flex: 1, justifyContent: 'flex-start' } });
