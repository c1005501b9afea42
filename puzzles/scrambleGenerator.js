import { runToCompletion } from '../utils/tasks';
import { getPuzzle } from './puzzleTable';
import { generateRandomMoveScramble } from './randomMoves';
import { drawAllowedState, findScrambleForState, RANDOM_STATE_PUZZLE_IDS } from './randomState';

export { RANDOM_STATE_PUZZLE_IDS };

export const isRandomStateLength = (puzzleId, length) =>
  RANDOM_STATE_PUZZLE_IDS.includes(puzzleId) && length === getPuzzle(puzzleId).defaultLength;

/** Returns a scramble of `length` moves: random-state where possible, otherwise random-move. */
export function* createScrambleTask(puzzleId, length, random = Math.random) {
  if (!isRandomStateLength(puzzleId, length)) {
    return generateRandomMoveScramble(puzzleId, length, random);
  }
  const state = yield* drawAllowedState(puzzleId, random);
  return yield* findScrambleForState(puzzleId, state, random);
}

/** Blocks until the scramble is found, so the interface uses the task instead. */
export const generateScramble = (puzzleId, length, random = Math.random) =>
  runToCompletion(createScrambleTask(puzzleId, length, random));
