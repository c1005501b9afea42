/**
 * A task is a generator that yields wherever it can be suspended and returns its result. Phones
 * have no workers, so long computations share the JavaScript thread in time slices.
 */

/** For work that no user action waits for. With the last step, a slice stays under 8 ms. */
const BACKGROUND_SLICE_MS = 5;
/** For work that the user waits for behind a progress indicator. */
export const FOREGROUND_SLICE_MS = 30;

/** Runs `task` synchronously and returns its result. */
export const runToCompletion = (task) => {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
};

/** Advances `task` for about `sliceMs`, and returns its last iterator result. */
export const advanceTask = (task, sliceMs = BACKGROUND_SLICE_MS) => {
  const deadline = performance.now() + sliceMs;
  let step = task.next();
  while (!step.done && performance.now() < deadline) {
    step = task.next();
  }
  return step;
};

/** Runs `task` in slices and resolves with its result. The first slice runs synchronously. */
export const runInSlices = async (task, sliceMs) => {
  let step = advanceTask(task, sliceMs);
  while (!step.done) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    step = advanceTask(task, sliceMs);
  }
  return step.value;
};

export const runInForeground = (task) => runInSlices(task, FOREGROUND_SLICE_MS);

const runRange = (start, end, processIndex) => {
  for (let index = start; index < end; index += 1) {
    processIndex(index);
  }
};

/** Calls `processIndex` with 0 to `count` - 1, yielding after every `stepSize` calls. */
export function* runInSteps(count, stepSize, processIndex) {
  for (let start = 0; start < count; start += stepSize) {
    runRange(start, Math.min(start + stepSize, count), processIndex);
    yield;
  }
}

/**
 * Returns a task factory whose tasks all advance a single run of `createTask` and return its
 * result. They may be interleaved or abandoned without repeating or losing work.
 */
export const memoizeTask = (createTask) => {
  let task = null;
  let step = { done: false };
  return function* joinTask() {
    task ??= createTask();
    while (!step.done) {
      step = task.next();
      yield;
    }
    return step.value;
  };
};

/** A task that returns `transform(item, index)` for each of the iterable `items`, one per step. */
export function* mapInSteps(items, transform = (item) => item) {
  const results = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    yield;
  }
  return results;
}
