import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { Chip } from '@Components/ui/Chip';
import { layout } from '@Components/ui/layout';
import { RADIUS } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { useTaskQuery } from '@Hooks/useTaskQuery';
import { useFormats, useTheme, useTints } from '@Hooks/useTheme';
import { findOccurrence, isPastDue, type Occurrence, refOf, statusOf } from '@Planner/occurrences';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import { statusWords } from '@Planner/text/wording';
import { planner } from '@Stores/planner';
import { capitalised } from '@Utils/text';

/** Where the occurrence stands, with Done and Snooze at hand. */
export function AnswerBar({ edited, onAnswered }: { edited: Occurrence; onAnswered: () => void }) {
  const theme = useTheme();
  const formats = useFormats();
  const tints = useTints(edited.task.colour);
  const now = usePlanner((state) => state.now);
  const snoozeMinutes = usePlanner((state) => state.settings.snoozeMinutes);
  const occurrence = useTaskQuery(
    useCallback(
      (taskIndex: TaskIndex) => findOccurrence(taskIndex, refOf(edited)) ?? edited,
      [edited],
    ),
  );
  const status = statusOf(occurrence, now);
  const plain = { card: theme.background, text: theme.text };
  const answer = (command: 'markDone' | 'markOpen' | 'snooze') => {
    if (attempt(() => planner()[command](refOf(occurrence)))) onAnswered();
  };

  return (
    <View style={[layout.spread, styles.bar, { backgroundColor: tints.card }]}>
      <AppText size="small" colour={tints.text}>
        {capitalised(statusWords(occurrence, now, formats))}
      </AppText>
      <View style={[layout.wrap, styles.answers]}>
        {(isPastDue(status) || status === 'snoozed') && (
          <Chip
            label={`Snooze ${snoozeMinutes} min`}
            resting={plain}
            onPress={() => answer('snooze')}
          />
        )}
        {status === 'done' ? (
          <Chip label="Untick" resting={plain} onPress={() => answer('markOpen')} />
        ) : (
          <Chip
            label="Done"
            resting={{ card: tints.fill, text: tints.onFill }}
            onPress={() => answer('markDone')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 14, paddingRight: 8, paddingVertical: 3, borderRadius: RADIUS },
  answers: { flexShrink: 1 },
});
