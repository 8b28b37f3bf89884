import { newId } from '@Utils/newId';

import { GENERATION_KEY, generationOf, REVISION_KEY, SCHEMA_KEY, STAGING_KEY } from './keys';
import { ifPossible, type KeyValue, StorageError, writeTogether } from './keyValue';

export const SCHEMA_VERSION = 1;

/** Refuses a store that a newer release wrote, and marks a new one as ours. */
export function currentGeneration(store: KeyValue, keys: readonly string[]): number {
  const schema = store.getString(SCHEMA_KEY);
  if (Number(schema) > SCHEMA_VERSION) {
    throw new Error(
      'Your data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  if (schema === undefined) ifPossible(() => store.set(SCHEMA_KEY, String(SCHEMA_VERSION)));

  const pointer = generationOf(store.getString(GENERATION_KEY) ?? '');
  if (Number.isInteger(pointer)) return pointer;
  // With no pointer, the oldest copy is the only one known to be complete.
  const present = new Set(keys.map(generationOf).filter(Number.isInteger));
  return present.size > 0 ? Math.min(...present) : 1;
}

function removeOthers(store: KeyValue, keys: readonly string[], kept: number): void {
  const leftovers = keys.filter((key) => {
    const generation = generationOf(key);
    return generation !== kept && Number.isInteger(generation);
  });
  if (leftovers.length > 0) store.remove(STAGING_KEY);
  for (const key of leftovers) store.remove(key);
}

export const dropOtherGenerations = (store: KeyValue, keys: readonly string[], kept: number) =>
  ifPossible(() => removeOthers(store, keys, kept));

/** Has `fill` write a new copy beside the one in use, then makes it current in one step. */
export async function switchGeneration(
  store: KeyValue,
  current: number,
  fill: (next: number) => Promise<void>,
): Promise<void> {
  const token = newId();
  try {
    removeOthers(store, store.getAllKeys(), current);
    store.set(STAGING_KEY, token);
    await fill(current + 1);
    // A browser tab that opened meanwhile has swept the half-written copy away.
    if (store.getString(STAGING_KEY) !== token) throw new Error('the app opened in another tab');
    writeTogether(store, [
      [STAGING_KEY, null],
      [GENERATION_KEY, String(current + 1)],
      [REVISION_KEY, token],
    ]);
  } catch (cause) {
    // The pointer may have moved before the failure, so the copy stays if a rollback is owed.
    if (currentGeneration(store, [`${current}/`]) === current) {
      dropOtherGenerations(store, store.getAllKeys(), current);
    }
    throw cause instanceof StorageError ? cause : new StorageError(cause);
  }
}
