import fc from 'fast-check';
import { readBackup } from '../../../../logbook/backupReader';
import { getActiveSession } from '../../../../logbook/snapshot';
import { moveSolve, patchSolve, recordSolve } from '../../../../logbook/solveEdits';
import { findBestAverage } from '../../../../logbook/statistics/averages';
import { getMetric } from '../../../../logbook/statistics/metrics';
import {
  buildBackupText,
  buildCsTimerText,
  buildSnapshot,
  getTestDate,
  listAllSolves,
  listTimesBySession,
} from '../../../../test/snapshots';
import { createSeededIds } from '../../../../test/standIns/seededRandom';
import { groupBy, sumBy } from '../../../../utils/arrays';
import { runToCompletion } from '../../../../utils/tasks';
import { CSTIMER_FORMAT, SPREADSHEET_FORMAT, createExportFile } from '../../exportFiles';
import { EXPECTED_TOTALS, SAMPLE_NAMES, loadSampleText } from '../../readers/__tests__/helpers';
import { readTimerExport } from '../../readers/readTimerExport';
import { applyImport, buildAdditions, revertImport } from '../importEdits';
import { DEFAULT_CHOICES, planImport } from '../importPlan';
import { matchSolves } from '../matchSolves';

const FRESH_SNAPSHOT = buildSnapshot([{}]);
const FULL_SNAPSHOT = buildSnapshot(Array(10).fill({ results: [9000, 9000] }));
const createId = createSeededIds(1);

const planText = (snapshot, text, choices) => {
  const { sessions } = runToCompletion(readTimerExport({ text }));
  return planImport(snapshot, runToCompletion(matchSolves(snapshot, sessions)), {
    ...DEFAULT_CHOICES,
    ...choices,
  });
};

const importText = (snapshot, text, choices) => {
  const transfer = { id: createId(), createdAt: getTestDate(0, 500) };
  return applyImport(
    snapshot,
    transfer,
    runToCompletion(buildAdditions(planText(snapshot, text, choices), transfer)),
  );
};

const importSessions = (snapshot, sessions, choices) =>
  importText(snapshot, buildCsTimerText(sessions), choices);

const findBestMo3 = ({ sessions }) => runToCompletion(findBestAverage(sessions, getMetric('mo3')));

const listNames = ({ sessions }) => sessions.map(({ name }) => name);

describe.each(SAMPLE_NAMES)('the sample %s', (name) => {
  it('adds its expected totals with the default choices', () => {
    const { sessions } = importText(FRESH_SNAPSHOT, loadSampleText(name));
    const totals = Array.from(
      groupBy(sessions.slice(1), ({ puzzleId }) => puzzleId),
      ([puzzleId, group]) => {
        const solves = listAllSolves({ sessions: group });
        return [
          puzzleId,
          {
            solves: solves.length,
            plus2: solves.filter(({ penalty }) => penalty === 'plus2').length,
            dnf: solves.filter(({ dnf }) => dnf).length,
            sumRawMs: sumBy(solves, ({ timeMs }) => timeMs),
          },
        ];
      },
    );
    expect(Object.fromEntries(totals)).toEqual(EXPECTED_TOTALS[name].imported);
  });

  it('adds nothing the second time', () => {
    expect(
      planText(importText(FRESH_SNAPSHOT, loadSampleText(name)), loadSampleText(name)).solveCount,
    ).toBe(0);
  });
});

describe('repeated solves', () => {
  const IDENTICAL = { timeMs: 5000, createdAt: getTestDate(0) };

  it('keeps identical solves within a file, and adds only the extra copy of a later one', () => {
    const first = importSessions(FRESH_SNAPSHOT, [{ results: [IDENTICAL, IDENTICAL] }]);
    expect(
      listTimesBySession(importSessions(first, [{ results: Array(3).fill(IDENTICAL) }])),
    ).toEqual([[], [5000, 5000, 5000]]);
  });

  it('adds a later export’s new solves to the same sessions, even if renamed', () => {
    const first = importSessions(FRESH_SNAPSHOT, [{ results: [1000] }, { results: [2000] }]);
    const second = importSessions(first, [
      { name: 'Renamed', results: [1000, 1500] },
      { results: [2000, 2500] },
    ]);
    expect(listTimesBySession(second)).toEqual([[], [1000, 1500], [2000, 2500]]);
  });

  it('adds nothing again when a left-out event holds a copy of an imported solve', () => {
    const text = buildCsTimerText([
      { results: [IDENTICAL, 6000] },
      { results: [IDENTICAL] },
    ]).replace('333', '333oh');
    const imported = importText(FRESH_SNAPSHOT, text);
    expect(listTimesBySession(imported)).toEqual([[], [5000]]);
    expect(planText(imported, text).solveCount).toBe(0);
  });

  it('recognises a solve whose penalty was changed here', () => {
    const imported = importSessions(FRESH_SNAPSHOT, [{ results: [1000] }]);
    const edited = patchSolve(imported, listAllSolves(imported)[0], { dnf: true });
    expect(planText(edited, buildCsTimerText([{ results: [1000] }])).solveCount).toBe(0);
  });

  it('recognises a file that was imported as another puzzle', () => {
    const text = loadSampleText('cstimer-session-2017.csv');
    expect(
      planText(importText(FRESH_SNAPSHOT, text, { puzzleIdBySource: { 0: '2x2' } }), text),
    ).toMatchObject({ solveCount: 0, rows: [{ puzzleId: '2x2' }] });
  });

  it.each([CSTIMER_FORMAT, SPREADSHEET_FORMAT])(
    'adds nothing from our own .$extension export',
    async (format) => {
      const snapshot = buildSnapshot([
        {
          puzzleId: '2x2',
          results: [
            { timeMs: 4321, createdAt: '2026-03-01T10:00:00.987Z' },
            { timeMs: 0, dnf: true },
          ],
        },
      ]);
      const { chunks } = await createExportFile(snapshot, format);
      expect(planText(snapshot, chunks.join(''))).toMatchObject({
        solveCount: 0,
        duplicateCount: 2,
      });
    },
  );
});

