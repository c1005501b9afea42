import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { selectSession } from '../../logbook/sessionEdits';
import { recordSolve } from '../../logbook/solveEdits';
import { buildSnapshot, getTestDate, listTimesBySession } from '../../test/snapshots';
import { createMemoryStore } from '../../test/standIns/memoryStore';
import { createLogbookController } from '../logbookController';

const addTime = (snapshot, timeMs) =>
  recordSolve(snapshot, {
    id: `new-${timeMs}`,
    createdAt: getTestDate(timeMs),
    scramble: '',
    timeMs,
  });

/** A controller over two empty sessions whose writes take a task to finish. */
const createSubject = () => {
  const store = createMemoryStore();
  const calls = [];
  const save = async (snapshot) => {
    calls.push('begin write');
    await waitForNextTask();
    calls.push('end write');
    await store.save(snapshot);
  };
  const waitForPaint = async () => calls.push('paint');
  const logbook = createLogbookController({
    initialSnapshot: buildSnapshot([{}, {}]),
    store: { save },
    waitForPaint,
  });
  return { logbook, store, calls };
};

const waitForFailure = (logbook) =>
  new Promise((resolve) => logbook.hasSaveFailed.subscribe(resolve));

describe('applyEdit', () => {
  it('shows the edit before any write begins', () => {
    const { logbook, calls } = createSubject();
    logbook.applyEdit(addTime, 1);
    expect([listTimesBySession(logbook.snapshot.getValue()), calls]).toEqual([[[1], []], []]);
  });

  it('runs one write at a time, each after a paint, and coalesces waiting edits', async () => {
    const { logbook, calls } = createSubject();
    logbook.applyEdit(addTime, 1);
    await waitForNextTask();
    logbook.applyEdit(addTime, 2);
    logbook.applyEdit(addTime, 3);
    await logbook.savePendingChanges();
    expect(calls).toEqual([
      'paint',
      'begin write',
      'end write',
      'paint',
      'begin write',
      'end write',
    ]);
  });

  it('keeps solves in their sessions when sessions switch during slow writes', async () => {
    const { logbook, store } = createSubject();
    for (const timeMs of [0, 1, 2, 3, 4]) {
      logbook.applyEdit(selectSession, `session-${timeMs % 2}`);
      logbook.applyEdit(addTime, timeMs);
      await waitForNextTask();
    }
    await logbook.savePendingChanges();
    expect(listTimesBySession(store.getSnapshot())).toEqual([
      [0, 2, 4],
      [1, 3],
    ]);
  });

  it('saves a change whose write failed with the next successful write', async () => {
    const { logbook, store } = createSubject();
    store.failNextWrite();
    logbook.applyEdit(addTime, 1);
    await waitForFailure(logbook);
    logbook.applyEdit(addTime, 2);
    await logbook.savePendingChanges();
    expect(listTimesBySession(store.getSnapshot())).toEqual([[1, 2], []]);
    expect(logbook.hasSaveFailed.getValue()).toBe(false);
  });
});

describe('commitEdit', () => {
  it('changes nothing when its write fails', async () => {
    const { logbook, store } = createSubject();
    store.failNextWrite();
    await expect(logbook.commitEdit((snapshot) => addTime(snapshot, 1))).rejects.toThrow(
      'Simulated write failure',
    );
    expect(listTimesBySession(logbook.snapshot.getValue())).toEqual([[], []]);
  });

  it('keeps an edit that arrives during its write', async () => {
    const { logbook, store } = createSubject();
    const commit = logbook.commitEdit((snapshot) => addTime(snapshot, 1));
    await waitForNextTask();
    logbook.applyEdit(addTime, 2);
    await commit;
    await logbook.savePendingChanges();
    expect(listTimesBySession(store.getSnapshot())).toEqual([[2, 1], []]);
  });
});
