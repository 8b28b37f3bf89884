import type { Contents } from '@Types/records';

import { readBackup } from './backup/readBackup';
import type { ProgressListener } from './fileTypes';
import { type CalendarImport, readCalendar } from './ics/readCalendar';
import { Refusal } from './Refusal';

type FileContents = { contents: Contents } | { calendar: CalendarImport };

const OPENING_BYTES = 1024;
const CALENDAR_OPENING = /^\s*BEGIN:V(CALENDAR|EVENT|TODO)/im;

/** Reads a backup or a calendar, whatever the file is called. Throws a `Refusal`. */
export async function readFile(
  bytes: Uint8Array,
  device: Parameters<typeof readCalendar>[1],
  onProgress?: ProgressListener,
): Promise<FileContents> {
  const opening = new TextDecoder().decode(bytes.subarray(0, OPENING_BYTES));
  if (CALENDAR_OPENING.test(opening)) {
    return { calendar: await readCalendar(bytes, device, onProgress) };
  }
  if (/^\uFFFD*\0?[{B]\0/.test(opening)) {
    throw new Refusal('unknown', 'It is UTF-16 text. Save it as UTF-8 and try again.');
  }
  // A photo or a film is refused from its opening, without decoding the rest.
  const text = /^\s*(\{|$)/.test(opening) ? new TextDecoder().decode(bytes) : opening;
  return { contents: await readBackup(text, device.now, onProgress) };
}
