/** Counted in characters as people see them. */
export const TITLE_LIMIT = 100;
export const NOTES_LIMIT = 1000;

/** One character can carry any number of accents, so its size in UTF-16 units is bounded too. */
export const UNITS_PER_CHARACTER = 20;

export const INTERVAL_LIMIT = 999;
export const TIMES_PER_DAY_LIMIT = 24;
export const COUNT_LIMIT = 99_999;

export const EARLY_ALERT_LIMIT = 3;
/** An early alert comes from 5 minutes to 4 weeks before. */
export const SHORTEST_LEAD_MINUTES = 5;
export const LONGEST_LEAD_MINUTES = 4 * 7 * 24 * 60;
/** How many times an unanswered occurrence rings again. */
export const RING_AGAIN_LIMIT = 12;
export const SKIP_LIMIT_DAYS = 366;
export const COLOUR_NAME_LIMIT = 20;

/** The minute of the day at which an any-time task falls due: its last. */
export const ANY_TIME_MINUTE = 24 * 60 - 1;

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2200;

export const ALARMS_PER_TASK = 2;
export const ALARM_LIMIT = 50;
/** An alarm plan reaches at least this far ahead. */
export const PLAN_DAYS = 366;
/** Past this many, one summary stands for the rest. */
export const VISIBLE_ALERT_LIMIT = 20;

export const UNDO_MS = 5000;
export const UPCOMING_DAYS = 7;
