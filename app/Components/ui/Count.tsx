import { StyleSheet, View } from 'react-native';

import type { ThemeColour } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';

import { AppText } from './AppText';
import { Dot } from './Dot';

interface Props {
  value: number;
  label: string;
  tone: ThemeColour;
  hollow?: boolean;
  testID?: string;
}

/** "● 3 to do" */
export function Count({ value, label, tone, hollow, testID }: Props) {
  const theme = useTheme();
  return (
    <View style={styles.count}>
      <Dot colour={theme[tone]} hollow={hollow} />
      <AppText size="small">
        <AppText size="small" testID={testID}>
          {value}
        </AppText>{' '}
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
