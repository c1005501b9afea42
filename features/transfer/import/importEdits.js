/**
 * Every session and solve that an import adds has the import's UUID with a counter in its last
 * eight digits. The id alone therefore tells an undo what to remove, even after a solve is moved.
 */
import { adjustSolvesSinceBackup } from '../../../logbook/backupStatus';
import {
  addSession,
  ensureActiveSession,
  getNextSeriesIndex,
  mergeSolves,
  patchSession,
  removeSessions,
  selectSession,
} from '../../../logbook/sessionEdits';
import { countAllSolves, findSession, getActiveSession } from '../../../logbook/snapshot';
import { buildSolve, compareByCreatedAt } from '../../../logbook/solve';
import {
  BLOCK_CAPACITY,
  createSolveBlocks,
  getNewestSolve,
  listSolves,
} from '../../../logbook/solveBlocks';
import { groupBy, sumBy } from '../../../utils/arrays';

const COUNTER_DIGITS = 8;

const getIdPrefix = (transferId) => transferId.slice(0, -COUNTER_DIGITS);

const createIdSequence = (transferId) => {
  const prefix = getIdPrefix(transferId);
  let counter = 0;
  return () => {
    counter += 1;
    return prefix + counter.toString(16).padStart(COUNTER_DIGITS, '0');
  };
};

/** Readers return single-spaced scrambles. Counting spaces is several times faster than splitting. */
const countMoves = (scramble) => {
  let count = scramble === '' ? 0 : 1;
  for (let index = scramble.indexOf(' '); index >= 0; index = scramble.indexOf(' ', index + 1)) {
    count += 1;
  }
  return count;
};

const buildStoredSolve = (
  { timeMs, penalty, dnf, scramble, createdAt, note },
  id,
  sessionId,
  seriesIndex,
) =>
  buildSolve({
    id,
    sessionId,
    seriesIndex,
    timeMs,
    penalty,
    dnf,
    scramble,
    scrambleLength: countMoves(scramble),
    createdAt,
    note,
  });

const getFirstSeriesIndex = (destination) => {
  switch (destination.kind) {
    case 'continued':
      return destination.seriesIndex;
    case 'joined':
      return getNextSeriesIndex(destination.session);
    case 'merged':
      return 1;
    default:
      return 0;
  }
};

/**
 * A task that builds the records of `plan`: one `{ sessionId, newSession, solves }` per
 * destination. Rows that share a destination get separate series, so no average spans two.
 */
export function* buildAdditions(plan, transfer) {
  const createRecordId = createIdSequence(transfer.id);
  const importedRows = plan.rows.filter((row) => row.destination !== null);
  const additions = [];
  for (const [destination, rows] of groupBy(importedRows, (row) => row.destination)) {
    const sessionId = destination.session?.id ?? createRecordId();
    const firstSeriesIndex = getFirstSeriesIndex(destination);
    const solves = [];
    for (const [rowIndex, row] of rows.entries()) {
      const seriesIndex = firstSeriesIndex + rowIndex;
      for (const solve of row.solves) {
        solves.push(buildStoredSolve(solve, createRecordId(), sessionId, seriesIndex));
        if (solves.length % BLOCK_CAPACITY === 0) {
          yield;
        }
      }
    }
    const newSession = {
      id: sessionId,
      puzzleId: rows[0].puzzleId,
      name: destination.name,
      createdAt: transfer.createdAt,
      excludedFromAllTime: rows.every((row) => row.source.kind === 'otherEvent'),
    };
    additions.push({ sessionId, newSession: destination.session ? null : newSession, solves });
  }
  return additions;
}

const applyAddition = (snapshot, { sessionId, newSession, solves }) =>
  mergeSolves(newSession ? addSession(snapshot, newSession) : snapshot, sessionId, solves);

/** Where Timer had no solves to show for a puzzle, it opens the most recent imported session. */
const selectImportedSessions = (snapshot, snapshotBefore, additions) =>
  additions
    .map(({ sessionId }) => findSession(snapshot, sessionId))
    .filter((session) => !session.excludedFromAllTime)
    .filter(({ puzzleId }) => !getActiveSession(snapshotBefore, puzzleId)?.solveBlocks.length)
    .sort((first, second) =>
      compareByCreatedAt(getNewestSolve(first.solveBlocks), getNewestSolve(second.solveBlocks)),
    )
    .reduce((result, session) => selectSession(result, session.id), snapshot);

/** `transfer` is the `{ id, createdAt }` that `additions` were built with. */
export const applyImport = (snapshot, transfer, additions) => {
  const imported = selectImportedSessions(
    additions.reduce(applyAddition, snapshot),
    snapshot,
    additions,
  );
  const destinations = Array.from(
    groupBy(additions, ({ sessionId }) => sessionId),
    ([sessionId, group]) => ({
      sessionId,
      solveCount: sumBy(group, ({ solves }) => solves.length),
    }),
  );
  return {
    ...adjustSolvesSinceBackup(imported, countAllSolves(imported) - countAllSolves(snapshot)),
    lastTransfer: { ...transfer, kind: 'import', destinations },
  };
};

/**
 * Removes what the last import added. A session that it created stays if it holds other solves.
 * `identity` names a new "Session 1" if the active puzzle would be left without a session.
 */
export const revertImport = (snapshot, identity) => {
  const { lastTransfer, lastBackup } = snapshot;
  const prefix = getIdPrefix(lastTransfer.id);
  const isImported = ({ id }) => id.startsWith(prefix);

  let reverted = { ...snapshot, lastTransfer: null };
  for (const { id, solveBlocks } of snapshot.sessions) {
    const solves = listSolves(solveBlocks);
    if (solves.some(isImported)) {
      const remainingSolves = solves.filter((solve) => !isImported(solve));
      reverted = patchSession(reverted, id, { solveBlocks: createSolveBlocks(remainingSolves) });
    }
  }
  reverted = removeSessions(
    reverted,
    (session) => isImported(session) && session.solveBlocks.length === 0,
  );
  if (lastBackup && lastBackup.createdAt <= lastTransfer.createdAt) {
    reverted = adjustSolvesSinceBackup(
      reverted,
      countAllSolves(reverted) - countAllSolves(snapshot),
    );
  }
  return ensureActiveSession(reverted, identity);
};
