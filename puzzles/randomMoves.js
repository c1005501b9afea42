import { canAppendMove, listScrambleMoves } from './moveRules';
import { formatMoves } from './notation';
import { getPuzzle, MAX_SCRAMBLE_LENGTH, MIN_SCRAMBLE_LENGTH } from './puzzleTable';
import { drawIndex } from './sampling';

/** Draws each of `length` moves uniformly from those that the scramble rules allow next. */
export const generateRandomMoveScramble = (puzzleId, length, random = Math.random) => {
  if (!Number.isInteger(length) || length < MIN_SCRAMBLE_LENGTH || length > MAX_SCRAMBLE_LENGTH) {
    throw new RangeError(
      `length must be an integer from ${MIN_SCRAMBLE_LENGTH} to ${MAX_SCRAMBLE_LENGTH}; received ${length}`,
    );
  }
  const puzzle = getPuzzle(puzzleId);
  const moveSet = listScrambleMoves(puzzle);
  const sequence = [];
  while (sequence.length < length) {
    const candidates = moveSet.filter((move) => canAppendMove(puzzle, sequence, move));
    sequence.push(candidates[drawIndex(candidates.length, random)]);
  }
  return formatMoves(sequence);
};
