/**
 * A coordinate numbers the values of one aspect of a state, such as the corners' orientations, from
 * 0 (solved) to `size` - 1. `readValue(state)` gives a state's value, and
 * `moveTable[value * moveSet.length + moveIndex]` the value after a move.
 */
import { createSolvedState, locateSticker } from './pieces';
import { runInSteps } from '../../utils/tasks';

const VALUES_PER_STEP = 64;

/**
 * An aspect follows the reference stickers of `pieces` through `slots`. Its key, the sum of
 * `getTerm` over the pieces, is equal for two states exactly when they agree in that aspect.
 */
const defineAspect = (pieces, slots, getTerm) => {
  const slotStickers = slots.flat();
  const placements = slotStickers.map((sticker) => locateSticker(slots, sticker));
  const terms = pieces.map((_, pieceIndex) => {
    const termBySticker = new Int32Array(Math.max(...slotStickers) + 1);
    slotStickers.forEach((sticker, index) => {
      termBySticker[sticker] = getTerm(placements[index], pieceIndex);
    });
    return termBySticker;
  });

  /**
   * Returns the key once `permutation` has moved the reference stickers, whose positions start at
   * `positions[offset]`.
   */
  const computeKey = (positions, offset, permutation) => {
    let key = 0;
    for (let index = terms.length - 1; index >= 0; index -= 1) {
      key += terms[index][permutation[positions[offset + index]]];
    }
    return key;
  };
  return { solvedPositions: pieces.map((stickers) => stickers[0]), computeKey };
};

/** The orientation in each slot, whichever piece fills it. The key has one digit per slot. */
export const trackOrientations = (pieces) =>
  defineAspect(pieces, pieces, ({ slot, orientation }) => orientation * pieces[0].length ** slot);

/** Which of `slots` hold `pieces`, in any order. The key has one bit per slot. */
export const trackCombination = (pieces, slots) =>
  defineAspect(pieces, slots, ({ slot }) => 2 ** slot);

/** The slot of each piece. */
export const trackPermutation = (pieces, slots = pieces) =>
  defineAspect(pieces, slots, ({ slot }, pieceIndex) => slot * slots.length ** pieceIndex);

/** The slot and the orientation of each piece. */
export const trackPlacements = (pieces) => {
  const base = pieces.flat().length;
  const getTerm = ({ slot, orientation }, pieceIndex) =>
    (orientation * pieces.length + slot) * base ** pieceIndex;
  return defineAspect(pieces, pieces, getTerm);
};

/**
 * Numbers the reachable values breadth-first. Returns what each base move does to them, and in
 * `positions` the reference stickers of one state per value, concatenated.
 */
function* enumerateValues({ solvedPositions, computeKey }, basePermutations) {
  const pieceCount = solvedPositions.length;
  const solvedKey = computeKey(solvedPositions, 0, createSolvedState(basePermutations[0].length));
  const valueByKey = new Map([[solvedKey, 0]]);
  const positions = [...solvedPositions];
  const transitions = basePermutations.map(() => []);

  const expandValue = (value) => {
    const offset = value * pieceCount;
    basePermutations.forEach((permutation, baseIndex) => {
      const key = computeKey(positions, offset, permutation);
      let nextValue = valueByKey.get(key);
      if (nextValue === undefined) {
        nextValue = valueByKey.size;
        valueByKey.set(key, nextValue);
        for (let index = 0; index < pieceCount; index += 1) {
          positions.push(permutation[positions[offset + index]]);
        }
      }
      transitions[baseIndex].push(nextValue);
    });
  };

  for (let value = 0; value < valueByKey.size; value += 1) {
    expandValue(value);
    if (value % VALUES_PER_STEP === 0) {
      yield;
    }
  }
  return { valueByKey, positions: new Uint8Array(positions), transitions };
}

