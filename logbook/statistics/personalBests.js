import { findSession, getActiveSession, listAllTimeSessions } from '../snapshot';
import { compareByCreatedAt } from '../solve';
import { getNewestSolve } from '../solveBlocks';
import { findBestAverage, getCurrentAverage } from './averages';
import { METRICS } from './metrics';
import { listWindowGroups } from './series';

/** A first result beats nothing, so it is not a new best. */
function* beatsBestOf(sessions, average) {
  const best = yield* findBestAverage(sessions, average.metric);
  return best !== null && best.resultMs !== Infinity && average.resultMs < best.resultMs;
}

/**
 * A task that returns the bests that the newest solve of the active session set, as
 * `{ metric, resultMs, scope }` with a `scope` of 'allTime' or 'session'. `snapshotBefore` is the
 * snapshot without that solve. A retry sets none.
 */
export function* findNewBests(snapshotBefore, snapshot) {
  const session = getActiveSession(snapshot);
  if (getNewestSolve(session.solveBlocks).isRetry) {
    return [];
  }
  const sessionBefore = findSession(snapshotBefore, session.id);
  const allTimeSessions = session.excludedFromAllTime
    ? []
    : listAllTimeSessions(snapshotBefore, session.puzzleId);
  const averages = METRICS.map((metric) => getCurrentAverage(session, metric));
  const newBests = [];
  for (const average of averages.filter((candidate) => candidate !== null)) {
    const { metric, resultMs } = average;
    if (yield* beatsBestOf(allTimeSessions, average)) {
      newBests.push({ metric, resultMs, scope: 'allTime' });
    } else if (yield* beatsBestOf([sessionBefore], average)) {
      newBests.push({ metric, resultMs, scope: 'session' });
    }
  }
  return newBests;
}

/** Returns the indexes of the `results` that are lower than all those before them. */
export const findImprovingIndexes = (results) => {
  const indexes = [];
  let bestMs = Infinity;
  for (let index = 0; index < results.length; index += 1) {
    if (results[index] < bestMs) {
      bestMs = results[index];
      indexes.push(index);
    }
  }
  return indexes;
};

/** A task that returns each successive best of `metric` as `{ solve, resultMs }`, oldest first. */
export function* listSuccessiveBests(sessions, metric) {
  const groups = yield* listWindowGroups(sessions, metric);
  // An overall best is also a best within its group, so only those need sorting.
  const candidates = groups
    .flatMap(({ results, lastSolves }) =>
      findImprovingIndexes(results).map((index) => ({
        solve: lastSolves[index],
        resultMs: results[index],
      })),
    )
    .sort((first, second) => compareByCreatedAt(first.solve, second.solve));
  const results = candidates.map(({ resultMs }) => resultMs);
  return findImprovingIndexes(results).map((index) => candidates[index]);
}
