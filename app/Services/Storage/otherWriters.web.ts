import { REVISION_KEY } from './keys';

/** Calls `listener` when another tab has changed the store. */
export function onOtherWriter(listener: () => void): void {
  addEventListener('storage', ({ key }) => {
    if (key === null || key.endsWith(REVISION_KEY)) listener();
  });
}
