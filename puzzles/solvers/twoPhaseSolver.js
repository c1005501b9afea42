/** The 3x3 solver: Kociemba's two-phase algorithm, held to an exact total length. */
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

/** Composes `permutations` into a state that is correct only at `stickers`. */
const traceStickers = (stickers, permutations) => {
  const state = permutations[0].slice();
  const permutationCount = permutations.length;
  for (let stickerOffset = stickers.length - 1; stickerOffset >= 0; stickerOffset -= 1) {
    const sticker = stickers[stickerOffset];
    let position = state[sticker];
    for (let index = 1; index < permutationCount; index += 1) {
      position = permutations[index][position];
    }
    state[sticker] = position;
  }
  return state;
};

const getPermutation = (move) => move.permutation;

export function* buildTwoPhaseSolver() {
  const puzzle = getPuzzle('3x3');
  const points = listCubeStickerPoints(puzzle.size);
  const cube = describeCube(points);
  const symmetries = yield* buildSymmetries(points);
  const referenceStickers = [...cube.corners, ...cube.edges].map((stickers) => stickers[0]);
  const moveOptions = { puzzle, points, turnPoint: turnCubePoint };
  const allMoves = yield* buildMoveSet(moveOptions);
  const phaseTwoMoves = yield* buildMoveSet({ ...moveOptions, includesMove: isPhaseTwoMove });
  const phaseOneSpace = yield* buildPhaseOneSpace(cube, allMoves, symmetries);
  const phaseOneSuccessors = listSuccessors(puzzle, allMoves);
  const phaseTwoSpace = yield* buildPhaseTwoSpace(cube, phaseTwoMoves, symmetries);
  const phaseTwoSuccessors = listSuccessors(puzzle, phaseTwoMoves);
  const boundarySuccessors = listSuccessors(puzzle, phaseTwoMoves, allMoves);
  const premoveGroups = listPremoveGroups(allMoves, phaseOneSuccessors);

  // Coordinates read only the reference stickers.
  const surroundState = (premoves, state, laterMoves) =>
    traceStickers(
      referenceStickers,
      premoves.map(getPermutation).concat([state], laterMoves.map(getPermutation)),
    );

  /** Finds the moves between `phaseOnePath` and one of `premoveGroup` that make up `length`. */
  function* runPhaseTwo(state, length, premoveGroup, phaseOnePath) {
    const prefix = phaseOnePath.map((moveIndex) => allMoves[moveIndex]);
    const lastIndex = prefix.length - 1;
    // Such a path extends a shorter one, whose phase two has already tried that move.
    if (prefix.length > 0 && isPhaseTwoMove(prefix[lastIndex])) {
      return null;
    }
    const firstMoves =
      prefix.length > 0
        ? boundarySuccessors[phaseOnePath[lastIndex]]
        : Array.from(phaseTwoMoves.keys());
    for (const premoves of premoveGroup) {
      const solution = yield* searchExactLength(
        phaseTwoSpace,
        surroundState(premoves, state, prefix),
        length - prefix.length - premoves.length,
        {
          firstMoves,
          successors: phaseTwoSuccessors,
          *completePath(path) {
            const sequence = [...prefix, ...path.map((index) => phaseTwoMoves[index]), ...premoves];
            return obeysScrambleRules(puzzle, sequence) ? sequence : null;
          },
        },
      );
      if (solution) {
        return solution;
      }
    }
    return null;
  }

  /** Short phase ones are the likeliest to succeed, so all variants try each length in turn. */
  function* findSolution(originalState, length, random) {
    const variants = drawPermutation(listCubeVariants(points, originalState), random);
    const { firstMoves, successors } = drawMoveOrder(phaseOneSuccessors, random);
    for (let phaseOneLength = 0; phaseOneLength <= length; phaseOneLength += 1) {
      const maxPremoveCount = Math.max(0, phaseOneLength - MIN_LENGTH_AFTER_PREMOVES);
      for (const premoveGroup of premoveGroups.filter(
        ([first]) => first.length <= maxPremoveCount,
      )) {
        const premoves = premoveGroup[0];
        for (const { state, restoreSolution } of variants) {
          const solution = yield* searchExactLength(
            phaseOneSpace,
            surroundState(premoves, state, []),
            phaseOneLength - premoves.length,
            {
              firstMoves,
              successors,
              completePath: (path) => runPhaseTwo(state, length, premoveGroup, path),
            },
          );
          if (solution) {
            return restoreSolution(solution);
          }
        }
        yield;
      }
    }
    return null;
  }

  return { drawState: (random) => drawCubeState(cube, random), findSolution };
}
