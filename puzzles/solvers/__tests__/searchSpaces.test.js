import fc from 'fast-check';
import { runToCompletion } from '../../../utils/tasks';
import { listCubeStickerPoints, turnCubePoint } from '../../geometry';
import { getPuzzle } from '../../puzzleTable';
import { describeCube } from '../cubeState';
import { buildMoveSet } from '../moveSets';
import { buildPhaseOneSpace } from '../phaseOne';
import { buildPhaseTwoSpace, isPhaseTwoMove } from '../phaseTwo';
import { createSolvedState } from '../pieces';
import { buildSymmetries } from '../symmetries';

const points = listCubeStickerPoints(3);

describe.each([
  { name: 'one', buildSpace: buildPhaseOneSpace, expectedSizes: [2187, 2048, 495] },
  {
    name: 'two',
    buildSpace: buildPhaseTwoSpace,
    includesMove: isPhaseTwoMove,
    expectedSizes: [40320, 40320, 24],
  },
])('the search space of phase $name', ({ buildSpace, includesMove, expectedSizes }) => {
  const moveSet = runToCompletion(
    buildMoveSet({ puzzle: getPuzzle('3x3'), points, turnPoint: turnCubePoint, includesMove }),
  );
  const anyPath = fc.array(fc.nat(moveSet.length - 1), { maxLength: 10 });
  let space;

  beforeAll(() => {
    const symmetries = runToCompletion(buildSymmetries(points));
    space = runToCompletion(buildSpace(describeCube(points), moveSet, symmetries));
  });

  const followMoveTables = (path) =>
    space.coordinates.map(({ moveTable }) =>
      path.reduce((value, moveIndex) => moveTable[value * moveSet.length + moveIndex], 0),
    );

  it('has coordinates of the known sizes', () => {
    expect(space.coordinates.map(({ size }) => size)).toEqual(expectedSizes);
  });

  it('has move tables that agree with moving the stickers', () => {
    fc.assert(
      fc.property(anyPath, (path) => {
        const state = createSolvedState(points.length).map((sticker) =>
          path.reduce((position, moveIndex) => moveSet[moveIndex].permutation[position], sticker),
        );
        expect(followMoveTables(path)).toEqual(
          space.coordinates.map(({ readValue }) => readValue(state)),
        );
      }),
      { seed: 1 },
    );
  });

  it('never prunes a node that can reach the goal in the remaining moves', () => {
    fc.assert(
      fc.property(anyPath, (path) => {
        expect(space.mayReachGoal(...followMoveTables(path), path.length)).toBe(true);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
