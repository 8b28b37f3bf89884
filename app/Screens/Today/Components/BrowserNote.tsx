import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@Components/ui/AppText';

export function BrowserNote() {
  if (Platform.OS !== 'web') return null;
  return (
    <AppText size="caption" tone="muted" style={styles.note}>
      In a browser, alarms ring only while this page is open.
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: 4 } });
