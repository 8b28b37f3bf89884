import { useMemo, useRef } from 'react';
import { type FlatList, type LayoutChangeEvent } from 'react-native';

import type { ListItem } from '../Occurrences/OccurrenceList';
import { useContentPadding } from '../ui/Screen';

/** A day's heading and its first row. */
const FIRST_ROW_HEIGHT = 112;

/** Scrolls a day's list whose header is a calendar. Measure the list's frame and that header. */
export function useListUnderGrid(under: 'tabs' | 'nothing') {
  const list = useRef<FlatList<ListItem>>(null);
  const heights = useRef({ frame: Infinity, header: 0 });
  const { paddingBottom } = useContentPadding(under);
  return useMemo(() => {
    const measure = (part: 'frame' | 'header') => (event: LayoutChangeEvent) => {
      heights.current[part] = event.nativeEvent.layout.height;
    };
    return {
      list,
      measureFrame: measure('frame'),
      measureHeader: measure('header'),
      showTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
      /** Moves only where the calendar leaves no room for a row: a small screen, or large text. */
      showFirstRow() {
        const { frame, header } = heights.current;
        const offset = header + FIRST_ROW_HEIGHT + paddingBottom - frame;
        if (offset > 0) list.current?.scrollToOffset({ offset, animated: false });
      },
    };
  }, [paddingBottom]);
}
