import { getPenalizedMs } from '../../logbook/solve';
import { listSolves } from '../../logbook/solveBlocks';

/**
 * Packs each time with its index into one number, because a typed array sorts natively, several
 * times faster than a comparator. The packing is exact while time × count stays below 2^53.
 */
const sortByTime = (solves) => {
  const count = solves.length;
  const maxTimeMs = Math.floor(Number.MAX_SAFE_INTEGER / count) - 1;
  const keys = new Float64Array(
    solves.map((solve, index) => Math.min(getPenalizedMs(solve), maxTimeMs) * count + index),
  ).sort();
  return solves.map((_, rank) => solves[keys[rank] % count]);
};

/** 'date' is newest first. 'time' is fastest first with DNFs last, and newest first among ties. */
export const sortSolves = (blocks, historySort) => {
  const newestFirst = listSolves(blocks).reverse();
  if (historySort === 'date') {
    return newestFirst;
  }
  const finished = newestFirst.filter((solve) => !solve.dnf);
  return sortByTime(finished).concat(newestFirst.filter((solve) => solve.dnf));
};
