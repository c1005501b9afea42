import { findPartitionIndex } from '../../utils/arrays';

const OUTLIER_IQR_MULTIPLE = 3;
/** Keeps ordinary slow solves in range when the quartiles are close together. */
const OUTLIER_MEDIAN_MULTIPLE = 1.5;

const getQuantile = (sorted, fraction) => sorted[Math.floor(fraction * (sorted.length - 1))];

/** Returns `[fastest, slowest]` of the non-empty `sortedTimes`, leaving out far slow outliers. */
export const getTypicalRange = (sortedTimes) => {
  const [lower, median, upper] = [0.25, 0.5, 0.75].map((fraction) =>
    getQuantile(sortedTimes, fraction),
  );
  const limitMs = Math.max(
    upper + OUTLIER_IQR_MULTIPLE * (upper - lower),
    OUTLIER_MEDIAN_MULTIPLE * median,
  );
  const typicalCount = findPartitionIndex(sortedTimes, (timeMs) => timeMs <= limitMs);
  return [sortedTimes[0], sortedTimes[typicalCount - 1]];
};
