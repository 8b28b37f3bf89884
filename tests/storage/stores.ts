import { memoryStore } from '../support/world';

const sizeOf = (store) =>
  [...store.data].reduce((size, [key, value]) => size + key.length + value.length, 0);

/** From now on the store holds only `room` more characters, and refuses as a browser's does. */
export function limitRoom(store, room) {
  const quota = sizeOf(store) + room;
  store.beforeWrite = (key, value) => {
    if (value === null) return;
    const old = store.data.has(key) ? key.length + store.data.get(key).length : 0;
    if (sizeOf(store) - old + key.length + value.length > quota) {
      throw Object.assign(new Error('Quota exceeded'), { name: 'QuotaExceededError' });
    }
  };
}

export const copyOf = (store) => memoryStore(store.data);

export const setAsideIn = (store) =>
  [...store.data].filter(([key]) => key.startsWith('unreadable/')).map(([, text]) => text);
