import { arrangePieces, createSolvedState, drawPlacements, listPieces } from './pieces';

/** Lists the pieces of a 3x3. Layer edges belong in U or D, slice edges between them. */
export const describeCube = (points) => ({
  points,
  corners: listPieces(points, 3),
  edges: listPieces(points, 2),
  layerEdges: listPieces(points, 2, ([, y]) => y !== 0),
  sliceEdges: listPieces(points, 2, ([, y]) => y === 0),
});

const getParity = (placements) =>
  placements.reduce(
    (inversionCount, { slot }, index) =>
      inversionCount + placements.slice(index).filter((later) => later.slot < slot).length,
    0,
  ) % 2;

/** Draws uniformly from the states whose corner and edge permutations agree in parity. */
export const drawCubeState = ({ points, corners, edges }, random) => {
  const cornerPlacements = drawPlacements(corners, random);
  const edgePlacements = drawPlacements(edges, random);
  if (getParity(cornerPlacements) !== getParity(edgePlacements)) {
    [edgePlacements[0], edgePlacements[1]] = [edgePlacements[1], edgePlacements[0]];
  }
  const cornerState = arrangePieces(createSolvedState(points.length), corners, cornerPlacements);
  return arrangePieces(cornerState, edges, edgePlacements);
};
