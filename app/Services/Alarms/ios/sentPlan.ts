import type { IosPlan, RingText } from '@Modules/planner-alarms';
import { ringIn } from '@Planner/reminders/rings';
import type { Formats } from '@Planner/text/formats';
import { minuteOfDay } from '@Planner/time';
import type { AlarmPlan, Ring } from '@Types/alarms';
import type { WallTime } from '@Types/time';
import { counted } from '@Utils/text';

const HOUR = 60;
const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

function leadWords(minutes: number): string {
  if (minutes % WEEK === 0) return counted(minutes / WEEK, 'week');
  if (minutes % DAY === 0) return counted(minutes / DAY, 'day');
  if (minutes < HOUR) return `${minutes} min`;
  const rest = minutes % HOUR;
  return `${Math.floor(minutes / HOUR)} h${rest > 0 ? ` ${rest} min` : ''}`;
}

function textOf({ kind, title, leadMinutes }: Ring, time: string): RingText {
  if (kind !== 'early') return { title, subtitle: time };
  const what = `${title}, ${time}`;
  return {
    title: `In ${leadWords(leadMinutes)}: ${what}`,
    subtitle: '',
    lateTitle: `Coming up: ${what}`,
  };
}

/** A plan with its notifications' text ready made, since Swift arms them with no app running. */
export function sentPlan({ groups, ...plan }: AlarmPlan, formats: Formats): IosPlan {
  const occurrenceLists = [...new Set(groups.map(({ occurrences }) => occurrences))];
  return {
    ...plan,
    occurrenceLists,
    groups: groups.map((group) => {
      const { occurrences, movedBy } = group;
      const ring = ringIn(group, plan.taskId, occurrences[0] as WallTime);
      const textAt = (time: WallTime) => textOf(ring, formats.time(time));
      const minutes = new Set(occurrences.map((at) => minuteOfDay(at + movedBy)));
      return {
        ring: { ...ring, seriesId: plan.seriesId, againCount: 0, text: textAt(ring.dueAt) },
        list: occurrenceLists.indexOf(occurrences),
        texts: Object.fromEntries([...minutes].map((minute) => [minute, textAt(minute)])),
      };
    }),
  };
}
