import { ensureActiveSession, reinstateSession } from '../../../logbook/sessionEdits';
import { adjustSolvesSinceBackup } from '../../../logbook/backupStatus';
import { countAllSolves, listAllBlocks } from '../../../logbook/snapshot';
import { countSolves, createSolveBlocks, listSolves } from '../../../logbook/solveBlocks';

/** Returns the snapshot that replaces all data. `transfer` is `{ id, createdAt }`. */
export const createRestoredSnapshot = (backupSnapshot, transfer) => {
  const destinations = backupSnapshot.sessions.map(({ id, solveBlocks }) => ({
    sessionId: id,
    solveCount: countSolves(solveBlocks),
  }));
  const lastTransfer = { ...transfer, kind: 'restore', destinations };
  return ensureActiveSession({ ...backupSnapshot, lastTransfer }, transfer);
};

export const createUndoRecord = (replacedSnapshot, backupSnapshot) => ({
  replacedSnapshot,
  restoredSolveIds: listSolves(listAllBlocks(backupSnapshot.sessions)).map(({ id }) => id),
});

/** Brings back the data that the last restore replaced, together with the solves added since. */
export const revertRestore = (snapshot, { replacedSnapshot, restoredSolveIds }) => {
  const restoredIds = new Set(restoredSolveIds);
  const reverted = snapshot.sessions
    .map((session) => {
      const laterSolves = listSolves(session.solveBlocks).filter(({ id }) => !restoredIds.has(id));
      return { ...session, solveBlocks: createSolveBlocks(laterSolves) };
    })
    .filter((session) => session.solveBlocks.length > 0)
    .reduce(reinstateSession, { ...replacedSnapshot, lastTransfer: null });
  return adjustSolvesSinceBackup(
    reverted,
    countAllSolves(reverted) - countAllSolves(replacedSnapshot),
  );
};
