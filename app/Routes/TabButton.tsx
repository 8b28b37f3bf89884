import { View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { themedStyles } from '@Hooks/useTheme';
import type { TabName } from '@Types/routes';

export const BAR_HEIGHT = 64;

const ICONS = {
  Today: { selected: 'today', idle: 'today-outline' },
  Calendar: { selected: 'calendar', idle: 'calendar-outline' },
  Analytics: { selected: 'stats-chart', idle: 'stats-chart-outline' },
  Settings: { selected: 'settings', idle: 'settings-outline' },
} as const;

interface Props {
  name: TabName;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ name, selected, onPress }: Props) {
  const styles = useStyles();
  const tone = selected ? 'white' : 'tabIdle';
  return (
    <AppPressable
      testID={`tab-${name.toLowerCase()}`}
      aria-label={name}
      selected={selected}
      onPress={onPress}
      style={[layout.centre, styles.tab]}
    >
      {selected && <View style={styles.marker} />}
      <Icon name={ICONS[name][selected ? 'selected' : 'idle']} tone={tone} />
      <AppText size="caption" tone={tone} strong={selected} maxScale={1.1} numberOfLines={1}>
        {name}
      </AppText>
    </AppPressable>
  );
}

const useStyles = themedStyles((theme) => ({
  tab: { height: BAR_HEIGHT },
  marker: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    // White would vanish into the light theme's page.
    backgroundColor: theme.name === 'dark' ? theme.white : theme.accent,
  },
}));
