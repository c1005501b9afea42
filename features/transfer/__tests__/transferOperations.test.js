import { createLogbookController } from '../../../contexts/logbookController';
import { MAX_FILE_BYTES } from '../../../logbook/backupWriter';
import { EMPTY_SNAPSHOT, getActiveSession } from '../../../logbook/snapshot';
import { recordSolve } from '../../../logbook/solveEdits';
import {
  buildCsTimerText,
  buildSessionSnapshot,
  buildSnapshot,
  getTestDate,
  listTimesBySession,
} from '../../../test/snapshots';
import { createStandInServices } from '../../../test/standIns/services';
import { planImport } from '../import/importPlan';
import { readBackupFile, readImportFile } from '../readPickedFile';
import { importSolves, restoreBackup, undoLastTransfer } from '../transferOperations';

const ORIGINAL = buildSessionSnapshot([1000, 2000], { inspectionSec: 8 });

const createSubject = () => {
  const services = createStandInServices();
  return { services, logbook: createLogbookController({ ...services, initialSnapshot: ORIGINAL }) };
};

describe('restoring', () => {
  it('creates a session for the active puzzle if the backup has none', async () => {
    const { logbook, services } = createSubject();
    await restoreBackup(logbook, services, EMPTY_SNAPSHOT);
    expect(getActiveSession(logbook.snapshot.getValue()).name).toBe('Session 1');
  });

  it('is undone to the earlier sessions and settings', async () => {
    const { logbook, services } = createSubject();
    await restoreBackup(logbook, services, buildSessionSnapshot([5000]));
    await undoLastTransfer(logbook, services);
    expect(services.store.getSnapshot()).toEqual(ORIGINAL);
  });

  it('is undone without losing a solve timed since in a restored session', async () => {
    const { logbook, services } = createSubject();
    await restoreBackup(
      logbook,
      services,
      buildSnapshot([{}, { puzzleId: '2x2', results: [5000] }], { activePuzzle: '2x2' }),
    );
    logbook.applyEdit(recordSolve, {
      id: 'later',
      createdAt: getTestDate(0, 9),
      scramble: '',
      timeMs: 7000,
    });
    await undoLastTransfer(logbook, services);
    expect(listTimesBySession(services.store.getSnapshot())).toEqual([[1000, 2000], [7000]]);
  });

  it('can still be undone after a later restore fails', async () => {
    const { logbook, services } = createSubject();
    await restoreBackup(logbook, services, buildSessionSnapshot([5000]));
    services.store.failNextWrite();
    await expect(restoreBackup(logbook, services, EMPTY_SNAPSHOT)).rejects.toThrow(
      'Simulated write failure',
    );
    await undoLastTransfer(logbook, services);
    expect(services.store.getSnapshot()).toEqual(ORIGINAL);
  });
});

describe('size limits', () => {
  it.each([readBackupFile, readImportFile])(
    '%p refuses a file over 128 MB before reading it',
    async (readFile) => {
      const readText = jest.fn();
      await expect(readFile({ size: MAX_FILE_BYTES + 1, readText }, ORIGINAL)).rejects.toThrow(
        'larger than the limit of 128 MB',
      );
      expect(readText).not.toHaveBeenCalled();
    },
  );

  it('refuses an import whose backup could not be restored', async () => {
    const { logbook, services } = createSubject();
    const text = buildCsTimerText([{ results: Array(1024).fill(5000) }]);
    const { sources } = await readImportFile(
      { size: text.length, readText: async () => text },
      ORIGINAL,
    );
    const note = 'x'.repeat(MAX_FILE_BYTES / 1024);
    sources[0].solves.forEach((solve) => Object.assign(solve, { note }));
    await expect(importSolves(logbook, services, planImport(ORIGINAL, sources))).rejects.toThrow(
      'a backup would exceed 128 MB',
    );
    expect(logbook.snapshot.getValue()).toBe(ORIGINAL);
  });
});
