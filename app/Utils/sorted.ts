/** The first index whose item fails `isBefore`, in a list where all that pass come first. */
export function partitionPoint<Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export type Order<Item> = (a: Item, b: Item) => number;

export function insertSorted<Item>(items: Item[], item: Item, order: Order<Item>): void {
  items.splice(
    partitionPoint(items, (other) => order(other, item) < 0),
    0,
    item,
  );
}

/** `order` must tell every two items apart. */
export function removeSorted<Item>(items: Item[], item: Item, order: Order<Item>): void {
  const index = partitionPoint(items, (other) => order(other, item) < 0);
  if (items[index] === item) items.splice(index, 1);
}

export const compareText: Order<string> = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
