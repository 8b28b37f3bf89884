import { View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { Icon } from '@Components/ui/Icon';
import { PILL } from '@Constants/theme';
import { changeSettings } from '@Hooks/useSettings';
import { themedStyles, useTheme } from '@Hooks/useTheme';

export function ThemeSwitch() {
  const styles = useStyles();
  const isDark = useTheme().name === 'dark';
  return (
    <AppPressable
      role="switch"
      aria-label="Dark theme"
      aria-checked={isDark}
      onPress={() => changeSettings({ theme: isDark ? 'light' : 'dark' })}
    >
      <View style={styles.track}>
        <View style={[styles.side, isDark && styles.chosen]}>
          <Icon name="moon" size={16} />
        </View>
        <View style={[styles.side, !isDark && styles.chosen]}>
          <Icon name="sunny-outline" size={17} />
        </View>
      </View>
    </AppPressable>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: PILL, backgroundColor: theme.card },
  side: {
    width: 30,
    height: 27,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL,
  },
  chosen: { backgroundColor: theme.background },
}));
