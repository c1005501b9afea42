/** A store that keeps its snapshot in a variable. `failNextWrite` makes one `save` reject. */
export const createMemoryStore = (initialSnapshot = null) => {
  let snapshot = initialSnapshot;
  let shouldFailNextWrite = false;

  return {
    load: async () => ({ snapshot, damagedFileName: null }),
    save: async (nextSnapshot) => {
      if (shouldFailNextWrite) {
        shouldFailNextWrite = false;
        throw new Error('Simulated write failure');
      }
      snapshot = nextSnapshot;
    },
    clear: async () => {
      snapshot = null;
    },
    getSnapshot: () => snapshot,
    failNextWrite: () => {
      shouldFailNextWrite = true;
    },
  };
};
