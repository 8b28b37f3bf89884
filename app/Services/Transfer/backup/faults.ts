import { Refusal } from '../Refusal';

const SHOWN_LENGTH = 40;

const fieldOf = (record: unknown, field: PropertyKey): unknown =>
  (record as Record<PropertyKey, unknown> | null | undefined)?.[field];

/** A value from the file, short enough for a message. */
export function shown(value: unknown): string {
  if (value === undefined) return 'missing';
  if (Array.isArray(value)) return 'a list';
  if (typeof value === 'object' && value !== null) return 'a record';
  if (typeof value !== 'string') return String(value);
  const start = [...value.slice(0, 2 * SHOWN_LENGTH)].slice(0, SHOWN_LENGTH).join('');
  return JSON.stringify(start === value ? value : `${start}…`);
}

/** `Task 3 ("Pay rent")`: its place in the list, and something to search the file for. */
export function recordName(kind: string, index: number, record: unknown): string {
  const label = ['title', 'id', 'taskId']
    .map((name) => fieldOf(record, name))
    .find((value) => typeof value === 'string' && value.trim() !== '');
  return `${kind} ${index + 1}${label ? ` (${shown(label)})` : ''}`;
}

/** With an empty `path`, the record as a whole is at fault. */
export function fault(name: string, record: unknown, path: string[], wanted: string): Refusal {
  const subject = path.length === 0 ? name : `${name}: "${path.join('.')}"`;
  return new Refusal(
    'damaged',
    `${subject} must be ${wanted}, but it is ${shown(path.reduce(fieldOf, record))}.`,
  );
}
