import { ChoiceRow } from '@Components/Pickers/ChoiceRow';
import type { EditScope } from '@Planner/editing/taskCommands';

const SCOPES = ['occurrence', 'future'] as const;
const LABELS = { occurrence: 'This occurrence', future: 'All future occurrences' };

interface Props {
  scope: EditScope;
  colour: string;
  onChange: (scope: EditScope) => void;
}

export function ScopeChoice({ scope, colour, onChange }: Props) {
  const choices = SCOPES.map((each) => ({
    label: LABELS[each],
    selected: each === scope,
    onPress: () => onChange(each),
  }));
  return <ChoiceRow name="What to change" colour={colour} choices={choices} />;
}
