import { useLayoutEffect, useMemo, useRef } from 'react';

import { isDone, type Occurrence, refOf, titleOf } from '@Planner/occurrences';
import { isRepeating, repeatOf } from '@Planner/recurrence';
import { planner } from '@Stores/planner';
import type { OccurrenceRef } from '@Types/records';

import { attempt } from '../Toasts/toast';
import { askToDelete, deleteNow } from './deleting';
import { TaskCard } from './TaskCard';

interface Props {
  occurrence: Occurrence & { earlier?: number };
  time: string;
  status: string;
  onOpen: (ref: OccurrenceRef) => void;
}

/** A card and what it does. The actions stay the same while the occurrence under them changes. */
export function OccurrenceRow({ occurrence, time, status, onOpen }: Props) {
  const shown = useRef(occurrence);
  useLayoutEffect(() => {
    shown.current = occurrence;
  });
  const actions = useMemo(() => {
    const run = (command: 'markDone' | 'markOpen' | 'skipEarlier') =>
      attempt(() => planner()[command](refOf(shown.current)));
    return {
      open: () => onOpen(refOf(shown.current)),
      toggle: () => run(isDone(shown.current) ? 'markOpen' : 'markDone'),
      skipEarlier: () => run('skipEarlier'),
      remove: () =>
        isRepeating(shown.current.task) ? askToDelete(shown.current) : deleteNow(shown.current),
    };
  }, [onOpen]);

  return (
    <TaskCard
      title={titleOf(occurrence)}
      colour={occurrence.task.colour}
      repeat={repeatOf(occurrence.task)}
      time={time}
      status={status}
      isDone={isDone(occurrence)}
      earlier={occurrence.earlier ?? 0}
      actions={actions}
    />
  );
}
