import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@Planner/text/formats';

export const deviceLocale = (): Locale => ({
  tag: getLocales()[0].languageTag,
  uses24Hours: getCalendars()[0].uses24hourClock,
});
