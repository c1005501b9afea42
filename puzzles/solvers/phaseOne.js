/**
 * Phase one of the 3x3 solver orients the corners (twist) and the edges (flip) and brings the four
 * edges between U and D into that layer (slice). Its goal looks the same under the 16 symmetries
 * that keep the U-D axis, so its pruning table stores about one node in 11.
 */
import { derivePermutation } from '../geometry';
import { buildCoordinate, trackCombination, trackOrientations } from './coordinates';
import { createNearGoalTable, visitNodesNearGoal } from './nearGoalTable';
import { runInSteps } from './taskHelpers';

/** The sizes are primes, which spread the keys evenly. */
const NEAR_GOAL_OPTIONS = { radius: 7, bitCount: 33_000_001, byteCount: 2_000_003 };
const SYMMETRY_COUNT = 16;
const VALUES_PER_STEP = 32;

/** A node's key has three bit fields: slice class, twist (13 bits) and flip (12 bits). */
const TWIST_SHIFT = 12;
const SLICE_CLASS_SHIFT = 25;

/** Bits 0 to 2 of a symmetry's index mirror x, y and z; bit 3 exchanges x and z. */
const exchangesAxes = (symmetry) => (symmetry & 8) !== 0;

const applySymmetry = ([x, y, z], symmetry) =>
  (exchangesAxes(symmetry) ? [z, y, x] : [x, y, z]).map((component, axis) =>
    symmetry & (1 << axis) ? -component : component,
  );

/** Tabulates the key of each value under each symmetry, at `value * SYMMETRY_COUNT + symmetry`. */
function* buildSymmetricKeys({ size, positionsByValue, computeKey }, symmetries, shift = 0) {
  const keys = new Int32Array(size * SYMMETRY_COUNT);
  yield* runInSteps(size, VALUES_PER_STEP, (value) => {
    for (let symmetry = 0; symmetry < SYMMETRY_COUNT; symmetry += 1) {
      keys[value * SYMMETRY_COUNT + symmetry] =
        computeKey(positionsByValue[value], symmetries[symmetry]) << shift;
    }
  });
  return keys;
}

/**
 * For each slice value, lists as `{ symmetry, sliceKey }` every symmetry that takes it to the
 * representative of its class: the symmetric value with the lowest slot mask.
 */
function* buildSliceReductions(slice, symmetries) {
  const slotMasks = yield* buildSymmetricKeys(slice, symmetries);
  const representatives = [];
  const reductions = [];
  yield* runInSteps(slice.size, VALUES_PER_STEP, (value) => {
    const masks = Array.from(
      slotMasks.subarray(value * SYMMETRY_COUNT, (value + 1) * SYMMETRY_COUNT),
    );
    const representative = Math.min(...masks);
    if (!representatives.includes(representative)) {
      representatives.push(representative);
    }
    const classKey = representatives.indexOf(representative) << SLICE_CLASS_SHIFT;
    reductions[value] = masks.flatMap((mask, symmetry) => {
      // Exchanging x and z makes the other sticker of each slice edge its reference sticker.
      const flipCorrection = exchangesAxes(symmetry) ? mask : 0;
      return mask === representative ? [{ symmetry, sliceKey: classKey | flipCorrection }] : [];
    });
  });
  return reductions;
}

export function* buildPhaseOneSpace({ points, corners, edges, sliceEdges }, moveSet) {
  const symmetries = [];
  yield* runInSteps(SYMMETRY_COUNT, 1, (symmetry) => {
    symmetries.push(derivePermutation(points, (point) => applySymmetry(point, symmetry)));
  });
  const twistCoordinate = yield* buildCoordinate(trackOrientations(corners), moveSet);
  const flipCoordinate = yield* buildCoordinate(trackOrientations(edges), moveSet);
  const sliceCoordinate = yield* buildCoordinate(trackCombination(sliceEdges, edges), moveSet);
  const twistKeys = yield* buildSymmetricKeys(twistCoordinate, symmetries, TWIST_SHIFT);
  const flipKeys = yield* buildSymmetricKeys(flipCoordinate, symmetries);
  const sliceReductions = yield* buildSliceReductions(sliceCoordinate, symmetries);
  const { recordDistance, getLowerBound } = createNearGoalTable(NEAR_GOAL_OPTIONS);

  const computeNodeKey = (twist, flip, { symmetry, sliceKey }) =>
    sliceKey ^
    twistKeys[twist * SYMMETRY_COUNT + symmetry] ^
    flipKeys[flip * SYMMETRY_COUNT + symmetry];

  // A look-up tries only the first reduction, so a node is recorded under all of them.
  const recordNode = (twist, flip, slice, moveDistance) => {
    const reductions = sliceReductions[slice];
    let highestKey = 0;
    for (let index = reductions.length - 1; index >= 0; index -= 1) {
      const key = computeNodeKey(twist, flip, reductions[index]);
      recordDistance(key, moveDistance);
      highestKey = key > highestKey ? key : highestKey;
    }
    return highestKey;
  };

  const space = {
    moveSet,
    coordinates: [twistCoordinate, flipCoordinate, sliceCoordinate],
    estimateDistance: (twist, flip, slice) =>
      getLowerBound(computeNodeKey(twist, flip, sliceReductions[slice][0])),
  };
  yield* visitNodesNearGoal(space, NEAR_GOAL_OPTIONS.radius, recordNode);
  return space;
}
