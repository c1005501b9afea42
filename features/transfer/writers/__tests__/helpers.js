import fc from 'fast-check';

import { PUZZLE_IDS } from '../../../../puzzles/puzzleTable';
import { UNDATED } from '../../../../utils/dateText';

export const PROPERTY_OPTIONS = { seed: 20260102, numRuns: 200 };

const DEFAULT_SOLVE = {
  timeMs: 12345,
  penalty: 'none',
  dnf: false,
  scramble: 'R U',
  createdAt: '2023-11-14T22:13:20.999Z',
};

export const buildSession = ({ name = 'Main', solveCount = 1, ...solveFields } = {}) => ({
  name,
  puzzleId: '3x3',
  solves: Array(solveCount).fill({ ...DEFAULT_SOLVE, ...solveFields }),
});

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...'=+-@\'";,\n\t 1<&三', '&amp;', '&nbsp;', '<b>'),
      fc.fullUnicode().filter((character) => character !== '\r'),
    ),
  )
  .map((tokens) => tokens.join(''));

const solveArbitrary = fc.record({
  timeMs: fc.nat(2_000_000_000),
  penalty: fc.constantFrom('none', 'plus2'),
  dnf: fc.boolean(),
  scramble: textArbitrary.map((text) => text.replace(/\s+/g, ' ').trim()),
  createdAt: fc.oneof(
    fc.constant(UNDATED),
    fc.date({ min: new Date(0), max: new Date('9999-12-30') }).map((date) => date.toISOString()),
  ),
  note: textArbitrary,
});

export const sessionsArbitrary = fc.array(
  fc.record({
    name: textArbitrary.map((text) => text.trim() || 'Main'),
    puzzleId: fc.constantFrom(...PUZZLE_IDS),
    solves: fc.array(solveArbitrary, { minLength: 1, maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 4 },
);
