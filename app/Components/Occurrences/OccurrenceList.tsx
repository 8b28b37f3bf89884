import { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useFormats } from '@Hooks/useTheme';
import { type Occurrence, refOf } from '@Planner/occurrences';
import { refKey } from '@Planner/occurrences/states';
import { statusWords, timeWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import type { OccurrenceRef } from '@Types/records';
import type { Day } from '@Types/time';
import { capitalised } from '@Utils/text';

import { useContentPadding } from '../ui/Screen';
import { type Heading, ListHeading } from './ListHeading';
import { OccurrenceRow } from './OccurrenceRow';
import { ReorderingList } from './ReorderingList';

export type ListItem = Heading | (Occurrence & { earlier?: number });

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
  testID?: string;
}

/** The least that a row takes, with its margin. */
const ROW_HEIGHT = 76;

/** Keys in order of first appearance, so that a new day refills the rows that are already drawn. */
function useRowKeys(firstDay: Day) {
  const given = useRef({ firstDay, keys: new Map<string, string>() });
  return useCallback(
    (item: ListItem) => {
      if (given.current.firstDay !== firstDay) given.current = { firstDay, keys: new Map() };
      const { keys } = given.current;
      const name = 'heading' in item ? item.heading : refKey(refOf(item));
      const key = keys.get(name) ?? String(keys.size);
      keys.set(name, key);
      return key;
    },
    [firstDay],
  );
}

/** The virtualised list of task cards that Today, Calendar and Analytics share. */
export function OccurrenceList(props: Props) {
  const { items, firstDay, lastDay = firstDay, top, header, footer, testID } = props;
  const navigation = useStackNavigation();
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const padding = useContentPadding('tabs');
  const open = useCallback(
    (ref: OccurrenceRef) => navigation.navigate('TaskEditor', { ref }),
    [navigation],
  );

  const onScreen = Math.max(Math.ceil((useWindowDimensions().height - top) / ROW_HEIGHT), 2);
  const keyOf = useRowKeys(firstDay);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if ('heading' in item) return <ListHeading {...item} />;
      const namedDay = Math.min(Math.max(dayOf(item.dueAt), firstDay), lastDay);
      return (
        <OccurrenceRow
          occurrence={item}
          time={capitalised(timeWords(item.dueAt, namedDay, now.day, formats))}
          status={statusWords(item, now, formats)}
          onOpen={open}
        />
      );
    },
    [firstDay, lastDay, now, formats, open],
  );

  return (
    <ReorderingList
      testID={testID}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={onScreen}
      maxToRenderPerBatch={4}
      windowSize={3}
      removeClippedSubviews={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.grow, padding]}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.grow}
    />
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
