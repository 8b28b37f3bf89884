import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColour } from '@Constants/theme';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

export interface Heading {
  heading: string;
  /** A heading with no count is a small one, inside a section. */
  count?: number;
  tone?: ThemeColour;
}

export const ListHeading = memo(function ListHeading({ heading, count, tone }: Heading) {
  if (count === undefined) {
    return (
      <AppText role="heading" aria-level={3} size="small" tone="muted" style={styles.small}>
        {heading}
      </AppText>
    );
  }
  return (
    <View style={[layout.spread, styles.large]}>
      <AppText role="heading" aria-level={2} size="title" maxScale={1.5} tone={tone}>
        {heading}
      </AppText>
      <AppText size="small" tone="muted">
        {count}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  large: { paddingTop: 6, paddingBottom: 8 },
  small: { paddingBottom: 6 },
});
