/**
 * The store's file operations on the Map `files`, with the phone's semantics: a write can stop
 * part-way, and a move deletes its destination first. `beforeStep()` runs before every change to
 * `files`, and simulates a fault by throwing.
 */
export const createMemoryFileSystem = (files = new Map(), beforeStep = () => {}) => {
  const getExistingText = (name) => {
    if (!files.has(name)) {
      throw new Error(`File ${name} does not exist`);
    }
    return files.get(name);
  };

  const appendText = (name, text) => {
    beforeStep();
    files.set(name, files.get(name) + text);
  };

  return {
    listFiles: async () => [...files.keys()],
    readText: async (name) => getExistingText(name),
    openWriter: async (name) => {
      beforeStep();
      files.set(name, '');
      return {
        write: async (text) => {
          appendText(name, text.slice(0, text.length >> 1));
          appendText(name, text.slice(text.length >> 1));
        },
        close: async () => {},
      };
    },
    moveFile: async (source, destination) => {
      const text = getExistingText(source);
      beforeStep();
      files.delete(destination);
      beforeStep();
      files.set(destination, text);
      files.delete(source);
    },
    deleteFile: async (name) => {
      getExistingText(name);
      beforeStep();
      files.delete(name);
    },
  };
};

/** A `beforeStep` that fails `failureCount` steps after `successCount`; a crash fails them all. */
export const createFault = (successCount, failureCount = Infinity) => {
  let stepCount = 0;
  return () => {
    stepCount += 1;
    if (stepCount > successCount && stepCount <= successCount + failureCount) {
      throw new Error(`Simulated fault at step ${stepCount}`);
    }
  };
};
