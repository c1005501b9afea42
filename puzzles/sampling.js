/** Draws an integer uniformly from 0 to `count` - 1. */
export const drawIndex = (count, random) => Math.floor(random() * count);
