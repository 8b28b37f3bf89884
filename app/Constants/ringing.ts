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
/** How long a full-screen alarm rings unanswered. */
export const RINGING_MS = 75_000;
/** A clock set back further than this was wrong, so what rang under it must ring again. */
export const SET_BACK_MS = 3 * HOUR_MS;
/** A clock set back further than this has been reset, and will be put right. */
export const RESET_MS = 2 * 366 * 24 * HOUR_MS;
