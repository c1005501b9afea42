import { createSeededRandom } from '../../../test/standIns/seededRandom';
import { runToCompletion } from '../../../utils/tasks';
import { listCubeStickerPoints } from '../../geometry';
import { describeCube, drawCubeState } from '../cubeState';
import { buildPocketCubeSolver } from '../pocketCubeSolver';
import { buildSkewbSolver } from '../skewbSolver';

const SAMPLE_COUNT = 12_000;
/** At 500 or more expected draws per count, 20% is at least 4.5 standard errors. */
const RELATIVE_TOLERANCE = 0.2;

const cube = describeCube(listCubeStickerPoints(3));

describe.each([
  ['2x2', runToCompletion(buildPocketCubeSolver()).drawState, [1, 21]],
  ['3x3', (random) => drawCubeState(cube, random), [1, 24]],
  ['skewb', runToCompletion(buildSkewbSolver()).drawState, [1, 6, 9, 12]],
])('a drawn %s state', (_, drawState, expectedOrbitSizes) => {
  /** For each sticker, a Map from a position to the number of draws that put it there. */
  const histograms = [];

  beforeAll(() => {
    const random = createSeededRandom(1);
    for (let drawCount = 0; drawCount < SAMPLE_COUNT; drawCount += 1) {
      drawState(random).forEach((position, sticker) => {
        histograms[sticker] ??= new Map();
        histograms[sticker].set(position, (histograms[sticker].get(position) ?? 0) + 1);
      });
    }
  });

  it('can have each sticker anywhere in its orbit', () => {
    expect(new Set(histograms.map(({ size }) => size))).toEqual(new Set(expectedOrbitSizes));
  });

  it('has each sticker equally often at each position of its orbit', () => {
    const deviations = histograms.flatMap((histogram) =>
      Array.from(histogram.values(), (count) =>
        Math.abs((count * histogram.size) / SAMPLE_COUNT - 1),
      ),
    );
    expect(Math.max(...deviations)).toBeLessThan(RELATIVE_TOLERANCE);
  });
});
