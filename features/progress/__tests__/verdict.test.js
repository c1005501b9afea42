import { shuffler } from 'd3-array';
import { buildTestSolve } from '../../../test/snapshots';
import { createSeededRandom } from '../../../test/standIns/seededRandom';
import { computeVerdict } from '../verdict';

/** 100 solves around each of `typicalTimes`, all with the same ±20% noise and the same DNFs. */
const drawHistory = (...typicalTimes) =>
  typicalTimes.flatMap((typicalMs) => {
    const random = createSeededRandom(7);
    return Array.from({ length: 100 }, (_, index) =>
      buildTestSolve(
        { timeMs: Math.round(typicalMs * (0.8 + 0.4 * random())), dnf: random() < 0.03 },
        index,
      ),
    );
  });

describe('computeVerdict', () => {
  it('needs 200 solves', () => {
    expect(computeVerdict(drawHistory(20_000, 10_000).slice(1))).toBeNull();
  });

  it.each([
    ['faster', 20_000, 18_000],
    ['slower', 18_000, 20_000],
    ['unchanged', 20_000, 19_900],
  ])('is %s from %i ms to %i ms', (expected, earlierMs, recentMs) => {
    expect(computeVerdict(drawHistory(60_000, earlierMs, recentMs)).direction).toBe(expected);
  });

  it('claims progress for at most 2% of shuffled histories', () => {
    const shuffleSolves = shuffler(createSeededRandom(11));
    const history = drawHistory(24_000, 20_000, 16_000);
    const directions = Array.from(
      { length: 1000 },
      () => computeVerdict(shuffleSolves(history)).direction,
    );
    expect(directions.filter((direction) => direction === 'faster').length).toBeLessThanOrEqual(20);
  });
});
