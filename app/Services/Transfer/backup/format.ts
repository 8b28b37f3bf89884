export const BACKUP_FORMAT = 'personal-planner-reminders';
