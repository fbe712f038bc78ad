export type Comparator<T> = (left: T, right: T) => number;

/** Orders by code unit, which is chronological for ISO dates and the same in every locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** A stable sort that computes each key once. Items whose key is null sort last. */
export function sortByKey<T, Key>(
  items: readonly T[],
  getKey: (item: T) => Key | null,
  compare: Comparator<Key>,
): T[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) =>
      left.key === null || right.key === null
        ? Number(left.key === null) - Number(right.key === null)
        : compare(left.key, right.key),
    )
    .map(({ item }) => item);
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += chunkSize)
    chunks.push(items.slice(start, start + chunkSize));
  return chunks;
}

/** Groups keep the order of their first items. */
export function groupBy<T, Key>(items: Iterable<T>, getKey: (item: T) => Key): Map<Key, [T, ...T[]]> {
  const groups = new Map<Key, [T, ...T[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Merges two lists that are each sorted by `compare`, in linear time. */
export function mergeSortedLists<T>(left: readonly T[], right: readonly T[], compare: Comparator<T>): T[] {
  const merged: T[] = [];
  let rightIndex = 0;
  for (const item of left) {
    while (rightIndex < right.length && compare(right[rightIndex] as T, item) < 0) {
      merged.push(right[rightIndex] as T);
      rightIndex += 1;
    }
    merged.push(item);
  }
  return merged.concat(right.slice(rightIndex));
}

/** Adds `item`, or removes it if it is present. */
export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
