import { getResultMs } from '../../../logbook/solve';
import { groupBy, sumBy } from '../../../utils/arrays';
import { memoizeByIdentity } from '../../../utils/memoize';
import { isDoubtfulSolve } from '../readers/doubtfulSolves';
import { assignDestinations } from './destinations';

/** What the user has changed in the summary. The first two are keyed by the source's index. */
export const DEFAULT_CHOICES = {
  selectedBySource: {},
  puzzleIdBySource: {},
  joinSessionIdByPuzzle: {},
  includesDoubtful: false,
};

const summarizeSelection = (solves) => ({
  solves,
  bestMs: solves.reduce((best, solve) => Math.min(best, getResultMs(solve)), Infinity),
  newestSolve: solves.reduce(
    (newest, solve) => (solve.createdAt > newest.createdAt ? solve : newest),
    solves[0],
  ),
});

const getPartitionCache = memoizeByIdentity(() => new Map());

/** Cached, so that changing a tick does not examine every solve again. */
const partitionSolves = (source, puzzleId) => {
  const cache = getPartitionCache(source);
  if (!cache.has(puzzleId)) {
    const trustedSolves = source.solves.filter((solve) => !isDoubtfulSolve(solve, puzzleId));
    cache.set(puzzleId, {
      all: summarizeSelection(source.solves),
      trusted: summarizeSelection(trustedSolves),
    });
  }
  return cache.get(puzzleId);
};

const planRow = (source, index, choices) => {
  const { kind, previousTarget } = source;
  const puzzleId =
    choices.puzzleIdBySource[index] ?? previousTarget?.session.puzzleId ?? source.puzzleId;
  const { all, trusted } = partitionSolves(source, puzzleId);
  return {
    index,
    source,
    puzzleId,
    isSelected: choices.selectedBySource[index] ?? (kind === 'ordinary' || previousTarget !== null),
    doubtfulCount: all.solves.length - trusted.solves.length,
    ...(choices.includesDoubtful ? all : trusted),
  };
};

/**
 * Decides what an import of `sources` (from `matchSolves`) adds and where, without changing
 * anything. A row's `destination` is null if it adds no solve.
 */
export const planImport = (snapshot, sources, choices = DEFAULT_CHOICES) => {
  const isOtherPuzzle = (source) => source.kind === 'otherPuzzle';
  const rows = sources
    .filter((source) => !isOtherPuzzle(source))
    .map((source, index) => planRow(source, index, choices));
  const selectedRows = rows.filter((row) => row.isSelected);
  const importedRows = selectedRows.filter((row) => row.solves.length > 0);
  const destinations = new Map(
    [...groupBy(importedRows, (row) => row.puzzleId)].flatMap(([puzzleId, puzzleRows]) => [
      ...assignDestinations(
        snapshot,
        puzzleId,
        puzzleRows,
        choices.joinSessionIdByPuzzle[puzzleId],
      ),
    ]),
  );

  return {
    rows: rows.map((row) => ({ ...row, destination: destinations.get(row) ?? null })),
    otherPuzzleSources: sources.filter(isOtherPuzzle),
    solveCount: sumBy(importedRows, (row) => row.solves.length),
    doubtfulCount: sumBy(selectedRows, (row) => row.doubtfulCount),
    duplicateCount: sumBy(sources, (source) => source.duplicateCount),
  };
};
