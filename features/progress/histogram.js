import { tickStep } from 'd3-array';
import { findPartitionIndex } from '../../utils/arrays';
import { getTypicalRange } from './timeRange';

const TARGET_BIN_COUNT = 16;
const MIN_BIN_WIDTH_MS = 100;

/** Returns equal `bins` of `{ startMs, endMs, count }`, and the count of slower solves. */
export const computeHistogram = (sortedTimes) => {
  const [minMs, maxMs] = getTypicalRange(sortedTimes);
  const spanMs = Math.max(maxMs - minMs, MIN_BIN_WIDTH_MS * TARGET_BIN_COUNT);
  const widthMs = tickStep(0, spanMs, TARGET_BIN_COUNT);
  const countBelow = (limitMs) => findPartitionIndex(sortedTimes, (timeMs) => timeMs < limitMs);
  const bins = [];
  for (let startMs = minMs - (minMs % widthMs); startMs <= minMs + spanMs; startMs += widthMs) {
    const endMs = startMs + widthMs;
    bins.push({ startMs, endMs, count: countBelow(endMs) - countBelow(startMs) });
  }
  return { bins, slowerCount: sortedTimes.length - countBelow(bins.at(-1).endMs) };
};
