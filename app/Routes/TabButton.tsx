import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import type { TabName } from '@Types/routes';

const ICONS = {
  Today: 'today',
  Calendar: 'calendar',
  Analytics: 'stats-chart',
  Settings: 'settings',
} as const;

export function TabButton({ name, selected }: { name: TabName; selected: boolean }) {
  const navigation = useStackNavigation();
  const tone = selected ? 'white' : 'tabIdle';
  return (
    <AppPressable
      testID={`tab-${name.toLowerCase()}`}
      aria-label={name}
      selected={selected}
      onPress={() => navigation.navigate('Tabs', { screen: name })}
      style={layout.centre}
    >
      <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
      <AppText size="caption" tone={tone} strong={selected} maxScale={1.1} numberOfLines={1}>
        {name}
      </AppText>
    </AppPressable>
  );
}
