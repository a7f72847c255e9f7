/**
 * Returns the index of the last item whose key is at most `target`, or -1 if there is none.
 * `items` must be sorted by `getKey` in ascending order.
 */
export function findFloorIndex<Item>(
  items: readonly Item[],
  target: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(items[middle] as Item) <= target) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
