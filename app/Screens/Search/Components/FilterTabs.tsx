import { memo } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@Components/ui/AppPressable';
import { AppText } from '@Components/ui/AppText';
import { RADIUS } from '@Constants/theme';
import { themedStyles } from '@Hooks/useTheme';
import { SEARCH_GROUPS, type SearchEntry, type SearchGroup } from '@Planner/queries/search';
import { capitalised } from '@Utils/text';

export type Filter = 'all' | SearchGroup;

const FILTERS = ['all', ...SEARCH_GROUPS] as const;

interface TabProps {
  filter: Filter;
  count: number;
  selected: boolean;
  onPress: (filter: Filter) => void;
}

const Tab = memo(function Tab({ filter, count, selected, onPress }: TabProps) {
  const styles = useStyles();
  return (
    <AppPressable
      selected={selected}
      onPress={() => onPress(filter)}
      style={[styles.tab, selected && styles.selected]}
    >
      <AppText size="small" tone={selected ? 'white' : 'muted'} centred maxScale={1.5}>
        {`${capitalised(filter)} `}
      </AppText>
      <AppText strong tone={selected ? 'white' : 'text'} centred maxScale={1.5}>
        {count}
      </AppText>
    </AppPressable>
  );
});

interface Props {
  found: SearchEntry[];
  value: Filter;
  onChange: (filter: Filter) => void;
}

export function FilterTabs({ found, value, onChange }: Props) {
  const styles = useStyles();
  const counts = { all: found.length, upcoming: 0, repeating: 0, finished: 0 };
  for (const { group } of found) counts[group] += 1;
  return (
    <View role="group" aria-label="Show" style={styles.track}>
      {FILTERS.map((filter) => (
        <Tab
          key={filter}
          filter={filter}
          count={counts[filter]}
          selected={filter === value}
          onPress={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: 12,
    padding: 4,
    borderRadius: RADIUS,
    backgroundColor: theme.card,
  },
  tab: { flexGrow: 1, minWidth: 64, padding: 4, borderRadius: RADIUS - 4 },
  selected: { backgroundColor: theme.accent },
}));
