/** Sets of items by key, with no empty set left behind. */
export class Groups<Key, Item> {
  private readonly groups = new Map<Key, Set<Item>>();

  get(key: Key): Iterable<Item> {
    return this.groups.get(key) ?? [];
  }

  add(key: Key, item: Item): void {
    const group = this.groups.get(key);
    if (group) group.add(item);
    else this.groups.set(key, new Set([item]));
  }

  delete(key: Key, item: Item): void {
    const group = this.groups.get(key);
    if (group?.delete(item) && group.size === 0) this.groups.delete(key);
  }

  entries(): Iterable<[Key, Set<Item>]> {
    return this.groups.entries();
  }
}
