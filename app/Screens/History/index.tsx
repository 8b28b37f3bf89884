import { Screen } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';

export function SeriesHistoryScreen() {
  return (
    <Screen>
      <ScreenBar title="History" />
    </Screen>
  );
}
