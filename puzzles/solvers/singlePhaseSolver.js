import { buildCoordinate } from './coordinates';
import { drawMoveOrder, listSuccessors } from './moveSets';
import { buildNearGoalTable } from './nearGoalTable';
import { searchExactLength } from './search';

const NEAR_GOAL_RADIUS = 5;

/** Fills the search's third coordinate for a puzzle that needs only two. */
const createConstantCoordinate = (moveSet) => ({
  moveTable: new Uint16Array(moveSet.length),
  readValue: () => 0,
});

/** Builds the solver of a puzzle with a few million states, which two `aspects` describe fully. */
export function* buildSinglePhaseSolver(puzzle, moveSet, aspects) {
  const major = yield* buildCoordinate(aspects[0], moveSet);
  const minor = yield* buildCoordinate(aspects[1], moveSet);
  const coordinates = [major, minor, createConstantCoordinate(moveSet)];
  const mayReachGoal = yield* buildNearGoalTable({
    moveSet,
    coordinates,
    // The table is small enough with the identity, symmetry 0, as its only symmetry.
    symmetryMasks: new Uint16Array(major.size).fill(1),
    firstSymmetries: new Uint8Array(major.size),
    computeNodeKey: (majorValue, minorValue) => majorValue * minor.size + minorValue,
    radius: NEAR_GOAL_RADIUS,
    bitCount: 2_097_143,
    byteCount: 65_521,
  });
  const space = { moveSet, coordinates, mayReachGoal };
  const successors = listSuccessors(puzzle, moveSet);

  function* findSolution(state, length, random) {
    const path = yield* searchExactLength(space, state, length, drawMoveOrder(successors, random));
    return path && path.map((moveIndex) => moveSet[moveIndex]);
  }

  return { coordinates, findSolution };
}
