import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useListUnderGrid } from '@Components/Days/useListUnderGrid';
import { type ListItem, OccurrenceList } from '@Components/Occurrences/OccurrenceList';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { ScreenBar } from '@Components/ui/ScreenBar';
import { usePlanner } from '@Hooks/usePlanner';
import { useStackNavigation } from '@Hooks/useStackNavigation';
import { useFormats } from '@Hooks/useTheme';
import { refOf, statusOf } from '@Planner/occurrences';
import { pageAround } from '@Planner/queries/calendar';
import { dayToShow, latestDueOf, seriesDays } from '@Planner/queries/seriesDays';
import { lastDoneOf, nextOpenOf } from '@Planner/queries/seriesRecord';
import { isRepeating } from '@Planner/recurrence';
import type { TaskHistory } from '@Planner/tasks/TaskHistory';
import { longDayWords } from '@Planner/text/wording';
import { dayOf, monthOf } from '@Planner/time';
import type { Day } from '@Types/time';

import { Figures } from './Figures';
import { OutcomeCalendar } from './OutcomeCalendar';
import { SkippedRows } from './SkippedRows';
import { TaskSummaryCard } from './TaskSummaryCard';

/** `parts` is never empty. */
export function SeriesHistory({ parts }: { parts: TaskHistory[] }) {
  const navigation = useStackNavigation();
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const weekStart = usePlanner((state) => state.settings.weekStart);
  const { next, latest, lastDone } = useMemo(
    () => ({
      next: nextOpenOf(parts, now),
      latest: latestDueOf(parts, now),
      lastDone: lastDoneOf(parts, now.zone),
    }),
    [parts, now],
  );
  const toEdit = next ?? lastDone ?? latest;
  const { task } = next ?? (parts.at(-1) as TaskHistory);
  const repeats = parts.length > 1 || isRepeating(task);

  // It opens on the latest day that has an outcome. A single task has one day, wherever it is moved.
  const firstShown = dayOf((latest ?? toEdit)?.dueAt ?? task.startAt);
  const [chosen, choose] = useState(firstShown);
  const day = repeats ? chosen : firstShown;
  const { firstDay, dayCount } = pageAround(day, 'month', weekStart);
  const days = useMemo(() => seriesDays(parts, firstDay, dayCount), [parts, firstDay, dayCount]);
  const { due = [], skipped = [] } = days[day - firstDay] ?? {};
  const isMissed = due.some((each) => statusOf(each, now) === 'missed');
  const items: ListItem[] = [
    {
      heading: longDayWords(day, now.day, formats),
      note: due.length + skipped.length === 0 ? 'Not due' : isMissed ? 'Tick to correct' : '',
    },
    ...due,
  ];

  const { list, measureFrame, measureHeader, showFirstRow } = useListUnderGrid('nothing');
  const select = useCallback(
    (tapped: Day) => {
      choose(tapped);
      showFirstRow();
    },
    [showFirstRow],
  );

  return (
    <>
      <ScreenBar title="History">
        {toEdit && (
          <IconButton
            icon="create-outline"
            label="Edit task"
            onPress={() => navigation.push('TaskEditor', { ref: refOf(toEdit) })}
          />
        )}
      </ScreenBar>
      <View style={layout.fill} onLayout={measureFrame}>
        <OccurrenceList
          ref={list}
          under="nothing"
          items={items}
          firstDay={day}
          top={repeats ? 600 : 200}
          header={
            <View style={layout.stack} onLayout={measureHeader}>
              <TaskSummaryCard task={task} next={next} />
              {(repeats || lastDone) && (
                <Figures parts={parts} lastDone={lastDone} repeats={repeats} />
              )}
              {repeats && (
                <OutcomeCalendar
                  days={days}
                  month={monthOf(day)}
                  selected={day}
                  colour={task.colour}
                  onSelect={select}
                  onTurn={(steps) => choose(dayToShow(parts, monthOf(day) + steps, now.day))}
                />
              )}
            </View>
          }
          footer={<SkippedRows skipped={skipped} />}
        />
      </View>
    </>
  );
}
