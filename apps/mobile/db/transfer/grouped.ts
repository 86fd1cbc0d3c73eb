/** Each item under each of its keys. Hermes has no `Map.groupBy`. */
export function grouped<Item>(items: Item[], keysOf: (item: Item) => string[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) (groups.get(key) ?? groups.set(key, []).get(key))?.push(item);
  }
  return groups;
}
