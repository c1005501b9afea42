/** Phase two of the 3x3 solver permutes the pieces, with the moves that keep phase one's goal. */
import { buildCoordinate, buildSplitPermutationCoordinate, trackPermutation } from './coordinates';
import { buildPairDistanceTable } from './pairDistanceTable';

export const isPhaseTwoMove = ({ face, amount }) => face === 'U' || face === 'D' || amount === 2;

export function* buildPhaseTwoSpace({ corners, layerEdges, sliceEdges }, moveSet) {
  const cornerCoordinate = yield* buildSplitPermutationCoordinate(corners, moveSet);
  const edgeCoordinate = yield* buildSplitPermutationCoordinate(layerEdges, moveSet);
  const sliceCoordinate = yield* buildCoordinate(trackPermutation(sliceEdges), moveSet);
  const cornerDistances = yield* buildPairDistanceTable(cornerCoordinate, sliceCoordinate, moveSet);
  const edgeDistances = yield* buildPairDistanceTable(edgeCoordinate, sliceCoordinate, moveSet);
  const sliceSize = sliceCoordinate.size;

  const estimateDistance = (corner, edge, slice) => {
    const cornerDistance = cornerDistances[corner * sliceSize + slice];
    const edgeDistance = edgeDistances[edge * sliceSize + slice];
    return cornerDistance > edgeDistance ? cornerDistance : edgeDistance;
  };

  return {
    moveSet,
    coordinates: [cornerCoordinate, edgeCoordinate, sliceCoordinate],
    estimateDistance,
  };
}
