import type { IosPlan, RingText } from '@Modules/planner-alarms';
import { alertTitle } from '@Planner/reminders/alertTitle';
import { fireAtOf, ringIn } from '@Planner/reminders/rings';
import type { Formats } from '@Planner/text/formats';
import { minuteOfDay } from '@Planner/time';
import { momentAt } from '@Planner/time/zone';
import type { AlarmPlan, Ring } from '@Types/alarms';
import type { WallTime, Zone } from '@Types/time';

const UTC: Zone = { id: 'UTC', offsetAt: () => 0 };

function textOf(ring: Ring, formats: Formats): RingText {
  const time = formats.time(ring.dueAt);
  if (ring.kind !== 'early') return { title: ring.title, subtitle: time };
  // Only the lead matters to the wording, so any zone will do.
  const title = alertTitle(ring, formats, momentAt(fireAtOf(ring, UTC), UTC));
  return { title, subtitle: '', lateTitle: `Coming up: ${ring.title}, ${time}` };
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
      const textAt = (dueAt: WallTime) => textOf({ ...ring, dueAt }, formats);
      const minutes = new Set(occurrences.map((at) => minuteOfDay(at + movedBy)));
      return {
        ring: { ...ring, seriesId: plan.seriesId, againCount: 0, text: textAt(ring.dueAt) },
        list: occurrenceLists.indexOf(occurrences),
        texts: Object.fromEntries([...minutes].map((minute) => [minute, textAt(minute)])),
      };
    }),
  };
}
