import { StoreLockedError } from '../../logbook/storeErrors';

const LOCK_NAME = 'quarterturn-store';
/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 1500;

/** Holds the lock until the page closes, so that a second tab cannot write. */
const acquireLock = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch((error) =>
        reject(error.name === 'TimeoutError' ? new StoreLockedError(LOCK_NAME) : error),
      );
  });

const openDirectory = async () => {
  const directory = await navigator.storage.getDirectory();
  await acquireLock();
  // Not awaited: a browser may ask the user first, and the store works either way.
  navigator.storage.persist();
  return directory;
};

/** The store's file operations on the origin-private file system. */
export const createBrowserFileSystem = () => {
  let directoryPromise = null;

  const getDirectory = () => {
    directoryPromise ??= openDirectory().catch((error) => {
      directoryPromise = null;
      throw error;
    });
    return directoryPromise;
  };

  const getFileHandle = async (name, options) =>
    (await getDirectory()).getFileHandle(name, options);

  return {
    listFiles: async () => Array.fromAsync((await getDirectory()).keys()),

    readText: async (name) => {
      const file = await (await getFileHandle(name)).getFile();
      return file.text();
    },

    openWriter: async (name) => (await getFileHandle(name, { create: true })).createWritable(),

    moveFile: async (source, destination) =>
      (await getFileHandle(source)).move(await getDirectory(), destination),

    deleteFile: async (name) => (await getDirectory()).removeEntry(name),
  };
};
