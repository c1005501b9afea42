/** Phase two of the 3x3 solver permutes the pieces, with the moves that keep phase one's goal. */
import { buildCoordinate, buildSplitPermutationCoordinate, trackPermutation } from './coordinates';
import { buildNearGoalTable } from './nearGoalTable';
import { buildPairDistanceTable } from './pairDistanceTable';
import { buildSymmetryClasses, buildSymmetryTable, SYMMETRY_COUNT } from './symmetries';

const NEAR_GOAL_RADIUS = 8;

export const isPhaseTwoMove = ({ face, amount }) => face === 'U' || face === 'D' || amount === 2;

export function* buildPhaseTwoSpace({ corners, layerEdges, sliceEdges }, moveSet, symmetries) {
  const cornerCoordinate = yield* buildSplitPermutationCoordinate(corners, moveSet);
  const edgeCoordinate = yield* buildSplitPermutationCoordinate(layerEdges, moveSet);
  const sliceCoordinate = yield* buildCoordinate(trackPermutation(sliceEdges), moveSet);
  const coordinates = [cornerCoordinate, edgeCoordinate, sliceCoordinate];
  const edgeSize = edgeCoordinate.size;
  const sliceSize = sliceCoordinate.size;

  const cornerSliceDistances = yield* buildPairDistanceTable(
    cornerCoordinate,
    sliceCoordinate,
    moveSet,
  );
  const { classIndexes, symmetryMasks, firstSymmetries } = yield* buildSymmetryClasses(
    cornerCoordinate,
    moveSet,
    symmetries,
  );
  const edgeImages = yield* buildSymmetryTable(edgeCoordinate, moveSet, symmetries);
  const maySolveCornersAndEdges = yield* buildNearGoalTable({
    moveSet,
    coordinates,
    symmetryMasks,
    firstSymmetries,
    computeNodeKey: (corner, edge, _, symmetry) =>
      classIndexes[corner] * edgeSize + edgeImages[edge * SYMMETRY_COUNT + symmetry],
    radius: NEAR_GOAL_RADIUS,
    bitCount: 8_000_009,
    byteCount: 500_009,
  });

  const mayReachGoal = (corner, edge, slice, maxDistance) =>
    cornerSliceDistances[corner * sliceSize + slice] <= maxDistance &&
    maySolveCornersAndEdges(corner, edge, slice, maxDistance);
  return { moveSet, coordinates, mayReachGoal };
}
