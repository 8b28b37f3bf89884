import { Banners } from '@Components/AlarmHealth/Banners';
import { ColourFilter } from '@Components/Colours/ColourFilter';
import { OccurrenceList } from '@Components/Occurrences/OccurrenceList';
import { Screen } from '@Components/ui/Screen';

import { BrowserNote } from './Components/BrowserNote';
import { NothingDue } from './Components/NothingDue';
import { TodayHeading } from './Components/TodayHeading';
import { useTodayList } from './useTodayList';

const FILTER = <ColourFilter />;
const HEADER = (
  <>
    <Banners />
    <BrowserNote />
  </>
);

export function TodayScreen() {
  const { day, items, toDo, done, onToggled } = useTodayList();
  return (
    <Screen>
      <TodayHeading day={day} toDo={toDo} done={done} />
      {FILTER}
      <OccurrenceList
        items={items}
        firstDay={day}
        lastDay={Infinity}
        top={100}
        header={HEADER}
        footer={items.length === 0 ? <NothingDue /> : null}
        onToggled={onToggled}
      />
    </Screen>
  );
}
