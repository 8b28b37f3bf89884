import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Chip';
import { layout } from '@Components/layout';
import { attempt } from '@Components/Toasts/toast';
import { Words } from '@Components/Words';
import { RADIUS } from '@Constants/theme';
import { useBook } from '@Hooks/useBook';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme, useTints } from '@Hooks/useTheme';
import type { Book } from '@Planner/Book';
import { findOccurrence, isPastDue, type Occurrence, refOf, statusOf } from '@Planner/occurrences';
import { statusWords } from '@Planner/wording';
import { planner } from '@Stores/planner';
import { capitalised } from '@Utils/text';

/** Where the occurrence stands, with Done and Snooze at hand. */
export function AnswerBar({ edited, onAnswered }: { edited: Occurrence; onAnswered: () => void }) {
  const theme = useTheme();
  const formats = useFormats();
  const tints = useTints(edited.task.colour);
  const now = usePlanner((state) => state.now);
  const snoozeMinutes = usePlanner((state) => state.settings.snoozeMinutes);
  const occurrence = useBook(
    useCallback((book: Book) => findOccurrence(book, refOf(edited)) ?? edited, [edited]),
  );
  const status = statusOf(occurrence, now);
  const plain = { card: theme.background, text: theme.text };
  const answer = (command: 'markDone' | 'markOpen' | 'snooze') => {
    if (attempt(() => planner()[command](refOf(occurrence)))) onAnswered();
  };

  return (
    <View style={[layout.spread, styles.bar, { backgroundColor: tints.card }]}>
      <Words size="small" colour={tints.text}>
        {capitalised(statusWords(occurrence, now, formats))}
      </Words>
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
