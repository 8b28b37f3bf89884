import type { MMKV } from 'react-native-mmkv';

import { messageOf } from '@Utils/text';

export type KeyValue = Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys' | 'trim'>;

/** A null value removes the key. */
export type Write = readonly [key: string, value: string | null];

const ROLLBACK_KEY = 'rollback';
const SPARE_KEY = 'spare';
const SPARE = ' '.repeat(32_768);

export class StorageError extends Error {
  constructor(cause: unknown) {
    const isFull = (cause as Error | null)?.name === 'QuotaExceededError';
    super(
      isFull
        ? 'Storage is full, so nothing was changed. Delete some tasks to make room.'
        : `Storage could not be written, so nothing was changed: ${messageOf(cause)}`,
    );
  }
}

function apply(store: KeyValue, writes: readonly Write[]): void {
  for (const [key, value] of writes) {
    if (value === null) store.remove(key);
    else store.set(key, value);
  }
}

/** For housekeeping that is safe to leave until the next launch. */
export function ifPossible(work: () => void): void {
  try {
    work();
  } catch {
    // The next write that matters reports the cause.
  }
}

/** Takes back a change that was cut short. */
export function rollBack(store: KeyValue): void {
  const unfinished = store.getString(ROLLBACK_KEY);
  if (unfinished === undefined) return;
  // Last write first, so that the store never needs more room than it has already had.
  apply(store, (JSON.parse(unfinished) as Write[]).reverse());
  store.remove(ROLLBACK_KEY);
}

/** All or nothing, even if the process dies: the old values are on record until the last write. */
export function writeTogether(store: KeyValue, writes: readonly Write[]): void {
  try {
    rollBack(store);
    const before = writes.map(([key]): Write => [key, store.getString(key) ?? null]);
    store.set(ROLLBACK_KEY, JSON.stringify(before));
    apply(store, writes);
    store.remove(ROLLBACK_KEY);
  } catch (cause) {
    ifPossible(() => rollBack(store));
    throw new StorageError(cause);
  }
}

/** Sets room aside, because even a deletion has to write before it frees anything. */
export function keepSpareRoom(store: KeyValue): void {
  if (store.getString(SPARE_KEY) === undefined) ifPossible(() => store.set(SPARE_KEY, SPARE));
}

export const releaseSpareRoom = (store: KeyValue): void =>
  ifPossible(() => store.remove(SPARE_KEY));
