import type { Schedule } from '@Types/recurrence';
import { capitalised } from '@Utils/text';

import type { Formats } from '../text/formats';
import { dayOf, dayOfMonth } from '../time';

const SHORTEST_MONTH = 28;

function ordinal(date: number): string {
  const isTeen = date >= 11 && date <= 13;
  return `${date}${(!isTeen && ['th', 'st', 'nd', 'rd'][date % 10]) || 'th'}`;
}

/** "On the 31st, or the month's last day" */
export function repeatWords({ startAt, recurrence: rule }: Schedule, formats: Formats): string {
  const day = dayOf(startAt);
  if (!rule) return 'Once';
  if (rule.frequency === 'daily') return 'Every day';
  if (rule.frequency === 'weekly') return `Every ${capitalised(formats.weekday(day))}`;
  if (rule.frequency === 'yearly') return `Every year on ${formats.date(day)}`;
  const date = rule.on.kind === 'date' ? rule.on.date : dayOfMonth(day);
  return `On the ${ordinal(date)}${date > SHORTEST_MONTH ? ", or the month's last day" : ' of each month'}`;
}
