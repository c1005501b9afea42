import { runInSteps } from '../../utils/tasks';

const ROWS_PER_STEP = 256;
const HALF_MASK_BITS = 12;
const HALF_MASK_COUNT = 2 ** HALF_MASK_BITS;

/** Tabulates what each move does to every set of the 12 values of `minor` from `firstValue` on. */
function* buildMaskMoveTable(minor, rowLength, firstValue) {
  const maskTable = new Int32Array(HALF_MASK_COUNT * rowLength);
  yield* runInSteps(HALF_MASK_COUNT - 1, ROWS_PER_STEP, (index) => {
    const mask = index + 1;
    const highestBit = 31 - Math.clz32(mask);
    const otherBits = mask ^ (1 << highestBit);
    for (let moveIndex = 0; moveIndex < rowLength; moveIndex += 1) {
      maskTable[mask * rowLength + moveIndex] =
        maskTable[otherBits * rowLength + moveIndex] |
        (1 << minor.moveTable[(firstValue + highestBit) * rowLength + moveIndex]);
    }
  });
  return maskTable;
}

/**
 * Builds the pruning table of the moves needed to solve two coordinates together, indexed by
 * `majorValue * minor.size + minorValue`. `minor.size` is at most 24, so the breadth-first search
 * holds all minor values of a major value in one bit mask and moves them at once.
 */
export function* buildPairDistanceTable(major, minor, moveSet) {
  const rowLength = moveSet.length;
  const majorTable = major.moveTable;
  const lowMaskTable = yield* buildMaskMoveTable(minor, rowLength, 0);
  const highMaskTable = yield* buildMaskMoveTable(minor, rowLength, HALF_MASK_BITS);
  const distances = new Uint8Array(major.size * minor.size);
  const recordedMasks = new Int32Array(major.size);
  const reachedMasks = new Int32Array(major.size);
  reachedMasks[0] = 1;
  let recordedCount = 0;

  const recordMask = (majorValue, mask, moveDistance) => {
    const row = majorValue * minor.size;
    for (let remainingBits = mask; remainingBits !== 0; remainingBits &= remainingBits - 1) {
      const lowestBit = 31 - Math.clz32(remainingBits & -remainingBits);
      distances[row + lowestBit] = moveDistance;
      recordedCount += 1;
    }
    recordedMasks[majorValue] |= mask;
  };

  const expandMask = (majorValue, mask) => {
    const majorRow = majorValue * rowLength;
    const lowRow = (mask % HALF_MASK_COUNT) * rowLength;
    const highRow = (mask >> HALF_MASK_BITS) * rowLength;
    for (let moveIndex = 0; moveIndex < rowLength; moveIndex += 1) {
      reachedMasks[majorTable[majorRow + moveIndex]] |=
        lowMaskTable[lowRow + moveIndex] | highMaskTable[highRow + moveIndex];
    }
  };

  for (let moveDistance = 0; recordedCount < distances.length; moveDistance += 1) {
    const levelMasks = reachedMasks.slice();
    yield* runInSteps(major.size, ROWS_PER_STEP, (majorValue) => {
      const newMask = levelMasks[majorValue] & ~recordedMasks[majorValue];
      if (newMask !== 0) {
        recordMask(majorValue, newMask, moveDistance);
        expandMask(majorValue, newMask);
      }
    });
  }
  return distances;
}
