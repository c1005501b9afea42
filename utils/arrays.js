export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns a Map from each key to its items, both in order of first appearance. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

export const splitIntoChunks = (items, chunkSize) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/**
 * Binary search. Returns the index of the first item for which `isBefore` is false; `items` must
 * hold every item for which it is true first.
 */
export const findPartitionIndex = (items, isBefore) => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};
