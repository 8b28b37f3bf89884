import { lengthWords } from '@Planner/text/lengths';
import { listed } from '@Utils/text';

/** "30 min and 1 day before" */
export const earlyAlertWords = (leads: number[]): string =>
  `${listed(leads.map(lengthWords))} before`;

/** "every 10 min" */
export const ringAgainWords = (minutes: number): string =>
  minutes === 60 ? 'every hour' : `every ${minutes} min`;
