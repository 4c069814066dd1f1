/** Returns the first item with the lowest value. Items whose value is null are ignored. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): Item | null {
  let minItem: Item | null = null;
  let minValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value === null || value >= minValue) continue;
    minItem = item;
    minValue = value;
  }
  return minItem;
}

export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): Item | null {
  return findMinBy(items, (item) => {
    const value = getValue(item);
    return value === null ? null : -value;
  });
}
