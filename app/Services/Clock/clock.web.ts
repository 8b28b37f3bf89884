import { getCalendars } from 'expo-localization';

import { MS_PER_MINUTE } from '@Planner/time';
import { createZone, momentAt } from '@Planner/time/zone';
import type { Clock, Instant, Zone } from '@Types/time';

const offsetAt = (instant: Instant) => -new Date(instant).getTimezoneOffset();

let zone: Zone | undefined;
let checkedFor = '';

/** A browser's Date follows the device's zone. Its name is slow to ask for, so it is kept a while. */
export const clock: Clock = {
  now() {
    const instant = Date.now();
    const occasion = `${Math.floor(instant / MS_PER_MINUTE)} ${offsetAt(instant)}`;
    if (!zone || occasion !== checkedFor) {
      const id = getCalendars()[0].timeZone ?? 'UTC';
      if (zone?.id !== id) zone = createZone(id, offsetAt);
      checkedFor = occasion;
    }
    return momentAt(instant, zone);
  },
};
