import { addBusinessDays } from 'date-fns/addBusinessDays';
import { getDate } from 'date-fns/getDate';

import type { Day, Month } from '@Types/time';
import { memoize } from '@Utils/memoize';

import { clampedDay, noonOn } from './index';

/** Working days are Monday to Friday. Holidays are not known. Date 0 is the day before the 1st. */
export const firstWorkdayOf = memoize((month: Month): Day =>
  clampedDay(month, getDate(addBusinessDays(noonOn(month, 0), 1))),
);

export const lastWorkdayOf = memoize((month: Month): Day =>
  clampedDay(month, getDate(addBusinessDays(noonOn(month + 1, 1), -1))),
);
