import { countFreeSessionSlots, suggestSessionName } from './session';
import { changeSettings } from './settings';
import { findSession, getActiveSession, listPuzzleSessions } from './snapshot';
import { listSolves, mergeIntoBlocks } from './solveBlocks';

const transformSession = (snapshot, sessionId, transform) => ({
  ...snapshot,
  sessions: snapshot.sessions.map((session) =>
    session.id === sessionId ? transform(session) : session,
  ),
});

export const patchSession = (snapshot, sessionId, changes) =>
  transformSession(snapshot, sessionId, (session) => ({ ...session, ...changes }));

export const transformSolveBlocks = (snapshot, sessionId, transform) =>
  transformSession(snapshot, sessionId, (session) => ({
    ...session,
    solveBlocks: transform(session.solveBlocks),
  }));

/** Makes the session the active one of its puzzle. */
export const selectSession = (snapshot, sessionId) => {
  const session = findSession(snapshot, sessionId);
  if (!session) {
    return snapshot;
  }
  const { activeSessionByPuzzle } = snapshot.settings;
  return changeSettings(snapshot, {
    activeSessionByPuzzle: { ...activeSessionByPuzzle, [session.puzzleId]: sessionId },
  });
};

/** Appends an empty session. Changes nothing at the puzzle's session limit. */
export const addSession = (
  snapshot,
  {
    id,
    puzzleId,
    createdAt,
    name = suggestSessionName(snapshot, puzzleId),
    excludedFromAllTime = false,
  },
) => {
  if (countFreeSessionSlots(snapshot, puzzleId) === 0) {
    return snapshot;
  }
  const sortOrder = (listPuzzleSessions(snapshot, puzzleId).at(-1)?.sortOrder ?? -1) + 1;
  const session = { id, puzzleId, name, createdAt, sortOrder, excludedFromAllTime };
  return { ...snapshot, sessions: [...snapshot.sessions, { ...session, solveBlocks: [] }] };
};

/** Activates a puzzle. If it has no session, "Session 1" is created with `id` and `createdAt`. */
export const selectPuzzle = (snapshot, puzzleId, { id, createdAt }) => {
  const selected = changeSettings(snapshot, { activePuzzle: puzzleId });
  if (getActiveSession(selected)) {
    return selected;
  }
  return selectSession(addSession(selected, { id, puzzleId, createdAt }), id);
};

export const ensureActiveSession = (snapshot, identity) =>
  selectPuzzle(snapshot, snapshot.settings.activePuzzle, identity);

export const clearSession = (snapshot, sessionId) =>
  patchSession(snapshot, sessionId, { solveBlocks: [] });

/** Removes sessions with their solves, and points each puzzle at a session that remains. */
export const removeSessions = (snapshot, shouldRemove) => {
  const sessions = snapshot.sessions.filter((session) => !shouldRemove(session));
  const remaining = { ...snapshot, sessions };
  const activeSessions = Object.keys(snapshot.settings.activeSessionByPuzzle)
    .map((puzzleId) => getActiveSession(remaining, puzzleId))
    .filter((session) => session !== null);
  return changeSettings(remaining, {
    activeSessionByPuzzle: Object.fromEntries(
      activeSessions.map(({ puzzleId, id }) => [puzzleId, id]),
    ),
  });
};

/** Changes nothing if the session is the last one of its puzzle. */
export const deleteSession = (snapshot, sessionId) => {
  const session = findSession(snapshot, sessionId);
  if (!session || listPuzzleSessions(snapshot, session.puzzleId).length === 1) {
    return snapshot;
  }
  return removeSessions(snapshot, ({ id }) => id === sessionId);
};

/** The lowest series index above 0 and above every index that `session` uses. */
export const getNextSeriesIndex = (session) =>
  listSolves(session.solveBlocks).reduce((max, solve) => Math.max(max, solve.seriesIndex), 0) + 1;

/** Every solve of `solves` must already carry `sessionId`. */
export const mergeSolves = (snapshot, sessionId, solves) =>
  transformSolveBlocks(snapshot, sessionId, (blocks) => mergeIntoBlocks(blocks, solves));

/**
 * Adds the solves of `session`, which `snapshot` must not hold, and recreates the session if it is
 * missing. At the session limit the solves join the puzzle's active session as separate series.
 */
export const reinstateSession = (snapshot, session) => {
  const solves = listSolves(session.solveBlocks);
  if (findSession(snapshot, session.id)) {
    return mergeSolves(snapshot, session.id, solves);
  }
  if (countFreeSessionSlots(snapshot, session.puzzleId) > 0) {
    return { ...snapshot, sessions: [...snapshot.sessions, session] };
  }
  const target = getActiveSession(snapshot, session.puzzleId);
  const seriesOffset = getNextSeriesIndex(target);
  const joinedSolves = solves.map((solve) => ({
    ...solve,
    sessionId: target.id,
    seriesIndex: solve.seriesIndex + seriesOffset,
  }));
  return mergeSolves(snapshot, target.id, joinedSolves);
};
