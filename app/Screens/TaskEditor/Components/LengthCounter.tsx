import { StyleSheet } from 'react-native';

import { Words } from '@Components/Words';
import { isLongerThan, visibleLength } from '@Utils/text';

const SHOWN_FROM = 0.8;

/** "92 / 100", once the limit is near. */
export function LengthCounter({ text, limit }: { text: string; limit: number }) {
  const trimmed = text.trim();
  if (!isLongerThan(trimmed, limit * SHOWN_FROM)) return null;
  const length = visibleLength(trimmed);
  return (
    <Words size="caption" tone={length > limit ? 'danger' : 'muted'} style={styles.counter}>
      {length} / {limit}
    </Words>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-end' } });
