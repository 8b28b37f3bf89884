import { StyleSheet, View } from 'react-native';

import { type OnAnswered, openLater } from '@Components/Occurrences/LaterSheet';
import { attempt } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { Chip } from '@Components/ui/Chip';
import { layout } from '@Components/ui/layout';
import { RADIUS } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme, useTints } from '@Hooks/useTheme';
import { type Occurrence, refOf, statusOf } from '@Planner/occurrences';
import { statusWords } from '@Planner/text/wording';
import { planner } from '@Stores/planner';
import { capitalised } from '@Utils/text';

interface Props {
  occurrence: Occurrence;
  /** It was marked as done, or opened again. */
  onTicked: () => void;
  onPostponed: OnAnswered;
}

/** Where the occurrence stands, with its answers at hand. */
export function AnswerBar({ occurrence, onTicked, onPostponed }: Props) {
  const theme = useTheme();
  const formats = useFormats();
  const tints = useTints(occurrence.task.colour);
  const now = usePlanner((state) => state.now);
  const status = statusOf(occurrence, now);
  const ref = refOf(occurrence);
  const plain = { card: theme.background, text: theme.text };
  const tick = (command: () => unknown) => attempt(command) && onTicked();

  return (
    <View style={[layout.spread, styles.bar, { backgroundColor: tints.card }]}>
      <AppText size="small" colour={tints.text}>
        {capitalised(statusWords(occurrence, now, formats))}
      </AppText>
      <View style={[layout.wrap, styles.answers]}>
        {status === 'done' || status === 'skipped' ? (
          <Chip
            label={status === 'done' ? 'Mark as not done' : 'Do not skip'}
            resting={plain}
            onPress={() => tick(() => planner().markOpen(ref))}
          />
        ) : (
          <>
            <Chip
              label="Later"
              resting={plain}
              onPress={() => openLater(occurrence, onPostponed)}
            />
            <Chip
              label="Mark as done"
              resting={{ card: tints.fill, text: tints.onFill }}
              onPress={() => tick(() => planner().markDone(ref, { undoable: true }))}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 14, paddingRight: 8, paddingVertical: 3, borderRadius: RADIUS },
  answers: { flexShrink: 1 },
});
