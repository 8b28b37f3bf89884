import {
  memo,
  type ReactElement,
  type Ref,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { type FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useFormats } from '@Hooks/useTheme';
import { isDone, isPastDue, refOf, statusOf } from '@Planner/occurrences';
import { dueWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import { planner } from '@Stores/planner';
import type { Day } from '@Types/time';
import { capitalised } from '@Utils/text';

import { useColourName } from '../Colours/useColourName';
import { attempt } from '../Toasts/toast';
import { layout } from '../ui/layout';
import { useContentPadding } from '../ui/Screen';
import { deleteRow } from './deleting';
import { openLater } from './LaterSheet';
import { DoneFoldLine, ListHeading } from './ListHeading';
import { isRow, type ListItem, newKeyExtractor, type Row, rowKey } from './listItems';
import { OccurrenceRow } from './OccurrenceRow';
import { ReorderingList } from './ReorderingList';
import type { RowActions } from './RowCard';
import { SlidingRow, useRowSwipe } from './RowSwipe';

export type { ListItem };

interface Props {
  items: readonly ListItem[];
  /** The days that the headings name. A row from any other day names its own. */
  firstDay: Day;
  lastDay?: Day;
  /** About how far down the screen the first item is. */
  top: number;
  header?: ReactElement;
  footer?: ReactElement | null;
  /** False where a sideways swipe means something else. A long press still opens Later. */
  swipes?: boolean;
  under?: 'tabs' | 'nothing';
  /** Called once a tick or an untick has been saved, with the row as it was. */
  onToggled?: (row: Row) => void;
  ref?: Ref<FlatList<ListItem>>;
  testID?: string;
}

/** The least that a row takes, with its margin. */
const ROW_HEIGHT = 76;
const SHORT_LIST = 20;

/** A late tick can take a row off its list, so it offers Undo. */
function toggle(row: Row): boolean {
  const undoable = isPastDue(statusOf(row, planner().store.getState().now));
  return attempt(() =>
    isDone(row) ? planner().markOpen(refOf(row)) : planner().markDone(refOf(row), { undoable }),
  );
}

/** The virtualised list of task cards that every screen shares. */
export const OccurrenceList = memo(function OccurrenceList(props: Props) {
  const { items, firstDay, lastDay = firstDay, top, header, footer, onToggled } = props;
  const navigation = useStackNavigation();
  const formats = useFormats();
  const nameOf = useColourName();
  const today = usePlanner((state) => state.now.day);
  const padding = useContentPadding(props.under ?? 'tabs');
  const { gesture, touch, offset, swiped } = useRowSwipe(props.swipes ?? true);
  const onScreen = Math.max(Math.ceil((useWindowDimensions().height - top) / ROW_HEIGHT), 2);

  // A new day draws the rows that are on the screen first. A long list keeps rows ready further
  // ahead only once it has been scrolled.
  const isNewDay = useDeferredValue(firstDay) !== firstDay;
  const [scrolledDay, setScrolledDay] = useState<Day | null>(null);
  const drawsAhead = scrolledDay === firstDay || items.length <= SHORT_LIST;

  // eslint-disable-next-line react-hooks/exhaustive-deps -- each day starts its keys afresh
  const keyOf = useMemo(() => newKeyExtractor(), [firstDay]);

  const actions = useMemo(
    (): RowActions => ({
      touch,
      open: (row) => navigation.navigate('TaskEditor', { ref: refOf(row) }),
      toggle: (row) => toggle(row) && onToggled?.(row),
      later: openLater,
      remove: deleteRow,
    }),
    [navigation, onToggled, touch],
  );

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if (!isRow(item)) {
        return 'heading' in item ? <ListHeading {...item} /> : <DoneFoldLine {...item} />;
      }
      const listedDay = Math.min(Math.max(dayOf(item.dueAt), firstDay), lastDay);
      const time = capitalised(dueWords(item, item.namesDay ? today : listedDay, today, formats));
      const card = { row: item, time, colourName: nameOf(item.task.colour), formats, actions };
      const isSwiped = swiped !== null && rowKey(swiped) === rowKey(item);
      return (
        <>
          <OccurrenceRow {...card} isHidden={isSwiped} />
          {isSwiped && (
            <SlidingRow offset={offset} canPostpone={!isDone(swiped)}>
              <OccurrenceRow {...card} isCopy />
            </SlidingRow>
          )}
        </>
      );
    },
    [firstDay, lastDay, today, formats, nameOf, actions, swiped, offset],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={layout.fill}
        onStartShouldSetResponderCapture={() => {
          touch(null);
          return false;
        }}
      >
        <ReorderingList
          ref={props.ref}
          testID={props.testID}
          data={isNewDay ? items.slice(0, onScreen) : items}
          keyExtractor={keyOf}
          renderItem={renderItem}
          initialNumToRender={onScreen}
          maxToRenderPerBatch={4}
          windowSize={drawsAhead ? 4 : 1.3}
          onScroll={() => setScrolledDay(firstDay)}
          removeClippedSubviews={false}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.grow, padding]}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          ListFooterComponentStyle={styles.grow}
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
