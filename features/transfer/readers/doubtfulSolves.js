import { MIN_SOLVE_MS } from '../../../logbook/solve';

const OTHER_PUZZLE_NOTATION = /[(/+]/;

/** The fewest moves that a real scramble of each cube has, in ascending order. */
export const MIN_MOVE_COUNTS = [
  ['3x3', 15],
  ['4x4', 30],
  ['5x5', 50],
  ['6x6', 70],
  ['7x7', 85],
];

// A pattern stops at the minimum and allocates nothing, unlike splitting every scramble of a file.
const MIN_LENGTH_PATTERNS = new Map(
  MIN_MOVE_COUNTS.map(([puzzleId, count]) => [
    puzzleId,
    new RegExp(`^(?:[^ ]+ ){${count - 1}}[^ ]`),
  ]),
);

const isTooShort = (scramble, puzzleId) => {
  const pattern = MIN_LENGTH_PATTERNS.get(puzzleId);
  return pattern !== undefined && scramble !== '' && !pattern.test(scramble);
};

/** Whether a solve from a reader looks like an accidental tap or like another puzzle's solve. */
export const isDoubtfulSolve = ({ timeMs, dnf, scramble }, puzzleId) =>
  (!dnf && timeMs < MIN_SOLVE_MS) ||
  OTHER_PUZZLE_NOTATION.test(scramble) ||
  isTooShort(scramble, puzzleId);
