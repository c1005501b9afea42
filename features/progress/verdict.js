import { getResultMs } from '../../logbook/solve';
import { sumBy } from '../../utils/arrays';

export const VERDICT_SAMPLE_SIZE = 100;
/** The standard normal quantile for a false-positive rate of 1% in each direction. */
const CRITICAL_Z = 2.326;

const getMedian = (results) => {
  const sorted = new Float64Array(results).sort();
  return (sorted[sorted.length / 2 - 1] + sorted[sorted.length / 2]) / 2;
};

const scorePair = (recentMs, earlierMs) => {
  if (recentMs === earlierMs) {
    return 0.5;
  }
  return recentMs < earlierMs ? 1 : 0;
};

/** The Mann–Whitney U statistic as a z-score, positive when `recent` is faster. */
const computeZScore = (recent, earlier) => {
  const winCount = sumBy(recent, (recentMs) =>
    sumBy(earlier, (earlierMs) => scorePair(recentMs, earlierMs)),
  );
  const pairCount = recent.length * earlier.length;
  const deviation = Math.sqrt((pairCount * (recent.length + earlier.length + 1)) / 12);
  return (winCount - pairCount / 2) / deviation;
};

const getDirection = (zScore) => {
  if (Math.abs(zScore) <= CRITICAL_Z) {
    return 'unchanged';
  }
  return zScore > 0 ? 'faster' : 'slower';
};

/** Compares the last 100 of `timeline` with the 100 before. Returns null with fewer than 200. */
export const computeVerdict = (timeline) => {
  const results = timeline.slice(-2 * VERDICT_SAMPLE_SIZE).map(getResultMs);
  if (results.length < 2 * VERDICT_SAMPLE_SIZE) {
    return null;
  }
  const earlier = results.slice(0, VERDICT_SAMPLE_SIZE);
  const recent = results.slice(VERDICT_SAMPLE_SIZE);
  return {
    direction: getDirection(computeZScore(recent, earlier)),
    recentMedianMs: getMedian(recent),
    earlierMedianMs: getMedian(earlier),
  };
};
