import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useFormats } from '@Hooks/useTheme';
import type { Occurrence } from '@Planner/occurrences';
import { dayOf } from '@Planner/time';
import { statusWords, timeWords } from '@Planner/wording';
import type { OccurrenceRef } from '@Types/records';
import type { Day } from '@Types/time';
import { capitalised } from '@Utils/text';

import { REORDER } from '../motion';
import { useContentPadding } from '../Page';
import { type Heading, ListHeading } from './ListHeading';
import { OccurrenceRow } from './OccurrenceRow';

export type ListItem = Heading | (Occurrence & { earlier?: number });

interface Props {
  items: readonly ListItem[];
  /** The days that the headings name. A row from any other day names its own. */
  firstDay: Day;
  lastDay?: Day;
  header?: ReactElement;
  footer?: ReactElement | null;
  testID?: string;
}

const keyOf = (item: ListItem) =>
  'heading' in item ? item.heading : `${item.task.id}@${item.occurrenceAt}`;

/** The virtualised list of task cards that Today, Calendar and Analytics share. */
export function OccurrenceList(props: Props) {
  const { items, firstDay, lastDay = firstDay, header, footer, testID } = props;
  const navigation = useStackNavigation();
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const padding = useContentPadding('tabs');
  const open = useCallback(
    (ref: OccurrenceRef) => navigation.navigate('TaskEditor', { ref }),
    [navigation],
  );

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if ('heading' in item) return <ListHeading {...item} />;
      const namedDay = Math.min(Math.max(dayOf(item.dueAt), firstDay), lastDay);
      return (
        <OccurrenceRow
          task={item.task}
          occurrenceAt={item.occurrenceAt}
          state={item.state}
          earlier={item.earlier ?? 0}
          time={capitalised(timeWords(item.dueAt, namedDay, now.day, formats))}
          status={statusWords(item, now, formats)}
          onOpen={open}
        />
      );
    },
    [firstDay, lastDay, now, formats, open],
  );

  return (
    <Animated.FlatList
      testID={testID}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      itemLayoutAnimation={REORDER}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.grow, padding]}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.grow}
    />
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
