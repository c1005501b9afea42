import { adjustSolvesSinceBackup } from './backupStatus';
import { transformSolveBlocks } from './sessionEdits';
import { findSession, getActiveSession } from './snapshot';
import { buildSolve } from './solve';
import {
  getNewestSolve,
  insertIntoBlocks,
  patchInBlocks,
  reinsertIntoBlocks,
  removeFromBlocks,
} from './solveBlocks';

/** The largest difference between two time zones. */
const MAX_CLOCK_CORRECTION_MS = 26 * 60 * 60 * 1000;

/** Keeps a new solve last in its session when the wall clock has been set back. */
const getMonotonicDate = (session, createdAt) => {
  const newestDate = getNewestSolve(session.solveBlocks)?.createdAt ?? createdAt;
  const correctionMs = Date.parse(newestDate) - Date.parse(createdAt);
  return correctionMs > 0 && correctionMs <= MAX_CLOCK_CORRECTION_MS ? newestDate : createdAt;
};

const insertSolve = (snapshot, solve) =>
  transformSolveBlocks(snapshot, solve.sessionId, (blocks) => insertIntoBlocks(blocks, solve));

/** Adds a timed or typed solve to the active session. `fields` are those of `buildSolve`. */
export const recordSolve = (snapshot, fields) => {
  const session = getActiveSession(snapshot);
  const createdAt = getMonotonicDate(session, fields.createdAt);
  const solve = buildSolve({ ...fields, sessionId: session.id, createdAt });
  return adjustSolvesSinceBackup(insertSolve(snapshot, solve), 1);
};

export const patchSolve = (snapshot, solve, changes) =>
  transformSolveBlocks(snapshot, solve.sessionId, (blocks) =>
    patchInBlocks(blocks, solve, changes),
  );

export const discardSolve = (snapshot, solve) =>
  transformSolveBlocks(snapshot, solve.sessionId, (blocks) => removeFromBlocks(blocks, solve));

/** Undoes `discardSolve`. `previousBlocks` are the session's blocks from before that edit. */
export const reinstateSolve = (snapshot, solve, previousBlocks) =>
  transformSolveBlocks(snapshot, solve.sessionId, (blocks) =>
    reinsertIntoBlocks(blocks, solve, previousBlocks),
  );

/** Changes nothing unless `sessionId` is a session of the solve's puzzle. */
export const moveSolve = (snapshot, solve, sessionId) => {
  const source = findSession(snapshot, solve.sessionId);
  const target = findSession(snapshot, sessionId);
  if (!target || target.puzzleId !== source?.puzzleId) {
    return snapshot;
  }
  return insertSolve(discardSolve(snapshot, solve), { ...solve, sessionId, seriesIndex: 0 });
};
