import fc from 'fast-check';
import { createSeededRandom } from '../../test/standIns/seededRandom';
import { splitMoves } from '../notation';
import { PUZZLE_IDS } from '../puzzleTable';
import { generateRandomMoveScramble } from '../randomMoves';
import { listRuleViolations } from './scrambleChecks';

describe('generateRandomMoveScramble', () => {
  it.each(PUZZLE_IDS)('obeys every scramble rule on %s at any length', (puzzleId) => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 90 }), fc.integer(), (length, seed) => {
        const scramble = generateRandomMoveScramble(puzzleId, length, createSeededRandom(seed));
        expect(listRuleViolations(puzzleId, length, scramble)).toEqual([]);
      }),
      {
        seed: 1,
        examples: [
          [1, 0],
          [90, 0],
        ],
      },
    );
  });

  it.each([
    ['2x2', 18],
    ['3x3', 18],
    ['4x4', 36],
    ['5x5', 36],
    ['6x6', 54],
    ['7x7', 54],
    ['skewb', 8],
  ])('on %s uses all %i moves', (puzzleId, expectedCount) => {
    const random = createSeededRandom(1);
    const scrambles = Array.from({ length: 20 }, () =>
      generateRandomMoveScramble(puzzleId, 90, random),
    );
    expect(new Set(scrambles.flatMap(splitMoves)).size).toBe(expectedCount);
  });

  it.each([0, 0.999999])('obeys the rules when random always returns %d', (value) => {
    const scramble = generateRandomMoveScramble('4x4', 40, () => value);
    expect(listRuleViolations('4x4', 40, scramble)).toEqual([]);
  });

  it.each([0, 91, 1.5, NaN])('throws for a length of %d', (length) => {
    expect(() => generateRandomMoveScramble('3x3', length)).toThrow(RangeError);
  });
});
