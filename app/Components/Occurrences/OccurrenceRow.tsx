import isEqual from 'fast-deep-equal';
import { memo, useLayoutEffect, useRef } from 'react';

import { usePlanner } from '@Hooks/usePlanner';
import { isAnyTime, isDone, statusOf, titleOf } from '@Planner/occurrences';
import { isRepeating, repeatOf } from '@Planner/recurrence';
import type { Formats } from '@Planner/text/formats';
import { statusWords } from '@Planner/text/wording';

import type { Row } from './listItems';
import { ClearButton, EarlierBar } from './OverdueControls';
import { type RowActions, RowCard } from './RowCard';

interface Props {
  row: Row;
  time: string;
  colourName: string;
  formats: Formats;
  actions: RowActions;
  /** Its copy is following the finger. */
  isHidden?: boolean;
  isCopy?: boolean;
}

/** Works out what an occurrence's card says. */
function Wording(props: Props) {
  const { time, colourName, formats, actions, isHidden, isCopy } = props;
  const { task, occurrenceAt, isOverdueRow, earlier } = props.row;
  // Read here, so that a tick can draw this row again without the list.
  const state = usePlanner(({ taskIndex }) => taskIndex.get(task.id)?.stateAt(occurrenceAt));
  const row = { ...props.row, state };
  const status = usePlanner(({ now }) => statusWords(row, now, formats));
  const canClear = usePlanner(({ now }) => isOverdueRow && statusOf(row, now) === 'missed');
  const shown = useRef(row);
  useLayoutEffect(() => {
    shown.current = row;
  });

  const title = titleOf(row);
  const remark = row.remark ?? task.notes?.trim().replace(/\s+/g, ' ');
  const hasEarlyAlert = task.earlyAlerts.length > 0 && !isAnyTime(row);
  const label = [
    title,
    time,
    status,
    remark,
    isRepeating(task) && `repeats ${repeatOf(task)}`,
    hasEarlyAlert && 'has an early alert',
    colourName,
  ];

  return (
    <RowCard
      {...{ actions, title, time, status, remark, hasEarlyAlert, isHidden, isCopy }}
      row={shown}
      label={label.filter(Boolean).join(', ')}
      colour={task.colour}
      done={isDone(row)}
      repeats={isRepeating(task)}
      isInset={row.isEarlier}
      beforeTick={canClear && <ClearButton row={row} />}
      underneath={earlier && <EarlierBar row={row} {...earlier} />}
    />
  );
}

// Queries make new row objects at each change, around the same stored records.
export const OccurrenceRow = memo(Wording, isEqual);
