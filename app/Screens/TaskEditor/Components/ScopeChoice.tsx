import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Segments } from '@Components/ui/Segments';
import type { EditScope } from '@Planner/editing/taskCommands';

const SCOPES = ['occurrence', 'future'] as const;
const LABELS = { occurrence: 'This occurrence', future: 'All future occurrences' };
const REASONS = {
  occurrence: 'Only its title, date and time can change. The rest belongs to the series.',
  future: 'Changes apply from this one on. Earlier ones stay as they were.',
};

interface Props {
  scope: EditScope;
  colour: string;
  onChange: (scope: EditScope) => void;
}

export function ScopeChoice({ scope, colour, onChange }: Props) {
  return (
    <View style={styles.choice}>
      <Segments
        name="What to change"
        options={SCOPES}
        labelOf={(each) => LABELS[each]}
        value={scope}
        colour={colour}
        onChange={onChange}
      />
      <AppText size="small" tone="muted">
        {REASONS[scope]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: 6 } });
