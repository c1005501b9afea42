import fc from 'fast-check';
import {
  DNF,
  buildSessionSnapshot,
  buildSnapshot,
  getTestDate,
  listAllSolves,
} from '../../../test/snapshots';
import { runToCompletion } from '../../../utils/tasks';
import { formatResult } from '../../../utils/timeText';
import { discardSolve, recordSolve } from '../../solveEdits';
import { findBestAverage, findTargetMs, getCurrentAverage } from '../averages';
import { getMetric } from '../metrics';
import { listWindowGroups } from '../series';

const AO5 = getMetric('ao5');

const listSeconds = (count) => Array.from({ length: count }, (_, index) => (index + 1) * 1000);

const formatCurrent = (snapshot, metric) =>
  formatResult(getCurrentAverage(snapshot.sessions[0], metric)?.resultMs ?? null);

const findBest = ({ sessions }, metric) => runToCompletion(findBestAverage(sessions, metric));

describe('getCurrentAverage', () => {
  it.each([
    ['ao5', '12.00', [10_000, 11_000, 12_000, 13_000, 45_000]],
    ['ao5', '12.00', [10_000, 11_000, 12_000, 13_000, DNF]],
    ['ao5', 'DNF', [10_000, 11_000, 12_000, DNF, DNF]],
    ['ao50', '25.50', [...listSeconds(47), DNF, DNF, DNF]],
    ['ao50', 'DNF', [...listSeconds(46), DNF, DNF, DNF, DNF]],
    ['ao5', '1.00', Array(5).fill(1009)],
    ['mo3', '4.48', [4720, 4720, 3990]],
    ['mo3', 'DNF', [4720, 4720, DNF]],
    ['ao5', '10.23', [9500, 10_200, 11_000, 8900, 100_000]],
    ['ao12', '10.01', [...Array(6).fill(10_000), ...Array(6).fill(10_010)]],
    ['mo3', '10:00.33', [600_000, 600_000, 601_000]],
    ['ao5', '—', listSeconds(4)],
  ])('gives an %s of %s', (metricId, expected, results) => {
    expect(formatCurrent(buildSessionSnapshot(results), getMetric(metricId))).toBe(expected);
  });

  it.each([
    [0, '13.00'],
    [1, '12.00'],
    [2, '—'],
  ])('after deleting the last %i solves, gives %s', (count, expected) => {
    const snapshot = buildSessionSnapshot([10_000, 11_000, 12_000, 13_000, 14_000, 20_000]);
    const deletedSolves = listAllSolves(snapshot).slice(6 - count);
    expect(formatCurrent(deletedSolves.reduce(discardSolve, snapshot), AO5)).toBe(expected);
  });
});

describe('findBestAverage', () => {
  it('never spans two sessions', () => {
    expect(
      findBest(buildSnapshot([{ results: listSeconds(3) }, { results: listSeconds(3) }]), AO5),
    ).toBeNull();
  });

  it('recomputes a bounded number of windows after a solve is added', () => {
    const before = buildSessionSnapshot(listSeconds(20_000));
    const after = recordSolve(before, {
      id: 'new',
      createdAt: getTestDate(20_000),
      scramble: '',
      timeMs: 5000,
    });
    const listGroups = ({ sessions }) =>
      runToCompletion(listWindowGroups(sessions, getMetric('ao1000')));
    const cachedGroups = new Set(listGroups(before));
    expect(listGroups(after).filter((group) => !cachedGroups.has(group))).toHaveLength(1);
  });
});

describe('findTargetMs', () => {
  const findTarget = (results, metric = AO5) =>
    runToCompletion(findTargetMs(buildSessionSnapshot(results).sessions[0], metric));

  it('is null when no time can set a best', () => {
    expect(findTarget([...Array(5).fill(10_000), ...Array(4).fill(20_000)])).toBeNull();
  });

  it('is Infinity when even a DNF beats the best of an imported series', () => {
    const importedResults = Array(5).fill({ timeMs: 20_000, seriesIndex: 1 });
    expect(findTarget([...importedResults, ...Array(4).fill(10_000)])).toBe(Infinity);
  });

  it('is the slowest time that sets a best', () => {
    const resultsArbitrary = fc.array(fc.integer({ min: 8000, max: 14_000 }), {
      minLength: 5,
      maxLength: 9,
    });
    fc.assert(
      fc.property(resultsArbitrary, fc.constantFrom(AO5, getMetric('mo3')), (results, metric) => {
        const targetMs = findTarget(results, metric);
        fc.pre(targetMs !== null);
        const getBestMs = (...added) =>
          findBest(buildSessionSnapshot([...results, ...added]), metric).resultMs;
        expect(getBestMs(targetMs + 9)).toBeLessThan(getBestMs());
        expect(getBestMs(targetMs + 10)).toBe(getBestMs());
      }),
    );
  });
});
