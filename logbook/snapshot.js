/**
 * The snapshot is the immutable value of everything that the store keeps. An edit is a pure
 * function from a snapshot, and any further arguments, to the next snapshot.
 */
import { sumBy } from '../utils/arrays';
import { DEFAULT_SETTINGS } from './settings';
import { countSolves } from './solveBlocks';

export const EMPTY_SNAPSHOT = {
  /** Each session holds its own solves in `solveBlocks`. */
  sessions: [],
  settings: DEFAULT_SETTINGS,
  /** `{ createdAt, addedSolveCount }` once a backup has been made. */
  lastBackup: null,
  /** `{ id, kind, createdAt, destinations }` of the import or restore that can be undone. */
  lastTransfer: null,
};

export const findSession = (snapshot, sessionId) =>
  snapshot.sessions.find(({ id }) => id === sessionId) ?? null;

export const listPuzzleSessions = (snapshot, puzzleId) =>
  snapshot.sessions
    .filter((session) => session.puzzleId === puzzleId)
    .sort((first, second) => first.sortOrder - second.sortOrder);

/** The sessions of `puzzleId` that count towards all-time figures. */
export const listAllTimeSessions = (snapshot, puzzleId) =>
  listPuzzleSessions(snapshot, puzzleId).filter((session) => !session.excludedFromAllTime);

/** Returns null only if `puzzleId` has no session, which never holds for the active puzzle. */
export const getActiveSession = (snapshot, puzzleId = snapshot.settings.activePuzzle) => {
  const sessions = listPuzzleSessions(snapshot, puzzleId);
  const activeId = snapshot.settings.activeSessionByPuzzle[puzzleId];
  return sessions.find(({ id }) => id === activeId) ?? sessions[0] ?? null;
};

export const countAllSolves = (snapshot) =>
  sumBy(snapshot.sessions, (session) => countSolves(session.solveBlocks));

export const listAllBlocks = (sessions) => sessions.flatMap((session) => session.solveBlocks);
