import fc from 'fast-check';
import { DNF, buildSessionSnapshot, buildSnapshot } from '../../../test/snapshots';
import { createSeededRandom } from '../../../test/standIns/seededRandom';
import { sumBy } from '../../../utils/arrays';
import { runToCompletion } from '../../../utils/tasks';
import { computeProgressReport } from '../progressReport';
import { TREND_BUCKET_COUNT } from '../trend';

const computeReport = ({ sessions }) => runToCompletion(computeProgressReport(sessions));
const computeCharts = (results) => computeReport(buildSessionSnapshot(results)).charts;

describe('computeProgressReport', () => {
  it.each([[[]], [[DNF, DNF]]])('has no charts for %j', (results) => {
    expect(computeCharts(results)).toBeNull();
  });

  it('takes current averages from the session of the newest solve', () => {
    const { averageRows } = computeReport(
      buildSnapshot([{ results: [1000, 2000, 3000] }, { results: [9000] }]),
    );
    expect(averageRows.slice(0, 2)).toMatchObject([
      { current: { resultMs: 9000 } },
      { current: null, best: { resultMs: 2000 } },
    ]);
  });

  it.each([[[10_000, 600_000]], [[9000, 9500, 10_000, 600_000]]])(
    'keeps a ten-minute solve out of the range of %j',
    (results) => {
      expect(computeCharts(results).typicalRange[1]).toBe(10_000);
    },
  );

  it('counts every finished solve in the histogram once', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(4_000_000), { minLength: 1, size: 'medium' }), (times) => {
        const { bins, slowerCount } = computeCharts([...times, DNF]).histogram;
        expect(sumBy(bins, ({ count }) => count) + slowerCount).toBe(times.length);
      }),
    );
  });
});

describe('the trend', () => {
  it('plots every solve of a short history', () => {
    expect(computeCharts([DNF, 12_000, 13_000, 11_000]).trendPoints).toMatchObject([
      { number: 1, singleMs: Infinity, bestMs: null, ao12Ms: null },
      { number: 2, singleMs: 12_000, bestMs: 12_000 },
      { number: 3, singleMs: 13_000, bestMs: 12_000 },
      { number: 4, singleMs: 11_000, bestMs: 11_000 },
    ]);
  });

  it.each(['single', 'ao12', 'ao100'])('keeps the best %s of a long history', (metricId) => {
    const random = createSeededRandom(3);
    const results = Array.from({ length: 5000 }, () => 10_000 + 10 * Math.floor(random() * 2000));
    const { charts, averageRows } = computeReport(buildSessionSnapshot(results));
    const plotted = charts.trendPoints.map((point) => point[`${metricId}Ms`] ?? Infinity);
    expect(Math.min(...plotted)).toBe(
      averageRows.find(({ metric }) => metric.id === metricId).best.resultMs,
    );
  });

  it('has a bounded number of points even if every solve is a best', () => {
    const results = Array.from({ length: 5000 }, (_, index) => 90_000 - 10 * index);
    expect(computeCharts(results).trendPoints.length).toBeLessThanOrEqual(4 * TREND_BUCKET_COUNT);
  });
});
