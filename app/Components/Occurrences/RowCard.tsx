import { memo, type ReactNode, type RefObject } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useTheme } from '@Hooks/useTheme';

import { AppPressable } from '../ui/AppPressable';
import { Icon } from '../ui/Icon';
import { type Row, rowKey } from './listItems';
import { rowStyles } from './rowStyles';

/** What the list does for its rows. It stays the same object, so that rows are not drawn again. */
export type RowActions = Record<
  'touch' | 'open' | 'toggle' | 'later' | 'remove',
  (row: Row) => void
>;

/** Plain values, so that a card that looks the same on another day is not drawn again. */
interface Props {
  /** Read only when the card is touched. */
  row: RefObject<Row>;
  actions: RowActions;
  title: string;
  time: string;
  status: string;
  remark: string | undefined;
  label: string;
  colour: string;
  done: boolean;
  repeats: boolean;
  hasEarlyAlert: boolean;
  isInset?: boolean;
  isHidden?: boolean;
  isCopy?: boolean;
  beforeTick: ReactNode;
  underneath: ReactNode;
}

const variants = StyleSheet.create({ inset: { marginLeft: 16 }, hidden: { opacity: 0 } });
const DELETE = { name: 'delete', label: 'Delete' };
const ACTIONS = { open: [{ name: 'later', label: 'Later' }, DELETE], done: [DELETE] };

/** Lists mount many at once, so it has few views and no gesture or animation. */
export const RowCard = memo(function RowCard(props: Props) {
  const { row, actions, title, time, status, remark, label, done, repeats, hasEarlyAlert } = props;
  const { isInset, isHidden, isCopy } = props;
  const { styles, iconColour } = rowStyles(props.colour, done, useTheme());
  return (
    <View
      testID={isCopy ? undefined : 'occurrence-row'}
      style={[styles.card, isInset && variants.inset, isHidden && variants.hidden]}
      onStartShouldSetResponderCapture={() => {
        actions.touch(row.current);
        return false;
      }}
    >
      <AppPressable
        aria-label={label}
        accessibilityActions={done ? ACTIONS.done : ACTIONS.open}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'later'
            ? actions.later(row.current)
            : actions.remove(row.current)
        }
        identity={() => rowKey(row.current)}
        onPress={() => actions.open(row.current)}
        onLongPress={done ? undefined : () => actions.later(row.current)}
        style={styles.body}
      >
        <View testID="dot" style={styles.dot} />
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text style={styles.detail}>
          {`${time}  `}
          {repeats && <Icon name="repeat" size={14} colour={iconColour} />}
          {hasEarlyAlert && <Icon name="notifications-outline" size={14} colour={iconColour} />}
          {`${repeats || hasEarlyAlert ? '  ' : ''}|  ${status}`}
        </Text>
        {remark ? (
          <Text numberOfLines={1} style={styles.remark}>
            {remark}
          </Text>
        ) : null}
      </AppPressable>
      {props.beforeTick}
      <AppPressable
        role="checkbox"
        aria-checked={done}
        aria-label={`${title}, ${time}`}
        // A ticked overdue row is on its way out, and a double tap must not bring it back.
        identity={() =>
          `${rowKey(row.current)} ${row.current.isOverdueRow && done ? 'leaving' : 'tick'}`
        }
        onPress={() => actions.toggle(row.current)}
        style={styles.tick}
      >
        <View style={styles.box}>
          {done && <Icon name="checkmark" size={20} tone="background" />}
        </View>
      </AppPressable>
      {props.underneath}
    </View>
  );
});
