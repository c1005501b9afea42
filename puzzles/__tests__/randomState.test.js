import fc from 'fast-check';
import { createSeededRandom } from '../../test/standIns/seededRandom';
import { runToCompletion } from '../../utils/tasks';
import {
  derivePermutation,
  listCubeStickerPoints,
  listSkewbStickerPoints,
  turnCubePoint,
  turnSkewbPoint,
} from '../geometry';
import { CUBE_FACES, getOppositeFace, readMove, splitMoves } from '../notation';
import { getPuzzle } from '../puzzleTable';
import { generateRandomMoveScramble } from '../randomMoves';
import { drawAllowedState, findScrambleForState, isAllowedState } from '../randomState';
import { computeStickers } from '../stickerModel';
import { createDistanceMeter, listRuleViolations } from './scrambleChecks';

const CUBE_ROTATIONS = ['', 'x', 'x2', "x'", 'z', "z'"].flatMap((first) =>
  ['', 'y', 'y2', "y'"].map((second) => `${first} ${second}`),
);

const computeState = (puzzleId, scramble) => {
  const { size } = getPuzzle(puzzleId);
  const turnPoint = size ? (point, move) => turnCubePoint(point, move, size) : turnSkewbPoint;
  const sequence = splitMoves(scramble).map(readMove);
  const points = size ? listCubeStickerPoints(size) : listSkewbStickerPoints();
  return derivePermutation(points, (point) => sequence.reduce(turnPoint, point));
};

const getStateStickers = (state) =>
  state
    .map((_, index) => CUBE_FACES[Math.floor((state.indexOf(index) * 6) / state.length)])
    .join('');

const drawStateAndScramble = (puzzleId, seed) => {
  const random = createSeededRandom(seed);
  const state = runToCompletion(drawAllowedState(puzzleId, random));
  return { state, scramble: runToCompletion(findScrambleForState(puzzleId, state, random)) };
};

const isScrambleAllowed = (puzzleId, scramble) =>
  runToCompletion(
    isAllowedState(puzzleId, computeState(puzzleId, scramble), createSeededRandom(1)),
  );

describe('findScrambleForState', () => {
  it.each(['3x3', 'skewb'])('reaches the %s state that was drawn', (puzzleId) => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const { state, scramble } = drawStateAndScramble(puzzleId, seed);
        expect(computeStickers(puzzleId, scramble).join('')).toBe(getStateStickers(state));
      }),
      { seed: 1 },
    );
  });

  it('reaches the 2x2 state that was drawn, in some orientation', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const { state, scramble } = drawStateAndScramble('2x2', seed);
        expect(
          CUBE_ROTATIONS.map((rotation) =>
            computeStickers('2x2', `${scramble} ${rotation}`).join(''),
          ),
        ).toContain(getStateStickers(state));
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it.each([
    ['3x3', 'R U'],
    ['3x3', 'U R2'],
    ['3x3', 'R2 L2 U2 D2 F2 B2'],
    ['skewb', "R L U B R' L' U'"],
  ])('reaches the %s state after %s at full length without padding', (puzzleId, shortScramble) => {
    const state = computeState(puzzleId, shortScramble);
    const scramble = runToCompletion(findScrambleForState(puzzleId, state, createSeededRandom(1)));

    expect(computeStickers(puzzleId, scramble)).toEqual(computeStickers(puzzleId, shortScramble));
    expect(listRuleViolations(puzzleId, getPuzzle(puzzleId).defaultLength, scramble)).toEqual([]);
  });
});

describe('isAllowedState', () => {
  it.each([
    ['2x2', 4],
    ['skewb', 7],
  ])('allows exactly the %s states at least %i moves from solved', (puzzleId, minDistance) => {
    const measureDistance = createDistanceMeter(puzzleId);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9 }), fc.integer(), (length, seed) => {
        const scramble = generateRandomMoveScramble(puzzleId, length, createSeededRandom(seed));
        // The 2x2 solver takes only states that leave the DBL corner solved.
        const solverScramble =
          puzzleId === '2x2' ? scramble.replace(/[LDB]/g, getOppositeFace) : scramble;
        expect(isScrambleAllowed(puzzleId, solverScramble)).toBe(
          measureDistance(solverScramble) >= minDistance,
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('rejects a 3x3 that is solved or one move from solved', () => {
    const scrambles = ['', ...CUBE_FACES.flatMap((face) => [face, `${face}2`, `${face}'`])];
    expect(scrambles.filter((scramble) => isScrambleAllowed('3x3', scramble))).toEqual([]);
  });

  it('allows a 3x3 that is two moves from solved', () => {
    expect(isScrambleAllowed('3x3', 'R L')).toBe(true);
  });
});
