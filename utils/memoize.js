/** Caches `compute(key)` for as long as the immutable object `key` is reachable. */
export const memoizeByIdentity = (compute) => {
  const cache = new WeakMap();
  return (key) => {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key);
  };
};
