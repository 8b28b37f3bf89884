import { addBusinessDays } from 'date-fns/addBusinessDays';
import { getDate } from 'date-fns/getDate';

import type { Day, Month } from '@Types/time';
import { memoize } from '@Utils/memoize';

import { clampedDay } from './index';

/** At noon, so that the device's zone cannot shift the day. Date 0 is the day before the 1st. */
const noonOn = (month: Month, date: number) => new Date(1970, month, date, 12);

/** Working days are Monday to Friday. Holidays are not known. */
export const firstWorkdayOf = memoize((month: Month): Day =>
  clampedDay(month, getDate(addBusinessDays(noonOn(month, 0), 1))),
);

export const lastWorkdayOf = memoize((month: Month): Day =>
  clampedDay(month, getDate(addBusinessDays(noonOn(month + 1, 1), -1))),
);
