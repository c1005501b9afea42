import { listCubeStickerPoints, turnCubePoint } from '../geometry';
import { getPuzzle } from '../puzzleTable';
import { trackOrientations, trackPermutation } from './coordinates';
import { buildMoveSet } from './moveSets';
import { arrangePieces, createSolvedState, drawPlacements, listPieces } from './pieces';
import { buildSinglePhaseSolver } from './singlePhaseSolver';

/** A 2x2 has no centres, so the solver keeps the DBL corner still and turns the other faces. */
const SEARCH_FACES = ['R', 'U', 'F'];

export function* buildPocketCubeSolver() {
  const puzzle = getPuzzle('2x2');
  const points = listCubeStickerPoints(puzzle.size);
  const corners = listPieces(points, 3, (centre) => centre.some((component) => component > 0));
  const moveSet = yield* buildMoveSet({
    puzzle,
    points,
    turnPoint: turnCubePoint,
    includesMove: ({ face }) => SEARCH_FACES.includes(face),
  });
  const { findSolution } = yield* buildSinglePhaseSolver(puzzle, moveSet, [
    trackPermutation(corners),
    trackOrientations(corners),
  ]);

  const drawState = (random) =>
    arrangePieces(createSolvedState(points.length), corners, drawPlacements(corners, random));

  return { drawState, findSolution };
}
