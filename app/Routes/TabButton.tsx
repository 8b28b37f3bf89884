import { Icon } from '@Components/Icon';
import { layout } from '@Components/layout';
import { Tap } from '@Components/Tap';
import { Words } from '@Components/Words';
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
    <Tap
      testID={`tab-${name.toLowerCase()}`}
      aria-label={name}
      selected={selected}
      onPress={() => navigation.navigate('Tabs', { screen: name })}
      style={layout.centre}
    >
      <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
      <Words size="caption" tone={tone} strong={selected} maxScale={1.1} numberOfLines={1}>
        {name}
      </Words>
    </Tap>
  );
}
