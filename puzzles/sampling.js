/** Draws an integer uniformly from 0 to `count` - 1. */
export const drawIndex = (count, random) => Math.floor(random() * count);

/** Returns a copy of `items` in a uniformly random order (Fisher-Yates). */
export const drawPermutation = (items, random) => {
  const permuted = [...items];
  for (let index = permuted.length - 1; index > 0; index -= 1) {
    const otherIndex = drawIndex(index + 1, random);
    [permuted[index], permuted[otherIndex]] = [permuted[otherIndex], permuted[index]];
  }
  return permuted;
};
