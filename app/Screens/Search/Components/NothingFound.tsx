import { Button } from '@Components/ui/Button';
import { EmptyState } from '@Components/ui/EmptyState';
import { Icon } from '@Components/ui/Icon';
import { counted } from '@Utils/text';

import type { Filter } from './FilterTabs';

interface Props {
  query: string;
  filter: Filter;
  /** How many the other tabs have. */
  elsewhere: number;
  onShowAll: () => void;
}

export function NothingFound({ query, filter, elsewhere, onShowAll }: Props) {
  if (elsewhere > 0) {
    return (
      <EmptyState
        title={`Nothing ${filter}`}
        hint={`The other tabs have ${counted(elsewhere, 'task')}.`}
      >
        <Button label="Show all" kind="plain" onPress={onShowAll} />
      </EmptyState>
    );
  }
  const isTyped = query.trim() !== '';
  return (
    <EmptyState
      picture={<Icon name="search" size={56} tone="accentText" />}
      title={isTyped ? 'Nothing found' : 'No tasks yet'}
      hint={
        isTyped
          ? 'Try fewer words, or a word from the notes.'
          : 'Every task that you add can be found here.'
      }
    />
  );
}
