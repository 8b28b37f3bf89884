/** Counted in characters as people see them. */
export const TITLE_LIMIT = 100;
export const NOTES_LIMIT = 1000;

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2200;

export const ALARMS_PER_TASK = 2;
export const ALARM_LIMIT = 50;
export const RESERVE_DAYS = 366;
/** Past this many, one summary stands for the rest. */
export const VISIBLE_ALERT_LIMIT = 20;

export const UNDO_MS = 5000;
export const UPCOMING_DAYS = 7;
