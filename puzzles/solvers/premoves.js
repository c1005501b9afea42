/**
 * A solution may end in moves that phase two lacks: apply them before the state, solve the result
 * and append them. Each such sequence of premoves gives phase one a new start, and so more of the
 * short solutions that phase two is likely to complete.
 */
import { isPhaseTwoMove } from './phaseTwo';

/**
 * Lists the sequences of up to two premoves, in groups. The sequences of a group differ only in the
 * direction of their first move, so one phase-one search serves them all.
 */
export const listPremoveGroups = (moveSet, successors) => {
  const quarterTurns = moveSet.filter((move) => !isPhaseTwoMove(move));
  const faceGroups = quarterTurns
    .filter((move) => move.isBaseMove)
    .map(({ face }) => quarterTurns.filter((move) => move.face === face));

  const emptyGroup = [[]];
  const oneMoveGroups = faceGroups.map((firstMoves) => firstMoves.map((move) => [move]));
  const twoMoveGroups = faceGroups.flatMap((firstMoves) =>
    successors[moveSet.indexOf(firstMoves[0])].map((secondIndex) =>
      firstMoves.map((move) => [move, moveSet[secondIndex]]),
    ),
  );
  return [...oneMoveGroups, emptyGroup, ...twoMoveGroups];
};
