import { useEffect, useState } from 'react';
import { runInSlices } from '../utils/tasks';

/** Runs `task` until it returns or `isCancelled()` is true. */
function* runUntilCancelled(task, isCancelled) {
  let step = task.next();
  while (!step.done && !isCancelled()) {
    yield;
    step = task.next();
  }
  return step.value;
}

/**
 * Runs `createTask()` in slices whenever `createTask` changes, so the caller must memoize it.
 * Returns the last completed result (undefined at first) and whether it is of an earlier task.
 */
const useTaskResult = (createTask, sliceMs) => {
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCancelled = false;
    const settle = (fields) => {
      if (!isCancelled) {
        setOutcome({ ...fields, createTask });
      }
    };
    runInSlices(
      runUntilCancelled(createTask(), () => isCancelled),
      sliceMs,
    ).then(
      (result) => settle({ result }),
      (error) => settle({ error }),
    );
    return () => {
      isCancelled = true;
    };
  }, [createTask, sliceMs]);

  if (outcome.error) {
    throw outcome.error;
  }
  return { result: outcome.result, isStale: outcome.createTask !== createTask };
};

export default useTaskResult;
