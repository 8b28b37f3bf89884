import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { WeekRows } from '@Components/Days/WeekRows';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme } from '@Hooks/useTheme';
import { isDone } from '@Planner/occurrences';
import { DOT_LIMIT, dottedOf, type FilledPage } from '@Planner/queries/calendar';
import { monthOf } from '@Planner/time';
import type { Day } from '@Types/time';
import { counted } from '@Utils/text';
import { tintsOf } from '@Utils/tints';

import { DayCell } from './DayCell';
import { dayStyles, dotKey } from './dayStyles';

/** On a shorter screen the rows close up, to leave room for the day's list. */
const ROOMY_HEIGHT = 720;

interface Props {
  page: FilledPage;
  selected: Day;
  onSelect: (day: Day) => void;
}

export function DayGrid({ page, selected, onSelect }: Props) {
  const { firstDay, dayCount, days } = page;
  const theme = useTheme();
  const formats = useFormats();
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const styles = useMemo(() => dayStyles(theme, isRoomy), [theme, isRoomy]);
  const today = usePlanner((state) => state.now.day);
  const contents = useMemo(
    () =>
      days.map((due, offset) => {
        const day = firstDay + offset;
        const doneCount = due.filter(isDone).length;
        const tasks = due.length > 0 ? counted(due.length, 'task') : 'no tasks';
        return {
          day,
          spoken: `${formats.weekday(day)} ${formats.longDate(day)}, ${tasks}${doneCount > 0 ? `, ${doneCount} done` : ''}`,
          dots: dottedOf(due)
            .map((each) => dotKey(tintsOf(each.task.colour, theme).dot, isDone(each)))
            .join(' '),
          more: Math.max(due.length - DOT_LIMIT, 0),
        };
      }),
    [days, firstDay, formats, theme],
  );
  const cells = contents.map((content, offset) => (
    <DayCell
      key={offset}
      {...content}
      isToday={content.day === today}
      isSelected={content.day === selected}
      isOutside={dayCount > 7 && monthOf(content.day) !== monthOf(selected)}
      styles={styles}
      onSelect={onSelect}
    />
  ));
  return <WeekRows cells={cells} />;
}
