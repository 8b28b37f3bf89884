import { ScrollView, View } from 'react-native';

import { colourName, inSwatchOrder } from '@Constants/swatches';
import { useTaskQuery } from '@Hooks/useTaskQuery';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import { clearColourFilter, toggleColour, useView } from '@Stores/view';

import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Swatch } from './Swatch';

const coloursInUse = (taskIndex: TaskIndex) => taskIndex.coloursInUse();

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
  const inUse = useTaskQuery(coloursInUse);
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
        <AppText size="small" tone="muted">
          {offered.length === 0 ? 'Your tasks’ colours appear here.' : 'Tap the colours to show.'}
        </AppText>
      ) : (
        <View style={layout.row}>
          <AppText size="small" style={layout.fill}>
            Showing only{' '}
            {[...chosen]
              .sort(inSwatchOrder)
              .map((colour) => colourName(colour))
              .join(', ')}
          </AppText>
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
