import { getResultMs } from '../../logbook/solve';
import { getMetric } from '../../logbook/statistics/metrics';
import { findImprovingIndexes } from '../../logbook/statistics/personalBests';
import { listWindowGroups } from '../../logbook/statistics/series';
import { findPartitionIndex } from '../../utils/arrays';

export const TREND_BUCKET_COUNT = 200;

/** A task that returns `metric` at each solve of the timeline, and NaN where it has none. */
function* alignToTimeline(sessions, metric, indexBySolve) {
  const aligned = new Float64Array(indexBySolve.size).fill(NaN);
  for (const { results, lastSolves } of yield* listWindowGroups(sessions, metric)) {
    lastSolves.forEach((solve, windowIndex) => {
      aligned[indexBySolve.get(solve)] = results[windowIndex];
    });
    yield;
  }
  return aligned;
}

const replaceNaNWithNull = (value) => (Number.isNaN(value) ? null : value);

/** Keeps the last of the ascending `indexes` in each bucket. */
const thinIndexes = (indexes, bucketSize) =>
  indexes.filter(
    (index, position) =>
      Math.floor(index / bucketSize) !== Math.floor(indexes[position + 1] / bucketSize),
  );

/**
 * A task that thins `timeline` (the solves of `sessions` by date) for the chart. Every point is a
 * real solve: an even sample, plus the solves at which each plotted line reached a new best.
 */
export function* computeTrend(sessions, timeline) {
  const indexBySolve = new Map();
  timeline.forEach((solve, index) => indexBySolve.set(solve, index));
  yield;
  const singles = timeline.map(getResultMs);
  const ao12 = yield* alignToTimeline(sessions, getMetric('ao12'), indexBySolve);
  const ao100 = yield* alignToTimeline(sessions, getMetric('ao100'), indexBySolve);

  const bucketSize = Math.ceil(timeline.length / TREND_BUCKET_COUNT);
  const bestIndexesByLine = [singles, ao12, ao100].map(findImprovingIndexes);
  const indexes = new Set(bestIndexesByLine.flatMap((line) => thinIndexes(line, bucketSize)));
  for (let index = timeline.length - 1; index >= 0; index -= bucketSize) {
    indexes.add(index);
  }

  const [bestSingleIndexes] = bestIndexesByLine;
  return [...indexes]
    .sort((first, second) => first - second)
    .map((index) => {
      const bestCount = findPartitionIndex(bestSingleIndexes, (bestIndex) => bestIndex <= index);
      return {
        number: index + 1,
        createdAt: timeline[index].createdAt,
        singleMs: singles[index],
        ao12Ms: replaceNaNWithNull(ao12[index]),
        ao100Ms: replaceNaNWithNull(ao100[index]),
        bestMs: singles[bestSingleIndexes[bestCount - 1]] ?? null,
      };
    });
}
