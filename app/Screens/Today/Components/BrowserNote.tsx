import { Platform, StyleSheet } from 'react-native';

import { Words } from '@Components/Words';

export function BrowserNote() {
  if (Platform.OS !== 'web') return null;
  return (
    <Words size="caption" tone="muted" style={styles.note}>
      In a browser, alarms ring only while this page is open.
    </Words>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: 4 } });
