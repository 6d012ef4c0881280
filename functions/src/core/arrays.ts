export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The first item with the highest score. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [bestItem, bestScore] = [item, score];
  }
  return bestItem;
}

/** The value below which `fraction` of the total weight lies. 0 for no items. */
export function getQuantile<Item>(
  items: readonly Item[],
  fraction: number,
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number = () => 1,
): number {
  let remainingWeight = sumBy(items, getWeight) * fraction;
  for (const item of [...items].sort((a, b) => getValue(a) - getValue(b))) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return 0;
}

/** The values from `center - radius` to `center + radius`, nearest to `center` first. */
export function listSteps(center: number, radius: number, step: number): number[] {
  const values = [center];
  for (let index = 1; index <= Math.round(radius / step); index++) {
    values.push(center - index * step, center + index * step);
  }
  return values;
}

/** Splits `items` wherever the key changes. */
export function groupConsecutive<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item, index: number) => Key,
): { key: Key; items: Item[] }[] {
  const groups: { key: Key; items: Item[] }[] = [];
  items.forEach((item, index) => {
    const key = getKey(item, index);
    if (groups.at(-1)?.key !== key) groups.push({ key, items: [] });
    groups.at(-1)?.items.push(item);
  });
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
