import { runToCompletion } from '../utils/tasks';
import { getPuzzle } from './puzzleTable';
import { generateRandomMoveScramble } from './randomMoves';

export const RANDOM_STATE_PUZZLE_IDS = ['2x2', 'skewb', '3x3'];

export const isRandomStateLength = (puzzleId, length) =>
  RANDOM_STATE_PUZZLE_IDS.includes(puzzleId) && length === getPuzzle(puzzleId).defaultLength;

export function* createScrambleTask(puzzleId, length, random = Math.random) {
  return generateRandomMoveScramble(puzzleId, length, random);
}

export const generateScramble = (puzzleId, length, random = Math.random) =>
  runToCompletion(createScrambleTask(puzzleId, length, random));
