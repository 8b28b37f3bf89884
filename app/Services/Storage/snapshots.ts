import { DEFAULT_SETTINGS } from '@Constants/defaults';
import { newId } from '@Utils/newId';

import { encodeSettings } from './codec';
import { REVISION_KEY, settingsKey, SNAPSHOT_KEY, snapshotOf, STAGING_KEY } from './keys';
import {
  committedView,
  ignoreErrors,
  type KeyValue,
  type Reader,
  removeKey,
  rollBack,
  StorageError,
  type Write,
  writeTogether,
} from './keyValue';

/** A snapshot's settings are written last and removed first, so they prove that it is whole. */
const isWhole = (store: Reader, snapshot: number) =>
  store.getString(settingsKey(snapshot)) !== undefined;

/** The newest snapshot that an import has finished. A damaged pointer cannot hide it. */
export function snapshotInUse(store: Reader, keys: readonly string[]): number {
  const pointer = snapshotOf(store.getString(SNAPSHOT_KEY) ?? '');
  const present = [...new Set(keys.map(snapshotOf))].filter(Number.isInteger).sort((a, b) => b - a);
  const isStaging = store.getString(STAGING_KEY) !== undefined;
  if (isStaging && (present.length > 1 || (present[0] ?? 0) > pointer)) present.shift();
  return present.find((each) => each === pointer || isWhole(store, each)) ?? present.at(-1) ?? 1;
}

function removeOthers(store: KeyValue, keys: readonly string[], kept: number): void {
  const others = new Set(keys.map(snapshotOf).filter((each) => each >= 0 && each !== kept));
  if (others.size === 0 || !isWhole(store, kept)) return;
  for (const other of others) removeKey(store, settingsKey(other));
  store.set(SNAPSHOT_KEY, String(kept));
  removeKey(store, STAGING_KEY);
  for (const key of keys) if (others.has(snapshotOf(key))) removeKey(store, key);
}

export const dropOtherSnapshots = (store: KeyValue, keys: readonly string[], kept: number) =>
  ignoreErrors(() => removeOthers(store, keys, kept));

/** Makes `writes` all that the snapshot holds. Those that free room come first. */
export function overwriting(store: Reader, snapshot: number, writes: readonly Write[]): Write[] {
  const oldKeys = store.getAllKeys().filter((key) => snapshotOf(key) === snapshot);
  const all = new Map([...oldKeys.map((key): Write => [key, null]), ...writes]);
  const frees = ([key, value]: Write) => (value?.length ?? 0) < (store.getString(key)?.length ?? 0);
  return [...all].filter(frees).concat([...all].filter((write) => !frees(write)));
}

class InterruptedError extends Error {
  constructor() {
    super('The app was used in another tab meanwhile, so nothing was changed here. Try again.');
  }
}

/**
 * Has `fill` write a new snapshot beside the one in use, then makes it current in one step. After each
 * pause `fill` must call `resume`, which throws if another browser tab has removed it meanwhile.
 */
export async function switchSnapshot(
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
    // A store whose settings were never changed has none, and must count as whole all the same.
    if (!isWhole(store, current)) store.set(settingsKey(current), encodeSettings(DEFAULT_SETTINGS));
    store.set(SNAPSHOT_KEY, String(current));
    removeOthers(store, store.getAllKeys(), current);
    store.set(STAGING_KEY, token);
    await fill(current + 1, resume);
    resume();
    writeTogether(store, [
      [STAGING_KEY, null],
      [SNAPSHOT_KEY, String(current + 1)],
      [REVISION_KEY, token],
    ]);
  } catch (cause) {
    // The next snapshot now belongs to the other tab, which may already have made it current.
    if (cause instanceof InterruptedError) throw cause;
    if (committedView(store).getString(STAGING_KEY) === token) {
      dropOtherSnapshots(store, store.getAllKeys(), current);
    }
    throw cause instanceof StorageError ? cause : new StorageError(cause);
  }
}
