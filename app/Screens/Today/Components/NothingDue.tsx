import { View } from 'react-native';

import { Button } from '@Components/ui/Button';
import { EmptyState } from '@Components/ui/EmptyState';
import { layout } from '@Components/ui/layout';
import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useView } from '@Stores/view';

import { RestingClock, TrailToAdd } from './drawings';

export function NothingDue() {
  const navigation = useStackNavigation();
  const hasTasks = usePlanner((state) => state.taskIndex.size > 0);
  const isFiltered = useView((view) => view.colours.length > 0);
  return (
    <View style={layout.fill}>
      {hasTasks ? (
        <EmptyState
          picture={<RestingClock />}
          title={isFiltered ? 'Nothing in these colours' : 'Nothing due this week'}
          hint={
            isFiltered
              ? 'Clear the filter to see the rest of your week.'
              : 'Anything earlier or later is in the calendar.'
          }
        />
      ) : (
        <EmptyState
          picture={<RestingClock />}
          title="No tasks yet"
          hint="Type it as you would say it, such as “Call Mum at 6pm”, and it rings on the minute."
        >
          <Button
            label="Add your first task"
            onPress={() => navigation.navigate('TaskEditor', { day: null })}
          />
        </EmptyState>
      )}
      <TrailToAdd />
    </View>
  );
}
