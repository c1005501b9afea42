import { greatest } from 'd3-array';
import { findSession, listAllBlocks, listPuzzleSessions } from '../../../logbook/snapshot';
import { BLOCK_CAPACITY } from '../../../logbook/solveBlocks';
import { PUZZLE_IDS } from '../../../puzzles/puzzleTable';
import { groupBy } from '../../../utils/arrays';
import { runInSteps } from '../../../utils/tasks';

const DATE_TO_SECONDS_LENGTH = 'YYYY-MM-DDThh:mm:ss'.length;

/**
 * Identifies a solve at the precision that every format keeps. The penalty and the note are left
 * out because the user may have edited them in either timer.
 */
const getFingerprint = ({ createdAt, timeMs, scramble }) =>
  `${createdAt.slice(0, DATE_TO_SECONDS_LENGTH)} ${Math.floor(timeMs / 10)} ${scramble}`;

/** A task that returns a Map from fingerprint to a stack of stored solves, the first on top. */
function* indexStoredSolves(snapshot, puzzleId) {
  const index = new Map();
  for (const block of listAllBlocks(listPuzzleSessions(snapshot, puzzleId)).reverse()) {
    for (const solve of [...block].reverse()) {
      const fingerprint = getFingerprint(solve);
      const stack = index.get(fingerprint) ?? [];
      stack.push(solve);
      index.set(fingerprint, stack);
    }
    yield;
  }
  return index;
}

/** Each stored solve matches only once, so identical solves within one file are all kept. */
const takeStoredSolve = (indexes, solve) => {
  for (const index of indexes) {
    const storedSolve = index.get(getFingerprint(solve))?.pop();
    if (storedSolve) {
      return storedSolve;
    }
  }
  return null;
};

/** Returns the session and series that hold most of `storedSolves`, or null if there are none. */
const findPreviousTarget = (snapshot, storedSolves) => {
  const groups = groupBy(storedSolves, (solve) => `${solve.seriesIndex} ${solve.sessionId}`);
  const solve = greatest(groups.values(), (group) => group.length)?.[0];
  return solve
    ? { session: findSession(snapshot, solve.sessionId), seriesIndex: solve.seriesIndex }
    : null;
};

/** In an earlier import, the user may have replaced a suggested puzzle with any other. */
const listCandidatePuzzleIds = ({ puzzleId, isPuzzleSuggested }) =>
  PUZZLE_IDS.filter((id) => isPuzzleSuggested || id === puzzleId);

function* matchSession(snapshot, fileSession, indexByPuzzle) {
  const indexes = listCandidatePuzzleIds(fileSession)
    .map((puzzleId) => indexByPuzzle.get(puzzleId))
    .filter((index) => index.size > 0);
  const newSolves = [];
  const storedSolves = [];
  yield* runInSteps(fileSession.solves.length, BLOCK_CAPACITY, (solveIndex) => {
    const solve = fileSession.solves[solveIndex];
    const storedSolve = takeStoredSolve(indexes, solve);
    if (storedSolve) {
      storedSolves.push(storedSolve);
    } else {
      newSolves.push(solve);
    }
  });
  return {
    ...fileSession,
    solves: newSolves,
    duplicateCount: storedSolves.length,
    previousTarget: findPreviousTarget(snapshot, storedSolves),
  };
}

/** Where two sessions hold the same solve, the one that is imported by default matches first. */
const getMatchRank = ({ kind, isPuzzleSuggested }) =>
  kind === 'ordinary' ? Number(isPuzzleSuggested) : 2;

/**
 * A task that turns a reader's sessions into import sources. A source's `solves` are only those
 * that `snapshot` lacks; it also has `duplicateCount`, and `previousTarget` if it has duplicates.
 */
export function* matchSolves(snapshot, fileSessions) {
  const indexByPuzzle = new Map();
  for (const puzzleId of new Set(fileSessions.flatMap(listCandidatePuzzleIds))) {
    indexByPuzzle.set(puzzleId, yield* indexStoredSolves(snapshot, puzzleId));
  }
  const rankedSessions = [...fileSessions].sort(
    (first, second) => getMatchRank(first) - getMatchRank(second),
  );
  const sourceBySession = new Map();
  for (const fileSession of rankedSessions) {
    sourceBySession.set(fileSession, yield* matchSession(snapshot, fileSession, indexByPuzzle));
  }
  return fileSessions.map((fileSession) => sourceBySession.get(fileSession));
}
