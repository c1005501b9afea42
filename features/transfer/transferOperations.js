/** Each operation changes the data in one write, and changes nothing if it rejects. */
import { MAX_FILE_MEGABYTES, isBackupWithinLimit } from '../../logbook/backupWriter';
import { createIdentity } from '../../logbook/identity';
import { memoizeByIdentity } from '../../utils/memoize';
import { runInForeground } from '../../utils/tasks';
import { createRestoredSnapshot, createUndoRecord, revertRestore } from './backup/restoreEdits';
import { applyImport, buildAdditions, revertImport } from './import/importEdits';
import { TransferError } from './TransferError';

/** A file that cannot be deleted only wastes space, and the next operation tries again. */
const deleteObsoleteUndoFiles = (logbook, { undoStore }) =>
  Promise.allSettled([undoStore.deleteAllExcept(logbook.snapshot.getValue().lastTransfer?.id)]);

export const importSolves = async (logbook, services, plan) => {
  const transfer = createIdentity(services.createId);
  const additions = await runInForeground(buildAdditions(plan, transfer));
  const addSolves = memoizeByIdentity((snapshot) => applyImport(snapshot, transfer, additions));
  if (!(await runInForeground(isBackupWithinLimit(addSolves(logbook.snapshot.getValue()))))) {
    throw new TransferError(
      `With these solves a backup would exceed ${MAX_FILE_MEGABYTES} MB and could not be restored. Untick some sessions and try again.`,
    );
  }
  await logbook.commitEdit(addSolves);
  await deleteObsoleteUndoFiles(logbook, services);
};

export const restoreBackup = async (logbook, services, backupSnapshot) => {
  const transfer = createIdentity(services.createId);
  try {
    const undoRecord = createUndoRecord(logbook.snapshot.getValue(), backupSnapshot);
    await services.undoStore.save(transfer.id, undoRecord);
    await logbook.commitEdit(() => createRestoredSnapshot(backupSnapshot, transfer));
  } finally {
    await deleteObsoleteUndoFiles(logbook, services);
  }
};

export const undoLastTransfer = async (logbook, services) => {
  const { id, kind } = logbook.snapshot.getValue().lastTransfer;
  if (kind === 'import') {
    const identity = createIdentity(services.createId);
    await logbook.commitEdit((snapshot) => revertImport(snapshot, identity));
  } else {
    const undoRecord = await services.undoStore.load(id);
    await logbook.commitEdit((snapshot) => revertRestore(snapshot, undoRecord));
  }
  await deleteObsoleteUndoFiles(logbook, services);
};
