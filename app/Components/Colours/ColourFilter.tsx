import { ScrollView, useWindowDimensions, View } from 'react-native';

import { inSwatchOrder } from '@Constants/swatches';
import { useTaskQuery } from '@Hooks/useTaskQuery';
import { useTints } from '@Hooks/useTheme';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import { clearColourFilter, toggleColour, useView } from '@Stores/view';

import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { useColourName } from './useColourName';

const HEIGHT_SHARE = 0.27;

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

function ColourChip({
  colour,
  name,
  selected,
}: {
  colour: string;
  name: string;
  selected: boolean;
}) {
  const tints = useTints(colour);
  return (
    <Chip
      label={name}
      colour={colour}
      resting={tints}
      selected={selected}
      onPress={() => toggleColour(colour)}
    />
  );
}

function Choices() {
  const nameOf = useColourName();
  const chosen = useView((view) => view.colours);
  const inUse = useTaskQuery(coloursInUse);
  const offered = [...new Set([...inUse, ...chosen])].sort(inSwatchOrder);
  const { height } = useWindowDimensions();
  return (
    <View role="group" aria-label="Colour filter" style={layout.gutters}>
      {/* Large text, or many imported colours, must leave room for the list. */}
      <ScrollView
        persistentScrollbar
        style={{ maxHeight: height * HEIGHT_SHARE }}
        contentContainerStyle={layout.wrap}
      >
        {offered.map((colour) => (
          <ColourChip
            key={colour}
            colour={colour}
            name={nameOf(colour)}
            selected={chosen.includes(colour)}
          />
        ))}
      </ScrollView>
      {chosen.length === 0 ? (
        <AppText size="small" tone="muted">
          {offered.length === 0 ? 'Your tasks’ colours appear here.' : 'Tap the colours to show.'}
        </AppText>
      ) : (
        <View style={layout.row}>
          <AppText size="small" maxScale={1.3} numberOfLines={2} style={layout.fill}>
            Showing only {[...chosen].sort(inSwatchOrder).map(nameOf).join(', ')}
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

/** The colours in use, by name. While any is chosen, it says so and offers the way out. */
export function ColourFilter() {
  return useView((view) => view.showsColourFilter) ? <Choices /> : null;
}
