/** A value with subscribers, in the shape that `useSyncExternalStore` expects. */
export const createObservable = (initialValue) => {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,
    setValue: (nextValue) => {
      if (nextValue !== value) {
        value = nextValue;
        listeners.forEach((listener) => listener());
      }
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
