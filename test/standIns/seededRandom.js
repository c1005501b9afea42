/** Returns a deterministic replacement for `Math.random` (the SplitMix32 generator). */
export const createSeededRandom = (seed) => {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
};

/** Returns a deterministic replacement for `randomUUID`. */
export const createSeededIds = (seed) => {
  const random = createSeededRandom(seed);
  const drawHexDigit = () => Math.floor(random() * 16).toString(16);
  return () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, drawHexDigit);
};
