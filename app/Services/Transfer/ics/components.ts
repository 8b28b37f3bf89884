// Cuts a calendar file into its items. Their lines are parsed later and one at a time, because
// `ICAL.parse` refuses a whole file for one bad line.
import { limitWords } from '@Services/Storage/capacity';

import { overLimit, Refusal } from '../Refusal';

export interface Component {
  /** In upper case, such as VEVENT. */
  kind: string;
  /** By property name in upper case. Only those in `USED` are kept. */
  lines: Record<string, string[] | undefined>;
  children: Component[];
}

const COMPONENT_LIMIT = 250_000;
const LINE_LIMIT = 1_500_000;

const USED =
  'BEGIN|END|VERSION|PRODID|UID|SEQUENCE|SUMMARY|DESCRIPTION|LOCATION|STATUS|COMPLETED|' +
  'PERCENT-COMPLETE|LAST-MODIFIED|DTSTART|DTEND|DUE|DURATION|RRULE|EXRULE|RDATE|EXDATE|' +
  'RECURRENCE-ID|ACTION|TRIGGER|TZID|TZOFFSETFROM|TZOFFSETTO|X-MICROSOFT-CDO-ALLDAYEVENT';

/** These stand directly in the calendar, so each one ends an item that was left open. */
const TOP_KINDS = ['VEVENT', 'VTODO', 'VJOURNAL', 'VTIMEZONE'];

const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];

/** Joins folded lines before decoding, since a fold can fall inside a character. */
function unfoldedText(bytes: Uint8Array): string {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  let lineEnd = -1;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at] as number;
    if (lineEnd >= 0 && (byte === SPACE || byte === TAB)) length = lineEnd;
    else joined[length++] = byte;
    if (byte !== CR && byte !== LF) lineEnd = -1;
    else if (lineEnd < 0) lineEnd = length - 1;
  }
  return new TextDecoder().decode(joined.subarray(0, length));
}

/** A file can hold several calendars, one after another. Throws a `Refusal`. */
export function calendarsIn(bytes: Uint8Array): Component[] {
  const text = unfoldedText(bytes).trimStart();
  const usedLine = new RegExp(`^(${USED})[;:]([^\\r\\n]*)`, 'gim');
  const calendars: Component[] = [];
  const open: Component[] = [];
  let [componentCount, lineCount] = [0, 0];
  for (let match; (match = usedLine.exec(text));) {
    if (++lineCount > LINE_LIMIT) throw overLimit(limitWords(LINE_LIMIT, 'lines'));
    const name = (match[1] as string).toUpperCase();
    if (name !== 'BEGIN' && name !== 'END') {
      const lines = open.at(-1)?.lines;
      if (lines) (lines[name] ??= []).push(match[0]);
      continue;
    }
    const kind = (match[2] as string).trim().toUpperCase();
    if (name === 'END') {
      const depth = open.findLastIndex((component) => component.kind === kind);
      if (depth >= 0) open.length = depth;
      continue;
    }
    if (++componentCount > COMPONENT_LIMIT) {
      throw overLimit(limitWords(COMPONENT_LIMIT, 'items and alarms'));
    }
    const component = { kind, lines: {}, children: [] };
    // Nothing that is read lies deeper than an item's alarm, so nesting stops there.
    const depth = kind === 'VCALENDAR' ? 0 : TOP_KINDS.includes(kind) ? 1 : 2;
    open.length = Math.min(open.length, depth);
    (open.at(-1)?.children ?? calendars).push(component);
    open.push(component);
  }
  if (open.length > 0) {
    throw new Refusal('incompleteCalendar', 'The file is cut short. Copy or export it again.');
  }
  // Some apps write items with no calendar around them.
  const loose = calendars.filter(({ kind }) => kind !== 'VCALENDAR');
  return [
    ...calendars.filter(({ kind }) => kind === 'VCALENDAR'),
    { kind: 'VCALENDAR', lines: {}, children: loose },
  ];
}
