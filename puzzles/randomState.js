import { memoizeTask } from '../utils/tasks';
import { formatMoves, invertMoves } from './notation';
import { substituteOppositeFaces } from './oppositeFaces';
import { getPuzzle } from './puzzleTable';
import { buildPocketCubeSolver } from './solvers/pocketCubeSolver';
import { buildSkewbSolver } from './solvers/skewbSolver';
import { buildTwoPhaseSolver } from './solvers/twoPhaseSolver';

/**
 * Ordered by the cost of the tables. `minDistance` is from WCA regulation 4b3. A solver has
 * `drawState(random)`, uniform over the reachable states, and the task
 * `findSolution(state, length, random)`, which returns exactly `length` moves or null.
 */
const METHOD_BY_PUZZLE_ID = {
  '2x2': {
    getSolver: memoizeTask(buildPocketCubeSolver),
    minDistance: 4,
    rewriteMoves: substituteOppositeFaces,
  },
  skewb: { getSolver: memoizeTask(buildSkewbSolver), minDistance: 7 },
  '3x3': { getSolver: memoizeTask(buildTwoPhaseSolver), minDistance: 2 },
};

export const RANDOM_STATE_PUZZLE_IDS = Object.keys(METHOD_BY_PUZZLE_ID);

/** Tells whether `state` is as far from solved as the WCA requires. */
export function* isAllowedState(puzzleId, state, random) {
  const { getSolver, minDistance } = METHOD_BY_PUZZLE_ID[puzzleId];
  const solver = yield* getSolver();
  for (let length = 0; length < minDistance; length += 1) {
    if (yield* solver.findSolution(state, length, random)) {
      return false;
    }
  }
  return true;
}

/** Draws a state uniformly from those that the WCA allows. The first call builds the tables. */
export function* drawAllowedState(puzzleId, random) {
  const solver = yield* METHOD_BY_PUZZLE_ID[puzzleId].getSolver();
  let state;
  do {
    state = solver.drawState(random);
  } while (!(yield* isAllowedState(puzzleId, state, random)));
  return state;
}

/**
 * Finds a scramble of the default length that reaches `state`. It has no timeout, because giving up
 * on slow states would bias the draw.
 */
export function* findScrambleForState(puzzleId, state, random) {
  const { getSolver, rewriteMoves } = METHOD_BY_PUZZLE_ID[puzzleId];
  const { defaultLength } = getPuzzle(puzzleId);
  const solver = yield* getSolver();
  const solution = yield* solver.findSolution(state, defaultLength, random);
  if (!solution) {
    throw new Error(`${puzzleId} state [${state}] has no solution of ${defaultLength} moves`);
  }
  const sequence = invertMoves(solution);
  return formatMoves(rewriteMoves ? rewriteMoves(sequence, random) : sequence);
}
