import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colourName } from '@Constants/swatches';
import { RADIUS } from '@Constants/theme';
import { useTheme, useTints } from '@Hooks/useTheme';
import { isRepeating } from '@Planner/edits';
import { type Occurrence, occurrenceOf, refOf, titleOf } from '@Planner/occurrences';
import { planner } from '@Stores/planner';
import type { OccurrenceRef } from '@Types/records';

import { Dot } from '../Dot';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Tap } from '../Tap';
import { attempt } from '../Toasts/toast';
import { Words } from '../Words';
import { askToDelete, deleteNow } from './deleting';
import { SwipeToDelete } from './SwipeToDelete';

/** Records and plain values only, so that a row is drawn again only when it would look different. */
interface Props extends Omit<Occurrence, 'dueAt'> {
  time: string;
  status: string;
  /** How many more of its series are overdue. */
  earlier: number;
  onOpen: (ref: OccurrenceRef) => void;
}

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const OccurrenceRow = memo(function OccurrenceRow(props: Props) {
  const { task, occurrenceAt, state, time, status, earlier, onOpen } = props;
  const theme = useTheme();
  const tints = useTints(task.colour);
  const occurrence = useMemo(
    () => occurrenceOf(task, occurrenceAt, state),
    [task, occurrenceAt, state],
  );
  const remove = useCallback(
    () => (isRepeating(occurrence.task) ? askToDelete(occurrence) : deleteNow(occurrence)),
    [occurrence],
  );

  const ref = refOf(occurrence);
  const title = titleOf(occurrence);
  const isDone = state?.status === 'done';
  const detail = isDone ? theme.muted : tints.text;
  const skip = earlier === 1 ? 'Skip it' : 'Skip them';
  const repeat = isRepeating(task) ? `, repeats ${task.repeat}` : '';

  return (
    <SwipeToDelete onDelete={remove}>
      <View
        testID="occurrence-row"
        style={[styles.card, { backgroundColor: isDone ? theme.card : tints.card }]}
      >
        <View style={layout.tight}>
          <Tap
            aria-label={`${title}, ${time}, ${status}${repeat}, ${colourName(task.colour)}`}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={remove}
            onPress={() => onOpen(ref)}
            style={styles.body}
          >
            <Dot colour={tints.text} size={12} />
            <View style={styles.lines}>
              <Words
                numberOfLines={2}
                tone={isDone ? 'muted' : 'text'}
                style={isDone && styles.struck}
              >
                {title}
              </Words>
              <View style={layout.wrap}>
                <Words size="small" colour={detail}>
                  {time}
                </Words>
                {repeat !== '' && <Icon name="repeat" size={15} colour={detail} />}
                <View style={[styles.divider, { backgroundColor: detail }]} />
                <Words size="small" colour={detail}>
                  {status}
                </Words>
              </View>
            </View>
          </Tap>
          <Tap
            role="checkbox"
            aria-checked={isDone}
            aria-label={`${title}, ${time}`}
            onPress={() => attempt(() => planner()[isDone ? 'markOpen' : 'markDone'](ref))}
            style={styles.tick}
          >
            <View
              style={[
                styles.box,
                { borderColor: tints.text },
                isDone && { backgroundColor: tints.text },
              ]}
            >
              {isDone && <Icon name="checkmark" size={20} tone="background" />}
            </View>
          </Tap>
        </View>
        {earlier > 0 && (
          <Tap
            aria-label={`+${earlier} earlier, ${skip}: ${title}`}
            onPress={() => attempt(() => planner().skipEarlier(ref))}
            style={[styles.earlier, { borderColor: theme.background }]}
          >
            <Words size="small">+{earlier} earlier</Words>
            <Words size="small" strong colour={tints.text}>
              {skip}
            </Words>
          </Tap>
        )}
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS },
  body: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 3 },
  struck: { textDecorationLine: 'line-through' },
  divider: { width: 1, height: 14, marginHorizontal: 2 },
  tick: { width: 58, alignSelf: 'stretch', alignItems: 'center' },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
  },
  earlier: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 40,
    paddingRight: 16,
    borderTopWidth: 1,
  },
});
