import { useCallback, useMemo } from 'react';

import { Banners } from '@Components/AlarmHealth/Banners';
import { ColourFilter } from '@Components/Colours/ColourFilter';
import { OccurrenceList } from '@Components/Occurrences/OccurrenceList';
import { Screen } from '@Components/ui/Screen';
import { useTaskQuery } from '@Hooks/useTaskQuery';
import { useFormats } from '@Hooks/useTheme';
import { isDone } from '@Planner/occurrences';
import { agendaOf, agendaTasks } from '@Planner/queries/today';
import { inColours } from '@Planner/tasks/TaskIndex';
import { useView } from '@Stores/view';

import { agendaItems } from './agendaItems';
import { BrowserNote } from './Components/BrowserNote';
import { NothingDue } from './Components/NothingDue';
import { TodayHeading } from './Components/TodayHeading';

const HEADER = (
  <>
    <Banners />
    <BrowserNote />
  </>
);

export function TodayScreen() {
  const formats = useFormats();
  const colours = useView((view) => view.colours);
  const agenda = useTaskQuery(
    useCallback(
      (taskIndex, now) => agendaOf(inColours(agendaTasks(taskIndex, now), colours), now),
      [colours],
    ),
  );
  const items = useMemo(() => agendaItems(agenda, formats), [agenda, formats]);
  const done = agenda.today.filter(isDone).length;

  return (
    <Screen>
      <TodayHeading
        day={agenda.day}
        toDo={agenda.overdue.length + agenda.today.length - done}
        done={done}
      />
      <ColourFilter />
      <OccurrenceList
        items={items}
        firstDay={agenda.day}
        lastDay={Infinity}
        top={100}
        header={HEADER}
        footer={items.length === 0 ? <NothingDue /> : null}
      />
    </Screen>
  );
}
