import { DISMISSED_KEY, UNREADABLE_PREFIX, unreadableKey } from './keys';
import { ignoreErrors, type KeyValue, removeKey, setAside, type Write } from './keyValue';

/** Records that could not be read. They are moved aside and counted, and never overwritten. */
export class UnreadableRecords {
  private total = 0;
  private dismissed = 0;
  /** By key, the text of those that are still in their place. */
  private readonly unmoved = new Map<string, string>();

  constructor(private readonly store: KeyValue) {}

  /** How many the person has not yet dismissed the notice for. */
  get count(): number {
    return Math.max(this.total - this.dismissed, 0);
  }

  recount(keys: readonly string[]): void {
    this.unmoved.clear();
    this.total = keys.filter((key) => key.startsWith(UNREADABLE_PREFIX)).length;
    this.dismissed = Number(this.store.getString(DISMISSED_KEY)) || 0;
  }

  /** Writes nothing, since a record can be read while a screen is being drawn. */
  note(key: string, text: string): void {
    if (!this.unmoved.has(key)) this.total += 1;
    this.unmoved.set(key, text);
  }

  moveAside(): void {
    this.unmoved.forEach((text, key) =>
      ignoreErrors(() => {
        setAside(this.store, key, text);
        this.unmoved.delete(key);
      }),
    );
  }

  /** Runs `write` with a copy added for each unreadable record that `writes` would replace. */
  protect(writes: readonly Write[], write: (writes: Write[]) => void): void {
    const copies = writes.flatMap(([key]): Write[] => {
      const text = this.unmoved.get(key);
      return text === undefined ? [] : [[unreadableKey(key), text]];
    });
    write([...copies, ...writes]);
    for (const [key] of writes) this.unmoved.delete(key);
  }

  dismiss(): void {
    this.dismissed = this.total;
    ignoreErrors(() => this.store.set(DISMISSED_KEY, String(this.total)));
  }

  erase(): void {
    const keys = this.store.getAllKeys().filter((key) => key.startsWith(UNREADABLE_PREFIX));
    for (const key of [DISMISSED_KEY, ...keys]) removeKey(this.store, key);
    this.recount([]);
  }
}
