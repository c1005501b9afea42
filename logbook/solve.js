import { splitMoves } from '../puzzles/notation';

export const PENALTY_MS = 2000;
/** A shorter solve is an accidental tap. */
export const MIN_SOLVE_MS = 300;
/** Keeps sums of times exact in floating point. */
export const MAX_SOLVE_MS = 1e13;

export const buildSolve = ({
  id,
  sessionId,
  scramble,
  scrambleLength = splitMoves(scramble).length,
  timeMs,
  penalty = 'none',
  dnf = false,
  inspectionMs = null,
  createdAt,
  isRetry = false,
  note = '',
  seriesIndex = 0,
}) => ({
  id,
  sessionId,
  scramble,
  scrambleLength,
  timeMs,
  penalty,
  dnf,
  inspectionMs,
  createdAt,
  isRetry,
  note,
  seriesIndex,
});

/** The raw time plus any penalty, whether or not the solve is a DNF. */
export const getPenalizedMs = (solve) =>
  solve.penalty === 'plus2' ? solve.timeMs + PENALTY_MS : solve.timeMs;

/** The effective time. A DNF is `Infinity`, so that it compares as the worst result. */
export const getResultMs = (solve) => (solve.dnf ? Infinity : getPenalizedMs(solve));

/** Dates are canonical UTC ISO strings, whose lexical order is their chronological order. */
export const compareByCreatedAt = (first, second) => {
  if (first.createdAt === second.createdAt) {
    return 0;
  }
  return first.createdAt < second.createdAt ? -1 : 1;
};
