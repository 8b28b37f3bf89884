import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@Constants/theme';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import type { DoneFold, Heading } from './listItems';

export const ListHeading = memo(function ListHeading(props: Heading) {
  const { heading, count, note, tone, action } = props;
  if (count === undefined && note === undefined) {
    return (
      <AppText role="heading" aria-level={3} size="small" tone="muted" style={styles.small}>
        {heading}
      </AppText>
    );
  }
  return (
    <View style={[layout.spread, !action && styles.large]}>
      <AppText role="heading" aria-level={2} size="title" maxScale={1.5} tone={tone}>
        {heading}
      </AppText>
      <AppText size="small" tone="muted" style={action && styles.besideHeading}>
        {note ?? count}
      </AppText>
      {action && (
        <AppPressable onPress={action.onPress}>
          <AppText size="small" strong tone="accentText">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
});

export const DoneFoldLine = memo(function DoneFoldLine(props: DoneFold) {
  const { section, count, isOpen, onToggle } = props;
  return (
    <AppPressable
      testID="done-fold"
      aria-label={`${count} done, ${section}`}
      aria-expanded={isOpen}
      onPress={() => onToggle(section)}
      style={styles.fold}
    >
      <Icon name="checkmark-done" size={18} tone="success" />
      <AppText size="small" tone="muted">
        {count} done
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  large: { paddingTop: 6, paddingBottom: 8 },
  small: { paddingBottom: 6 },
  besideHeading: { flexGrow: 1 },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: GAP,
    marginTop: -6,
    paddingLeft: 13,
  },
});
