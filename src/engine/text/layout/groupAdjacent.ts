/** Splits `items` into runs, keeping two neighbours together where `belongTogether` holds. */
export function groupAdjacent<Item>(
  items: readonly Item[],
  belongTogether: (previous: Item, item: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && belongTogether(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
