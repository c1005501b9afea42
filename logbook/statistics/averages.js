/** An average is `{ metric, resultMs, solves }`, or null where there are too few solves. */
import { MIN_SOLVE_MS, compareByCreatedAt } from '../solve';
import { getNewestSolve } from '../solveBlocks';
import { DNF_CENTISECONDS, computeRollingAverages, getCentiseconds } from './rollingAverage';
import { listLatestSolves, listWindowGroups, listWindowSolves } from './series';

const computeAverageMs = (centiseconds, metric) =>
  computeRollingAverages(new Float64Array(centiseconds), metric)[0];

/** The average that ends with the newest solve of `session`. */
export const getCurrentAverage = (session, metric) => {
  const seriesIndex = getNewestSolve(session.solveBlocks)?.seriesIndex;
  const solves = listLatestSolves(session.solveBlocks, seriesIndex, metric.size);
  if (solves.length < metric.size) {
    return null;
  }
  return { metric, resultMs: computeAverageMs(solves.map(getCentiseconds), metric), solves };
};

const hasBetterWindow = (group, other) => {
  const resultMs = group.results[group.bestIndex];
  const otherResultMs = other.results[other.bestIndex];
  if (resultMs !== otherResultMs) {
    return resultMs < otherResultMs;
  }
  return (
    compareByCreatedAt(group.lastSolves[group.bestIndex], other.lastSolves[other.bestIndex]) < 0
  );
};

/** A task that returns the lowest average in `sessions`; the earliest wins a tie. */
export function* findBestAverage(sessions, metric) {
  const groups = yield* listWindowGroups(sessions, metric);
  if (groups.length === 0) {
    return null;
  }
  const group = groups.reduce((best, other) => (hasBetterWindow(other, best) ? other : best));
  return {
    metric,
    resultMs: group.results[group.bestIndex],
    solves: listWindowSolves(group, group.bestIndex, metric),
  };
}

/**
 * A task that returns the slowest result with which the next solve of `session` beats the
 * session's best `metric`: `Infinity` if even a DNF does, null if no time does or there is no best.
 */
export function* findTargetMs(session, metric) {
  const best = yield* findBestAverage([session], metric);
  const previous = listLatestSolves(session.solveBlocks, 0, metric.size - 1).map(getCentiseconds);
  if (!best || best.resultMs === Infinity || previous.length < metric.size - 1) {
    return null;
  }
  const beatsBest = (next) => computeAverageMs([...previous, next], metric) < best.resultMs;
  let sufficient = MIN_SOLVE_MS / 10;
  let insufficient = DNF_CENTISECONDS;
  if (!beatsBest(sufficient)) {
    return null;
  }
  if (beatsBest(insufficient)) {
    return Infinity;
  }
  while (insufficient - sufficient > 1) {
    const middle = Math.floor((sufficient + insufficient) / 2);
    if (beatsBest(middle)) {
      sufficient = middle;
    } else {
      insufficient = middle;
    }
  }
  return sufficient * 10;
}
