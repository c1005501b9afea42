/** Each tolerance is about three standard errors at its sample size. */
import { createSeededRandom } from '../../test/standIns/seededRandom';
import { splitMoves } from '../notation';
import { getPuzzle } from '../puzzleTable';
import { generateRandomMoveScramble } from '../randomMoves';
import { generateScramble } from '../scrambleGenerator';
import { countJoinedPairs, createDistanceMeter, listRuleViolations } from './scrambleChecks';

const SAMPLE_COUNTS = { '2x2': 3000, '3x3': 600, skewb: 2000 };

const drawSamples = (generateOne) =>
  Object.fromEntries(
    Object.entries(SAMPLE_COUNTS).map(([puzzleId, length]) => {
      const random = createSeededRandom(1);
      const { defaultLength } = getPuzzle(puzzleId);
      return [puzzleId, Array.from({ length }, () => generateOne(puzzleId, defaultLength, random))];
    }),
  );

const computeMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

const computeShareWithinSix = (distances) =>
  distances.filter((moveDistance) => moveDistance <= 6).length / distances.length;

let randomStateSamples;
let randomMoveSamples;

beforeAll(() => {
  randomStateSamples = drawSamples(generateScramble);
  randomMoveSamples = drawSamples(generateRandomMoveScramble);
});

describe.each([
  ['2x2', 18],
  ['3x3', 18],
  ['skewb', 8],
])('random-state scrambles for %s', (puzzleId, moveSetSize) => {
  it('obey every scramble rule', () => {
    const { defaultLength } = getPuzzle(puzzleId);
    expect(
      randomStateSamples[puzzleId].flatMap((scramble) =>
        listRuleViolations(puzzleId, defaultLength, scramble),
      ),
    ).toEqual([]);
  });

  it(`end in any of the ${moveSetSize} moves`, () => {
    const lastMoves = randomStateSamples[puzzleId].map((scramble) => splitMoves(scramble).at(-1));
    expect(new Set(lastMoves).size).toBe(moveSetSize);
  });
});

describe('a 2x2', () => {
  // 61,975 of the 3,673,775 allowed states.
  const FAIR_SHARE = 0.0169;
  const TOLERANCE = 0.007;
  let randomStateDistances;
  let randomMoveDistances;

  beforeAll(() => {
    const measureDistance = createDistanceMeter('2x2');
    randomStateDistances = randomStateSamples['2x2'].map(measureDistance);
    randomMoveDistances = randomMoveSamples['2x2'].map(measureDistance);
  });

  it('is solvable in six moves after 1.7% of random-state scrambles', () => {
    expect(Math.abs(computeShareWithinSix(randomStateDistances) - FAIR_SHARE)).toBeLessThan(
      TOLERANCE,
    );
  });

  it('is solvable in six moves more often after random moves', () => {
    expect(computeShareWithinSix(randomMoveDistances)).toBeGreaterThan(FAIR_SHARE + TOLERANCE);
  });
});

describe('a skewb', () => {
  const measureDistance = createDistanceMeter('skewb');

  it('is never solvable in six moves after a random-state scramble', () => {
    expect(computeShareWithinSix(randomStateSamples.skewb.map(measureDistance))).toBe(0);
  });

  it('is solvable in six moves after more than 1% of random-move scrambles', () => {
    expect(computeShareWithinSix(randomMoveSamples.skewb.map(measureDistance))).toBeGreaterThan(
      0.01,
    );
  });
});

describe('a 3x3', () => {
  // Each of the 24 corner-edge pairs is joined in one state out of 24.
  const FAIR_MEAN = 1;
  const TOLERANCE = 0.125;

  it('keeps one corner-edge pair joined on average after a random-state scramble', () => {
    const mean = computeMean(randomStateSamples['3x3'].map(countJoinedPairs));
    expect(Math.abs(mean - FAIR_MEAN)).toBeLessThan(TOLERANCE);
  });

  it('keeps more pairs joined after random moves', () => {
    const mean = computeMean(randomMoveSamples['3x3'].map(countJoinedPairs));
    expect(mean).toBeGreaterThan(FAIR_MEAN + TOLERANCE);
  });
});
