/**
 * The 3x3 solver: Kociemba's two-phase algorithm, held to an exact total length. A solution is a
 * phase-one path, a phase-two path and up to two premoves.
 */
import { listCubeStickerPoints, turnCubePoint } from '../geometry';
import { obeysScrambleRules } from '../moveRules';
import { getPuzzle } from '../puzzleTable';
import { drawPermutation } from '../sampling';
import { describeCube, drawCubeState } from './cubeState';
import { listCubeVariants } from './cubeVariants';
import { buildMoveSet, drawMoveOrder, listSuccessors } from './moveSets';
import { buildPhaseOneSpace } from './phaseOne';
import { buildPhaseTwoSpace, isPhaseTwoMove } from './phaseTwo';
import { listPremoveGroups } from './premoves';
import { searchExactLength } from './search';
import { buildSymmetries } from './symmetries';

/** After premoves, a shorter phase-one search succeeds too rarely to repay its set-up. */
const MIN_LENGTH_AFTER_PREMOVES = 7;

const getPermutation = (move) => move.permutation;

/**
 * Composes `premoves`, `state` and `laterMoves`. The result is correct only at `referenceStickers`,
 * which are all that a coordinate reads.
 */
const composeState = (referenceStickers, premoves, state, laterMoves) => {
  const permutations = premoves.map(getPermutation).concat([state], laterMoves.map(getPermutation));
  const permutationCount = permutations.length;
  const composedState = state.slice();
  for (let pieceIndex = referenceStickers.length - 1; pieceIndex >= 0; pieceIndex -= 1) {
    const sticker = referenceStickers[pieceIndex];
    let position = sticker;
    for (let index = 0; index < permutationCount; index += 1) {
      position = permutations[index][position];
    }
    composedState[sticker] = position;
  }
  return composedState;
};

function* buildTables() {
  const puzzle = getPuzzle('3x3');
  const points = listCubeStickerPoints(puzzle.size);
  const cube = describeCube(points);
  const symmetries = yield* buildSymmetries(points);
  const moveOptions = { puzzle, points, turnPoint: turnCubePoint };
  const phaseOneMoves = yield* buildMoveSet(moveOptions);
  const phaseOneSuccessors = listSuccessors(puzzle, phaseOneMoves);
  const phaseTwoMoves = yield* buildMoveSet({ ...moveOptions, includesMove: isPhaseTwoMove });
  return {
    puzzle,
    cube,
    referenceStickers: [...cube.corners, ...cube.edges].map((stickers) => stickers[0]),
    premoveGroups: listPremoveGroups(phaseOneMoves, phaseOneSuccessors),
    phaseOneSpace: yield* buildPhaseOneSpace(cube, phaseOneMoves, symmetries),
    phaseOneSuccessors,
    phaseTwoSpace: yield* buildPhaseTwoSpace(cube, phaseTwoMoves, symmetries),
    phaseTwoSuccessors: listSuccessors(puzzle, phaseTwoMoves),
    boundarySuccessors: listSuccessors(puzzle, phaseTwoMoves, phaseOneMoves),
  };
}

/** Finds a solution that starts with `phaseOnePath` and ends with one of `premoveGroup`. */
function* searchPhaseTwo(tables, { state, length, premoveGroup }, phaseOnePath) {
  const { puzzle, referenceStickers, phaseOneSpace, phaseTwoSpace } = tables;
  const { moveSet } = phaseTwoSpace;
  const lastMoveIndex = phaseOnePath[phaseOnePath.length - 1];
  // Such a path extends a shorter one, whose phase two has already tried that move.
  if (phaseOnePath.length > 0 && isPhaseTwoMove(phaseOneSpace.moveSet[lastMoveIndex])) {
    return null;
  }
  const prefix = phaseOnePath.map((moveIndex) => phaseOneSpace.moveSet[moveIndex]);
  const firstMoves =
    prefix.length > 0 ? tables.boundarySuccessors[lastMoveIndex] : Array.from(moveSet.keys());

  for (const premoves of premoveGroup) {
    const startState = composeState(referenceStickers, premoves, state, prefix);
    const pathLength = length - prefix.length - premoves.length;
    const solution = yield* searchExactLength(phaseTwoSpace, startState, pathLength, {
      firstMoves,
      successors: tables.phaseTwoSuccessors,
      // The search cannot see whether its last moves may precede the premoves.
      *completePath(path) {
        const sequence = [...prefix, ...path.map((moveIndex) => moveSet[moveIndex]), ...premoves];
        return obeysScrambleRules(puzzle, sequence) ? sequence : null;
      },
    });
    if (solution) {
      return solution;
    }
  }
  return null;
}

/** Finds a solution whose premoves and phase-one path have `phaseOneLength` moves together. */
const searchPhaseOne = (tables, problem, phaseOneLength, { firstMoves, successors }) => {
  const premoves = problem.premoveGroup[0];
  const startState = composeState(tables.referenceStickers, premoves, problem.state, []);
  return searchExactLength(tables.phaseOneSpace, startState, phaseOneLength - premoves.length, {
    firstMoves,
    successors,
    completePath: (path) => searchPhaseTwo(tables, problem, path),
  });
};

/** A short phase one is the likeliest to be completed, so every start tries each length in turn. */
function* findSolution(tables, originalState, length, random) {
  const variants = drawPermutation(listCubeVariants(tables.cube.points, originalState), random);
  const moveOrder = drawMoveOrder(tables.phaseOneSuccessors, random);
  for (let phaseOneLength = 0; phaseOneLength <= length; phaseOneLength += 1) {
    const maxPremoveCount = Math.max(0, phaseOneLength - MIN_LENGTH_AFTER_PREMOVES);
    const groups = tables.premoveGroups.filter((group) => group[0].length <= maxPremoveCount);
    for (const premoveGroup of groups) {
      for (const { state, restoreSolution } of variants) {
        const problem = { state, length, premoveGroup };
        const solution = yield* searchPhaseOne(tables, problem, phaseOneLength, moveOrder);
        if (solution) {
          return restoreSolution(solution);
        }
      }
      yield;
    }
  }
  return null;
}

export function* buildTwoPhaseSolver() {
  const tables = yield* buildTables();
  return {
    drawState: (random) => drawCubeState(tables.cube, random),
    findSolution: (state, length, random) => findSolution(tables, state, length, random),
  };
}
