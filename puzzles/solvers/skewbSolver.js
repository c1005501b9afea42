import { listSkewbStickerPoints, turnSkewbPoint } from '../geometry';
import { getPuzzle } from '../puzzleTable';
import { drawIndex } from '../sampling';
import { trackPlacements } from './coordinates';
import { buildMoveSet } from './moveSets';
import { arrangePieces, createSolvedState, locateSticker, listPieces } from './pieces';
import { buildSinglePhaseSolver } from './singlePhaseSolver';

export function* buildSkewbSolver() {
  const puzzle = getPuzzle('skewb');
  const points = listSkewbStickerPoints();
  // No move in WCA notation turns the URF corner.
  const corners = listPieces(points, 3, (centre) => centre.some((component) => component < 0));
  const pieceGroups = [corners, listPieces(points, 1)];
  const moveSet = yield* buildMoveSet({ puzzle, points, turnPoint: turnSkewbPoint });
  const { coordinates, findSolution } = yield* buildSinglePhaseSolver(
    puzzle,
    moveSet,
    pieceGroups.map(trackPlacements),
  );

  // Each of the 8,748 corner values occurs with each of the 360 centre values.
  const drawState = (random) =>
    pieceGroups.reduce((state, pieces, groupIndex) => {
      const { size, getPositions } = coordinates[groupIndex];
      const positions = getPositions(drawIndex(size, random));
      const placements = positions.map((sticker) => locateSticker(pieces, sticker));
      return arrangePieces(state, pieces, placements);
    }, createSolvedState(points.length));

  return { drawState, findSolution };
}
