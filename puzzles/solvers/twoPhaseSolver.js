/** The 3x3 solver: Kociemba's two-phase algorithm, held to an exact total length. */
import { listCubeStickerPoints, turnCubePoint } from '../geometry';
import { getPuzzle } from '../puzzleTable';
import { drawPermutation } from '../sampling';
import { listCubeVariants } from './cubeVariants';
import { buildMoveSet, drawMoveOrder, listSuccessors } from './moveSets';
import { buildPhaseOneSpace } from './phaseOne';
import { buildPhaseTwoSpace, isPhaseTwoMove } from './phaseTwo';
import { arrangePieces, createSolvedState, drawPlacements, listPieces } from './pieces';
import { searchExactLength } from './search';

const describeCube = (points) => ({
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

/** Draws uniformly from the reachable states, whose corner and edge permutations agree in parity. */
const drawCubeState = ({ points, corners, edges }, random) => {
  const cornerPlacements = drawPlacements(corners, random);
  const edgePlacements = drawPlacements(edges, random);
  if (getParity(cornerPlacements) !== getParity(edgePlacements)) {
    [edgePlacements[0], edgePlacements[1]] = [edgePlacements[1], edgePlacements[0]];
  }
  const cornerState = arrangePieces(createSolvedState(points), corners, cornerPlacements);
  return arrangePieces(cornerState, edges, edgePlacements);
};

/** Returns `state` after `permutations`, correct only at `stickers`: all that coordinates read. */
const traceStickers = (state, stickers, permutations) => {
  const tracedState = state.slice();
  const permutationCount = permutations.length;
  stickers.forEach((sticker) => {
    let position = state[sticker];
    for (let index = 0; index < permutationCount; index += 1) {
      position = permutations[index][position];
    }
    tracedState[sticker] = position;
  });
  return tracedState;
};

export function* buildTwoPhaseSolver() {
  const puzzle = getPuzzle('3x3');
  const points = listCubeStickerPoints(puzzle.size);
  const cube = describeCube(points);
  const referenceStickers = [...cube.corners, ...cube.edges].map((stickers) => stickers[0]);
  const moveOptions = { puzzle, points, turnPoint: turnCubePoint };
  const allMoves = yield* buildMoveSet(moveOptions);
  const phaseTwoMoves = yield* buildMoveSet({ ...moveOptions, includesMove: isPhaseTwoMove });
  const phaseOneSpace = yield* buildPhaseOneSpace(cube, allMoves);
  const phaseOneSuccessors = listSuccessors(puzzle, allMoves);
  const phaseTwoSpace = yield* buildPhaseTwoSpace(cube, phaseTwoMoves);
  const phaseTwoSuccessors = listSuccessors(puzzle, phaseTwoMoves);
  const boundarySuccessors = listSuccessors(puzzle, phaseTwoMoves, allMoves);

  /** Extends `phaseOnePath` to a solution of exactly `length` moves, or returns null. */
  function* runPhaseTwo(state, phaseOnePath, length) {
    const prefix = phaseOnePath.map((moveIndex) => allMoves[moveIndex]);
    const lastIndex = prefix.length - 1;
    // Such a path extends a shorter one, whose phase two has already tried that move.
    if (prefix.length > 0 && isPhaseTwoMove(prefix[lastIndex])) {
      return null;
    }
    yield;
    const permutations = prefix.map((move) => move.permutation);
    const path = yield* searchExactLength(
      phaseTwoSpace,
      traceStickers(state, referenceStickers, permutations),
      length - prefix.length,
      {
        firstMoves:
          prefix.length > 0
            ? boundarySuccessors[phaseOnePath[lastIndex]]
            : Array.from(phaseTwoMoves.keys()),
        successors: phaseTwoSuccessors,
      },
    );
    return path && [...prefix, ...path.map((moveIndex) => phaseTwoMoves[moveIndex])];
  }

  /** Short phase ones are the likeliest to succeed, so all variants try each length in turn. */
  function* findSolution(originalState, length, random) {
    const variants = drawPermutation(listCubeVariants(points, originalState), random);
    const moveOrder = drawMoveOrder(phaseOneSuccessors, random);
    for (let phaseOneLength = 0; phaseOneLength <= length; phaseOneLength += 1) {
      for (const { state, restoreSolution } of variants) {
        const solution = yield* searchExactLength(phaseOneSpace, state, phaseOneLength, {
          ...moveOrder,
          completePath: (path) => runPhaseTwo(state, path, length),
        });
        if (solution) {
          return restoreSolution(solution);
        }
        yield;
      }
    }
    return null;
  }

  return { drawState: (random) => drawCubeState(cube, random), findSolution };
}
