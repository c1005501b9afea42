import fc from 'fast-check';
import {
  buildSessionSnapshot,
  buildSnapshot,
  getTestDate,
  listAllSolves,
  listTimesBySession,
} from '../../test/snapshots';
import { UNDATED } from '../../utils/dateText';
import { recordBackup } from '../backupStatus';
import { getResultMs } from '../solve';
import { BLOCK_CAPACITY } from '../solveBlocks';
import { discardSolve, moveSolve, patchSolve, recordSolve, reinstateSolve } from '../solveEdits';

const recordAt = (snapshot, createdAt) =>
  recordSolve(snapshot, { id: 'new', createdAt, scramble: 'R U', timeMs: 7000 });

describe('recordSolve', () => {
  it('keeps the order of arrival for equal dates', () => {
    expect(listTimesBySession(recordAt(buildSessionSnapshot([1000]), getTestDate(0)))).toEqual([
      [1000, 7000],
    ]);
  });

  it('stays the newest solve when the clock has been set back an hour', () => {
    expect(listTimesBySession(recordAt(buildSessionSnapshot([1000]), getTestDate(-60)))).toEqual([
      [1000, 7000],
    ]);
  });

  it('keeps its true date when another solve is dated far in the future', () => {
    const [solve] = listAllSolves(recordAt(buildSessionSnapshot([1000]), getTestDate(0, -400)));
    expect(solve).toMatchObject({ id: 'new', createdAt: getTestDate(0, -400) });
  });

  it('counts towards the solves since the last backup', () => {
    const snapshot = recordBackup(buildSessionSnapshot([1000]), getTestDate(1));
    expect(recordAt(snapshot, getTestDate(2)).lastBackup.addedSolveCount).toBe(1);
  });
});

describe('patchSolve', () => {
  it('restores the penalised time when a DNF is turned off', () => {
    const snapshot = buildSessionSnapshot([{ timeMs: 10_000, penalty: 'plus2', dnf: true }]);
    const patched = patchSolve(snapshot, listAllSolves(snapshot)[0], { dnf: false });
    expect(getResultMs(listAllSolves(patched)[0])).toBe(12_000);
  });
});

describe('moveSolve', () => {
  const snapshot = buildSnapshot([
    { results: [1000, 2000] },
    { results: [3000] },
    { puzzleId: '2x2' },
  ]);
  const [solve] = listAllSolves(snapshot);

  it('inserts the solve by date', () => {
    expect(listTimesBySession(moveSolve(snapshot, solve, 'session-1'))).toEqual([
      [2000],
      [1000, 3000],
      [],
    ]);
  });

  it.each(['session-2', 'missing'])('changes nothing for the target %s', (sessionId) => {
    expect(moveSolve(snapshot, solve, sessionId)).toBe(snapshot);
  });
});

describe('reinstateSolve', () => {
  it('returns any deleted solve to its index, also among equal dates', () => {
    const results = Array.from({ length: BLOCK_CAPACITY + 40 }, (_, index) =>
      index < BLOCK_CAPACITY + 20 ? { timeMs: index, createdAt: UNDATED } : index,
    );
    const snapshot = buildSessionSnapshot(results);
    fc.assert(
      fc.property(fc.constantFrom(...listAllSolves(snapshot)), (solve) => {
        const reinstated = reinstateSolve(
          discardSolve(snapshot, solve),
          solve,
          snapshot.sessions[0].solveBlocks,
        );
        expect(listTimesBySession(reinstated)).toEqual(listTimesBySession(snapshot));
      }),
    );
  });
});
