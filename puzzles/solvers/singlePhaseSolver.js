import { buildCoordinate } from './coordinates';
import { drawMoveOrder, listSuccessors } from './moveSets';
import { createNearGoalTable, visitNodesNearGoal } from './nearGoalTable';
import { searchExactLength } from './search';

/** About 12,000 states are this near; the sizes are primes, which spread the keys evenly. */
const NEAR_GOAL_OPTIONS = { radius: 5, bitCount: 2_097_143, byteCount: 65_521 };

/** Fills the search's third coordinate for a puzzle that needs only two. */
const createConstantCoordinate = (moveSet) => ({
  moveTable: new Uint16Array(moveSet.length),
  readValue: () => 0,
});

/** Builds the solver of a puzzle with a few million states, which two `aspects` describe fully. */
export function* buildSinglePhaseSolver(puzzle, moveSet, aspects) {
  const major = yield* buildCoordinate(aspects[0], moveSet);
  const minor = yield* buildCoordinate(aspects[1], moveSet);
  const minorSize = minor.size;
  const { recordDistance, getLowerBound } = createNearGoalTable(NEAR_GOAL_OPTIONS);
  const space = {
    moveSet,
    coordinates: [major, minor, createConstantCoordinate(moveSet)],
    estimateDistance: (first, second) => getLowerBound(first * minorSize + second),
  };
  yield* visitNodesNearGoal(space, NEAR_GOAL_OPTIONS.radius, (first, second, _, moveDistance) => {
    const key = first * minorSize + second;
    recordDistance(key, moveDistance);
    return key;
  });
  const successors = listSuccessors(puzzle, moveSet);

  function* findSolution(state, length, random) {
    const path = yield* searchExactLength(space, state, length, drawMoveOrder(successors, random));
    return path && path.map((moveIndex) => moveSet[moveIndex]);
  }

  return { coordinates: [major, minor], findSolution };
}
