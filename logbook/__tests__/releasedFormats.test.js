/** The fixtures are files that a release wrote. They never change, and must always open. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listAllSolves } from '../../test/snapshots';
import { UNDATED } from '../../utils/dateText';
import { runToCompletion } from '../../utils/tasks';
import { readBackup } from '../backupReader';
import { decodeStoreDocument } from '../storeDocument';

const readFixture = (name) =>
  readFileSync(path.join(__dirname, '../../test/fixtures', name), 'utf8');

describe.each([
  ['store file', () => decodeStoreDocument(JSON.parse(readFixture('version1/cubetimer.json')))],
  ['backup', () => runToCompletion(readBackup(readFixture('version1/backup.json')))],
])('a version 1 %s', (_, readSnapshot) => {
  it('opens with its sessions', () => {
    expect(readSnapshot().sessions).toMatchObject([
      { puzzleId: '3x3', name: '三阶 🧊', excludedFromAllTime: false },
      { puzzleId: 'skewb', name: 'Drills', excludedFromAllTime: true },
    ]);
  });

  it('opens with its solves', () => {
    expect(listAllSolves(readSnapshot())).toMatchObject([
      { timeMs: 31_020, scramble: '', createdAt: UNDATED, seriesIndex: 1 },
      { timeMs: 10_000, penalty: 'plus2', dnf: false, inspectionMs: 15_100, note: '“Skip”\n=1+1' },
      { timeMs: 0, penalty: 'none', dnf: true, isRetry: false },
      { timeMs: 9876, isRetry: true, createdAt: '2026-01-01T12:03:00.000Z' },
      { timeMs: 6540, scramble: "R U' B L", scrambleLength: 4, inspectionMs: null },
    ]);
  });

  it('opens with its settings', () => {
    expect(readSnapshot().settings).toMatchObject({
      lengths: { '4x4': 45 },
      inspectionEnabled: true,
      inspectionSec: 12,
      backgroundColor: '#292838',
      scrambleVisible: false,
      activePuzzle: 'skewb',
      historySort: 'time',
      runningTimeHidden: true,
    });
  });
});