describe('session limits', () => {
  const createSessions = (count, results) =>
    Array.from({ length: count }, (_, index) => ({ name: `Day ${index}`, results }));

  it('gives the most recent sessions the free slots and merges the rest', () => {
    expect(listNames(importSessions(FRESH_SNAPSHOT, createSessions(11, [5000])))).toEqual([
      'Session 1',
      'Merged import',
      ...[3, 4, 5, 6, 7, 8, 9, 10].map((index) => `Day ${index}`),
    ]);
  });

  it('joins the chosen session when no slot is free', () => {
    const imported = importSessions(FULL_SNAPSHOT, [{ results: [5000] }], {
      joinSessionIdByPuzzle: { '3x3': 'session-4' },
    });
    expect(imported.lastTransfer.destinations).toEqual([{ sessionId: 'session-4', solveCount: 1 }]);
  });

  it.each([
    ['merge', FRESH_SNAPSHOT],
    ['join', FULL_SNAPSHOT],
  ])('lets no average span a %s', (_, snapshot) => {
    expect(findBestMo3(importSessions(snapshot, createSessions(14, [5000, 5000])))).toBeNull();
  });

  it('continues a joined session’s averages with a later export', () => {
    const first = importSessions(FULL_SNAPSHOT, [{ results: [1000, 2000] }]);
    expect(findBestMo3(importSessions(first, [{ results: [1000, 2000, 3000] }])).resultMs).toBe(
      2000,
    );
  });

  it('loses no solve and stays a valid backup for any sessions and names', () => {
    const sessionArbitrary = fc.record({
      name: fc.oneof(
        fc.constant('x'.repeat(40)),
        fc.fullUnicodeString({ maxLength: 50, size: 'max' }),
      ),
      puzzleId: fc.constantFrom('3x3', 'skewb'),
      results: fc.array(fc.integer({ min: 300, max: 8000 }), { minLength: 1, maxLength: 3 }),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(FRESH_SNAPSHOT, FULL_SNAPSHOT),
        fc.array(sessionArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
        (snapshot, sessions) => {
          const text = buildBackupText(importSessions(snapshot, sessions));
          const expectedCount =
            listAllSolves(snapshot).length + sumBy(sessions, ({ results }) => results.length);
          expect(listAllSolves(runToCompletion(readBackup(text)))).toHaveLength(expectedCount);
        },
      ),
    );
  });
});

describe('choices', () => {
  const text = loadSampleText('cstimer-current.txt');

  it('includes doubtful solves only when ticked', () => {
    expect(planText(FRESH_SNAPSHOT, text)).toMatchObject({ solveCount: 9, doubtfulCount: 1 });
    expect(planText(FRESH_SNAPSHOT, text, { includesDoubtful: true }).solveCount).toBe(10);
  });

  it('keeps a ticked other event out of all-time figures', () => {
    const { index } = planText(FRESH_SNAPSHOT, text).rows.find(
      ({ source }) => source.kind === 'otherEvent',
    );
    const { sessions } = importText(FRESH_SNAPSHOT, text, { selectedBySource: { [index]: true } });
    expect(sessions.filter((session) => session.excludedFromAllTime)).toMatchObject([
      { name: 'One hand' },
    ]);
  });
});

describe('the active session after an import', () => {
  it.each([
    ['becomes the most recent imported one if it was empty', [], 'Newer'],
    ['stays if it had solves', [9000], 'Session 1'],
  ])('%s', (_, results, expectedName) => {
    const imported = importSessions(buildSnapshot([{ results }]), [
      { name: 'Older', results: [1000] },
      { name: 'Newer', results: [1000] },
    ]);
    expect(getActiveSession(imported).name).toBe(expectedName);
  });
});

describe('revertImport', () => {
  const IDENTITY = { id: 'later', createdAt: getTestDate(0, 600) };
  const imported = importSessions(FRESH_SNAPSHOT, [{ results: [1000, 2000] }]);

  it.each([
    ['new', FRESH_SNAPSHOT],
    ['joined', FULL_SNAPSHOT],
  ])('restores the earlier sessions after an import to %s ones', (_, snapshot) => {
    expect(
      revertImport(importText(snapshot, loadSampleText('cstimer-current.txt')), IDENTITY).sessions,
    ).toEqual(snapshot.sessions);
  });

  it('keeps a solve timed in an imported session', () => {
    const timed = recordSolve(imported, { ...IDENTITY, scramble: '', timeMs: 7000 });
    expect(listTimesBySession(revertImport(timed, IDENTITY))).toEqual([[], [7000]]);
  });

  it('removes an imported solve that was moved', () => {
    const moved = moveSolve(imported, listAllSolves(imported)[0], 'session-0');
    expect(listTimesBySession(revertImport(moved, IDENTITY))).toEqual([[]]);
  });

  it('keeps what an earlier import added', () => {
    const second = importSessions(imported, [{ results: [1000, 2000, 3000] }]);
    expect(listTimesBySession(revertImport(second, IDENTITY))).toEqual([[], [1000, 2000]]);
  });
});
