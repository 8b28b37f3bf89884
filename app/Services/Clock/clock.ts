import { commonAlarms } from '@Modules/planner-alarms';
import { createZone, momentAt } from '@Planner/time/zone';
import type { Clock, Zone } from '@Types/time';

let zone: Zone | undefined;

/** Hermes keeps the zone that it started in, so the zone comes from the system at each reading. */
export const clock: Clock = {
  now() {
    const id = commonAlarms.zoneId();
    if (zone?.id !== id) zone = createZone(id, (instant) => commonAlarms.zoneOffset(id, instant));
    return momentAt(Date.now(), zone);
  },
};
