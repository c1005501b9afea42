/**
 * A task is a generator that yields wherever it can be suspended and returns its result. Phones
 * have no workers, so long computations share the JavaScript thread in time slices.
 */

/** For work that no user action waits for. With the last step, a slice stays under 8 ms. */
export const BACKGROUND_SLICE_MS = 5;
/** For work that the user waits for behind a progress indicator. */
export const FOREGROUND_SLICE_MS = 30;

export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Runs `task` synchronously and returns its result. */
export const runToCompletion = (task) => {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
};

/**
 * Runs `task` in slices of about `sliceMs` and resolves with its result. The first slice runs
 * synchronously. `onProgress` receives the last yielded value of each slice.
 */
export const runInSlices = async (task, { sliceMs = BACKGROUND_SLICE_MS, onProgress } = {}) => {
  let deadline = performance.now() + sliceMs;
  let step = task.next();
  while (!step.done) {
    if (performance.now() >= deadline) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      deadline = performance.now() + sliceMs;
    }
    step = task.next();
  }
  return step.value;
};

export const runInForeground = (task) => runInSlices(task, { sliceMs: FOREGROUND_SLICE_MS });
