/** Builders for test data. */
import { writeCsTimerExport } from '../features/transfer/writers/csTimerWriter';
import { encodeBackup } from '../logbook/backupWriter';
import { addSession, mergeSolves } from '../logbook/sessionEdits';
import { changeSettings } from '../logbook/settings';
import { EMPTY_SNAPSHOT, listAllBlocks } from '../logbook/snapshot';
import { buildSolve } from '../logbook/solve';
import { listSolves } from '../logbook/solveBlocks';
import { runToCompletion } from '../utils/tasks';

const START_MS = Date.parse('2026-01-01T12:00:00.000Z');
const SOLVE_INTERVAL_MS = 60_000;
const SESSION_INTERVAL_MS = 86_400_000;

export const DNF = { timeMs: 9000, dnf: true };

/** The ISO date of the solve at `solveIndex` of the session at `sessionIndex`. */
export const getTestDate = (solveIndex, sessionIndex = 0) =>
  new Date(
    START_MS + sessionIndex * SESSION_INTERVAL_MS + solveIndex * SOLVE_INTERVAL_MS,
  ).toISOString();

/** `result` is a raw time in milliseconds, or an object of solve fields. */
export const buildTestSolve = (result, solveIndex, sessionIndex = 0) =>
  buildSolve({
    id: `solve-${sessionIndex}-${solveIndex}`,
    sessionId: `session-${sessionIndex}`,
    scramble: "R U R' U'",
    createdAt: getTestDate(solveIndex, sessionIndex),
    ...(typeof result === 'number' ? { timeMs: result } : result),
  });

/** Each of `sessions` is `{ results }` plus any session fields. The ids are `session-<index>`. */
export const buildSnapshot = (sessions, settings = {}) =>
  sessions.reduce(
    (snapshot, { results = [], puzzleId = '3x3', ...fields }, sessionIndex) => {
      const id = `session-${sessionIndex}`;
      const solves = results.map((result, index) => buildTestSolve(result, index, sessionIndex));
      const session = { id, puzzleId, createdAt: getTestDate(0, sessionIndex), ...fields };
      return mergeSolves(addSession(snapshot, session), id, solves);
    },
    changeSettings(EMPTY_SNAPSHOT, settings),
  );

/** A snapshot with one 3x3 session. */
export const buildSessionSnapshot = (results, settings) => buildSnapshot([{ results }], settings);

export const listAllSolves = (snapshot) => listSolves(listAllBlocks(snapshot.sessions));

/** The raw times of each session, in solve order. */
export const listTimesBySession = (snapshot) =>
  snapshot.sessions.map(({ solveBlocks }) => listSolves(solveBlocks).map(({ timeMs }) => timeMs));

/** A csTimer export of `sessions`, given as for `buildSnapshot`. Its solves have no scramble. */
export const buildCsTimerText = (sessions) => {
  const exported = sessions.map(
    ({ results, name = 'Imported', puzzleId = '3x3' }, sessionIndex) => ({
      name,
      puzzleId,
      solves: results.map((result, index) => ({
        ...buildTestSolve(result, index, sessionIndex),
        scramble: '',
      })),
    }),
  );
  return runToCompletion(writeCsTimerExport(exported)).join('');
};

export const buildBackupText = (snapshot) => [...encodeBackup(snapshot, getTestDate(0))].join('');
