/** Keeps the first item of each key, in the original order. */
export function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const seenKeys = new Set<string>();
  return items.filter(item => {
    const key = getKey(item);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}
