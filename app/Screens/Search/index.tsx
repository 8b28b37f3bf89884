import { Screen } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';

export function SearchScreen() {
  return (
    <Screen>
      <ScreenBar title="Search" />
    </Screen>
  );
}
