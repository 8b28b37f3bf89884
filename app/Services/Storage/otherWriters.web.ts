import { ROLLBACK_KEY } from './keys';

/** Calls `listener` when another tab has changed the store. */
export function onOtherWriter(listener: () => void): void {
  addEventListener('storage', ({ key, newValue }) => {
    // Its writes arrive one by one, and the last removes the rollback record.
    if (key === null || (key.endsWith(ROLLBACK_KEY) && newValue === null)) listener();
  });
}
