import { decodeStoreDocument, encodeStoreDocument } from '../logbook/storeDocument';
import { NewerStoreError } from '../logbook/storeErrors';
import { writeChunks } from './writeChunks';

export const STORE_FILE = 'cubetimer.json';
export const TEMPORARY_FILE = 'cubetimer.tmp.json';
export const PREVIOUS_FILE = 'cubetimer.previous.json';

const getDamagedFileName = (number) => `cubetimer.damaged-${number}.json`;

/**
 * Creates the store over a platform's `fileSystem`, whose operations are all asynchronous:
 * `listFiles()`, `readText(name)`, `openWriter(name)`, `deleteFile(name)`, and
 * `moveFile(source, destination)`, which may delete the destination before it moves.
 * The caller runs one store operation at a time.
 */
export const createStore = (fileSystem) => {
  /** Returns null for a corrupt file. A failed read or a newer version throws. */
  const readSnapshot = async (fileName) => {
    const text = await fileSystem.readText(fileName);
    try {
      return decodeStoreDocument(JSON.parse(text));
    } catch (error) {
      if (error instanceof NewerStoreError) {
        throw error;
      }
      return null;
    }
  };

  const quarantineFile = async (fileName) => {
    const fileNames = await fileSystem.listFiles();
    let number = 1;
    while (fileNames.includes(getDamagedFileName(number))) {
      number += 1;
    }
    await fileSystem.moveFile(fileName, getDamagedFileName(number));
    return getDamagedFileName(number);
  };

  const listExisting = async (candidates) => {
    const fileNames = await fileSystem.listFiles();
    return candidates.filter((fileName) => fileNames.includes(fileName));
  };

  /**
   * Resolves with `{ snapshot, damagedFileName }`. `snapshot` is null if no document exists, and
   * `damagedFileName` is null unless a corrupt document was renamed aside.
   */
  const load = async () => {
    let damagedFileName = null;
    for (const fileName of await listExisting([STORE_FILE, TEMPORARY_FILE, PREVIOUS_FILE])) {
      const snapshot = await readSnapshot(fileName);
      if (snapshot) {
        if (fileName !== STORE_FILE) {
          await fileSystem.moveFile(fileName, STORE_FILE);
        }
        return { snapshot, damagedFileName };
      }
      // A truncated temporary file is the normal result of an interrupted write.
      if (fileName !== TEMPORARY_FILE) {
        const quarantinedName = await quarantineFile(fileName);
        damagedFileName ??= quarantinedName;
      }
    }
    return { snapshot: null, damagedFileName };
  };

  /** At every step, `load` would find a complete document: the old one or the new one. */
  const save = async (snapshot) => {
    try {
      await writeChunks(await fileSystem.openWriter(TEMPORARY_FILE), encodeStoreDocument(snapshot));
      if ((await fileSystem.listFiles()).includes(STORE_FILE)) {
        await fileSystem.moveFile(STORE_FILE, PREVIOUS_FILE);
      }
      await fileSystem.moveFile(TEMPORARY_FILE, STORE_FILE);
    } catch (error) {
      // Otherwise `load` could recover a write that was reported as failed.
      await Promise.allSettled([fileSystem.deleteFile(TEMPORARY_FILE)]);
      throw error;
    }
  };

  /** Deletes the store file last, so that an interruption cannot expose an older document. */
  const clear = async () => {
    for (const fileName of await listExisting([PREVIOUS_FILE, TEMPORARY_FILE, STORE_FILE])) {
      await fileSystem.deleteFile(fileName);
    }
  };

  return { load, save, clear, readDamagedFile: fileSystem.readText };
};
