import { DNF, buildSnapshot, getTestDate } from '../../../test/snapshots';
import { runToCompletion } from '../../../utils/tasks';
import { recordSolve } from '../../solveEdits';
import { getMetric } from '../metrics';
import { findNewBests, listSuccessiveBests } from '../personalBests';

/** Adds a solve to the first session, and lists the bests that it sets. */
const listNewBests = (sessions, fields) => {
  const before = buildSnapshot(sessions);
  const after = recordSolve(before, {
    id: 'new',
    createdAt: getTestDate(0, 9),
    scramble: '',
    ...fields,
  });
  return runToCompletion(findNewBests(before, after)).map(
    ({ scope, metric }) => `${scope} ${metric.id}`,
  );
};

describe('findNewBests', () => {
  it.each([
    ['a first solve is no best', [{}], { timeMs: 9000 }, []],
    ['an equal displayed time is no best', [{ results: [9008] }], { timeMs: 9001 }, []],
    ['a DNF is no best', [{ results: [10_000] }], { timeMs: 0, dnf: true }, []],
    ['a retry is no best', [{ results: [10_000] }], { timeMs: 5000, isRetry: true }, []],
    [
      'beating every session is an all-time best',
      [{ results: [10_000] }, { results: [9500] }],
      { timeMs: 9000 },
      ['allTime single'],
    ],
    [
      'beating only this session is a session best',
      [{ results: [10_000] }, { results: [8000] }],
      { timeMs: 9000 },
      ['session single'],
    ],
    [
      'an excluded session does not block an all-time best',
      [{ results: [10_000] }, { results: [2000], excludedFromAllTime: true }],
      { timeMs: 9000 },
      ['allTime single'],
    ],
    [
      'an excluded session sets no all-time best',
      [{ results: [3000], excludedFromAllTime: true }, { results: [9000] }],
      { timeMs: 2000 },
      ['session single'],
    ],
    [
      'an average can be a best without the single',
      [{ results: [20_000, 9000, 10_000] }],
      { timeMs: 11_000 },
      ['allTime mo3'],
    ],
  ])('%s', (_, sessions, fields, expected) => {
    expect(listNewBests(sessions, fields)).toEqual(expected);
  });
});

describe('listSuccessiveBests', () => {
  it('lists each improvement in date order across sessions', () => {
    const { sessions } = buildSnapshot([
      { results: [DNF, 20_000, 21_000, 15_000] },
      { results: [18_000, 15_000, 12_000] },
    ]);
    const bests = runToCompletion(listSuccessiveBests(sessions.reverse(), getMetric('single')));
    expect(bests.map(({ resultMs }) => resultMs)).toEqual([20_000, 15_000, 12_000]);
  });
});
