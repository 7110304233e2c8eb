/** Every unordered pair of `items`. */
export function listPairs(items) {
  return items.flatMap((item, index) =>
    items.slice(index + 1).map(other => [item, other]),
  );
}
