export const BACKUP_FORMAT = 'personal-planner-reminders';

/** A hundred answers a day for forty years. */
export const STATE_LIMIT = 1_500_000;
