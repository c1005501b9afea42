import { derivePermutation } from '../geometry';
import { canAppendMove, listScrambleMoves } from '../moveRules';
import { drawPermutation } from '../sampling';

const doMovesCommute = (first, second) =>
  first.permutation.every(
    (destination, sticker) =>
      second.permutation[destination] === first.permutation[second.permutation[sticker]],
  );

/**
 * Lists the scramble moves of `puzzle` that satisfy `includesMove`, each with its sticker
 * `permutation`. The first move of each face `isBaseMove`; every other move equals the one before
 * it followed by that base move.
 */
export function* buildMoveSet({ puzzle, points, turnPoint, includesMove = () => true }) {
  const moveSet = [];
  for (const move of listScrambleMoves(puzzle).filter(includesMove)) {
    moveSet.push({
      ...move,
      isBaseMove: move.face !== moveSet[moveSet.length - 1]?.face,
      permutation: derivePermutation(points, (point) => turnPoint(point, move, puzzle.size)),
    });
    yield;
  }
  return moveSet;
}

/**
 * For each of `previousMoves`, lists the indexes in `moveSet` that a search may try next. Moves
 * that commute are tried in one order only, which also rules out three in a row on one axis.
 */
export const listSuccessors = (puzzle, moveSet, previousMoves = moveSet) =>
  previousMoves.map((previous) =>
    moveSet.flatMap((move, moveIndex) => {
      const isRedundantOrder = move.face < previous.face && doMovesCommute(previous, move);
      return canAppendMove(puzzle, [previous], move) && !isRedundantOrder ? [moveIndex] : [];
    }),
  );

/**
 * Draws the order in which one search tries its moves. A state has many solutions of the scramble's
 * length, so with a fixed order nearly all scrambles would end in the same moves.
 */
export const drawMoveOrder = (successors, random) => ({
  firstMoves: drawPermutation(Array.from(successors.keys()), random),
  successors: successors.map((moveIndexes) => drawPermutation(moveIndexes, random)),
});
