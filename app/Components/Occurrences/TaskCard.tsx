import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colourName } from '@Constants/swatches';
import { RADIUS } from '@Constants/theme';
import { useTheme, useTints } from '@Hooks/useTheme';
import type { Repeat } from '@Types/recurrence';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Dot';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { SwipeToDelete } from './SwipeToDelete';

/** Plain values only, so that a card is drawn again only when it would look different. */
interface Props {
  title: string;
  colour: string;
  repeat: Repeat;
  time: string;
  status: string;
  isDone: boolean;
  /** How many more of its series are overdue. */
  earlier: number;
  actions: Record<'open' | 'toggle' | 'remove' | 'skipEarlier', () => void>;
}

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const TaskCard = memo(function TaskCard(props: Props) {
  const { title, colour, repeat, time, status, isDone, earlier, actions } = props;
  const theme = useTheme();
  const tints = useTints(colour);
  const detail = isDone ? theme.muted : tints.text;
  const skip = earlier === 1 ? 'Skip it' : 'Skip them';
  const repeats = repeat === 'none' ? '' : `, repeats ${repeat}`;

  return (
    <SwipeToDelete onDelete={actions.remove}>
      <View
        testID="occurrence-row"
        style={[styles.card, { backgroundColor: isDone ? theme.card : tints.card }]}
      >
        <View style={layout.tight}>
          <AppPressable
            aria-label={`${title}, ${time}, ${status}${repeats}, ${colourName(colour)}`}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={actions.remove}
            onPress={actions.open}
            style={styles.body}
          >
            <Dot colour={tints.text} size={12} />
            <View style={styles.lines}>
              <AppText
                numberOfLines={2}
                tone={isDone ? 'muted' : 'text'}
                style={isDone && styles.struck}
              >
                {title}
              </AppText>
              <View style={layout.wrap}>
                <AppText size="small" colour={detail}>
                  {time}
                </AppText>
                {repeat !== 'none' && <Icon name="repeat" size={15} colour={detail} />}
                <View style={[styles.divider, { backgroundColor: detail }]} />
                <AppText size="small" colour={detail}>
                  {status}
                </AppText>
              </View>
            </View>
          </AppPressable>
          <AppPressable
            role="checkbox"
            aria-checked={isDone}
            aria-label={`${title}, ${time}`}
            onPress={actions.toggle}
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
          </AppPressable>
        </View>
        {earlier > 0 && (
          <AppPressable
            aria-label={`+${earlier} earlier, ${skip}: ${title}`}
            onPress={actions.skipEarlier}
            style={[styles.earlier, { borderColor: theme.background }]}
          >
            <AppText size="small">+{earlier} earlier</AppText>
            <AppText size="small" strong colour={tints.text}>
              {skip}
            </AppText>
          </AppPressable>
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
