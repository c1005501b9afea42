/**
 * A series is the solves of one session that share a `seriesIndex`; no average spans two. Timed
 * solves are series 0, and each session that an import joins to another gets its own index.
 * A segment is the part of a series inside one block, and is the unit that averages are cached by.
 */
import { groupBy } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';
import { computeRollingAverages, getCentiseconds } from './rollingAverage';

const splitIntoSegments = memoizeByIdentity((block) =>
  Array.from(
    groupBy(block, (solve) => solve.seriesIndex),
    ([seriesIndex, solves]) => ({
      seriesIndex,
      solves,
      centiseconds: new Float64Array(solves.map(getCentiseconds)),
      windowsByMetric: new Map(),
    }),
  ),
);

/** Returns the last `count` solves of a series, or all of them if it is shorter. */
export const listLatestSolves = (blocks, seriesIndex, count) => {
  let solves = [];
  for (let index = blocks.length - 1; index >= 0 && solves.length < count; index -= 1) {
    const segment = splitIntoSegments(blocks[index]).find((it) => it.seriesIndex === seriesIndex);
    solves = segment ? segment.solves.slice(solves.length - count).concat(solves) : solves;
  }
  return solves;
};

/** Returns the last segment of `series`, after the earlier ones that its windows reach into. */
const listInputSegments = (series, metric) => {
  let firstIndex = series.length - 1;
  let missingCount = metric.size - 1;
  while (missingCount > 0 && firstIndex > 0) {
    firstIndex -= 1;
    missingCount -= series[firstIndex].solves.length;
  }
  return series.slice(firstIndex);
};

const concatCentiseconds = (segments, maxLength) => {
  const joined = new Float64Array(maxLength);
  let offset = maxLength;
  for (let index = segments.length - 1; index >= 0; index -= 1) {
    const tail = segments[index].centiseconds.subarray(-offset);
    offset -= tail.length;
    joined.set(tail, offset);
  }
  return joined.subarray(offset);
};

const computeWindows = (inputSegments, metric) => {
  const { solves } = inputSegments.at(-1);
  const centiseconds = concatCentiseconds(inputSegments, solves.length + metric.size - 1);
  const results = computeRollingAverages(centiseconds, metric);
  let bestIndex = 0;
  for (let index = 1; index < results.length; index += 1) {
    if (results[index] < results[bestIndex]) {
      bestIndex = index;
    }
  }
  const lastSolves =
    results.length < solves.length ? solves.slice(solves.length - results.length) : solves;
  return { inputSegments, lastSolves, results, bestIndex };
};

const getWindows = (series, metric) => {
  const inputSegments = listInputSegments(series, metric);
  const { windowsByMetric } = series.at(-1);
  const cachedInputs = windowsByMetric.get(metric)?.inputSegments;
  const isCacheValid =
    cachedInputs?.length === inputSegments.length &&
    cachedInputs.every((segment, index) => segment === inputSegments[index]);
  if (!isCacheValid) {
    windowsByMetric.set(metric, computeWindows(inputSegments, metric));
  }
  return windowsByMetric.get(metric);
};

/**
 * A task that returns every window of `metric` in `sessions`, as one non-empty group per segment.
 * In a group, `results[i]` belongs to the window that ends with `lastSolves[i]`, and `bestIndex`
 * is the index of the first lowest result.
 */
export function* listWindowGroups(sessions, metric) {
  const groups = [];
  for (const session of sessions) {
    const seriesByIndex = new Map();
    for (const block of session.solveBlocks) {
      for (const segment of splitIntoSegments(block)) {
        const series = seriesByIndex.get(segment.seriesIndex) ?? [];
        series.push(segment);
        seriesByIndex.set(segment.seriesIndex, series);
        groups.push(getWindows(series, metric));
        yield;
      }
    }
  }
  return groups.filter((group) => group.results.length > 0);
}

/** Returns the solves of the window at `windowIndex` of `group`. */
export const listWindowSolves = (group, windowIndex, metric) => {
  const solves = [].concat(...group.inputSegments.map((segment) => segment.solves));
  const endIndex = solves.length - group.results.length + windowIndex + 1;
  return solves.slice(endIndex - metric.size, endIndex);
};
