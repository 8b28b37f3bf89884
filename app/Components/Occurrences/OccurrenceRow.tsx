import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { usePlanner } from '@Hooks/usePlanner';
import { useTheme } from '@Hooks/useTheme';
import { isAnyTime, isDone, statusOf, titleOf } from '@Planner/occurrences';
import { isRepeating, repeatOf } from '@Planner/recurrence';
import type { Formats } from '@Planner/text/formats';
import { statusWords } from '@Planner/text/wording';

import { AppPressable } from '../ui/AppPressable';
import { Icon } from '../ui/Icon';
import { type Row, rowKey } from './listItems';
import { ClearButton, EarlierBar } from './OverdueControls';
import { rowStyles } from './rowStyles';

/** What the list does for its rows. It stays the same object, so that rows are not drawn again. */
export type RowActions = Record<
  'touch' | 'open' | 'toggle' | 'later' | 'remove',
  (row: Row) => void
>;

interface Props {
  row: Row;
  time: string;
  colourName: string;
  formats: Formats;
  actions: RowActions;
  /** Its copy is following the finger. */
  isHidden?: boolean;
  isCopy?: boolean;
}

const variants = StyleSheet.create({ inset: { marginLeft: 16 }, hidden: { opacity: 0 } });
const DELETE = { name: 'delete', label: 'Delete' };
const ACTIONS = { open: [{ name: 'later', label: 'Later' }, DELETE], done: [DELETE] };

/** A task's card. Lists mount many at once, so it has few views and no gesture or animation. */
function Card(props: Props) {
  const { time, colourName, formats, actions, isHidden, isCopy } = props;
  const { task, occurrenceAt, isOverdueRow, earlier } = props.row;
  // Read here, so that a tick can draw this row again without the list.
  const state = usePlanner(({ taskIndex }) => taskIndex.get(task.id)?.stateAt(occurrenceAt));
  const row = { ...props.row, state };
  const status = usePlanner(({ now }) => statusWords(row, now, formats));
  const canClear = usePlanner(({ now }) => isOverdueRow && statusOf(row, now) === 'missed');
  const done = isDone(row);
  const { styles, iconColour } = rowStyles(task.colour, done, useTheme());

  const title = titleOf(row);
  const remark = row.remark ?? task.notes?.trim().replace(/\s+/g, ' ');
  const hasEarlyAlert = task.earlyAlerts.length > 0 && !isAnyTime(row);
  const label = [
    title,
    time,
    status,
    remark,
    isRepeating(task) && `repeats ${repeatOf(task)}`,
    hasEarlyAlert && 'has an early alert',
    colourName,
  ];

  return (
    <View
      testID={isCopy ? undefined : 'occurrence-row'}
      style={[styles.card, row.isEarlier && variants.inset, isHidden && variants.hidden]}
      onStartShouldSetResponderCapture={() => {
        actions.touch(row);
        return false;
      }}
    >
      <AppPressable
        aria-label={label.filter(Boolean).join(', ')}
        accessibilityActions={done ? ACTIONS.done : ACTIONS.open}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'later' ? actions.later(row) : actions.remove(row)
        }
        identity={rowKey(row)}
        onPress={() => actions.open(row)}
        onLongPress={done ? undefined : () => actions.later(row)}
        style={styles.body}
      >
        <View testID="dot" style={styles.dot} />
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text style={styles.detail}>
          {`${time}  `}
          {isRepeating(task) && <Icon name="repeat" size={14} colour={iconColour} />}
          {hasEarlyAlert && <Icon name="notifications-outline" size={14} colour={iconColour} />}
          {`${isRepeating(task) || hasEarlyAlert ? '  ' : ''}|  ${status}`}
        </Text>
        {remark ? (
          <Text numberOfLines={1} style={styles.remark}>
            {remark}
          </Text>
        ) : null}
      </AppPressable>
      {canClear && <ClearButton row={row} />}
      <AppPressable
        role="checkbox"
        aria-checked={done}
        aria-label={`${title}, ${time}`}
        // A ticked overdue row is on its way out, and a double tap must not bring it back.
        identity={`${rowKey(row)} ${isOverdueRow && done ? 'leaving' : 'tick'}`}
        onPress={() => actions.toggle(row)}
        style={styles.tick}
      >
        <View style={styles.box}>
          {done && <Icon name="checkmark" size={20} tone="background" />}
        </View>
      </AppPressable>
      {earlier && <EarlierBar row={row} {...earlier} />}
    </View>
  );
}

// Queries make new row objects at each change, around the same stored records.
export const OccurrenceRow = memo(Card, isEqual);
