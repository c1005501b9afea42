import { memoizeByIdentity } from '../../utils/memoize';
import { getPenalizedMs } from '../solve';

const summarizeBlock = memoizeByIdentity((block) => {
  const times = block.filter((solve) => !solve.dnf).map(getPenalizedMs);
  return {
    finishedCount: times.length,
    totalMs: times.reduce((total, time) => total + time, 0),
    bestMs: Math.min(...times),
    worstMs: Math.max(...times),
  };
});

/** The figures of the stats strip. The three times ignore DNFs, and are null without a time. */
export const summarizeSolves = memoizeByIdentity((blocks) => {
  let count = 0;
  let finishedCount = 0;
  let totalMs = 0;
  let bestMs = Infinity;
  let worstMs = -Infinity;
  for (const block of blocks) {
    const summary = summarizeBlock(block);
    count += block.length;
    finishedCount += summary.finishedCount;
    totalMs += summary.totalMs;
    bestMs = Math.min(bestMs, summary.bestMs);
    worstMs = Math.max(worstMs, summary.worstMs);
  }
  const dnfCount = count - finishedCount;
  return finishedCount === 0
    ? { count, dnfCount, meanMs: null, bestMs: null, worstMs: null }
    : { count, dnfCount, meanMs: totalMs / finishedCount, bestMs, worstMs };
});
