import { StyleSheet } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { isLongerThan, visibleLength } from '@Utils/text';

const SHOWN_FROM = 0.8;

/** "92 / 100", once the limit is near. */
export function LengthCounter({ text, limit }: { text: string; limit: number }) {
  const trimmed = text.trim();
  if (!isLongerThan(trimmed, limit * SHOWN_FROM)) return null;
  const length = visibleLength(trimmed);
  return (
    <AppText size="caption" tone={length > limit ? 'danger' : 'muted'} style={styles.counter}>
      {length} / {limit}
    </AppText>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-end' } });
