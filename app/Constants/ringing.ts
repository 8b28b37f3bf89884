// How rings behave in time. The native cores have the same values, and the shared scenarios
// hold them together.
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** What fell due longer ago than this is missed, and is not posted. */
export const CATCH_UP_MS = 24 * HOUR_MS;
/** Long enough that no flight brings a forgotten ring back into the last 24 hours. */
export const REMEMBER_MS = 72 * HOUR_MS;
/** Later than this, a full-screen alarm is an ordinary notification. */
export const ON_TIME_MS = 10 * MINUTE_MS;
/** How long a full-screen alarm's turn lasts unanswered. */
export const RINGING_MS = 75_000;
/** A clock set back further than this has leapt: it was wrong before, or is wrong now. */
export const SET_BACK_MS = 3 * HOUR_MS;
/** A clock this far ahead of its last reading may have leapt too. */
export const LEAP_AHEAD_MS = 48 * HOUR_MS;
/** A clock that has run this long since a leap is taken to be right. */
export const CLOCK_TRUSTED_MS = CATCH_UP_MS;
/** The notification's second snooze button. */
export const LONG_SNOOZE_MINUTES = 60;
