/**
 * Phase one of the 3x3 solver orients the corners (twist) and the edges (flip), and brings the four
 * edges that belong between U and D into that layer (slice).
 */
import { buildCoordinate, trackCombination, trackOrientations } from './coordinates';
import { buildNearGoalTable } from './nearGoalTable';
import {
  buildSymmetryClasses,
  buildSymmetryTable,
  exchangesAxes,
  SYMMETRY_COUNT,
} from './symmetries';
import { runInSteps } from '../../utils/tasks';

const NEAR_GOAL_RADIUS = 7;
const VALUES_PER_STEP = 32;

/** A node's key has three bit fields: twist class, slice (9 bits) and flip (a bit per slot). */
const SLICE_SHIFT = 12;
const TWIST_CLASS_SHIFT = 21;

/** Tabulates `computeField(value, symmetry)` at `value * SYMMETRY_COUNT + symmetry`. */
function* buildKeyFields({ size }, computeField) {
  const fields = new Int32Array(size * SYMMETRY_COUNT);
  yield* runInSteps(size, VALUES_PER_STEP, (value) => {
    for (let symmetry = 0; symmetry < SYMMETRY_COUNT; symmetry += 1) {
      fields[value * SYMMETRY_COUNT + symmetry] = computeField(value, symmetry);
    }
  });
  return fields;
}

export function* buildPhaseOneSpace({ corners, edges, sliceEdges }, moveSet, symmetries) {
  const twistCoordinate = yield* buildCoordinate(trackOrientations(corners), moveSet);
  const flipCoordinate = yield* buildCoordinate(trackOrientations(edges), moveSet);
  const sliceCoordinate = yield* buildCoordinate(trackCombination(sliceEdges, edges), moveSet);
  const coordinates = [twistCoordinate, flipCoordinate, sliceCoordinate];

  const { classIndexes, symmetryMasks, firstSymmetries } = yield* buildSymmetryClasses(
    twistCoordinate,
    moveSet,
    symmetries,
  );
  const flipFields = yield* buildKeyFields(flipCoordinate, (flip, symmetry) =>
    flipCoordinate.computeKeyAfter(flip, symmetries[symmetry]),
  );
  const sliceImages = yield* buildSymmetryTable(sliceCoordinate, moveSet, symmetries);
  const sliceFields = yield* buildKeyFields(sliceCoordinate, (slice, symmetry) => {
    // Exchanging x and z makes the other sticker of each slice edge its reference sticker.
    const toggledFlipBits = exchangesAxes(symmetry)
      ? sliceCoordinate.computeKeyAfter(slice, symmetries[symmetry])
      : 0;
    return (sliceImages[slice * SYMMETRY_COUNT + symmetry] << SLICE_SHIFT) | toggledFlipBits;
  });

  const computeNodeKey = (twist, flip, slice, symmetry) =>
    (classIndexes[twist] << TWIST_CLASS_SHIFT) ^
    sliceFields[slice * SYMMETRY_COUNT + symmetry] ^
    flipFields[flip * SYMMETRY_COUNT + symmetry];

  const mayReachGoal = yield* buildNearGoalTable({
    moveSet,
    coordinates,
    symmetryMasks,
    firstSymmetries,
    computeNodeKey,
    radius: NEAR_GOAL_RADIUS,
    bitCount: 24_000_001,
    byteCount: 1_000_003,
  });
  return { moveSet, coordinates, mayReachGoal };
}
