import { useStackNavigation } from '@Hooks/useStackNavigation';

import { IconButton } from '../ui/IconButton';

export function SearchButton() {
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="search"
      label="Search"
      tone="muted"
      onPress={() => navigation.navigate('Search')}
    />
  );
}
