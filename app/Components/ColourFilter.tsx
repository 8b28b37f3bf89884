import { ScrollView, View } from 'react-native';

import { colourName, inSwatchOrder } from '@Constants/swatches';
import { useBook } from '@Hooks/useBook';
import type { Book } from '@Planner/Book';
import { clearColourFilter, toggleColour, useView } from '@Stores/view';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Swatch } from './Swatch';
import { Words } from './Words';

const coloursInUse = (book: Book) => book.coloursInUse();

export function ColourFilterButton() {
  const isShown = useView((view) => view.showsColourFilter);
  return (
    <IconButton
      icon={isShown ? 'funnel' : 'funnel-outline'}
      label="Filter by colour"
      tone={isShown ? 'accentText' : 'muted'}
      selected={isShown}
      onPress={isShown ? clearColourFilter : () => useView.setState({ showsColourFilter: true })}
    />
  );
}

/** The colours in use. While any is chosen, it says so and offers the way out. */
export function ColourFilter() {
  const isShown = useView((view) => view.showsColourFilter);
  const chosen = useView((view) => view.colours);
  const inUse = useBook(coloursInUse);
  if (!isShown) return null;
  const offered = [...new Set([...inUse, ...chosen])].sort(inSwatchOrder);
  return (
    <View role="group" aria-label="Colour filter" style={layout.gutters}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {offered.map((colour) => (
          <Swatch
            key={colour}
            colour={colour}
            size={30}
            selected={chosen.includes(colour)}
            onPress={toggleColour}
          />
        ))}
      </ScrollView>
      {chosen.length === 0 ? (
        <Words size="small" tone="muted">
          {offered.length === 0 ? 'Your tasks’ colours appear here.' : 'Tap the colours to show.'}
        </Words>
      ) : (
        <View style={layout.row}>
          <Words size="small" style={layout.fill}>
            Showing only {[...chosen].sort(inSwatchOrder).map(colourName).join(', ')}
          </Words>
          <Chip
            label="Clear filter"
            after={<Icon name="close" size={16} />}
            onPress={clearColourFilter}
          />
        </View>
      )}
    </View>
  );
}
