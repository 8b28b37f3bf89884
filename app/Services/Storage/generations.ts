import { newId } from '@Utils/newId';

import { GENERATION_KEY, generationOf, REVISION_KEY, SCHEMA_KEY, STAGING_KEY } from './keys';
import {
  committedView,
  ifPossible,
  type KeyValue,
  type Reader,
  removeKey,
  rollBack,
  StorageError,
  writeTogether,
} from './keyValue';

const SCHEMA_VERSION = 1;

/** Refuses a store that a newer release wrote, and marks a new one as ours. */
export function checkSchema(store: KeyValue): void {
  const schema = store.getString(SCHEMA_KEY);
  if (Number(schema) > SCHEMA_VERSION) {
    throw new Error(
      'Your data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  if (schema === undefined) ifPossible(() => store.set(SCHEMA_KEY, String(SCHEMA_VERSION)));
}

export function currentGeneration(store: Reader, keys: readonly string[]): number {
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
  if (leftovers.length > 0) removeKey(store, STAGING_KEY);
  for (const key of leftovers) removeKey(store, key);
}

export const dropOtherGenerations = (store: KeyValue, keys: readonly string[], kept: number) =>
  ifPossible(() => removeOthers(store, keys, kept));

class InterruptedError extends Error {
  constructor() {
    super('The app was used in another tab meanwhile, so nothing was changed here. Try again.');
  }
}

/**
 * Has `fill` write a new copy beside the one in use, then makes it current in one step. After each
 * pause `fill` must call `resume`, which throws if another browser tab has swept the copy away.
 */
export async function switchGeneration(
  store: KeyValue,
  current: number,
  fill: (next: number, resume: () => void) => Promise<void>,
): Promise<void> {
  const token = newId();
  const resume = () => {
    if (store.getString(STAGING_KEY) !== token) throw new InterruptedError();
  };
  try {
    rollBack(store);
    // In a store with no records yet, a half-written copy would otherwise pass for the oldest.
    store.set(GENERATION_KEY, String(current));
    removeOthers(store, store.getAllKeys(), current);
    store.set(STAGING_KEY, token);
    await fill(current + 1, resume);
    resume();
    writeTogether(store, [
      [STAGING_KEY, null],
      [GENERATION_KEY, String(current + 1)],
      [REVISION_KEY, token],
    ]);
  } catch (cause) {
    // The next copy now belongs to the other tab, which may already have made it current.
    if (cause instanceof InterruptedError) throw cause;
    if (committedView(store).getString(STAGING_KEY) === token) {
      dropOtherGenerations(store, store.getAllKeys(), current);
    }
    throw cause instanceof StorageError ? cause : new StorageError(cause);
  }
}
