import { overLimit } from './Refusal';

export const BACKUP_FILE = { extension: 'json', mimeType: 'application/json' };
export const CALENDAR_FILE = { extension: 'ics', mimeType: 'text/calendar' };

const SIZE_LIMIT_MB = 80;
export const SIZE_LIMIT_BYTES = SIZE_LIMIT_MB * 1024 * 1024;

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > SIZE_LIMIT_BYTES) throw overLimit(`${SIZE_LIMIT_MB} MB`);
}

/** What a decoder leaves in place of bytes that are not UTF-8. */
export const DAMAGED_CHARACTER = '\uFFFD';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Awaited now and then during long work, so that the screen can be drawn. */
export type ProgressListener = (fraction: number) => Promise<void> | undefined;
