import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, KeyboardAvoidingView, Platform, useWindowDimensions } from 'react-native';

import { layout } from '@Components/ui/layout';
import { Screen, useContentPadding } from '@Components/ui/Screen';
import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useTaskQuery } from '@Hooks/useTaskQuery';
import { search, searchEntries, type SearchEntry } from '@Planner/queries/search';

import { type Filter, FilterTabs } from './Components/FilterTabs';
import { NothingFound } from './Components/NothingFound';
import { ResultCard } from './Components/ResultCard';
import { SearchBar } from './Components/SearchBar';

/** The field and the tabs, and the least that a card takes. */
const TOP = 130;
const CARD_HEIGHT = 76;

/** By place, so that a keystroke refills the cards that are already drawn. */
const keyOf = (_: SearchEntry, index: number) => String(index);

export function SearchScreen() {
  const navigation = useStackNavigation();
  const padding = useContentPadding('nothing');
  const colourNames = usePlanner((state) => state.settings.colourNames);
  const entries = useTaskQuery(searchEntries);
  const list = useRef<FlatList<SearchEntry>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const found = useMemo(() => search(entries, query, colourNames), [entries, query, colourNames]);
  const results = useMemo(
    () => (filter === 'all' ? found : found.filter(({ group }) => group === filter)),
    [found, filter],
  );

  // A keystroke refills one screenful, and the cards below follow a frame later.
  const onScreen = Math.ceil((useWindowDimensions().height - TOP) / CARD_HEIGHT);
  const earlier = useDeferredValue(results);
  const shown =
    earlier === results || results.length <= onScreen
      ? results
      : results.slice(0, onScreen).concat(earlier.slice(onScreen, results.length));

  const open = useCallback(
    (seriesId: string) => navigation.navigate('History', { seriesId }),
    [navigation],
  );
  const showTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <Screen>
      <SearchBar
        query={query}
        onChange={(text) => {
          setQuery(text);
          showTop();
        }}
      />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <FlatList
          ref={list}
          data={shown}
          keyExtractor={keyOf}
          renderItem={({ item }) => <ResultCard entry={item} query={query} onOpen={open} />}
          initialNumToRender={onScreen}
          maxToRenderPerBatch={4}
          windowSize={4}
          keyboardShouldPersistTaps="handled"
          // In a browser, any scroll would take the focus from the field.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          contentContainerStyle={padding}
          ListHeaderComponent={<FilterTabs found={found} value={filter} onChange={setFilter} />}
          ListEmptyComponent={
            <NothingFound
              query={query}
              filter={filter}
              elsewhere={found.length}
              onShowAll={() => setFilter('all')}
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