/** Derives every move's column from the `transitions` of the base moves. */
function* buildMoveTable(transitions, moveSet) {
  const size = transitions[0].length;
  const rowLength = moveSet.length;
  const moveTable = new Uint16Array(size * rowLength);
  let baseIndex = -1;
  for (const [moveIndex, { isBaseMove }] of moveSet.entries()) {
    baseIndex += isBaseMove ? 1 : 0;
    const transition = transitions[baseIndex];
    yield* runInSteps(size, VALUES_PER_STEP * rowLength, (value) => {
      const entry = value * rowLength + moveIndex;
      moveTable[entry] = transition[isBaseMove ? value : moveTable[entry - 1]];
    });
  }
  return moveTable;
}

/** Builds the coordinate whose values are those of `aspect` that `moveSet` can reach. */
export function* buildCoordinate(aspect, moveSet) {
  const { solvedPositions, computeKey } = aspect;
  const { valueByKey, positions, transitions } = yield* enumerateValues(
    aspect,
    moveSet.filter((move) => move.isBaseMove).map((move) => move.permutation),
  );
  const pieceCount = solvedPositions.length;
  return {
    size: valueByKey.size,
    moveTable: yield* buildMoveTable(transitions, moveSet),
    readValue: (state) => valueByKey.get(computeKey(solvedPositions, 0, state)),
    getPositions: (value) =>
      Array.from(positions.subarray(value * pieceCount, (value + 1) * pieceCount)),
    computeKeyAfter: (value, permutation) => computeKey(positions, value * pieceCount, permutation),
  };
}

/**
 * Builds the permutation coordinate of an even number of pieces from that of half of them, which
 * for eight pieces has 1,680 values to enumerate instead of 40,320. A value is made of the first
 * half's value and the order of the second half within the remaining slots.
 */
export function* buildSplitPermutationCoordinate(pieces, moveSet) {
  const firstHalf = pieces.slice(0, pieces.length / 2);
  const secondHalf = pieces.slice(pieces.length / 2);
  const first = yield* buildCoordinate(trackPermutation(firstHalf, pieces), moveSet);
  const second = yield* buildCoordinate(trackPermutation(secondHalf, pieces), moveSet);

  const { computeKey } = trackCombination(firstHalf, pieces);
  const solvedState = createSolvedState(moveSet[0].permutation.length);
  const getSlotMask = (half, value) => computeKey(half.getPositions(value), 0, solvedState);
  const allSlotsMask = 2 ** pieces.length - 1;
  const secondValuesByFreeSlots = Array.from({ length: allSlotsMask }, () => []);
  const orderBySecondValue = new Uint8Array(second.size);
  yield* runInSteps(second.size, VALUES_PER_STEP, (value) => {
    const freeSlots = allSlotsMask ^ getSlotMask(second, value);
    orderBySecondValue[value] = secondValuesByFreeSlots[freeSlots].length;
    secondValuesByFreeSlots[freeSlots].push(value);
  });

  const orderCount = Math.max(...secondValuesByFreeSlots.map((values) => values.length));
  const size = first.size * orderCount;
  const rowLength = moveSet.length;
  const moveTable = new Uint16Array(size * rowLength);
  yield* runInSteps(first.size, VALUES_PER_STEP / 4, (firstValue) => {
    const slots = getSlotMask(first, firstValue);
    secondValuesByFreeSlots[slots].forEach((secondValue, order) => {
      const row = (firstValue * orderCount + order) * rowLength;
      for (let moveIndex = 0; moveIndex < rowLength; moveIndex += 1) {
        moveTable[row + moveIndex] =
          first.moveTable[firstValue * rowLength + moveIndex] * orderCount +
          orderBySecondValue[second.moveTable[secondValue * rowLength + moveIndex]];
      }
    });
  });

  const readValue = (state) =>
    first.readValue(state) * orderCount + orderBySecondValue[second.readValue(state)];
  return { size, moveTable, readValue };
}
