import { findPartitionIndex } from '../../utils/arrays';
import { MAX_SOLVE_MS, PENALTY_MS, getPenalizedMs } from '../solve';

/** Sorts after every time. It is finite so that it can be added to and subtracted from a sum. */
export const DNF_CENTISECONDS = (MAX_SOLVE_MS + PENALTY_MS) / 10 + 1;

export const getCentiseconds = (solve) =>
  solve.dnf ? DNF_CENTISECONDS : Math.floor(getPenalizedMs(solve) / 10);

/**
 * Replaces `outgoing` with `incoming` in `sorted`, and returns the change in the sum of the indexes
 * `firstKept` to `lastKept`. The values between the two shift by one index, so their differences
 * telescope to the two ends of the part that overlaps the kept range.
 */
const replaceSorted = (sorted, outgoing, incoming, firstKept, lastKept) => {
  const from = sorted.indexOf(outgoing);
  const isIncrease = incoming > outgoing;
  const to = findPartitionIndex(sorted, (value) => value < incoming) - (isIncrease ? 1 : 0);
  const overlapStart = Math.max(isIncrease ? from : to, firstKept);
  const overlapEnd = Math.min(isIncrease ? to : from, lastKept);
  const removed = sorted[isIncrease ? overlapStart : overlapEnd];
  if (isIncrease) {
    sorted.copyWithin(from, from + 1, to + 1);
  } else {
    sorted.copyWithin(to + 1, to, from);
  }
  sorted[to] = incoming;
  const added = sorted[isIncrease ? overlapEnd : overlapStart];
  return overlapStart <= overlapEnd ? added - removed : 0;
};

/**
 * Returns the metric of every window of `centiseconds` (a Float64Array), oldest first, in
 * milliseconds rounded half up to hundredths. A window that counts a DNF gives `Infinity`.
 */
export const computeRollingAverages = (centiseconds, { size, trimCount }) => {
  const averages = new Float64Array(Math.max(0, centiseconds.length - size + 1));
  if (averages.length === 0) {
    return averages;
  }
  const sorted = centiseconds.slice(0, size).sort();
  const lastKept = size - trimCount - 1;
  const keptCount = size - 2 * trimCount;
  let keptSum = 0;
  for (let index = trimCount; index <= lastKept; index += 1) {
    keptSum += sorted[index];
  }
  for (let start = 0; start < averages.length; start += 1) {
    if (start > 0) {
      const incoming = centiseconds[start + size - 1];
      keptSum += replaceSorted(sorted, centiseconds[start - 1], incoming, trimCount, lastKept);
    }
    averages[start] =
      sorted[lastKept] === DNF_CENTISECONDS ? Infinity : Math.round(keptSum / keptCount) * 10;
  }
  return averages;
};

/** Returns the Set of solves that `metric` leaves out of the window `solves`. */
export const findTrimmedSolves = (solves, { trimCount }) => {
  const sorted = [...solves].sort(
    (first, second) => getCentiseconds(first) - getCentiseconds(second),
  );
  return new Set([...sorted.slice(0, trimCount), ...sorted.slice(sorted.length - trimCount)]);
};
