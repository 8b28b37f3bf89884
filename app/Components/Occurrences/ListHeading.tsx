import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColour } from '@Constants/theme';

import { layout } from '../layout';
import { Words } from '../Words';

export interface Heading {
  heading: string;
  /** A heading with no count is a small one, inside a section. */
  count?: number;
  tone?: ThemeColour;
}

export const ListHeading = memo(function ListHeading({ heading, count, tone }: Heading) {
  if (count === undefined) {
    return (
      <Words role="heading" aria-level={3} size="small" tone="muted" style={styles.small}>
        {heading}
      </Words>
    );
  }
  return (
    <View style={[layout.spread, styles.large]}>
      <Words role="heading" aria-level={2} size="title" maxScale={1.5} tone={tone}>
        {heading}
      </Words>
      <Words size="small" tone="muted">
        {count}
      </Words>
    </View>
  );
});

const styles = StyleSheet.create({
  large: { paddingTop: 6, paddingBottom: 8 },
  small: { paddingBottom: 6 },
});
