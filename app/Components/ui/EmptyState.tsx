import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@Constants/theme';

import { AppText } from './AppText';

interface Props {
  picture?: ReactNode;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, hint, children }: Props) {
  return (
    <View style={styles.empty}>
      {picture}
      <AppText role="heading" size="title" strong centred>
        {title}
      </AppText>
      <AppText size="small" tone="muted" centred style={styles.hint}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP, padding: 20 },
  hint: { marginBottom: GAP },
});
