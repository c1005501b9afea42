import { decodeStoreDocument, encodeStoreDocument } from '../logbook/storeDocument';
import { toAsciiJson } from '../utils/asciiJson';
import { writeChunks } from './writeChunks';

const FILE_PREFIX = 'cubetimer.undo-';

const getFileName = (transferId) => `${FILE_PREFIX}${transferId}.json`;

function* encodeUndoRecord({ replacedSnapshot, restoredSolveIds }) {
  yield `{"restoredSolveIds":${toAsciiJson(restoredSolveIds)},"replacedDocument":`;
  yield* encodeStoreDocument(replacedSnapshot);
  yield '}';
}

/**
 * Keeps what undoing a restore needs: `{ replacedSnapshot, restoredSolveIds }`. Each restore has
 * its own file, so one that fails or is interrupted leaves the previous undo intact.
 */
export const createUndoStore = (fileSystem) => ({
  save: async (transferId, record) =>
    writeChunks(await fileSystem.openWriter(getFileName(transferId)), encodeUndoRecord(record)),

  load: async (transferId) => {
    const text = await fileSystem.readText(getFileName(transferId));
    const { restoredSolveIds, replacedDocument } = JSON.parse(text);
    return { restoredSolveIds, replacedSnapshot: decodeStoreDocument(replacedDocument) };
  },

  deleteAllExcept: async (transferId) => {
    for (const fileName of await fileSystem.listFiles()) {
      if (fileName.startsWith(FILE_PREFIX) && fileName !== getFileName(transferId)) {
        await fileSystem.deleteFile(fileName);
      }
    }
  },
});
