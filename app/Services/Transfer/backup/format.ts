export const BACKUP_FORMAT = 'personal-planner-reminders';
export const BACKUP_MIME_TYPE = 'application/json';

export const BACKUP_LIMIT_MB = 50;
export const BACKUP_LIMIT_BYTES = BACKUP_LIMIT_MB * 1024 * 1024;

/** What a decoder leaves in place of bytes that are not UTF-8. An export holds it only escaped. */
export const DAMAGED_CHARACTER = '\uFFFD';

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > BACKUP_LIMIT_BYTES) {
    throw new Error(`This file is larger than ${BACKUP_LIMIT_MB} MB, the limit for a backup.`);
  }
}

export interface PickedBackup {
  name: string;
  text: string;
}
