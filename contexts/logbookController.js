import { createObservable } from '../utils/observable';

/**
 * Owns the current snapshot and its write queue. Every write stores the whole current snapshot, so
 * one successful write also saves all the changes whose own writes failed.
 */
export const createLogbookController = ({ initialSnapshot, store, waitForPaint }) => {
  const snapshot = createObservable(initialSnapshot);
  const hasSaveFailed = createObservable(false);
  let savedSnapshot = initialSnapshot;
  let queueTail = Promise.resolve();

  const enqueueJob = (job) => {
    const result = queueTail.then(job);
    queueTail = Promise.allSettled([result]);
    return result;
  };

  const writeSnapshot = async (value) => {
    await store.save(value);
    savedSnapshot = value;
    hasSaveFailed.setValue(false);
  };

  /** Never rejects: a failure is reported through `hasSaveFailed`. */
  const savePendingChanges = () =>
    enqueueJob(async () => {
      if (snapshot.getValue() === savedSnapshot) {
        return;
      }
      await waitForPaint();
      try {
        await writeSnapshot(snapshot.getValue());
      } catch {
        hasSaveFailed.setValue(true);
      }
    });

  /** Shows `edit(snapshot, ...args)` at once and queues its write. */
  const applyEdit = (edit, ...args) => {
    snapshot.setValue(edit(snapshot.getValue(), ...args));
    savePendingChanges();
  };

  /** Writes `edit(snapshot)` first and shows it afterwards. If it rejects, nothing has changed. */
  const commitEdit = (edit) =>
    enqueueJob(async () => {
      const base = snapshot.getValue();
      const edited = edit(base);
      await writeSnapshot(edited);
      if (snapshot.getValue() === base) {
        snapshot.setValue(edited);
      } else {
        // Another edit arrived during the write, and `edited` does not include it.
        applyEdit(edit);
      }
    });

  return { snapshot, hasSaveFailed, applyEdit, commitEdit, savePendingChanges };
};
