import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

import type { ListItem, Row } from '@Components/Occurrences/listItems';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats } from '@Hooks/useTheme';
import { isDone } from '@Planner/occurrences';
import { agendaOf, agendaTasks } from '@Planner/queries/today';
import { inColours, type TaskIndex } from '@Planner/tasks/TaskIndex';
import { dayOf } from '@Planner/time';
import { planner } from '@Stores/planner';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';

import { agendaItems, type Context } from './agendaItems';

/** How long the rows keep their places after the last tick. */
const HOLD_MS = 3000;

interface TodayList {
  day: Day;
  items: ListItem[];
  toDo: number;
  done: number;
  /** What it was made from. */
  taskIndex: TaskIndex;
  colours: readonly string[];
}

function listOf(colours: readonly string[], context: Context): TodayList {
  const { taskIndex, now } = context;
  const agenda = agendaOf(inColours(agendaTasks(taskIndex, now), colours), now);
  const done = agenda.today.filter(isDone).length;
  const toDo = agenda.overdue.length + agenda.today.length - done;
  return { day: now.day, items: agendaItems(agenda, context), toDo, done, taskIndex, colours };
}

/** The same items, with the counts as they are after the row was toggled. */
function withToggled(list: TodayList, row: Row, taskIndex: TaskIndex): TodayList {
  const step = dayOf(row.dueAt) > list.day ? 0 : isDone(row) ? -1 : 1;
  return { ...list, taskIndex, toDo: Math.max(list.toDo - step, 0), done: list.done + step };
}

/**
 * What Today shows. After a tick nothing moves for a moment, so that the next tick lands where it
 * was aimed. Any other change shows at once.
 */
export function useTodayList() {
  const formats = useFormats();
  const taskIndex = usePlanner((state) => state.taskIndex);
  const now = usePlanner((state) => state.now);
  const colours = useView((view) => view.colours);
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const [afterTick, setAfterTick] = useState<TodayList | null>(null);

  const onToggle = useCallback((name: string) => {
    setAfterTick(null);
    setUnfolded((names) => {
      const next = new Set(names);
      if (!next.delete(name)) next.add(name);
      return next;
    });
  }, []);

  const held =
    afterTick?.taskIndex === taskIndex && afterTick.colours === colours ? afterTick : null;
  const list = useMemo(
    () => held ?? listOf(colours, { taskIndex, now, formats, unfolded, onToggle }),
    [held, colours, taskIndex, now, formats, unfolded, onToggle],
  );

  useEffect(() => {
    if (!afterTick) return;
    const timer = setTimeout(() => setAfterTick(null), HOLD_MS);
    return () => clearTimeout(timer);
  }, [afterTick]);

  const shown = useRef(list);
  useLayoutEffect(() => {
    shown.current = list;
  });
  const onToggled = useCallback((row: Row) => {
    shown.current = withToggled(shown.current, row, planner().store.getState().taskIndex);
    setAfterTick(shown.current);
  }, []);

  return { ...list, onToggled };
}
