/** How many items pass `isLeading`, by binary search. All that pass must come before all that do not. */
export function countLeading<Item>(
  items: readonly Item[],
  isLeading: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isLeading(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
