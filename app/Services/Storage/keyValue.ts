import type { MMKV } from 'react-native-mmkv';

import { messageOf } from '@Utils/text';

import { ROLLBACK_KEY, unreadableKey } from './keys';

export type KeyValue = Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys' | 'trim'>;

export type Reader = Pick<KeyValue, 'getString' | 'getAllKeys'>;

/** A null value removes the key. */
export type Write = readonly [key: string, value: string | null];

export const isFull = (error: unknown): boolean =>
  (error as Error | null)?.name === 'QuotaExceededError';

export class StorageError extends Error {
  constructor(override readonly cause: unknown) {
    super(
      isFull(cause)
        ? 'Storage is full, so nothing was changed. Delete some tasks to make room.'
        : `Storage could not be written, so nothing was changed. The device may be full. (${messageOf(cause)})`,
    );
  }
}

/** MMKV answers false both when the key was not there and when it could not be removed. */
export function removeKey(store: KeyValue, key: string): void {
  if (!store.remove(key) && store.getString(key) !== undefined) {
    throw new Error(`Failed to remove key "${key}"`);
  }
}

function apply(store: KeyValue, writes: readonly Write[]): void {
  for (const [key, value] of writes) {
    if (value === null) removeKey(store, key);
    else store.set(key, value);
  }
}

/** For housekeeping that is safe to leave until the next launch. */
export function ignoreErrors(work: () => void): void {
  try {
    work();
  } catch {
    // The next write that matters reports the cause.
  }
}

/** Moves a record that cannot be read to a key that nothing overwrites. */
export function setAside(store: KeyValue, key: string, text: string): void {
  store.set(unreadableKey(key), text);
  removeKey(store, key);
}

const isWrite = (write: unknown) =>
  Array.isArray(write) &&
  typeof write[0] === 'string' &&
  (write[1] === null || typeof write[1] === 'string');

/** Null when the record cannot be read. */
function oldValuesIn(record: string): Write[] | null {
  try {
    const writes: unknown = JSON.parse(record);
    return Array.isArray(writes) && writes.every(isWrite) ? (writes as Write[]) : null;
  } catch {
    return null;
  }
}

/** Takes back a change that was cut short. */
export function rollBack(store: KeyValue): void {
  const record = store.getString(ROLLBACK_KEY);
  if (record === undefined) return;
  const oldValues = oldValuesIn(record);
  if (!oldValues) return setAside(store, ROLLBACK_KEY, record);
  // Last write first, so that the store never needs more room than it has already had.
  apply(store, oldValues.reverse());
  removeKey(store, ROLLBACK_KEY);
}

/** The store as it was before a change that was cut short and could not yet be taken back. */
export function committedView(store: KeyValue): Reader {
  const record = store.getString(ROLLBACK_KEY);
  if (record === undefined) return store;
  const oldValues = new Map(oldValuesIn(record));
  return {
    getString: (key) =>
      oldValues.has(key) ? (oldValues.get(key) ?? undefined) : store.getString(key),
    getAllKeys: () =>
      [...new Set([...store.getAllKeys(), ...oldValues.keys()])].filter(
        (key) => oldValues.get(key) !== null,
      ),
  };
}

/**
 * All or nothing, even if the process dies: the old values are stored until the last write. With
 * `evenIfFull`, a store that has no room for them is written all the same, and they are kept in
 * memory instead.
 */
export function writeTogether(store: KeyValue, writes: readonly Write[], evenIfFull = false): void {
  const before: Write[] = [];
  let isInMemory = false;
  try {
    rollBack(store);
    const differing = writes.filter(([key, value]) => {
      const old = store.getString(key) ?? null;
      return old !== value && before.push([key, old]);
    });
    try {
      store.set(ROLLBACK_KEY, JSON.stringify(before));
    } catch (error) {
      if (!evenIfFull || !isFull(error)) throw error;
      // Other browser tabs still learn of the change from this key's removal.
      store.set(ROLLBACK_KEY, '[]');
      isInMemory = true;
    }
    apply(store, differing);
    removeKey(store, ROLLBACK_KEY);
  } catch (cause) {
    if (isInMemory) ignoreErrors(() => apply(store, before.reverse()));
    ignoreErrors(() => rollBack(store));
    throw new StorageError(cause);
  }
}
