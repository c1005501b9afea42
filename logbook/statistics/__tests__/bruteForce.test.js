import fc from 'fast-check';
import { buildSnapshot, getTestDate, listAllSolves } from '../../../test/snapshots';
import { createSeededRandom } from '../../../test/standIns/seededRandom';
import { groupBy, sumBy } from '../../../utils/arrays';
import { runToCompletion } from '../../../utils/tasks';
import { listSolves } from '../../solveBlocks';
import { discardSolve, moveSolve, patchSolve, recordSolve } from '../../solveEdits';
import { findBestAverage, getCurrentAverage } from '../averages';
import { METRICS } from '../metrics';
import { summarizeSolves } from '../summary';

// Global lookups are slow inside Jest's sandbox, and the reference makes millions.
const { ceil, floor } = Math;
const DNF_MS = Infinity;

const getReferenceMs = ({ dnf, timeMs, penalty }) =>
  dnf ? DNF_MS : timeMs + (penalty === 'plus2' ? 2000 : 0);

const computeReferenceAverage = (solves) => {
  const trimCount = solves.length <= 3 ? 0 : ceil(solves.length / 20);
  const kept = new Float64Array(solves.map((solve) => floor(getReferenceMs(solve) / 10)))
    .sort()
    .slice(trimCount, solves.length - trimCount);
  return floor((2 * sumBy(kept, (value) => value) + kept.length) / (2 * kept.length)) * 10;
};

/** Maps the last solve of every window of `size` to the window's average. */
const computeReferenceWindows = (solves, size) =>
  new Map(
    [...groupBy(solves, (solve) => solve.seriesIndex).values()].flatMap((series) =>
      series
        .slice(size - 1)
        .map((solve, start) => [solve, computeReferenceAverage(series.slice(start, start + size))]),
    ),
  );

const expectSessionToMatchReference = (session) => {
  const solves = listSolves(session.solveBlocks);
  for (const metric of METRICS) {
    const windows = computeReferenceWindows(solves, metric.size);
    const expectedBestMs = windows.size > 0 ? Math.min(...windows.values()) : undefined;
    const best = runToCompletion(findBestAverage([session], metric));
    expect(getCurrentAverage(session, metric)?.resultMs).toBe(windows.get(solves.at(-1)));
    expect(best?.resultMs).toBe(expectedBestMs);
    expect(best ? computeReferenceAverage(best.solves) : undefined).toBe(expectedBestMs);
  }
  const times = solves.map(getReferenceMs).filter(Number.isFinite);
  expect(summarizeSolves(session.solveBlocks).meanMs ?? NaN).toBe(
    sumBy(times, (time) => time) / times.length,
  );
};

const drawResult = (random, seriesCount) => ({
  timeMs: 9000 + floor(random() * 1500),
  penalty: random() < 0.1 ? 'plus2' : 'none',
  dnf: random() < 0.045,
  seriesIndex: floor(random() * seriesCount),
});

const EDITS = {
  add: (snapshot, solve, random) =>
    recordSolve(snapshot, {
      ...drawResult(random, 1),
      id: `added-${random()}`,
      createdAt: getTestDate(9000),
      scramble: '',
    }),
  toggleDnf: (snapshot, solve) => patchSolve(snapshot, solve, { dnf: !solve.dnf }),
  retime: (snapshot, solve) => patchSolve(snapshot, solve, { timeMs: solve.timeMs >> 1 }),
  move: (snapshot, solve) =>
    moveSolve(snapshot, solve, solve.sessionId === 'session-0' ? 'session-1' : 'session-0'),
  discard: (snapshot, solve) => discardSolve(snapshot, solve),
};

describe('statistics through random adds, edits, moves and deletes', () => {
  it.each([
    { solveCount: 14, seriesCount: 1, numRuns: 60 },
    { solveCount: 600, seriesCount: 3, numRuns: 5 },
    { solveCount: 1023, seriesCount: 1, numRuns: 4 },
    { solveCount: 1600, seriesCount: 1, numRuns: 1 },
  ])(
    'match brute force for $solveCount solves in $seriesCount series',
    ({ solveCount, seriesCount, numRuns }) => {
      const editsArbitrary = fc.array(fc.constantFrom(...Object.keys(EDITS)), {
        minLength: 6,
        maxLength: 10,
      });
      fc.assert(
        fc.property(fc.nat(), editsArbitrary, (seed, editNames) => {
          const random = createSeededRandom(seed);
          const drawSession = (length) => ({
            results: Array.from({ length }, () => drawResult(random, seriesCount)),
          });
          let snapshot = buildSnapshot([drawSession(solveCount), drawSession(4)]);
          for (const editName of editNames) {
            const solves = listAllSolves(snapshot);
            snapshot = EDITS[editName](snapshot, solves[floor(random() * solves.length)], random);
            expectSessionToMatchReference(snapshot.sessions[0]);
            expectSessionToMatchReference(snapshot.sessions[1]);
          }
        }),
        { numRuns },
      );
    },
  );
});
