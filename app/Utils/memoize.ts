const REMEMBERED_LIMIT = 20_000;

/** Remembers the result for each key, and starts again when it holds too many. */
export function memoize<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === REMEMBERED_LIMIT) known.clear();
      known.set(key, (value = work(key)));
    }
    return value;
  };
}
